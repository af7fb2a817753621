import type { Ingredient } from '../catalog/ingredient';
import type { Restrictions } from '../catalog/restrictions';
import type { IngredientLookup } from './ingredient-lookup';
import { isIngredientAllowed } from './ingredient-restrictions';
import type { LineMatcher } from './pantry-coverage';
import { createPantryIndex, type IngredientMatch, type PantryIndex } from './pantry-index';

export type MatchOptions = {
  /** Adds synonyms and the 50% floor. */
  isAdvanced: boolean;
  /** Has an effect only with `isAdvanced`. */
  includesSubstitutes: boolean;
  restrictions: Restrictions;
  lookup: IngredientLookup;
};

function restrictPantryIndex(pantryIndex: PantryIndex, restrictions: Restrictions): PantryIndex {
  const { ingredients, ingredientsById } = pantryIndex;
  const allowedIds = ingredients
    .filter((ingredient) => isIngredientAllowed(ingredient, restrictions))
    .map((ingredient) => ingredient.id);
  if (allowedIds.length === ingredients.length) return pantryIndex;
  return createPantryIndex(allowedIds, ingredientsById);
}

export function createLineMatcher(pantryIndex: PantryIndex, options: MatchOptions): LineMatcher {
  const { ingredientsById } = pantryIndex;
  const { isAdvanced, includesSubstitutes, restrictions, lookup } = options;
  const allowedIndex = restrictPantryIndex(pantryIndex, restrictions);

  function matchIngredient({ id, substitutes }: Ingredient): IngredientMatch | null {
    const match = allowedIndex.matchesById.get(id);
    if (match) return match;
    if (!isAdvanced || !includesSubstitutes) return null;

    for (const substituteId of substitutes) {
      const substitute = allowedIndex.matchesById.get(substituteId);
      if (substitute) return { kind: 'substituted', source: substitute.source };
    }
    return null;
  }

  // Thousands of recipe lines share a few hundred ingredients.
  const cache = new Map<string, IngredientMatch | null>();
  return ({ ingredientId, name }) => {
    const cachedMatch = cache.get(ingredientId);
    if (cachedMatch !== undefined) return cachedMatch;

    const ingredient =
      ingredientsById.get(ingredientId) ?? (isAdvanced ? lookup.resolveName(name) : null);
    const match = ingredient && matchIngredient(ingredient);
    cache.set(ingredientId, match);
    return match;
  };
}
