import { mixRamp, parseRamp } from '../../engine/color';
import { getBoxDistance } from '../../engine/distance';
import { getStripeDistance, smoothStep } from '../../engine/math';
import { createSolid } from '../builders/solid';
import { seared } from '../general/coatings/seared';
import type { Shape, Topping } from '../types';
import { MEAT_PALETTES } from './palettes';

/** A hand-cut cube of meat or fish, plumped by cooking: a browned top and sloping sides. */
export const plumpChunk: Shape = {
  coating: seared,
  color: MEAT_PALETTES['seared-beef'],
  createPiece(context) {
    const { random, noise } = context;
    const halfLength = random.getFloat(42, 52);
    const halfWidth = random.getFloat(34, 40);
    const slant = random.getOffset(0.25);
    const topY = random.getSign() * 7;
    return createSolid(context, {
      halfLength: halfLength + 6,
      halfWidth,
      thickness: 12,
      bevel: 12,
      noiseOffset: 6,
      getDistance: (x, y) => getBoxDistance(x + slant * y, y, halfLength, halfWidth, 17),
      addRelief(point) {
        const { x, y } = point;
        const topDistance =
          getBoxDistance(x + slant * y - 4, y - topY, halfLength - 12, halfWidth - 12, 8) +
          4 * noise.sampleSmooth(x, y, 26);
        point.height += 18 - 0.9 * Math.max(0, Math.min(20, topDistance)) + 4 * point.centrality;
        point.browning =
          0.16 * smoothStep(8, 0, Math.abs(topDistance)) +
          0.12 * smoothStep(6, 0, topDistance) -
          0.08;
      },
    });
  },
};

/** The bands of fat in pork belly, showing through a glaze. */
export const fatBands: Topping = {
  color: parseRamp('f4c888 e09c50'),
  applyTexture(point, noise, ramp) {
    const wave = noise.sampleFractal(point.x, point.y, 30, 3);
    const band = smoothStep(6, 2, getStripeDistance(point.y + 13 + 5 * wave, 27));
    point.height -= 1.4 * band;
    mixRamp(point, ramp, 0.5 + wave, 0.45 * band);
  },
};
