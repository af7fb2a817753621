import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance, getEllipseDistance } from '../../engine/distance';
import { getFraction, smoothStep } from '../../engine/math';
import { combinePoses, createAssembly, createPose, type Piece } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { createFoodPiece } from '../food-pieces';
import { seared } from '../general/coatings/seared';
import { fresh } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';

const SHELL = parseRamp('f0a060 dc6030 b83818 84200e 4c140c');
const SEGMENT_LENGTH = 36;
const FAN_ANGLES = [-0.76, 0.76, -0.38, 0.38, 0];

const fanBlade: Shape = {
  coating: fresh,
  color: SHELL,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 42,
      halfWidth: 24,
      thickness: 5,
      bevel: 12,
      noiseOffset: 1,
      getDistance: (x, y) => getBoxDistance(x, y, 40, 15 + 0.16 * x, 15),
      addRelief(point) {
        const rib = Math.sin((70 * point.y) / (point.x + 70));
        point.height += 0.35 * rib;
        point.browning = 0.2 - 0.04 * rib - 0.4 * smoothStep(26, 40, point.x);
      },
    }),
};

const segmentedShell: Shape = {
  coating: fresh,
  color: SHELL,
  createPiece(context) {
    const getSegmentFraction = (x: number, y: number) =>
      getFraction((x + 0.004 * y * y) / SEGMENT_LENGTH);
    return createSolid(context, {
      halfLength: 126,
      halfWidth: 80,
      thickness: 22,
      bevel: 36,
      noiseOffset: 1,
      getDistance: (x, y) =>
        getBoxDistance(
          x + 8,
          y,
          114,
          62 - 34 * smoothStep(-70, 130, x) + 8 * getSegmentFraction(x, y),
          26,
        ),
      addRelief(point) {
        const fraction = getSegmentFraction(point.x, point.y);
        point.height += 4 * fraction;
        point.browning = 0.34 - 0.3 * fraction ** 2;
      },
    });
  },
};

/** Two plump lobes on either side of the split, blushing where they touched the shell. */
function createLobsterMeat(context: ShapeContext): Piece {
  const { noise } = context;
  const getLobe = (x: number, y: number) =>
    Math.abs(Math.sin((x - 0.4 * Math.abs(y)) / 10 + noise.sampleSmooth(x, y, 30)));
  return createSolid(context, {
    halfLength: 100,
    halfWidth: 56,
    thickness: 22,
    bevel: 28,
    noiseOffset: 4,
    getDistance: (x, y) => getEllipseDistance(x, y, 94, 43 - 0.12 * x) - 3 * getLobe(x, y),
    addRelief(point) {
      const lobe = getLobe(point.x, point.y);
      const split = smoothStep(13, 0, Math.abs(point.y + 4 * noise.sampleSmooth(point.x, 0, 24)));
      point.height += 3 * lobe - 7 * split;
      point.browning = 0.14 * lobe + 0.2 * split - 0.2;
    },
    addDetail(point) {
      const blush = smoothStep(
        0.55,
        0,
        point.centrality + 0.4 * noise.sampleFractal(point.x, point.y, 14),
      );
      mixRamp(point, PALETTES.shrimp, 0.45, 0.75 * blush * getLobe(point.x, point.y));
    },
  });
}

/** A butterflied tail. The coating and color apply to the meat, which rests on top of the shell. */
export const lobsterTail: Shape = {
  coating: seared,
  color: PALETTES['white-fish'],
  createPiece(context) {
    const { random } = context;
    const blades = FAN_ANGLES.map((angle, index) => ({
      piece: createFoodPiece({ shape: fanBlade }, random),
      pose: combinePoses(createPose(72, 0, angle), createPose(40)),
      elevation: 1.5 * index,
    }));
    return createAssembly([
      ...blades,
      {
        piece: createFoodPiece({ shape: segmentedShell }, random),
        pose: createPose(-16),
        elevation: 2,
      },
      { piece: createLobsterMeat(context), pose: createPose(-52), elevation: 26 },
    ]);
  },
};
