import type { FoodGroup } from '../types';
import { fillet, flaked } from './fillet';
import { shrimp } from './shrimp';

export const seafoodGroup: FoodGroup = {
  shapes: { fillet, shrimp },
  coatings: { flaked },
};
