import * as v from 'valibot';

import { nonEmptyStringSchema, timestampSchema } from '../schema-fields';

export const deckHistoryEntrySchema = v.object({
  recipeId: nonEmptyStringSchema,
  action: v.picklist(['liked', 'skipped']),
  at: timestampSchema,
});
export type DeckHistoryEntry = v.InferOutput<typeof deckHistoryEntrySchema>;
export type SwipeAction = DeckHistoryEntry['action'];
