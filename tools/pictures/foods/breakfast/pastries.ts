import { mixRamp, parseRamp, type Ramp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createAssembly, createPose, type Part, type Piece } from '../../engine/piece';
import { createRound } from '../builders/round';
import { createSolid } from '../builders/solid';
import { createShapeContext } from '../food-pieces';
import { baked, crisp, fresh } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';

const CRESCENT_RADIUS = 128;
const CROISSANT_SEGMENTS = [-3, 3, -2, 2, -1, 1, 0];
const HAM = parseRamp('f0b0a0 e08c80 c46860');
const BISCUIT_SIDE_HEIGHT = 50;

function createCroissantSegment(context: ShapeContext, segmentIndex: number): Part {
  const rank = Math.abs(segmentIndex);
  const halfLength = 42 - 3 * rank;
  const halfWidth = 68 - 15 * rank;
  const angle = 0.39 * segmentIndex;
  const piece = createSolid(context, {
    halfLength,
    halfWidth,
    thickness: 0.6 * halfWidth,
    bevel: 0.6 * halfWidth,
    noiseOffset: 2,
    coreDepth: 0.6 * halfWidth,
    getDistance: (x, y) => getBoxDistance(x, y, halfLength, halfWidth, 0.55 * halfWidth + 4),
    addRelief(point) {
      const layer = context.noise.sampleSmooth(point.x, point.y, 4.5, 70);
      point.height += 0.8 * layer;
      point.browning = 0.42 * smoothStep(0.05, 0.7, point.centrality) + 0.1 * layer - 0.22;
    },
  });
  const y = CRESCENT_RADIUS * (1 - Math.cos(angle)) - 36;
  return { piece, pose: createPose(CRESCENT_RADIUS * Math.sin(angle), y, angle), elevation: 14 };
}

function createRuffledSlice({ random }: ShapeContext, color: Ramp): Piece {
  const context = createShapeContext({ coating: fresh, color }, 0, random);
  const getRuffle = (x: number) => context.noise.sampleSmooth(x, 0, 24);
  return createSolid(context, {
    halfLength: 140,
    halfWidth: 80,
    thickness: 4,
    bevel: 4,
    noiseOffset: 3,
    getDistance: (x, y) =>
      getBoxDistance(x, y + 26 - 0.004 * x * x + 9 * getRuffle(x), 134, 32, 30),
    addRelief(point) {
      point.height += 4 * getRuffle(point.x);
    },
  });
}

/** A croissant with ham and cheese showing along its outer curve. */
export const filledCroissant: Shape = {
  coating: baked,
  color: PALETTES.golden,
  createPiece: (context) =>
    createAssembly([
      { piece: createRuffledSlice(context, HAM), pose: createPose(0, -68), elevation: 2 },
      {
        piece: createRuffledSlice(context, PALETTES.mozzarella),
        pose: createPose(0, -52),
        elevation: 9,
      },
      ...CROISSANT_SEGMENTS.map((segmentIndex) => createCroissantSegment(context, segmentIndex)),
    ]),
};

/** A square biscuit seen obliquely, so that its layered side shows. */
export const biscuit: Shape = {
  coating: crisp,
  color: PALETTES['pale-golden'],
  createPiece(context) {
    const { noise, color } = context;
    const piece = createSolid(context, {
      halfLength: 80,
      halfWidth: 78,
      thickness: 16,
      bevel: 16,
      noiseOffset: 4,
      getDistance: (x, y) =>
        getBoxDistance(x, y, 76, 76, 26) +
        3 * smoothStep(0, 30, y) * noise.sampleSmooth(x, y, 80, 9),
      addRelief(point) {
        point.height += 2.5 * noise.sampleFractal(point.x, point.y, 30);
        point.browning = 0.34 * smoothStep(0, 0.35, point.centrality);
      },
      addDetail(point) {
        const { x, y } = point;
        const topDistance = getBoxDistance(x, y + BISCUIT_SIDE_HEIGHT, 80, 76, 30);
        const drop = Math.max(0, topDistance + 3 * noise.sampleFractal(x, y, 24));
        const side = smoothStep(0, 6, drop);
        const layer = noise.sampleSmooth(x, drop, 70, 8) + 0.3 * noise.sampleSmooth(x, y, 9, 4);
        point.height += 0.4 * (BISCUIT_SIDE_HEIGHT - drop) + 2.6 * side * layer;
        mixRamp(point, color, 0.08 - 0.14 * layer + 0.35 * smoothStep(34, 52, drop), side);
      },
    });
    return { ...piece, isUpright: true };
  },
};

/** A round of flatbread with a puffed rim. Toppings cover everything inside the rim. */
export const flatbread: Shape = {
  coating: crisp,
  color: PALETTES['pale-golden'],
  createPiece: (context) =>
    createRound(context, {
      radius: 170,
      thickness: 15,
      bevel: 16,
      noiseOffset: 5,
      coreDepth: 100,
      addRelief(point, distance) {
        const bubble = context.noise.sampleSmooth(point.x, point.y, 40);
        point.height += 3 * bubble - 7 * smoothStep(-14, -34, distance);
        point.browning = 0.14 + 0.26 * bubble;
      },
    }),
};
