import * as v from 'valibot';

import { nonEmptyStringSchema, timestampSchema } from '../schema-fields';
import type { Timer } from '../timers/timer';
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
  /** True while Cook Mode is on screen, so that a restart returns to it. */
  isOpen: v.boolean(),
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

function isRecent(timestamp: string, nowMs: number): boolean {
  return nowMs - Date.parse(timestamp) <= SESSION_TIMEOUT_MS;
}

/** False for a timer that an earlier cook left undismissed. */
export function isTimerCurrent(timer: Timer, nowMs: number): boolean {
  return timer.state !== 'done' || isRecent(timer.endsAt, nowMs);
}

export function isSessionActive(
  session: CookSession,
  timers: readonly Timer[],
  nowMs: number,
): boolean {
  return (
    isRecent(session.updatedAt, nowMs) ||
    timers.some((timer) => timer.recipeId === session.recipeId && isTimerCurrent(timer, nowMs))
  );
}
