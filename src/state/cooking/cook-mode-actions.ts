import type { CookPlan, PlannedStep } from '../../domain/cooking/cook-plan';
import {
  type CookSession,
  FINAL_STEP_KEY,
  getSessionPlanIndex,
  getStepKey,
  isTimerCurrent,
} from '../../domain/cooking/cook-session';
import { findStepTimer } from '../../domain/cooking/step-timer';
import { getElapsedSec, type Timer } from '../../domain/timers/timer';
import { acknowledgeCue, type TimerTransition } from '../../domain/timers/transitions';
import type { AppContext } from '../app-context';
import { getTimestamp } from '../get-timestamp';
import { removeTimer, updateTimer } from '../timers/timer-actions';
import { startStepTimer } from './cook-plan';
import { findActiveSession, listActiveSessions } from './cook-session';

/** A step left sooner than this was only swiped past, so its timer is not used up. */
const SKIP_THRESHOLD_SEC = 4;

export function findSession(app: AppContext, recipeId: string): CookSession | undefined {
  return app.stores.cookSessions.getState().items.find((session) => session.recipeId === recipeId);
}

function listOtherSessions(app: AppContext, recipeId: string): CookSession[] {
  return listActiveSessions(app).filter((session) => session.recipeId !== recipeId);
}

function saveSession(app: AppContext, session: Omit<CookSession, 'updatedAt'>): void {
  const items = [
    ...listOtherSessions(app, session.recipeId),
    { ...session, updatedAt: getTimestamp(app) },
  ];
  app.stores.cookSessions.setState({ items });
}

function findTimer(app: AppContext, plan: CookPlan, plannedStep?: PlannedStep): Timer | undefined {
  return (
    plannedStep && findStepTimer(app.stores.timers.getState().items, plan.recipe.id, plannedStep)
  );
}

function removeRecipeTimers(
  app: AppContext,
  recipeId: string,
  predicate: (timer: Timer) => boolean,
) {
  for (const timer of app.stores.timers.getState().items) {
    if (timer.recipeId === recipeId && predicate(timer)) removeTimer(app, timer.id);
  }
}

function isEarlierStepCooking(app: AppContext, plan: CookPlan, planIndex: number): boolean {
  return plan.steps.slice(0, planIndex).some((plannedStep) => {
    const timer = findTimer(app, plan, plannedStep);
    return plannedStep.step.kind === 'cook' && timer !== undefined && timer.state !== 'done';
  });
}

/** Starts the timer of the step at `planIndex`, once per cook, unless the user is reading ahead. */
function enterStep(
  app: AppContext,
  plan: CookPlan,
  planIndex: number,
  { startedAt, startedStepKeys }: Pick<CookSession, 'startedAt' | 'startedStepKeys'>,
) {
  const plannedStep = plan.steps[planIndex];
  const stepKey = getStepKey(plannedStep);
  const isStarting =
    !startedStepKeys.includes(stepKey) && !isEarlierStepCooking(app, plan, planIndex);
  if (isStarting && plannedStep && !findTimer(app, plan, plannedStep))
    startStepTimer(app, plan, plannedStep);
  saveSession(app, {
    recipeId: plan.recipe.id,
    stepKey,
    startedStepKeys: isStarting ? [...startedStepKeys, stepKey] : startedStepKeys,
    startedAt,
    isOpen: true,
  });
}

/** Resumes the recipe's session, or starts one at the first step. */
export function openCookSession(app: AppContext, plan: CookPlan): void {
  const session = findActiveSession(app, plan.recipe.id);
  if (session) {
    saveSession(app, { ...session, isOpen: true });
    return;
  }
  const nowMs = app.ports.system.getNowMs();
  removeRecipeTimers(app, plan.recipe.id, (timer) => !isTimerCurrent(timer, nowMs));
  enterStep(app, plan, 0, { startedAt: getTimestamp(app), startedStepKeys: [] });
}

export function moveCookSession(app: AppContext, plan: CookPlan, offset: 1 | -1): void {
  const session = findSession(app, plan.recipe.id);
  if (!session) return;
  const planIndex = getSessionPlanIndex(session, plan);
  if (planIndex + offset < 0 || planIndex + offset > plan.steps.length) return;

  const timer = findTimer(app, plan, plan.steps[planIndex]);
  const nowMs = app.ports.system.getNowMs();
  const visitSec = (nowMs - Date.parse(session.updatedAt)) / 1000;
  const isSkipped = timer && Math.max(visitSec, getElapsedSec(timer, nowMs)) < SKIP_THRESHOLD_SEC;
  if (timer && (isSkipped || timer.state === 'done')) removeTimer(app, timer.id);

  const startedStepKeys = isSkipped
    ? session.startedStepKeys.filter((stepKey) => stepKey !== session.stepKey)
    : session.startedStepKeys;
  enterStep(app, plan, planIndex + offset, { ...session, startedStepKeys });
}

/** Also acknowledges a due cue, which a hands-free user cannot tap. */
export function updateTimersByVoice(
  app: AppContext,
  recipeId: string,
  transition: TimerTransition,
): void {
  const timers = app.stores.timers.getState().items.filter((timer) => timer.recipeId === recipeId);
  for (const { id } of timers) {
    updateTimer(app, id, (timer, nowMs) => transition(acknowledgeCue(timer), nowMs));
  }
}

function finishCookSession(app: AppContext, recipeId: string): void {
  removeRecipeTimers(app, recipeId, (timer) => timer.state === 'done');
  app.stores.cookSessions.setState({ items: listOtherSessions(app, recipeId) });
}

/** Leaves Cook Mode and keeps the progress, unless the cook has reached its last page. */
export function closeCookSession(app: AppContext, recipeId: string): void {
  const session = findSession(app, recipeId);
  if (session?.stepKey === FINAL_STEP_KEY) finishCookSession(app, recipeId);
  else if (session) saveSession(app, { ...session, isOpen: false });
}
