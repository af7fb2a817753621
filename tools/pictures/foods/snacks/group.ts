import type { FoodGroup } from '../types';
import { croqueta, pulledCheeseStick, riceBallHalf } from './breaded';
import { calzoneHalf } from './calzone';
import { kaleChip, pickleChip, triangleChip } from './chips';
import { chopped } from './chopped';
import { cornCheese } from './corn-cheese';
import { doughKnot, pretzelBite } from './doughs';
import { edamamePod } from './edamame';
import { bhaji, toston } from './fritters';
import { SNACK_GARNISHES } from './garnishes';
import { crimpedParcel, dumpling } from './half-moon';
import { halloumiCube } from './halloumi-cube';
import { noodleRoll } from './noodle-roll';
import { pecanHalf, roastedChestnut, roastedChickpea, wholeAlmond, wholeCashew } from './nuts';
import { cutParcel, samosa, squareParcel, triangleParcel, wonton } from './parcels';
import { broiledCheese, meltedIcing, tomatoPulp } from './pooled';
import { sausageRoll } from './sausage-roll';
import { SEED_TOPPINGS } from './seeds';
import { baconWrappedDate, pigInBlanket } from './wrapped-bites';
import { CUT_ROLLS, wrappedRoll } from './wrapped-roll';
import { bubbled, phyllo } from './wrappers';

export const snacksGroup: FoodGroup = {
  shapes: {
    ...CUT_ROLLS,
    'bacon-wrapped-date': baconWrappedDate,
    bhaji,
    'calzone-half': calzoneHalf,
    'corn-cheese': cornCheese,
    'crimped-parcel': crimpedParcel,
    croqueta,
    'cut-parcel': cutParcel,
    'dough-knot': doughKnot,
    dumpling,
    'edamame-pod': edamamePod,
    'halloumi-cube': halloumiCube,
    'kale-chip': kaleChip,
    'noodle-roll': noodleRoll,
    'pecan-half': pecanHalf,
    'pickle-chip': pickleChip,
    'pig-in-blanket': pigInBlanket,
    'pretzel-bite': pretzelBite,
    'pulled-cheese-stick': pulledCheeseStick,
    'rice-ball-half': riceBallHalf,
    'roasted-chestnut': roastedChestnut,
    'roasted-chickpea': roastedChickpea,
    samosa,
    'sausage-roll': sausageRoll,
    'square-parcel': squareParcel,
    toston,
    'triangle-chip': triangleChip,
    'triangle-parcel': triangleParcel,
    'whole-almond': wholeAlmond,
    'whole-cashew': wholeCashew,
    wonton,
    'wrapped-roll': wrappedRoll,
  },
  coatings: { bubbled, phyllo },
  toppings: {
    ...SEED_TOPPINGS,
    'broiled-cheese': broiledCheese,
    chopped,
    'melted-icing': meltedIcing,
    'tomato-pulp': tomatoPulp,
  },
  garnishes: SNACK_GARNISHES,
};
