import { getBoxDistance } from '../../../engine/distance';
import { createSolid } from '../../builders/solid';
import type { Shape } from '../../types';
import { blisteredCheese } from '../coatings/blistered-cheese';
import { PALETTES } from '../palettes';

const HALF_LENGTH = 170;
const HALF_WIDTH = 70;

/** A band of melted cheese or thick sauce that has flowed into lobes. */
export const moltenLayer: Shape = {
  coating: blisteredCheese,
  color: PALETTES.mozzarella,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: HALF_LENGTH,
      halfWidth: HALF_WIDTH,
      thickness: 12,
      bevel: 20,
      noiseOffset: 20,
      getDistance: (x, y) => getBoxDistance(x, y, HALF_LENGTH, HALF_WIDTH, 56),
    }),
};
