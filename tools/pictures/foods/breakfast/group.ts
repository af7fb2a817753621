import type { FoodGroup } from '../types';
import { bacon } from './bacon';
import { eggHalf, friedEgg, scotchEggHalf, wholeEgg } from './eggs';
import { muffin } from './muffin';
import { spiral } from './spiral';
import { toasted, TOASTS } from './toast';

export const breakfastGroup: FoodGroup = {
  shapes: {
    ...TOASTS,
    bacon,
    'egg-half': eggHalf,
    'fried-egg': friedEgg,
    muffin,
    'scotch-egg-half': scotchEggHalf,
    spiral,
    'whole-egg': wholeEgg,
  },
  coatings: { toasted },
};
