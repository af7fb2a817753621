import { mixRamp, parseRamp } from '../../engine/color';
import { getLength, smoothStep } from '../../engine/math';
import { createPose, setFinish } from '../../engine/piece';
import { createPrism } from '../builders/prism';
import { createSolid } from '../builders/solid';
import { seared } from '../general/coatings/seared';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const RADIUS = 46;
const BACON_BANDS = parseRamp('68260e 943c1c a84c24 dca864 8c3418 a04420 d09450 702a10');

/** A scallop with a browned top and small splits around its edge. */
export const seaScallop: Shape = {
  coating: seared,
  color: PALETTES['white-fish'],
  createPiece: (context) =>
    createSolid(context, {
      halfLength: RADIUS,
      halfWidth: RADIUS,
      thickness: 22,
      bevel: 14,
      noiseOffset: 3,
      getDistance: (x, y) => getLength(x, 1.08 * y) - RADIUS,
      addRelief(point) {
        const radialNoise = context.noise.sampleSmooth(
          Math.atan2(point.y, point.x),
          point.centrality,
          0.16,
          2,
        );
        const split = smoothStep(0.35, 0.7, radialNoise) * smoothStep(0.8, 0.3, point.centrality);
        point.height -= 2 * split;
        point.browning =
          0.58 * smoothStep(0.04, 0.24, point.centrality) * (1 - split) -
          0.2 * point.centrality -
          0.12;
      },
    }),
};

/** A scallop in a band of bacon, seen obliquely. The coating and color apply to the scallop. */
export const baconScallop: Shape = {
  ...seaScallop,
  createPiece(context) {
    const band = createPrism(context, {
      halfLength: RADIUS + 8,
      halfWidth: RADIUS + 8,
      wallWidth: 36,
      getFaceDistance: (x, y) => getLength(x, 1.1 * (y + 16)) - RADIUS - 7,
      addDetail(point, faceDistance) {
        const streak = context.noise.sampleFractal(point.x, 2 * point.y, 30, 3);
        mixRamp(point, BACON_BANDS, (faceDistance + 8) / 46 + 0.1 * streak);
        setFinish(point, 0.95, 0.5);
      },
    });
    const scallop = {
      piece: seaScallop.createPiece(context),
      pose: createPose(0, -17),
      elevation: 12,
    };
    return { ...band, parts: [scallop], isUpright: true };
  },
};
