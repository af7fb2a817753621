import { parseRamp } from '../../engine/color';
import { createPose } from '../../engine/piece';
import { createLayeredShape } from '../builders/layers';
import { createFoodPiece } from '../food-pieces';
import { crumb } from '../general/coatings/crumb';
import { fresh } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import { baton } from '../general/shapes/baton';
import { fineDice, fineShred, thinRing, toastedSliver } from '../general/shapes/fine-cuts';
import { moltenLayer } from '../general/shapes/molten-layer';
import { lettuceCup, openTortilla } from '../general/shapes/open-wraps';
import { slice } from '../general/shapes/slice';
import { tender } from '../general/shapes/tender';
import { herbFlecks } from '../general/toppings/dusted';
import { mustardZigzag } from '../meat/filled-rolls';
import type { Shape } from '../types';
import { bean, saladLeaf } from '../vegetables/small-pieces';
import { strip } from '../vegetables/strip';
import { lumpMeat } from './crusts';
import { fillet } from './fillet';
import { taperedFillet } from './fish-cuts';
import { barePortion } from './fish-portions';
import { shrimp } from './shrimp';
import { snapperFillet } from './whole-fish';

const CHORIZO = {
  shape: slice,
  coating: lumpMeat,
  color: parseRamp('f0a060 c84820 a42c14 741c0c'),
  accent: PALETTES.barbecue,
};

/** A fillet under a row of overlapping slices of chorizo. */
const chorizoFillet: Shape = {
  ...fillet,
  color: PALETTES['white-fish'],
  createPiece: (context) => ({
    ...fillet.createPiece(context),
    parts: [-104, -52, 0, 52, 104].map((x, index) => ({
      piece: createFoodPiece(CHORIZO, context.random),
      pose: createPose(x, context.random.getOffset(7), context.random.getAngle(), 0.66),
      elevation: 38 + 3 * index,
    })),
  }),
};

export const TOPPED_FISH: Record<string, Shape> = {
  'almond-fillet': createLayeredShape(taperedFillet, [
    {
      foods: [{ shape: toastedSliver, color: PALETTES.dough, count: 44 }],
      centerX: -18,
      radiusX: 136,
      radiusY: 40,
      elevation: 19,
    },
  ]),
  'chorizo-fillet': chorizoFillet,
  'escovitch-fillet': createLayeredShape(snapperFillet, [
    {
      foods: [
        {
          shape: baton,
          coating: fresh,
          color: parseRamp('fa9c34 f07c1c dc6414'),
          count: 9,
          size: 0.36,
        },
        { shape: strip, coating: fresh, count: 5, size: 0.42 },
        { shape: thinRing, count: 6, size: 0.7 },
        { shape: thinRing, color: PALETTES.yellow, count: 3, size: 0.42 },
      ],
      centerX: -96,
      radiusX: 92,
      radiusY: 42,
      elevation: 40,
    },
  ]),
  'fish-taco': createLayeredShape(openTortilla, [
    {
      foods: [{ shape: fineShred, count: 90, size: 0.7 }],
      radiusX: 92,
      radiusY: 58,
      elevation: 15,
    },
    ...[-22, 22].map((centerY) => ({
      foods: [
        {
          shape: tender,
          count: 1,
          size: 0.9,
          toppings: [{ ...mustardZigzag, color: PALETTES['spicy-mayonnaise'] }],
        },
      ],
      centerY,
      radiusX: 10,
      radiusY: 0,
      elevation: 16,
      rotationLimit: 0.15,
    })),
  ]),
  'scallion-fillet': createLayeredShape(barePortion, [
    {
      foods: [
        { shape: fineShred, color: PALETTES.leaf.slice(0, 4), count: 30, size: 0.66 },
        { shape: fineShred, color: parseRamp('f6dc84 e4b048'), count: 14, size: 0.6 },
      ],
      centerY: -34,
      radiusX: 54,
      radiusY: 18,
      elevation: 44,
    },
  ]),
  'shrimp-lettuce-cup': createLayeredShape(lettuceCup, [
    {
      foods: [{ shape: fineDice, count: 220, size: 0.7 }],
      radiusX: 84,
      radiusY: 58,
      elevation: 15,
    },
    {
      foods: [{ shape: shrimp, coating: crumb, color: PALETTES.golden, count: 2, size: 0.8 }],
      radiusX: 66,
      radiusY: 50,
      elevation: 20,
    },
  ]),
  'tahini-fillet': createLayeredShape(snapperFillet, [
    {
      foods: [
        {
          shape: moltenLayer,
          coating: fresh,
          color: PALETTES.tahini,
          toppings: [herbFlecks],
          count: 1,
          size: 0.62,
        },
      ],
      centerX: -100,
      radiusX: 0,
      radiusY: 0,
      elevation: 30,
      rotationLimit: 0.1,
    },
    {
      foods: [
        { shape: bean, color: parseRamp('e8b868 b87028'), count: 22, size: 0.56 },
        { shape: saladLeaf, count: 9, size: 0.22 },
        { shape: fineDice, color: PALETTES.ketchup, count: 50, size: 0.3 },
      ],
      centerX: -100,
      radiusX: 84,
      radiusY: 34,
      elevation: 50,
    },
  ]),
};
