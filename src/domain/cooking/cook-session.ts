import * as v from 'valibot';

import { nonEmptyStringSchema, timestampSchema } from '../schema-fields';
import type { Timer } from '../timers/timer';
import type { CookPlan, PlannedStep } from './cook-plan';

/** A session without a timer for this long is abandoned, so the next cook starts at step 1. */
const SESSION_TIMEOUT_MS = 6 * 60 * 60 * 1000;
/** Bounds the access that a session keeps after a subscription lapses. */
const MAX_SESSION_DURATION_MS = 48 * 60 * 60 * 1000;

/** The key of the doneness check that follows the last step. */
export const FINAL_STEP_KEY = 'final';

/** Progress through one recipe in Cook Mode. */
export const cookSessionSchema = v.object({
  recipeId: nonEmptyStringSchema,
  stepKey: nonEmptyStringSchema,
  /** Steps whose timer has started, so that returning to one does not start it again. */
  startedStepKeys: v.array(nonEmptyStringSchema),
  /** True while Cook Mode is on screen, so that a restart returns to it. */
  isOpen: v.boolean(),
  startedAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type CookSession = v.InferOutput<typeof cookSessionSchema>;

/** Unlike an index into the plan, the key keeps its meaning when the batch count changes. */
export function getStepKey(plannedStep: PlannedStep | undefined): string {
  return plannedStep
    ? `${plannedStep.step.index}:${plannedStep.batchIndex ?? 'all'}`
    : FINAL_STEP_KEY;
}

/** Returns an index into `plan.steps`, or its length for the doneness check. */
export function getSessionPlanIndex({ stepKey }: CookSession, plan: CookPlan): number {
  const stepKeys = [...plan.steps.map(getStepKey), FINAL_STEP_KEY];
  if (stepKeys.includes(stepKey)) return stepKeys.indexOf(stepKey);

  // The session's batch no longer exists, so the cook continues at that step of the last batch.
  const stepIndexes = plan.steps.map(({ step }) => step.index);
  return Math.max(0, stepIndexes.lastIndexOf(Number.parseInt(stepKey, 10)));
}

function getAgeMs(timestamp: string, nowMs: number): number {
  return nowMs - Date.parse(timestamp);
}

/** False for a timer that an earlier cook left finished or paused. */
export function isTimerCurrent(timer: Timer, nowMs: number): boolean {
  return getAgeMs(timer.endsAt, nowMs) <= SESSION_TIMEOUT_MS;
}

export function hasCurrentTimer(
  timers: readonly Timer[],
  recipeId: string,
  nowMs: number,
): boolean {
  return timers.some((timer) => timer.recipeId === recipeId && isTimerCurrent(timer, nowMs));
}

export function isSessionActive(
  session: CookSession,
  timers: readonly Timer[],
  nowMs: number,
): boolean {
  if (getAgeMs(session.startedAt, nowMs) > MAX_SESSION_DURATION_MS) return false;
  return (
    getAgeMs(session.updatedAt, nowMs) <= SESSION_TIMEOUT_MS ||
    hasCurrentTimer(timers, session.recipeId, nowMs)
  );
}
