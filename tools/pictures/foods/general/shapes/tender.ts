import { getBoxDistance } from '../../../engine/distance';
import { smoothStep } from '../../../engine/math';
import { createSolid } from '../../builders/solid';
import type { Shape } from '../../types';
import { crumb } from '../coatings/crumb';
import { PALETTES } from '../palettes';

/** A long, tapered strip of meat or fish. */
export const tender: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece(context) {
    const halfLength = context.random.getFloat(92, 114);
    const curvature = context.random.getOffset(0.0014);
    return createSolid(context, {
      halfLength,
      halfWidth: 42,
      thickness: 20,
      bevel: 24,
      noiseOffset: 6,
      coreDepth: 30,
      getDistance(x, y) {
        const radius = 31 - 15 * smoothStep(-30, halfLength, x);
        return getBoxDistance(x, y + curvature * x * x, halfLength, radius, 0.85 * radius);
      },
    });
  },
};
