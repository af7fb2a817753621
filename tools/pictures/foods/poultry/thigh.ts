import {
  blendDistances,
  getBoxDistance,
  getDomeProfile,
  getEllipseDistance,
} from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createSolid } from '../builders/solid';
import { roastedSkin } from '../general/coatings/roasted-skin';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

/** A plump trapezoid whose skin has shrunk back from one side, showing paler meat. */
export const thigh: Shape = {
  coating: roastedSkin,
  color: PALETTES['roast-chicken'],
  createPiece(context) {
    const { random, noise } = context;
    const taper = random.getFloat(0.14, 0.24);
    const skew = random.getOffset(0.25);
    return createSolid(context, {
      halfLength: 112,
      halfWidth: 84,
      thickness: 36,
      bevel: 52,
      noiseOffset: 6,
      coreDepth: 66,
      getDistance(x, y) {
        const meat = getBoxDistance(x + skew * y, y + 0.0012 * x * x - 4, 94, 68 - taper * x, 50);
        return blendDistances(meat, getEllipseDistance(x - 88, y + 4, 21, 18), 14);
      },
      addRelief(point, distance) {
        const { x, y } = point;
        const skinDistance = distance + 9 + 0.14 * y + 0.04 * x + 7 * noise.sampleSmooth(x, y, 30);
        const skin = getDomeProfile(skinDistance, 5);
        const pucker =
          noise.sampleSmooth(Math.atan2(y, x), distance, 0.16, 40) *
          smoothStep(-30, -4, skinDistance);
        point.height += skin * (4 + 2 * pucker);
        point.browning =
          skin * (0.17 + 0.2 * smoothStep(-12, 0, skinDistance) + 0.08 * pucker) - 0.16;
      },
    });
  },
};
