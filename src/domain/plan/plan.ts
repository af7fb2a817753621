import * as v from 'valibot';

import { servingsSchema } from '../amounts/scale-amount';
import {
  nonEmptyStringSchema,
  nonNegativeNumberSchema,
  positiveNumberSchema,
} from '../schema-fields';

const planEntrySchema = v.object({
  id: nonEmptyStringSchema,
  /** A local calendar date. */
  date: v.pipe(v.string(), v.isoDate()),
  slot: v.picklist(['lunch', 'dinner']),
  recipeId: nonEmptyStringSchema,
  servings: servingsSchema,
  order: nonNegativeNumberSchema,
});
export type PlanEntry = v.InferOutput<typeof planEntrySchema>;

export const planSchema = v.object({
  entries: v.array(planEntrySchema),
  /** Per person and day, for the planned meals only. */
  targets: v.object({
    kcal: v.nullable(positiveNumberSchema),
    proteinG: v.nullable(positiveNumberSchema),
  }),
});
export type Plan = v.InferOutput<typeof planSchema>;

export const EMPTY_PLAN: Plan = { entries: [], targets: { kcal: null, proteinG: null } };
