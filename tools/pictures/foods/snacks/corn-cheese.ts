import { parseRamp } from '../../engine/color';
import { createLayeredShape } from '../builders/layers';
import { createRound } from '../builders/round';
import { blisteredCheese } from '../general/coatings/blistered-cheese';
import type { Shape } from '../types';
import { bean } from '../vegetables/small-pieces';

const KERNEL_COLOR = parseRamp('fcdc50 f8c428 eca818');

const cheeseCap: Shape = {
  coating: blisteredCheese,
  color: parseRamp('fcf6e0 f8e8b8 e8b050 b06420 7c3c14'),
  createPiece: (context) =>
    createRound(context, { radius: 150, thickness: 12, bevel: 110, noiseOffset: 4 }),
};

/** Kernels in a dome of melted cheese, which covers more of them toward the middle. */
export const cornCheese = createLayeredShape(cheeseCap, [
  {
    foods: [{ shape: bean, color: KERNEL_COLOR, count: 330, size: 0.8 }],
    radiusX: 150,
    radiusY: 150,
    elevation: 13.5,
  },
  {
    foods: [{ shape: bean, color: KERNEL_COLOR, count: 22, size: 0.8 }],
    radiusX: 130,
    radiusY: 130,
    elevation: 19,
  },
]);
