import { getBoxDistance } from '../../engine/distance';
import { smoothStep } from '../../engine/math';
import { createSolid } from '../builders/solid';
import { roasted } from '../general/coatings/roasted';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

/** A curved strip of bell pepper or onion. */
export const strip: Shape = {
  coating: roasted,
  color: PALETTES.red,
  createPiece(context) {
    const halfLength = context.random.getFloat(66, 92);
    const halfWidth = context.random.getFloat(11, 15);
    const bend = context.random.getFloat(14, 40);
    return createSolid(context, {
      halfLength,
      halfWidth: halfWidth + bend / 2,
      thickness: 9,
      bevel: 9,
      noiseOffset: 2,
      coreDepth: halfWidth,
      getDistance: (x, y) =>
        getBoxDistance(x, y + bend * ((x / halfLength) ** 2 - 0.5), halfLength, halfWidth, 6),
      addRelief(point) {
        point.browning = 0.25 * smoothStep(halfLength - 26, halfLength, Math.abs(point.x));
      },
    });
  },
};
