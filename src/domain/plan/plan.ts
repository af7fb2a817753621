import * as v from 'valibot';

import { servingsSchema } from '../amounts/scale-amount';
import {
  nonEmptyStringSchema,
  nonNegativeNumberSchema,
  positiveNumberSchema,
} from '../schema-fields';

export const SLOT_NAMES = ['lunch', 'dinner'] as const;

const planEntrySchema = v.object({
  id: nonEmptyStringSchema,
  /** A local calendar date. */
  date: v.pipe(v.string(), v.isoDate()),
  slot: v.picklist(SLOT_NAMES),
  recipeId: nonEmptyStringSchema,
  /** The portions that everyone at the meal eats in total. */
  servings: servingsSchema,
  /** True when each person eats two of `servings` instead of one. */
  isDoublePortion: v.optional(v.boolean()),
  /** Sorts the entries of one slot. */
  order: nonNegativeNumberSchema,
  /** The recipes that earlier swaps replaced, which the next swap avoids. */
  rejectedRecipeIds: v.optional(v.array(nonEmptyStringSchema)),
});
export type PlanEntry = v.InferOutput<typeof planEntrySchema>;

/** The lunch or dinner of one date. */
export type PlanSlot = Pick<PlanEntry, 'date' | 'slot'>;

export const planSchema = v.object({
  entries: v.array(planEntrySchema),
  /** Per person and day, for the planned meals only. */
  targets: v.object({
    kcal: v.nullable(positiveNumberSchema),
    proteinG: v.nullable(positiveNumberSchema),
  }),
});
export type Plan = v.InferOutput<typeof planSchema>;
export type Targets = Plan['targets'];

export const EMPTY_PLAN: Plan = { entries: [], targets: { kcal: null, proteinG: null } };
