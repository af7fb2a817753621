import type { Recipe } from '../catalog/recipe';
import { meetsRestrictions } from '../catalog/restrictions';
import { createLineMatcher, type MatchOptions } from './line-matcher';
import { getMatchGroup, getMatchPercent, type MatchGroup } from './match-group';
import { computeCoverage } from './pantry-coverage';
import type { PantryIndex } from './pantry-index';

export type RecipeMatch = {
  recipe: Recipe;
  group: MatchGroup;
  /** Unrounded. */
  percent: number;
  missingCount: number;
};

function compareByPercent(left: RecipeMatch, right: RecipeMatch): number {
  return right.percent - left.percent;
}

function compareByRank(left: RecipeMatch, right: RecipeMatch): number {
  return (
    right.percent - left.percent ||
    left.missingCount - right.missingCount ||
    left.recipe.totalMin - right.recipe.totalMin
  );
}

/** Basic and advanced matching. Both sort by percentage, so each group is contiguous. */
export function findMatches(
  recipes: readonly Recipe[],
  pantryIndex: PantryIndex,
  options: MatchOptions,
): RecipeMatch[] {
  const matchLine = createLineMatcher(pantryIndex, options);
  const matches: RecipeMatch[] = [];
  for (const recipe of recipes) {
    const coverage = computeCoverage(recipe, matchLine);
    const group = getMatchGroup(coverage, options.isAdvanced);
    if (!group || !meetsRestrictions(recipe, options.restrictions)) continue;
    const missingCount = coverage.requiredCount - coverage.haveCount;
    matches.push({ recipe, group, percent: getMatchPercent(coverage), missingCount });
  }
  return matches.sort(options.isAdvanced ? compareByRank : compareByPercent);
}
