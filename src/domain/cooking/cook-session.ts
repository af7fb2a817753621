import * as v from 'valibot';

import { nonEmptyStringSchema, timestampSchema } from '../schema-fields';
import type { CookPlan, PlannedStep } from './cook-plan';

/** A session without a timer for this long is abandoned, so the next cook starts at step 1. */
const SESSION_TIMEOUT_MS = 6 * 60 * 60 * 1000;

/** The key of the doneness check that follows the last step. */
const FINAL_STEP_KEY = 'final';

/** Progress through one recipe in Cook Mode. */
export const cookSessionSchema = v.object({
  recipeId: nonEmptyStringSchema,
  stepKey: nonEmptyStringSchema,
  /** Steps whose timer has started, so that returning to one does not start it again. */
  startedStepKeys: v.array(nonEmptyStringSchema),
  updatedAt: timestampSchema,
});
export type CookSession = v.InferOutput<typeof cookSessionSchema>;

/** Unlike an index into the plan, the key stays valid when the batch count changes. */
export function getStepKey(planned: PlannedStep | undefined): string {
  return planned ? `${planned.step.index}:${planned.batchIndex ?? 'all'}` : FINAL_STEP_KEY;
}

/** Returns an index into `plan.steps`, or its length for the doneness check. */
export function getSessionPosition({ stepKey }: CookSession, plan: CookPlan): number {
  if (stepKey === FINAL_STEP_KEY) return plan.steps.length;
  const position = plan.steps.findIndex((planned) => getStepKey(planned) === stepKey);
  return Math.max(0, position);
}

export function isSessionExpired(session: CookSession, nowMs: number): boolean {
  return nowMs - Date.parse(session.updatedAt) > SESSION_TIMEOUT_MS;
}
