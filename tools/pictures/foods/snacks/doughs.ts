import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance, getEllipseDistance } from '../../engine/distance';
import { FULL_TURN, smoothStep } from '../../engine/math';
import { createAssembly, createPose, type Piece } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { baked, fresh } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import type { Shape, ShapeContext } from '../types';

const LOOP_COUNT = 3;
const ROPE_RADIUS = 25;
const PALE_CRUMB = parseRamp('f6e2b4 e6bc78 c8843c');

/** An arc of rope that rises toward +x, so that it passes over one neighbor and under the other. */
function createKnotLoop(context: ShapeContext): Piece {
  return createSolid(context, {
    halfLength: 66,
    halfWidth: 64,
    thickness: 22,
    bevel: ROPE_RADIUS,
    noiseOffset: 2,
    coreDepth: ROPE_RADIUS,
    getDistance: (x, y) => getBoxDistance(x, y + 34 - 0.008 * x * x, 64, ROPE_RADIUS, ROPE_RADIUS),
    addRelief(point) {
      const stretchMark = context.noise.sampleSmooth(
        point.x,
        point.y - 0.008 * point.x ** 2,
        60,
        8,
      );
      point.height += 22 * smoothStep(-60, 20, point.x) + 0.6 * stretchMark;
      point.browning =
        0.54 * point.centrality * smoothStep(-60, 10, point.x) + 0.04 * stretchMark - 0.12;
    },
  });
}

export const doughKnot: Shape = {
  coating: baked,
  color: PALETTES['pale-golden'],
  createPiece(context) {
    const loops = Array.from({ length: LOOP_COUNT }, (_, index) => ({
      piece: createKnotLoop(context),
      pose: createPose(0, 0, (index * FULL_TURN) / LOOP_COUNT + context.random.getOffset(0.15)),
      elevation: 0,
    }));
    const tuckedEnd = createSolid(context, {
      halfLength: 26,
      halfWidth: 21,
      thickness: 20,
      bevel: 21,
      noiseOffset: 2,
      getDistance: (x, y) => getEllipseDistance(x, y, 26, 21),
      addRelief(point) {
        point.browning = 0.45 * point.centrality - 0.1;
      },
    });
    return createAssembly([...loops, { piece: tuckedEnd, pose: createPose(), elevation: 26 }]);
  },
};

/** A pillow of glossy dark crust, pale at its cut ends and where it split. */
export const pretzelBite: Shape = {
  coating: fresh,
  color: parseRamp('d08a3c a85a22 823c16 5a260e'),
  createPiece(context) {
    const { random, noise } = context;
    const halfLength = random.getFloat(40, 48);
    const splitY = random.getOffset(14);
    const splitHalfWidth = random.getFloat(1, 6);
    return createSolid(context, {
      halfLength,
      halfWidth: 33,
      thickness: 27,
      bevel: 30,
      noiseOffset: 2,
      getDistance: (x, y) => getBoxDistance(x, y, halfLength, 33 - 0.002 * x * x, 19),
      addRelief(point) {
        point.browning = 0.3 * point.centrality - 0.05;
      },
      addDetail(point) {
        const { x, y } = point;
        const grain = noise.sampleFractal(x, y, 9);
        const splitDistance = getEllipseDistance(x, y - splitY, 30, splitHalfWidth) + grain;
        const split = smoothStep(0.6, -1, splitDistance);
        const cutEnd = smoothStep(halfLength - 13, halfLength - 2, Math.abs(x));
        point.height -= 1.5 * split;
        point.gloss = 0.72 - 0.4 * split;
        mixRamp(point, PALE_CRUMB, 0.45 + 0.3 * grain, Math.max(split, 0.85 * cutEnd));
      },
    });
  },
};
