import { parseRamp } from '../../engine/color';
import { createPose } from '../../engine/piece';
import { createLayeredShape } from '../builders/layers';
import { createFoodPiece } from '../food-pieces';
import { crumb } from '../general/coatings/crumb';
import { fresh } from '../general/coatings/smooth';
import { PALETTES } from '../general/palettes';
import { baton } from '../general/shapes/baton';
import { fineDice, fineShred, toastedSliver } from '../general/shapes/fine-cuts';
import { lettuceCup, openTortilla } from '../general/shapes/open-wraps';
import { slice } from '../general/shapes/slice';
import { tender } from '../general/shapes/tender';
import { mustardZigzag } from '../meat/filled-rolls';
import type { Shape } from '../types';
import { strip } from '../vegetables/strip';
import { lumpMeat } from './crusts';
import { fillet } from './fillet';
import { taperedFillet } from './fish-cuts';
import { shrimp } from './shrimp';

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
  'escovitch-fillet': createLayeredShape(taperedFillet, [
    {
      foods: [
        { shape: baton, coating: fresh, color: PALETTES.orange.slice(0, 3), count: 13, size: 0.38 },
        { shape: strip, coating: fresh, count: 8, size: 0.44 },
        { shape: fineShred, color: PALETTES.white, count: 8, size: 0.85 },
      ],
      centerX: -24,
      radiusX: 104,
      radiusY: 34,
      elevation: 30,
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
  'scallion-fillet': createLayeredShape(fillet, [
    {
      foods: [
        { shape: fineShred, color: PALETTES.leaf.slice(0, 3), count: 26, size: 0.7 },
        { shape: fineShred, color: parseRamp('f6e49c e4c060'), count: 12, size: 0.6 },
      ],
      radiusX: 74,
      radiusY: 20,
      elevation: 47,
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
};
