import type { FoodGroup } from '../types';
import { chopped } from './chopped';
import { crimpedParcel, dumpling } from './half-moon';
import { samosa, squareParcel, triangleParcel, wonton } from './parcels';
import { sandwich } from './sandwich';
import { SEED_TOPPINGS } from './seeds';
import { CUT_ROLLS, wrappedRoll } from './wrapped-roll';
import { bubbled, phyllo } from './wrappers';

export const snacksGroup: FoodGroup = {
  shapes: {
    ...CUT_ROLLS,
    'crimped-parcel': crimpedParcel,
    dumpling,
    samosa,
    sandwich,
    'square-parcel': squareParcel,
    'triangle-parcel': triangleParcel,
    wonton,
    'wrapped-roll': wrappedRoll,
  },
  coatings: { bubbled, phyllo },
  toppings: { ...SEED_TOPPINGS, chopped },
};
