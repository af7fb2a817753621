// Dishes seen from above, built as layers of small foods on a base.
import { parseRamp } from '../../../engine/color';
import { createLayeredShape } from '../../builders/layers';
import { createFoodPiece } from '../../food-pieces';
import { roasted } from '../../general/coatings/roasted';
import { rub } from '../../general/coatings/rub';
import { crisp, fresh } from '../../general/coatings/smooth';
import { PALETTES } from '../../general/palettes';
import { ball } from '../../general/shapes/ball';
import { cube } from '../../general/shapes/cube';
import { lump } from '../../general/shapes/lump';
import { lettuceCup, openTortilla } from '../../general/shapes/open-wraps';
import { sauce } from '../../general/toppings/poured';
import type { Food, Shape } from '../../types';
import { splitPotato } from '../burst-potatoes';
import { crescent } from '../cuts/slices';
import { bean } from '../small-pieces';
import { strip } from '../strip';
import { stuffedPotato } from '../stuffed/stuffed-vegetables';
import { DICED_TOMATO, HERB_LEAF, ONION_SLIVER } from './fillings';

const LETTUCE = parseRamp('e0e8a0 b4d068 88b044 5c8c2c');
const AVOCADO = {
  shape: crescent,
  coating: fresh,
  color: parseRamp('e8e490 c8d068 98b444'),
  accent: PALETTES.green,
};

/** Turns `food` into a shape that ignores the description's coating, colors and toppings. */
function createPresetShape(food: Omit<Food, 'count' | 'size'>): Shape {
  const { shape, coating = shape.coating, color = shape.color } = food;
  return { coating, color, createPiece: ({ random }) => createFoodPiece(food, random) };
}

export const TOPPED_DISHES: Record<string, Shape> = {
  'baked-potato': createLayeredShape(splitPotato, [
    {
      foods: [{ shape: lump, coating: fresh, color: PALETTES.white, count: 3, size: 0.46 }],
      radiusX: 16,
      radiusY: 12,
      elevation: 50,
    },
  ]),
  'bean-tostada': createLayeredShape(
    createPresetShape({
      shape: openTortilla,
      coating: crisp,
      color: PALETTES.golden,
      toppings: [{ ...sauce, color: parseRamp('a06c48 7c4a30 58301e') }],
    }),
    [
      {
        foods: [{ shape: strip, coating: fresh, color: LETTUCE, count: 44, size: 0.3 }],
        radiusX: 74,
        radiusY: 74,
        elevation: 18,
      },
      {
        foods: [{ ...AVOCADO, count: 3, size: 0.6 }],
        radiusX: 16,
        radiusY: 62,
        elevation: 23,
        rotationLimit: 0.2,
      },
      {
        foods: [
          { ...DICED_TOMATO, count: 14, size: 0.24 },
          { ...HERB_LEAF, count: 6, size: 0.16 },
        ],
        radiusX: 72,
        radiusY: 72,
        elevation: 29,
      },
    ],
  ),
  'chickpea-sweet-potato': createLayeredShape(
    createPresetShape({
      shape: stuffedPotato,
      color: PALETTES.orange,
      accent: parseRamp('b8704c 8c482e 62301e 3e1c14'),
    }),
    [
      {
        foods: [{ shape: ball, coating: crisp, color: PALETTES.dough, count: 28, size: 0.25 }],
        radiusX: 76,
        radiusY: 36,
        elevation: 51,
      },
      {
        foods: [
          { ...DICED_TOMATO, count: 8, size: 0.2 },
          { ...HERB_LEAF, count: 8, size: 0.13 },
        ],
        radiusX: 66,
        radiusY: 30,
        elevation: 62,
      },
    ],
  ),
  'larb-cup': createLayeredShape(lettuceCup, [
    {
      foods: [{ shape: lump, coating: rub, color: PALETTES.golden, count: 44, size: 0.26 }],
      radiusX: 68,
      radiusY: 46,
      elevation: 20,
    },
    {
      foods: [
        { ...ONION_SLIVER, count: 5, size: 0.26 },
        { ...HERB_LEAF, count: 6 },
      ],
      radiusX: 60,
      radiusY: 40,
      elevation: 31,
    },
  ]),
  'sweet-potato-taco': createLayeredShape(
    createPresetShape({ shape: openTortilla, toppings: [{ ...sauce, color: PALETTES.guacamole }] }),
    [
      {
        foods: [{ shape: cube, coating: roasted, color: PALETTES.orange, count: 13, size: 0.5 }],
        radiusX: 86,
        radiusY: 66,
        elevation: 12,
      },
      {
        foods: [
          { shape: bean, count: 26, size: 0.8 },
          { ...HERB_LEAF, count: 6, size: 0.2 },
        ],
        radiusX: 86,
        radiusY: 70,
        elevation: 30,
      },
    ],
  ),
};
