import { blendDistances, getEllipseDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createSolid } from '../builders/solid';
import { seared } from '../general/coatings/seared';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

/** A skinless thigh opened flat: two uneven lobes with creases between the muscles. */
export const bonelessThigh: Shape = {
  coating: seared,
  color: PALETTES['roast-chicken'],
  createPiece(context) {
    const { random, noise } = context;
    const lobeOffset = random.getSign() * random.getFloat(8, 18);
    const skew = random.getOffset(0.3);
    return createSolid(context, {
      halfLength: 122,
      halfWidth: 84,
      thickness: 27,
      bevel: 36,
      noiseOffset: 8,
      coreDepth: 62,
      getDistance: (x, y) =>
        blendDistances(
          getEllipseDistance(x + 38 + skew * y, y, 76, 72),
          getEllipseDistance(x - 50, y - lobeOffset, 66, 54),
          44,
        ),
      addRelief(point) {
        const { x, y } = point;
        const creaseX = x + 0.5 * y + 26 * noise.sampleSmooth(x, y, 70);
        const crease =
          smoothStep(12, 0, Math.abs(Math.abs(creaseX) - 36)) ** 2 *
          smoothStep(-0.5, 0.3, noise.sampleSmooth(x, y, 60));
        point.height -= 5 * crease;
        point.browning = 0.04 + 1.7 * point.browning + 0.1 * crease;
      },
    });
  },
};
