import { PALETTES } from '../general/palettes';
import { roastedSkin } from '../general/coatings/roasted-skin';
import { createCylinder } from '../general/shapes/cylinder';
import type { Shape } from '../types';

export const sausage: Shape = {
  coating: roastedSkin,
  color: PALETTES.sausage,
  createPiece: (context) =>
    createCylinder(context, {
      halfLength: 135,
      radius: 27,
      endRadius: 27,
      bend: context.random.getFloat(10, 20),
    }),
};
