import * as v from 'valibot';

import { nonEmptyStringSchema, timestampSchema } from '../schema-fields';

export const pantryItemSchema = v.object({
  id: nonEmptyStringSchema,
  ingredientId: nonEmptyStringSchema,
  addedAt: timestampSchema,
});
export type PantryItem = v.InferOutput<typeof pantryItemSchema>;
