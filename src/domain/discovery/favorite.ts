import * as v from 'valibot';

import { nonEmptyStringSchema, timestampSchema } from '../schema-fields';

export const favoriteSchema = v.object({
  recipeId: nonEmptyStringSchema,
  savedAt: timestampSchema,
});
