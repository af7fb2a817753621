import type { FoodGroup } from '../types';
import { cookie, cracked } from './cookie';
import { doughnut } from './doughnut';

export const bakedGroup: FoodGroup = {
  shapes: { cookie, doughnut },
  coatings: { cracked },
};
