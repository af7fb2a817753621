import { parseRamp } from '../../engine/color';
import { createLayeredShape } from '../builders/layers';
import { roasted } from '../general/coatings/roasted';
import { rub } from '../general/coatings/rub';
import { seared } from '../general/coatings/seared';
import { PALETTES } from '../general/palettes';
import { cube } from '../general/shapes/cube';
import { fineDice } from '../general/shapes/fine-cuts';
import { lettuceCup, openTortilla } from '../general/shapes/open-wraps';
import type { Food, Shape } from '../types';
import { HERB_LEAF } from '../vegetables/dishes/fillings';
import { strip } from '../vegetables/strip';
import { MEAT_PALETTES } from './palettes';
import { plumpChunk } from './plump-chunk';
import { shavedMeat } from './small-cuts';

function createStreetTaco(foods: readonly Food[]): Shape {
  return createLayeredShape(openTortilla, [
    { foods, radiusX: 104, radiusY: 66, elevation: 13 },
    {
      foods: [
        { shape: fineDice, count: 16, size: 0.8 },
        { ...HERB_LEAF, count: 10, size: 0.18 },
      ],
      radiusX: 92,
      radiusY: 54,
      elevation: 36,
    },
  ]);
}

export const WRAPS: Record<string, Shape> = {
  'asada-taco': createStreetTaco([
    { shape: plumpChunk, count: 36, size: 0.36 },
    {
      shape: cube,
      coating: seared,
      color: parseRamp('c88070 b06c54 7c4428 4e2415'),
      count: 13,
      size: 0.36,
    },
  ]),
  'bulgogi-wrap': createLayeredShape(lettuceCup, [
    {
      foods: [
        { shape: shavedMeat, color: PALETTES.teriyaki, count: 16, size: 0.58 },
        { shape: strip, color: PALETTES['pale-golden'], count: 4, size: 0.42 },
      ],
      radiusX: 62,
      radiusY: 40,
      elevation: 22,
    },
  ]),
  'pastor-taco': createStreetTaco([
    {
      shape: shavedMeat,
      coating: rub,
      color: parseRamp('e08840 c45424 9c3416 68200e 30120a'),
      count: 44,
      size: 0.42,
    },
    {
      shape: cube,
      coating: roasted,
      color: MEAT_PALETTES['roasted-pineapple'],
      count: 7,
      size: 0.46,
    },
  ]),
};
