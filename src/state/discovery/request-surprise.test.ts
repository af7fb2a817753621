import { buildRecipe } from '../../../test/support/builders';
import { createTestApp, getToastMessage } from '../../../test/support/create-test-app';
import { EMPTY_FILTERS } from '../../domain/discovery/filters';
import { updateSettings } from '../settings';
import { recordSwipe } from './deck-actions';
import { updateFilters } from './filters';
import { requestSurprise } from './request-surprise';

const OPTIONS = { requiresMainCourse: true };
const FREE_RECIPE = buildRecipe({ id: 'free', totalMin: 45 });
const PAID_RECIPE = buildRecipe({ id: 'paid', totalMin: 30, isPro: true });

test('two eligible recipes alternate', () => {
  const app = createTestApp();
  const recipes = ['a', 'b'].map((id) => buildRecipe({ id }));

  const pickedIds = Array.from({ length: 10 }, () => requestSurprise(app, recipes, OPTIONS).id);

  expect(pickedIds.join('')).not.toMatch(/aa|bb/);
});

test.each([
  ['No main course matches your filters.', (app) => updateFilters(app, { maxTotalMin: 15 })],
  ['Every main course that fits needs Pro.', (app) => updateFilters(app, { maxTotalMin: 30 })],
  [
    'No main course fits your diet settings.',
    (app) => updateSettings(app, { dietPrefs: ['vegan'] }),
  ],
  [
    'In the last 7 days you skipped every main course that fits.',
    (app) => recordSwipe(app, 'free', 'skipped'),
  ],
])('picks nothing and says "%s"', (expectedMessage, configureApp) => {
  const app = createTestApp();
  configureApp(app);

  expect(requestSurprise(app, [FREE_RECIPE, PAID_RECIPE], OPTIONS)).toBeNull();
  expect(getToastMessage(app)).toBe(expectedMessage);
});

test('the toast offers to clear the filters that exclude every recipe', () => {
  const app = createTestApp();
  updateFilters(app, { maxTotalMin: 15 });
  requestSurprise(app, [FREE_RECIPE], OPTIONS);

  app.stores.toast.getState().current.action.onPress();

  expect(app.stores.filters.getState()).toEqual(EMPTY_FILTERS);
});
