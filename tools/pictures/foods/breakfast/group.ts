import type { FoodGroup } from '../types';
import { bacon } from './bacon';
import { bananaCoin, sugaredGrapefruit } from './cut-fruit';
import { eggBread, englishBreakfast } from './egg-dishes';
import { eggHalf, friedEgg, scotchEggHalf, wholeEgg } from './eggs';
import { frenchToastStick } from './french-toast';
import { frittata } from './frittata';
import { muffin } from './muffin';
import { oatCluster, oatFlake } from './oats';
import { biscuit, filledCroissant, flatbread } from './pastries';
import { spiral } from './spiral';
import { toasted, TOASTS } from './toast';
import { zaatarPaste } from './zaatar';

export const breakfastGroup: FoodGroup = {
  shapes: {
    ...TOASTS,
    bacon,
    'banana-coin': bananaCoin,
    biscuit,
    'egg-bread': eggBread,
    'egg-half': eggHalf,
    'english-breakfast': englishBreakfast,
    'filled-croissant': filledCroissant,
    flatbread,
    'french-toast-stick': frenchToastStick,
    'fried-egg': friedEgg,
    frittata,
    muffin,
    'oat-cluster': oatCluster,
    'oat-flake': oatFlake,
    'scotch-egg-half': scotchEggHalf,
    spiral,
    'sugared-grapefruit': sugaredGrapefruit,
    'whole-egg': wholeEgg,
  },
  coatings: { toasted },
  toppings: { 'zaatar-paste': zaatarPaste },
};
