import type { Ingredient } from '../catalog/ingredient';
import type { Recipe } from '../catalog/recipe';
import { meetsRestrictions } from '../catalog/restrictions';
import { listIngredientUsages } from './ingredient-usage';
import { createLineMatcher, type MatchOptions } from './line-matcher';
import { getMatchGroup } from './match-group';
import { computeCoverages } from './pantry-coverage';
import { createPantryIndex, type PantryIndex } from './pantry-index';

export type PurchaseSuggestion = { ingredient: Ingredient; newMatchCount: number };

const MAX_SUGGESTIONS = 3;

/** The few ingredients that would each add the most recipes to the matches. */
export function suggestPurchases(
  recipes: readonly Recipe[],
  pantryIndex: PantryIndex,
  options: MatchOptions,
): PurchaseSuggestion[] {
  const { ingredients, ingredientsById } = pantryIndex;
  const { isAdvanced, restrictions } = options;
  const matchLine = createLineMatcher(pantryIndex, options);
  const getCoverage = computeCoverages(recipes, matchLine);
  const missingUsages = listIngredientUsages(recipes).filter(({ line }) => !matchLine(line));

  /** A purchase is never a staple, because a staple is never missing. */
  function isNewMatch(recipe: Recipe, recipeIndex: number, extraHitCount: number): boolean {
    if (extraHitCount === 0) return false;
    const coverage = getCoverage(recipeIndex);
    const nextCoverage = {
      haveCount: coverage.haveCount + extraHitCount,
      requiredCount: coverage.requiredCount,
      hasNonStapleHit: true,
    };
    return (
      getMatchGroup(nextCoverage, isAdvanced) !== null &&
      getMatchGroup(coverage, isAdvanced) === null &&
      meetsRestrictions(recipe, restrictions)
    );
  }

  // Can exceed nearMatchCount, because a purchase also satisfies its family and acts as a substitute.
  function countNewMatches(purchase: Ingredient): number {
    const nextIds = [...ingredients, purchase].map(({ id }) => id);
    const nextIndex = createPantryIndex(nextIds, ingredientsById);
    const matchNextLine = createLineMatcher(nextIndex, options);
    const hitCounts = new Uint16Array(recipes.length);
    for (const { recipeIndexes } of missingUsages.filter(({ line }) => matchNextLine(line))) {
      for (const index of recipeIndexes) hitCounts[index] = (hitCounts[index] ?? 0) + 1;
    }
    return recipes.filter((recipe, index) => isNewMatch(recipe, index, hitCounts[index] ?? 0))
      .length;
  }

  const isNearMatchByIndex = recipes.map((recipe, index) => isNewMatch(recipe, index, 1));
  return missingUsages
    .map(({ line, recipeIndexes }) => ({
      ingredientId: line.ingredientId,
      nearMatchCount: recipeIndexes.filter((index) => isNearMatchByIndex[index]).length,
    }))
    .filter(({ nearMatchCount }) => nearMatchCount > 0)
    .sort((left, right) => right.nearMatchCount - left.nearMatchCount)
    .flatMap(({ ingredientId }) => ingredientsById.get(ingredientId) ?? [])
    .slice(0, MAX_SUGGESTIONS)
    .map((ingredient) => ({ ingredient, newMatchCount: countNewMatches(ingredient) }))
    .sort((left, right) => right.newMatchCount - left.newMatchCount);
}
