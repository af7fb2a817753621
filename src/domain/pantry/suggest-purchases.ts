import type { Ingredient } from '../catalog/ingredient';
import type { Recipe } from '../catalog/recipe';
import { meetsRestrictions } from '../catalog/restrictions';
import { findMatches } from './find-matches';
import { createLineMatcher, type MatchOptions } from './line-matcher';
import { getMatchGroup } from './match-group';
import { computeCoverage, getRequiredLines } from './pantry-coverage';
import { createPantryIndex, type PantryIndex } from './pantry-index';

export type PurchaseSuggestion = { ingredient: Ingredient; newMatchCount: number };

const MAX_SUGGESTIONS = 3;

/** Ranks ingredients by the number of unlisted recipes that lack them and need one more hit. */
function rankCandidates(
  recipes: readonly Recipe[],
  pantryIndex: PantryIndex,
  options: MatchOptions,
): Ingredient[] {
  const matchLine = createLineMatcher(pantryIndex, options);
  const recipeCountsById = new Map<string, number>();
  for (const recipe of recipes) {
    const lines = getRequiredLines(recipe);
    const { haveCount, requiredCount } = computeCoverage(lines, (line) => matchLine(line)?.source);
    const nextCoverage = { haveCount: haveCount + 1, requiredCount, hasNonStapleHit: true };
    if (!getMatchGroup(nextCoverage, options.isAdvanced)) continue;

    for (const { ingredientId } of lines.filter((line) => !matchLine(line))) {
      recipeCountsById.set(ingredientId, (recipeCountsById.get(ingredientId) ?? 0) + 1);
    }
  }
  return [...recipeCountsById]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .flatMap(([id]) => pantryIndex.ingredientsById.get(id) ?? []);
}

/** The few ingredients that would each add the most recipes to the matches. */
export function suggestPurchases(
  recipes: readonly Recipe[],
  pantryIndex: PantryIndex,
  options: MatchOptions,
): PurchaseSuggestion[] {
  const listedRecipes = new Set(
    findMatches(recipes, pantryIndex, options).map(({ recipe }) => recipe),
  );
  const unlistedRecipes = recipes.filter(
    (recipe) => !listedRecipes.has(recipe) && meetsRestrictions(recipe, options.restrictions),
  );
  const pantryIds = pantryIndex.ingredients.map(({ id }) => id);

  // Matching again gives the exact count, since a purchase also covers its family and substitutes.
  return rankCandidates(unlistedRecipes, pantryIndex, options)
    .slice(0, MAX_SUGGESTIONS)
    .map((ingredient) => {
      const nextIndex = createPantryIndex(
        [...pantryIds, ingredient.id],
        pantryIndex.ingredientsById,
      );
      return { ingredient, newMatchCount: findMatches(unlistedRecipes, nextIndex, options).length };
    })
    .sort((left, right) => right.newMatchCount - left.newMatchCount);
}
