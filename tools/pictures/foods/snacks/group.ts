import type { FoodGroup } from '../types';
import { sandwich } from './sandwich';

export const snacksGroup: FoodGroup = {
  shapes: { sandwich },
};
