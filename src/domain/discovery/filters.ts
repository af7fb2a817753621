import type { DietTag, Difficulty } from '../catalog/enums';
import type { Recipe } from '../catalog/recipe';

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

function isWithinKcalRange(kcal: number | null, [minKcal, maxKcal]: Filters['kcalRange']): boolean {
  const hasUpperBound = maxKcal < MAX_KCAL;
  if (kcal === null) return minKcal === 0 && !hasUpperBound;
  const displayedKcal = Math.round(kcal);
  return displayedKcal >= minKcal && (!hasUpperBound || displayedKcal <= maxKcal);
}

function hasEnoughProtein(proteinG: number | null, minProteinG: number): boolean {
  return proteinG !== null && Math.round(proteinG) >= minProteinG;
}

/**
 * Bounds are inclusive and apply to nutrients as displayed, in whole numbers. An unknown nutrient
 * fails any bound on it.
 */
export function matchesFilters(recipe: Recipe, filters: Filters): boolean {
  const { maxTotalMin, cuisines, difficulties, dietTags, kcalRange, minProteinG } = filters;
  return (
    (maxTotalMin === null || recipe.totalMin <= maxTotalMin) &&
    (cuisines.length === 0 || cuisines.includes(recipe.cuisine)) &&
    (difficulties.length === 0 || difficulties.includes(recipe.difficulty)) &&
    dietTags.every((tag) => recipe.dietTags.includes(tag)) &&
    isWithinKcalRange(recipe.nutrition.kcal, kcalRange) &&
    (minProteinG === null || hasEnoughProtein(recipe.nutrition.proteinG, minProteinG))
  );
}

/** The distinct cuisines of `recipes`, most common first. */
export function getCuisines(recipes: readonly Recipe[]): string[] {
  const countsByCuisine = new Map<string, number>();
  for (const { cuisine } of recipes) {
    countsByCuisine.set(cuisine, (countsByCuisine.get(cuisine) ?? 0) + 1);
  }
  return [...countsByCuisine]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([cuisine]) => cuisine);
}
