import { parseRamp } from '../../engine/color';
import { PALETTES } from '../general/palettes';
import type { FoodGroup } from '../types';
import { burger, cheeseburger } from './burger';
import { createCarvedShape } from './carved-slices';
import { chop } from './chop';
import { sausage } from './sausage';
import { steak } from './steak';

export const meatGroup: FoodGroup = {
  shapes: {
    burger,
    'carved-roast': createCarvedShape({
      color: PALETTES['deep-golden'],
      interior: parseRamp('e2b8a0 e0c0a0 d0ac84 b48c60'),
      sliceCount: 6,
      halfLength: 74,
      halfWidth: 44,
    }),
    'carved-steak': createCarvedShape({
      color: PALETTES.beef,
      interior: PALETTES['medium-rare'],
      sliceCount: 8,
      halfLength: 92,
      halfWidth: 30,
    }),
    cheeseburger,
    chop,
    sausage,
    steak,
  },
};
