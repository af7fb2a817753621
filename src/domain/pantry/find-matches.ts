import type { Recipe } from '../catalog/recipe';
import { meetsRestrictions } from '../catalog/restrictions';
import { groupByKey } from '../group-by-key';
import { createLineMatcher, type MatchOptions } from './line-matcher';
import { getMatchGroup, getMatchPercent, type MatchGroup } from './match-group';
import { computeCoverages } from './pantry-coverage';
import type { PantryIndex } from './pantry-index';

export type RecipeMatch = {
  recipe: Recipe;
  group: MatchGroup;
  /** Unrounded. */
  percent: number;
  missingCount: number;
};

function compareByMissingCountAndTime(left: RecipeMatch, right: RecipeMatch): number {
  return left.missingCount - right.missingCount || left.recipe.totalMin - right.recipe.totalMin;
}

/** A bucket sort, because thousands of matches share a few dozen percentages. */
function sortMatches(matches: RecipeMatch[], isAdvanced: boolean): RecipeMatch[] {
  return [...groupByKey(matches, (match) => match.percent)]
    .sort(([leftPercent], [rightPercent]) => rightPercent - leftPercent)
    .flatMap(([, bucket]) => (isAdvanced ? bucket.sort(compareByMissingCountAndTime) : bucket));
}

/** Basic and advanced matching. Both sort by percentage, so each group is contiguous. */
export function findMatches(
  recipes: readonly Recipe[],
  pantryIndex: PantryIndex,
  options: MatchOptions,
): RecipeMatch[] {
  const getCoverage = computeCoverages(recipes, createLineMatcher(pantryIndex, options));
  const matches: RecipeMatch[] = [];
  recipes.forEach((recipe, recipeIndex) => {
    const coverage = getCoverage(recipeIndex);
    const group = getMatchGroup(coverage, options.isAdvanced);
    if (!group || !meetsRestrictions(recipe, options.restrictions)) return;
    const missingCount = coverage.requiredCount - coverage.haveCount;
    matches.push({ recipe, group, percent: getMatchPercent(coverage), missingCount });
  });
  return sortMatches(matches, options.isAdvanced);
}
