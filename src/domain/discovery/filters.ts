import type { DietTag, Difficulty } from '../catalog/enums';

/** The top of the calorie range, which means "1,200 or more". */
export const MAX_KCAL = 1200;

export type Filters = {
  maxTotalMin: number | null;
  cuisines: string[];
  difficulties: Difficulty[];
  dietTags: DietTag[];
  kcalRange: [number, number];
  minProteinG: number | null;
};

export const EMPTY_FILTERS: Filters = {
  maxTotalMin: null,
  cuisines: [],
  difficulties: [],
  dietTags: [],
  kcalRange: [0, MAX_KCAL],
  minProteinG: null,
};
