import { createIngredientLookup } from '../../src/domain/pantry/ingredient-lookup';
import { createPantryIndex } from '../../src/domain/pantry/pantry-index';
import { buildRecipe, buildRecipeIngredient } from './builders';
import { readBuiltCatalog } from './built-catalog';

export const CATALOG = readBuiltCatalog();

export const BASIC_OPTIONS = {
  isAdvanced: false,
  includesSubstitutes: false,
  restrictions: { dietPrefs: [], avoidedAllergens: [] },
  lookup: createIngredientLookup(CATALOG.ingredients),
};
export const ADVANCED_OPTIONS = { ...BASIC_OPTIONS, isAdvanced: true, includesSubstitutes: true };

export function buildPantryIndex(ingredientIds) {
  return createPantryIndex(ingredientIds, CATALOG.ingredientsById);
}

export function buildRecipeWith(ingredientIds, overrides = {}) {
  return buildRecipe({
    ingredients: ingredientIds.map((id) => buildRecipeIngredient(id)),
    ...overrides,
  });
}
