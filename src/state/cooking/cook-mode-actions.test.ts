import { buildRecipe } from '../../../test/support/builders';
import { createTestApp } from '../../../test/support/create-test-app';
import { buildCookPlan } from '../../domain/cooking/cook-plan';
import { getSessionPosition } from '../../domain/cooking/cook-session';
import { DEFAULT_FRYER_PROFILE } from '../../domain/fryer/fryer-profile';
import { formatCountdown } from '../../domain/text/format-duration';
import { getRemainingSec } from '../../domain/timers/timer';
import { startTimerScheduler } from '../timers/timer-scheduler';
import {
  closeCookSession,
  findSession,
  moveCookSession,
  openCookSession,
} from './cook-mode-actions';
import { findInterruptedSession } from './cook-session';

const MINUTE_MS = 60_000;
const COOK_STEP_POSITION = 2;
const plan = buildCookPlan(buildRecipe(), {
  servings: 2,
  fryer: DEFAULT_FRYER_PROFILE,
  feedbackPercent: 0,
});

let app;

function listCountdowns() {
  return app.stores.timers
    .getState()
    .items.map((timer) => formatCountdown(getRemainingSec(timer, Date.now())));
}

function getPosition() {
  return getSessionPosition(findSession(app, plan.recipe.id), plan);
}

beforeEach(() => {
  jest.useFakeTimers();
  app = createTestApp();
  startTimerScheduler(app);
  openCookSession(app, plan);
  moveCookSession(app, plan, 1);
  moveCookSession(app, plan, 1);
});

afterEach(() => jest.clearAllTimers());

test('arriving on a timed step starts its timer', () => {
  expect(listCountdowns()).toEqual(['22:00']);
});

test('back on the step five minutes into 22, the timer shows 17:00', () => {
  jest.advanceTimersByTime(MINUTE_MS);
  moveCookSession(app, plan, -1);
  jest.advanceTimersByTime(4 * MINUTE_MS);
  moveCookSession(app, plan, 1);

  expect(listCountdowns()).toEqual(['17:00']);
});

test('swiping past a step uses up no timer', () => {
  jest.advanceTimersByTime(2000);
  moveCookSession(app, plan, -1);
  jest.advanceTimersByTime(5 * MINUTE_MS);
  moveCookSession(app, plan, 1);

  expect(listCountdowns()).toEqual(['22:00']);
});

test('a finished timer does not advance the step', () => {
  jest.advanceTimersByTime(30 * MINUTE_MS);

  expect(getPosition()).toBe(COOK_STEP_POSITION);
});

test('a finished timer does not start again in the same cook', () => {
  jest.advanceTimersByTime(22 * MINUTE_MS);
  moveCookSession(app, plan, -1);
  moveCookSession(app, plan, 1);

  expect(listCountdowns()).toEqual([]);
});

test('a restart resumes on the same step', () => {
  app = createTestApp({ ports: app.ports });
  openCookSession(app, plan);

  expect(getPosition()).toBe(COOK_STEP_POSITION);
});

test('a closed session does not reopen at launch', () => {
  closeCookSession(app, plan.recipe.id);

  expect(findInterruptedSession(createTestApp({ ports: app.ports }))).toBeUndefined();
});

test('an abandoned cook starts over the next day, without its old timer', () => {
  jest.advanceTimersByTime(24 * 60 * MINUTE_MS);

  openCookSession(app, plan);

  expect([getPosition(), listCountdowns()]).toEqual([0, ['3:00']]);
});
