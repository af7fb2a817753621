import type { Ingredient } from '../catalog/ingredient';
import type { RecipeIngredient } from '../catalog/recipe';
import type { Restrictions } from '../catalog/restrictions';
import type { IngredientLookup } from './ingredient-lookup';
import { isIngredientAllowed } from './ingredient-restrictions';
import { findSource } from './pantry-coverage';
import { createPantryIndex, type PantryIndex } from './pantry-index';

export type MatchOptions = {
  /** Adds synonyms and the 50% floor. */
  isAdvanced: boolean;
  /** Has an effect only with `isAdvanced`. */
  includesSubstitutes: boolean;
  restrictions: Restrictions;
  lookup: IngredientLookup;
};

/** How a recipe line is satisfied. `source` is the staple or pantry ingredient that does it. */
export type LineMatch = { kind: 'stocked' | 'assumed' | 'substituted'; source: Ingredient };

export type LineMatcher = (line: RecipeIngredient) => LineMatch | null;

export function createLineMatcher(pantryIndex: PantryIndex, options: MatchOptions): LineMatcher {
  const { ingredients, ingredientsById, stockedById } = pantryIndex;
  const { isAdvanced, includesSubstitutes, restrictions, lookup } = options;
  const allowedIds = ingredients
    .filter((ingredient) => isIngredientAllowed(ingredient, restrictions))
    .map((ingredient) => ingredient.id);
  const substituteIndex =
    isAdvanced && includesSubstitutes ? createPantryIndex(allowedIds, ingredientsById) : null;

  function matchIngredient({ id, substitutes }: Ingredient): LineMatch | null {
    const source = findSource(pantryIndex, id);
    if (source)
      return { kind: source.isStaple || stockedById.has(id) ? 'stocked' : 'assumed', source };
    if (!substituteIndex) return null;

    const [substitute] = substitutes.flatMap(
      (substituteId) => findSource(substituteIndex, substituteId) ?? [],
    );
    return substitute ? { kind: 'substituted', source: substitute } : null;
  }

  // Thousands of recipe lines share a few hundred ingredients.
  const matchesById = new Map<string, LineMatch | null>();
  return ({ ingredientId, name }) => {
    const cachedMatch = matchesById.get(ingredientId);
    if (cachedMatch !== undefined) return cachedMatch;

    const ingredient =
      ingredientsById.get(ingredientId) ?? (isAdvanced ? lookup.resolveName(name) : null);
    const match = ingredient && matchIngredient(ingredient);
    matchesById.set(ingredientId, match);
    return match;
  };
}
