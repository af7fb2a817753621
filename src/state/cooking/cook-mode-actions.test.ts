import { buildRecipe } from '../../../test/support/builders';
import { createTestApp } from '../../../test/support/create-test-app';
import { buildCookPlan } from '../../domain/cooking/cook-plan';
import { getSessionPlanIndex } from '../../domain/cooking/cook-session';
import { DEFAULT_FRYER_PROFILE } from '../../domain/fryer/fryer-profile';
import { formatCountdown } from '../../domain/text/format-duration';
import { getRemainingSec } from '../../domain/timers/timer';
import { pauseTimer, restartTimer } from '../../domain/timers/transitions';
import { updateTimer } from '../timers/timer-actions';
import { startTimerScheduler } from '../timers/timer-scheduler';
import {
  closeCookSession,
  findSession,
  moveCookSession,
  openCookSession,
} from './cook-mode-actions';
import { canOpenRecipe, findInterruptedSession } from './cook-session';

const MINUTE_MS = 60_000;
const COOK_STEP_INDEX = 2;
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

function getPlanIndex() {
  return getSessionPlanIndex(findSession(app, plan.recipe.id), plan);
}

function updateCookTimer(transition) {
  updateTimer(app, app.stores.timers.getState().items[0].id, transition);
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

  expect(getPlanIndex()).toBe(COOK_STEP_INDEX);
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

  expect(getPlanIndex()).toBe(COOK_STEP_INDEX);
});

test('a closed session does not reopen at launch', () => {
  closeCookSession(app, plan.recipe.id);

  expect(findInterruptedSession(createTestApp({ ports: app.ports }))).toBeUndefined();
});

test('an abandoned cook starts over the next day, without its old timer', () => {
  jest.advanceTimersByTime(24 * 60 * MINUTE_MS);

  openCookSession(app, plan);

  expect([getPlanIndex(), listCountdowns()]).toEqual([0, ['3:00']]);
});

test('reading ahead while the food cooks does not start the rest timer', () => {
  jest.advanceTimersByTime(MINUTE_MS);

  moveCookSession(app, plan, 1);

  expect(listCountdowns()).toEqual(['21:00']);
});

test('a step that was read ahead still starts its timer when its turn comes', () => {
  jest.advanceTimersByTime(MINUTE_MS);
  moveCookSession(app, plan, 1);
  moveCookSession(app, plan, -1);
  jest.advanceTimersByTime(21 * MINUTE_MS);

  moveCookSession(app, plan, 1);

  expect(listCountdowns()).toEqual(['2:00']);
});

test('leaving a step right after restarting its timer keeps the timer', () => {
  jest.advanceTimersByTime(MINUTE_MS);
  updateCookTimer(restartTimer);

  moveCookSession(app, plan, -1);

  expect(listCountdowns()).toEqual(['22:00']);
});

test('closing the doneness check finishes the cook', () => {
  moveCookSession(app, plan, 1);
  moveCookSession(app, plan, 1);

  closeCookSession(app, plan.recipe.id);

  expect(findSession(app, plan.recipe.id)).toBeUndefined();
});

test.each([
  [1, true],
  [24, false],
])('a cook paused for %i hours keeps access after a lapse: %s', (hours, expected) => {
  updateCookTimer(pauseTimer);

  jest.advanceTimersByTime(hours * 60 * MINUTE_MS);

  expect(canOpenRecipe(app, 'free', plan.recipe, 'cook-mode')).toBe(expected);
});
