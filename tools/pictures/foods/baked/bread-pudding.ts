import { parseRamp } from '../../engine/color';
import { getTriangleDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { Noise } from '../../engine/noise';
import { createPose, createUprightAssembly } from '../../engine/piece';
import { toasted } from '../breakfast/toast';
import { createSolid } from '../builders/solid';
import type { Shape } from '../types';

const ROW_COUNT = 4;
const ROW_SPACING = 60;
const COLUMN_SPACING = 104;

/** A triangle of bread that rises out of the custard to a crisp point at negative y. */
const soakedTriangle: Shape = {
  coating: toasted,
  color: parseRamp('fcecb0 f6d078 e4a444 bc7028 844418 54280e'),
  createPiece: (context) =>
    createSolid(context, {
      halfLength: 92,
      halfWidth: 56,
      thickness: 16,
      bevel: 14,
      noiseOffset: 4,
      getDistance: (x, y) => getTriangleDistance(x, y, 82, 46) - 8,
      addRelief(point, distance) {
        const exposure = smoothStep(60, -26, point.y);
        const crust = smoothStep(-13, -7, distance);
        point.height +=
          0.42 * (50 - point.y) + 3 * context.noise.sampleSmooth(point.x, point.y, 26) - 29;
        point.browning = exposure * (0.4 + 0.36 * crust) - 0.15;
      },
      addDetail(point) {
        point.gloss = 0.7;
      },
    }),
};

/** Overlapping rows of bread, points up. It goes on a `filling` of custard. */
export const breadPudding: Shape = {
  ...soakedTriangle,
  createPiece(context) {
    const { random } = context;
    const rows = Array.from({ length: ROW_COUNT }, (_, rowIndex) =>
      [-1, 0, 1].map((columnOffset) => ({
        piece: soakedTriangle.createPiece({ ...context, noise: new Noise(random) }),
        pose: createPose(
          COLUMN_SPACING * columnOffset + 10 * (-1) ** rowIndex,
          ROW_SPACING * (rowIndex - (ROW_COUNT - 1) / 2) + random.getOffset(6),
          random.getOffset(0.3),
          0.86,
        ),
        elevation: 7,
      })),
    );
    return createUprightAssembly(rows.flat());
  },
};
