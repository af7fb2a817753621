import type { FoodGroup } from '../types';
import { bacon } from './bacon';

export const breakfastGroup: FoodGroup = {
  shapes: { bacon },
};
