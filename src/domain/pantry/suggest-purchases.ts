import type { Ingredient } from '../catalog/ingredient';
import type { Recipe, RecipeIngredient } from '../catalog/recipe';
import { meetsRestrictions } from '../catalog/restrictions';
import { findMatches } from './find-matches';
import { createLineMatcher, type MatchOptions } from './line-matcher';
import { getMatchGroup } from './match-group';
import { computeCoverage, getRequiredLines } from './pantry-coverage';
import { createPantryIndex, type PantryIndex } from './pantry-index';

export type PurchaseSuggestion = { ingredient: Ingredient; newMatchCount: number };

type MissingIngredient = {
  line: RecipeIngredient;
  /** The unlisted recipes that lack the ingredient. */
  recipes: Recipe[];
  /** How many of `recipes` would be listed with one more hit. */
  nearMatchCount: number;
};

const MAX_SUGGESTIONS = 3;

function collectMissingIngredients(
  recipes: readonly Recipe[],
  pantryIndex: PantryIndex,
  options: MatchOptions,
): MissingIngredient[] {
  const { isAdvanced, restrictions } = options;
  const matchLine = createLineMatcher(pantryIndex, options);
  const missingById = new Map<string, MissingIngredient>();
  for (const recipe of recipes) {
    const coverage = computeCoverage(recipe, matchLine);
    if (getMatchGroup(coverage, isAdvanced)) continue;
    const nextCoverage = { ...coverage, haveCount: coverage.haveCount + 1, hasNonStapleHit: true };
    const isNearMatch =
      getMatchGroup(nextCoverage, isAdvanced) !== null && meetsRestrictions(recipe, restrictions);

    for (const line of getRequiredLines(recipe)) {
      if (matchLine(line)) continue;
      const missing = missingById.get(line.ingredientId) ?? {
        line,
        recipes: [],
        nearMatchCount: 0,
      };
      missing.recipes.push(recipe);
      if (isNearMatch) missing.nearMatchCount += 1;
      missingById.set(line.ingredientId, missing);
    }
  }
  return [...missingById.values()];
}

/** The few ingredients that would each add the most recipes to the matches. */
export function suggestPurchases(
  recipes: readonly Recipe[],
  pantryIndex: PantryIndex,
  options: MatchOptions,
): PurchaseSuggestion[] {
  const { ingredients, ingredientsById } = pantryIndex;
  const missingIngredients = collectMissingIngredients(recipes, pantryIndex, options);

  // Can exceed nearMatchCount, because a purchase also satisfies its family and acts as a substitute.
  function countNewMatches(purchase: Ingredient): number {
    const nextIndex = createPantryIndex(
      [...ingredients, purchase].map(({ id }) => id),
      ingredientsById,
    );
    const matchLine = createLineMatcher(nextIndex, options);
    const affectedRecipes = missingIngredients
      .filter((missing) => matchLine(missing.line))
      .flatMap((missing) => missing.recipes);
    return findMatches([...new Set(affectedRecipes)], nextIndex, options).length;
  }

  return missingIngredients
    .filter((missing) => missing.nearMatchCount > 0)
    .sort((left, right) => right.nearMatchCount - left.nearMatchCount)
    .flatMap((missing) => ingredientsById.get(missing.line.ingredientId) ?? [])
    .slice(0, MAX_SUGGESTIONS)
    .map((ingredient) => ({ ingredient, newMatchCount: countNewMatches(ingredient) }))
    .sort((left, right) => right.newMatchCount - left.newMatchCount);
}
