import { blendDistances, getBoxDistance } from '../../../engine/distance';
import { getLength } from '../../../engine/math';
import { createPrism } from '../../builders/prism';
import { crisp } from '../../general/coatings/smooth';
import { PALETTES } from '../../general/palettes';
import type { Shape } from '../../types';

function createSlabShape(halfLength: number, halfWidth: number): Shape {
  return {
    coating: crisp,
    color: PALETTES.golden,
    createPiece: (context) =>
      createPrism(context, {
        halfLength,
        halfWidth,
        wallWidth: 16,
        getFaceDistance: (x, y) => getBoxDistance(x, y, halfLength, halfWidth, 7),
      }),
  };
}

/** Rectangular cuts of tofu, tempeh or halloumi. */
export const slab = createSlabShape(54, 36);
export const longSlab = createSlabShape(104, 22);

export const triangleSlab: Shape = {
  coating: crisp,
  color: PALETTES.golden,
  createPiece: (context) =>
    createPrism(context, {
      halfLength: 74,
      halfWidth: 54,
      wallWidth: 16,
      getFaceDistance: (x, y) => -blendDistances(44 - y, 0.6 * (y + 58) - 0.8 * getLength(x, 5), 8),
    }),
};
