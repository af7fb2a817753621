import * as v from 'valibot';

import {
  nonEmptyStringSchema,
  nonNegativeNumberSchema,
  positiveNumberSchema,
  timestampSchema,
} from '../schema-fields';

const shoppingItemSchema = v.object({
  id: nonEmptyStringSchema,
  /** null for a manual item. */
  recipeId: v.nullable(nonEmptyStringSchema),
  /** null for a manual item that names no dictionary ingredient. */
  ingredientId: v.optional(v.nullable(nonEmptyStringSchema), null),
  name: nonEmptyStringSchema,
  /** Exact, in the recipe's own unit. */
  qty: v.nullable(positiveNumberSchema),
  unit: v.nullable(v.string()),
  checked: v.boolean(),
  createdAt: timestampSchema,
  /** The parts of `qty` that belong to plan entries, which other entries cannot count on. */
  reservedQtyByEntryId: v.optional(v.record(v.string(), nonNegativeNumberSchema), {}),
});
export type ShoppingItem = v.InferOutput<typeof shoppingItemSchema>;

export const shoppingListSchema = v.object({
  items: v.array(shoppingItemSchema),
  /** Items bought for plan entries and since cleared, which a top-up must not add again. */
  purchasedItems: v.optional(v.array(shoppingItemSchema), []),
});
export type ShoppingList = v.InferOutput<typeof shoppingListSchema>;

export const EMPTY_SHOPPING_LIST: ShoppingList = { items: [], purchasedItems: [] };

/** Supplies the fields of a new item that depend on the clock and on randomness. */
export type CreateItemMetadata = () => Pick<ShoppingItem, 'id' | 'createdAt'>;
