import { getBoxDistance } from '../../../engine/distance';
import { createSolid } from '../../builders/solid';
import type { Shape } from '../../types';
import { crumb } from '../coatings/crumb';
import { PALETTES } from '../palettes';

/** A nugget or any bite-size chunk. */
export const lump: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece(context) {
    const halfLength = context.random.getFloat(46, 60);
    const halfWidth = context.random.getFloat(36, 42);
    const taper = context.random.getOffset(0.16);
    return createSolid(context, {
      halfLength,
      halfWidth: halfWidth + 5,
      thickness: 24,
      bevel: 28,
      noiseOffset: 8,
      getDistance: (x, y) => getBoxDistance(x, y, halfLength, halfWidth + taper * x, 32),
    });
  },
};
