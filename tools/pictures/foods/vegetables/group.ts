import { arrangePile } from '../../layouts/heaps';
import { arrangeRow } from '../../layouts/rows';
import { createFoodSide } from '../food-side';
import type { FoodGroup } from '../types';
import { blisteredSkin, fluffy, packedBeans, packedRice, potatoSkin } from './coatings';
import { cornChunk, cornCob } from './corn-cob';
import { cheesePizza, pepperoniPizza, pizza } from './dishes/pizza';
import { floret } from './floret';
import { VEGETABLE_PALETTES } from './palettes';
import { spear } from './spear';
import { sprout } from './sprout';
import { strip } from './strip';
import { STUFFED_VEGETABLES } from './stuffed/stuffed-vegetables';

export const vegetablesGroup: FoodGroup = {
  shapes: {
    ...STUFFED_VEGETABLES,
    'cheese-pizza': cheesePizza,
    'corn-chunk': cornChunk,
    'corn-cob': cornCob,
    floret,
    'pepperoni-pizza': pepperoniPizza,
    pizza,
    spear,
    sprout,
    strip,
  },
  coatings: {
    'blistered-skin': blisteredSkin,
    fluffy,
    'packed-beans': packedBeans,
    'packed-rice': packedRice,
    'potato-skin': potatoSkin,
  },
  sides: {
    asparagus: createFoodSide({ shape: spear, count: 6 }, arrangeRow),
    broccoli: createFoodSide({ shape: floret, count: 9 }, arrangePile),
  },
  palettes: VEGETABLE_PALETTES,
};
