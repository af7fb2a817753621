// Dishes seen from above, built as layers of small foods on a base.
import { parseRamp } from '../../../engine/color';
import { getLength } from '../../../engine/math';
import { createAssembly, createPose } from '../../../engine/piece';
import { rub } from '../../general/coatings/rub';
import { roasted } from '../../general/coatings/roasted';
import { crisp, fresh } from '../../general/coatings/smooth';
import { createLeaf } from '../../general/garnishes/leaf';
import { PALETTES } from '../../general/palettes';
import { ball } from '../../general/shapes/ball';
import { cube } from '../../general/shapes/cube';
import { lump } from '../../general/shapes/lump';
import { applyTortillaTexture } from '../../general/sides/tortilla';
import { sauce } from '../../general/toppings/poured';
import { createSolid } from '../../solid';
import type { Food, Shape } from '../../types';
import { crescent } from '../cuts/slices';
import { createFoodPiece, createLayerParts, type FoodLayer } from '../food-parts';
import { splitPotato } from '../potatoes';
import { bean } from '../small-pieces';
import { strip } from '../strip';
import { stuffedPotato } from '../stuffed/stuffed-vegetables';
import { DICED_TOMATO, HERB_LEAF, ONION_SLIVER } from './fillings';

const TORTILLA_RADIUS = 130;
const LETTUCE = parseRamp('e0e8a0 b4d068 88b044 5c8c2c');
const AVOCADO = {
  shape: crescent,
  coating: fresh,
  color: parseRamp('e8e490 c8d068 98b444'),
  accent: PALETTES.green,
};

const cornTortilla: Shape = {
  coating: { raggedness: 0.5, applyTexture: applyTortillaTexture },
  color: PALETTES.golden,
  createPiece: (context) =>
    createSolid(context, {
      halfLength: TORTILLA_RADIUS,
      halfWidth: TORTILLA_RADIUS,
      thickness: 3,
      bevel: 4,
      wobble: 3,
      getDistance: (x, y) => getLength(x, y) - TORTILLA_RADIUS,
      addRelief(point) {
        point.height += 18 * (point.y / TORTILLA_RADIUS) ** 4;
      },
    }),
};

const lettuceLeaf: Shape = {
  coating: fresh,
  color: LETTUCE,
  createPiece: ({ random, color }) =>
    createLeaf(random, { halfLength: 124, halfWidth: 88, color, ruffle: 0.22 }),
};

function createToppedShape(base: Omit<Food, 'count'>, layers: readonly FoodLayer[]): Shape {
  return {
    coating: base.shape.coating,
    color: base.color ?? base.shape.color,
    createPiece: ({ random }) =>
      createAssembly([
        { piece: createFoodPiece(base, random), pose: createPose(), elevation: 4 },
        ...layers.flatMap((layer) => createLayerParts(layer, random)),
      ]),
  };
}

export const TOPPED_DISHES: Record<string, Shape> = {
  'baked-potato': createToppedShape({ shape: splitPotato }, [
    {
      foods: [{ shape: lump, coating: fresh, color: PALETTES.white, count: 3, size: 0.46 }],
      radiusX: 16,
      radiusY: 12,
      elevation: 54,
    },
  ]),
  'bean-tostada': createToppedShape(
    {
      shape: cornTortilla,
      coating: crisp,
      toppings: [{ ...sauce, color: parseRamp('a06c48 7c4a30 58301e') }],
    },
    [
      {
        foods: [{ shape: strip, coating: fresh, color: LETTUCE, count: 44, size: 0.3 }],
        radiusX: 74,
        radiusY: 74,
        elevation: 22,
      },
      {
        foods: [{ ...AVOCADO, count: 3, size: 0.6 }],
        radiusX: 16,
        radiusY: 62,
        elevation: 27,
        rotationLimit: 0.2,
      },
      {
        foods: [
          { ...DICED_TOMATO, count: 14, size: 0.24 },
          { ...HERB_LEAF, count: 6, size: 0.16 },
        ],
        radiusX: 72,
        radiusY: 72,
        elevation: 33,
      },
    ],
  ),
  'chickpea-sweet-potato': createToppedShape(
    {
      shape: stuffedPotato,
      color: PALETTES.orange,
      accent: parseRamp('b8704c 8c482e 62301e 3e1c14'),
    },
    [
      {
        foods: [{ shape: ball, coating: crisp, color: PALETTES.dough, count: 28, size: 0.25 }],
        radiusX: 76,
        radiusY: 36,
        elevation: 55,
      },
      {
        foods: [
          { ...DICED_TOMATO, count: 8, size: 0.2 },
          { ...HERB_LEAF, count: 8, size: 0.13 },
        ],
        radiusX: 66,
        radiusY: 30,
        elevation: 66,
      },
    ],
  ),
  'larb-cup': createToppedShape({ shape: lettuceLeaf }, [
    {
      foods: [{ shape: lump, coating: rub, color: PALETTES.golden, count: 44, size: 0.26 }],
      radiusX: 68,
      radiusY: 46,
      elevation: 42,
    },
    {
      foods: [
        { ...ONION_SLIVER, count: 5, size: 0.26 },
        { ...HERB_LEAF, count: 6 },
      ],
      radiusX: 60,
      radiusY: 40,
      elevation: 53,
    },
  ]),
  'sweet-potato-taco': createToppedShape(
    { shape: cornTortilla, toppings: [{ ...sauce, color: PALETTES.guacamole }] },
    [
      {
        foods: [{ shape: cube, coating: roasted, color: PALETTES.orange, count: 13, size: 0.5 }],
        radiusX: 86,
        radiusY: 66,
        elevation: 16,
      },
      {
        foods: [
          { shape: bean, count: 26, size: 0.8 },
          { ...HERB_LEAF, count: 6, size: 0.2 },
        ],
        radiusX: 86,
        radiusY: 70,
        elevation: 34,
      },
    ],
  ),
};
