import * as v from 'valibot';

import { servingsSchema } from '../amounts/scale-amount';
import { nonEmptyStringSchema } from '../schema-fields';

const dishSelectionSchema = v.object({
  source: v.picklist(['recipe', 'chart']),
  id: nonEmptyStringSchema,
  servings: servingsSchema,
});

export const togetherDraftSchema = v.object({ dishes: v.array(dishSelectionSchema) });
export type TogetherDraft = v.InferOutput<typeof togetherDraftSchema>;

export const EMPTY_TOGETHER_DRAFT: TogetherDraft = { dishes: [] };

export function listTogetherRecipeIds({ dishes }: TogetherDraft): string[] {
  return dishes.filter((dish) => dish.source === 'recipe').map((dish) => dish.id);
}
