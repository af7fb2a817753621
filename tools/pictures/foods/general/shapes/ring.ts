import { getLength } from '../../../engine/math';
import { createSolid } from '../../builders/solid';
import type { Shape } from '../../types';
import { crumb } from '../coatings/crumb';
import { PALETTES } from '../palettes';

const TUBE_RADIUS = 17;

/** An onion or squid ring. */
export const ring: Shape = {
  coating: crumb,
  color: PALETTES.golden,
  createPiece(context) {
    const radius = context.random.getFloat(46, 72);
    return createSolid(context, {
      halfLength: radius + TUBE_RADIUS,
      halfWidth: radius + TUBE_RADIUS,
      thickness: 15,
      bevel: TUBE_RADIUS,
      noiseOffset: 2.5,
      coreDepth: TUBE_RADIUS,
      getDistance: (x, y) => Math.abs(getLength(x, 1.08 * y) - radius) - TUBE_RADIUS,
    });
  },
};
