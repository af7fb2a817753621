import * as v from 'valibot';

import type { Ingredient, IngredientsById } from '../catalog/ingredient';
import { nonEmptyStringSchema, timestampSchema } from '../schema-fields';

export const MAX_PANTRY_ITEMS = 200;

export const pantryItemSchema = v.object({
  id: nonEmptyStringSchema,
  ingredientId: nonEmptyStringSchema,
  addedAt: timestampSchema,
});
export type PantryItem = v.InferOutput<typeof pantryItemSchema>;

export type PantryAddition = {
  added: Ingredient[];
  duplicates: Ingredient[];
  /** Refused because the pantry is full. */
  overflow: Ingredient[];
};

export function partitionPantryAddition(
  items: readonly PantryItem[],
  ingredients: readonly Ingredient[],
): PantryAddition {
  const storedIds = new Set(items.map((item) => item.ingredientId));
  const distinctIngredients = [...new Set(ingredients)];
  const newIngredients = distinctIngredients.filter(({ id }) => !storedIds.has(id));
  const capacity = Math.max(0, MAX_PANTRY_ITEMS - items.length);
  return {
    added: newIngredients.slice(0, capacity),
    duplicates: distinctIngredients.filter(({ id }) => storedIds.has(id)),
    overflow: newIngredients.slice(capacity),
  };
}

/** Falls back to the id, so that an item which the dictionary lacks can still be removed. */
export function getPantryItemName(item: PantryItem, ingredientsById: IngredientsById): string {
  return ingredientsById.get(item.ingredientId)?.plural ?? item.ingredientId.replace(/-/g, ' ');
}
