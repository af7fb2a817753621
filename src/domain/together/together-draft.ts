import * as v from 'valibot';

import { servingsSchema } from '../amounts/scale-amount';
import { nonEmptyStringSchema } from '../schema-fields';
import { timelineSchema } from './timeline';

export const MAX_DISH_COUNT = 3;

const dishSelectionSchema = v.object({
  source: v.picklist(['recipe', 'chart']),
  id: nonEmptyStringSchema,
  servings: servingsSchema,
});
export type DishSelection = v.InferOutput<typeof dishSelectionSchema>;
export type DishKey = Pick<DishSelection, 'source' | 'id'>;

const dishesSchema = v.pipe(v.array(dishSelectionSchema), v.maxLength(MAX_DISH_COUNT));

export const togetherDraftSchema = v.object({
  dishes: dishesSchema,
  /** The cook that was started last. It is active for as long as its timer exists. */
  run: v.nullable(
    v.object({ timerId: nonEmptyStringSchema, dishes: dishesSchema, timeline: timelineSchema }),
  ),
});
export type TogetherDraft = v.InferOutput<typeof togetherDraftSchema>;

export const EMPTY_TOGETHER_DRAFT: TogetherDraft = { dishes: [], run: null };

export function isSameDish(first: DishKey, second: DishKey): boolean {
  return first.source === second.source && first.id === second.id;
}

export function listTogetherRecipeIds({ dishes, run }: TogetherDraft): string[] {
  return [...dishes, ...(run?.dishes ?? [])]
    .filter((dish) => dish.source === 'recipe')
    .map((dish) => dish.id);
}
