import type { Recipe } from '../catalog/recipe';
import { meetsRestrictions } from '../catalog/restrictions';
import { createLineMatcher, type MatchOptions } from './line-matcher';
import { getMatchGroup, type MatchGroup } from './match-group';
import { computeCoverage, getRequiredLines, type PantryCoverage } from './pantry-coverage';
import type { PantryIndex } from './pantry-index';

export type RecipeMatch = { recipe: Recipe; coverage: PantryCoverage; group: MatchGroup };

function compareByPercent({ coverage: left }: RecipeMatch, { coverage: right }: RecipeMatch) {
  return right.haveCount * left.requiredCount - left.haveCount * right.requiredCount;
}

function countMissing({ coverage }: RecipeMatch): number {
  return coverage.requiredCount - coverage.haveCount;
}

function compareByRank(left: RecipeMatch, right: RecipeMatch): number {
  return (
    compareByPercent(left, right) ||
    countMissing(left) - countMissing(right) ||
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
    const coverage = computeCoverage(getRequiredLines(recipe), (line) => matchLine(line)?.source);
    const group = getMatchGroup(coverage, options.isAdvanced);
    if (group && meetsRestrictions(recipe, options.restrictions)) {
      matches.push({ recipe, coverage, group });
    }
  }
  return matches.sort(options.isAdvanced ? compareByRank : compareByPercent);
}
