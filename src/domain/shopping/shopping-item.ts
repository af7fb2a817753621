import * as v from 'valibot';

import { nonEmptyStringSchema, positiveNumberSchema, timestampSchema } from '../schema-fields';

export const shoppingItemSchema = v.object({
  id: nonEmptyStringSchema,
  /** null for a manual item. */
  recipeId: v.nullable(nonEmptyStringSchema),
  name: nonEmptyStringSchema,
  qty: v.nullable(positiveNumberSchema),
  unit: v.nullable(v.string()),
  checked: v.boolean(),
  createdAt: timestampSchema,
});
export type ShoppingItem = v.InferOutput<typeof shoppingItemSchema>;

export const shoppingListSchema = v.object({ items: v.array(shoppingItemSchema) });
export type ShoppingList = v.InferOutput<typeof shoppingListSchema>;

export const EMPTY_SHOPPING_LIST: ShoppingList = { items: [] };
