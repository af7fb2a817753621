import { createTestApp, getToastMessage } from '../../../test/support/create-test-app';
import { buildDish, FRIES, ONE_BASKET, SALMON } from '../../../test/support/together';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { buildTimeline } from '../../domain/together/build-timeline';
import { cancelTimer, removeTimer } from '../timers/timer-actions';
import { getActiveRun } from './active-run';
import {
  addTogetherDish,
  removeTogetherDish,
  restoreLastDishes,
  setTogetherServings,
  startTogetherRun,
} from './together-actions';

const WINGS = { source: 'recipe', id: 'r-101', servings: 2 };
const { timeline } = buildTimeline(
  [buildDish('Salmon'), buildDish('Fries')],
  ONE_BASKET,
  DEFAULT_SETTINGS,
);

function createAppWithDishes(dishes = [SALMON, FRIES]) {
  return createTestApp({ stores: { together: { dishes } } });
}

function createRunningApp() {
  const app = createAppWithDishes();
  startTogetherRun(app, timeline);
  return app;
}

function getDishes(app) {
  return app.stores.together.getState().dishes;
}

describe('the selection', () => {
  test('takes a new dish', () => {
    const app = createAppWithDishes();

    addTogetherDish(app, WINGS);

    expect(getDishes(app)).toEqual([SALMON, FRIES, WINGS]);
  });

  test('refuses a duplicate', () => {
    const app = createAppWithDishes();

    addTogetherDish(app, SALMON);

    expect(getDishes(app)).toEqual([SALMON, FRIES]);
    expect(getToastMessage(app)).toBe('That dish is already here.');
  });

  test('refuses a fourth dish', () => {
    const app = createAppWithDishes([SALMON, FRIES, WINGS]);

    addTogetherDish(app, { ...WINGS, id: 'r-102' });

    expect(getDishes(app)).toHaveLength(3);
    expect(getToastMessage(app)).toMatch('Three dishes is the most.');
  });

  test('refuses a dish during a run', () => {
    const app = createRunningApp();

    addTogetherDish(app, WINGS);

    expect(getDishes(app)).toEqual([]);
    expect(getToastMessage(app)).toMatch('Finish or stop this cook');
  });

  test('changes the servings of one dish', () => {
    const app = createAppWithDishes();

    setTogetherServings(app, FRIES, 4);

    expect(getDishes(app)).toEqual([SALMON, { ...FRIES, servings: 4 }]);
  });

  test('drops a removed dish', () => {
    const app = createAppWithDishes();

    removeTogetherDish(app, SALMON);

    expect(getDishes(app)).toEqual([FRIES]);
  });
});

describe('a run', () => {
  test('has one timer even if it is started twice', () => {
    const app = createRunningApp();

    startTogetherRun(app, timeline);

    expect(app.stores.timers.getState().items).toHaveLength(1);
  });

  test('survives a restart of the app', () => {
    const { ports } = createRunningApp();

    expect(getActiveRun(createTestApp({ ports })).timeline).toEqual(timeline);
  });

  test('ends when its timer is removed', () => {
    const app = createRunningApp();

    removeTimer(app, getActiveRun(app).timer.id);

    expect(getActiveRun(app)).toBeNull();
  });

  test('resumes when the cancellation of its timer is undone', () => {
    const app = createRunningApp();
    cancelTimer(app, getActiveRun(app).timer);

    app.stores.toast.getState().current.action.onPress();

    expect(getActiveRun(app).timeline).toEqual(timeline);
  });

  test('keeps its dishes for the next time', () => {
    const app = createRunningApp();
    removeTimer(app, getActiveRun(app).timer.id);

    restoreLastDishes(app);

    expect(getDishes(app)).toEqual([SALMON, FRIES]);
  });
});
