import { arrangePile } from '../../layouts/heaps';
import { arrangeRow } from '../../layouts/rows';
import { createFoodSide } from '../food-side';
import type { FoodGroup } from '../types';
import { floret } from './floret';
import { spear } from './spear';
import { sprout } from './sprout';
import { strip } from './strip';

export const vegetablesGroup: FoodGroup = {
  shapes: { floret, spear, sprout, strip },
  sides: {
    asparagus: createFoodSide({ shape: spear, count: 6 }, arrangeRow),
    broccoli: createFoodSide({ shape: floret, count: 9 }, arrangePile),
  },
};
