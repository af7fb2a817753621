import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { createTestApp } from '../../../test/support/create-test-app';
import { buildEntry } from '../../../test/support/plan-builders';
import { getLineTexts, getListItems } from '../../../test/support/shopping-list';
import { updateRecipePreferences } from '../cooking/recipe-preferences';
import { addMissingToList, addPlanEntriesToList, addRecipeToList } from './add-to-list';
import { setItemsChecked } from './edit-list';
import { clearCheckedItems } from './remove-from-list';

const catalog = readBuiltCatalog();
/** One chicken serves 4. */
const ROAST_CHICKEN = catalog.recipesById.get('r-210');
let app;

function addWeek(servingsByEntryId) {
  const entries = Object.entries(servingsByEntryId).map(([id, servings]) =>
    buildEntry(id, { recipeId: ROAST_CHICKEN.id, servings }),
  );
  app.stores.plan.setState({ entries });
  addPlanEntriesToList(app, entries);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-04T12:00:00Z') });
  app = createTestApp({ catalog });
});

afterEach(() => jest.useRealTimers());

test.each([
  [{ sunday: 2 }, '1 whole chicken'],
  [{ sunday: 5 }, '2 whole chickens'],
  [{ sunday: 2, monday: 2 }, '2 whole chickens'],
])('planned servings of %j add %s', (servingsByEntryId, expectedText) => {
  addWeek(servingsByEntryId);

  expect(getLineTexts(app)).toContain(expectedText);
});

test('a chicken that was bought for a meal is not added again', () => {
  addWeek({ sunday: 2 });
  setItemsChecked(app, getListItems(app), true);
  clearCheckedItems(app);

  addWeek({ sunday: 3 });

  expect(getLineTexts(app)).toEqual([]);
});

test('a recipe adds its chicken whole', () => {
  addRecipeToList(app, ROAST_CHICKEN, 5);

  expect(getLineTexts(app)).toContain('2 whole chickens');
});

test('a missing chicken is added whole', () => {
  updateRecipePreferences(app, ROAST_CHICKEN.id, { servings: 5 });

  addMissingToList(app, ROAST_CHICKEN, ['whole-chicken']);

  expect(getLineTexts(app)).toEqual(['2 whole chickens']);
});
