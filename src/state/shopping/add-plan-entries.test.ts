import { buildRecipe, buildRecipeIngredient } from '../../../test/support/builders';
import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { createTestApp, getToastMessage } from '../../../test/support/create-test-app';
import { getLineTexts, getListItems, pressUndo } from '../../../test/support/shopping-list';
import { createCatalog } from '../../domain/catalog/catalog';
import { addPlanEntriesToList, addRecipeToList } from './add-to-list';
import { setItemsChecked } from './edit-list';
import { clearCheckedItems, removeFromList } from './remove-from-list';

/** One lime per serving. */
const RECIPE = buildRecipe({
  ingredients: [
    buildRecipeIngredient('lime', { qty: 2 }),
    buildRecipeIngredient('salt', { qty: 0 }),
  ],
});
const catalog = createCatalog({ recipes: [RECIPE], ingredients: readBuiltCatalog().ingredients });

function buildEntry(id, date) {
  return { id, date, slot: 'dinner', recipeId: RECIPE.id, servings: 2, order: 0 };
}

const MONDAY = buildEntry('monday', '2027-01-04');
const FRIDAY = buildEntry('friday', '2027-01-08');
const NEXT_MONDAY = buildEntry('next-monday', '2027-01-11');
let app;

/** Makes the plan `weekEntries` and `otherEntries`, and adds the former to the list. */
function addWeek(weekEntries, otherEntries = []) {
  app.stores.plan.setState({ entries: [...weekEntries, ...otherEntries] });
  addPlanEntriesToList(app, weekEntries);
}

function buyAndClearItems() {
  setItemsChecked(app, getListItems(app), true);
  clearCheckedItems(app);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-04T12:00:00Z') });
  app = createTestApp({ catalog });
});

afterEach(() => jest.useRealTimers());

test('the same week adds nothing the second time', () => {
  addWeek([MONDAY, FRIDAY]);
  addWeek([MONDAY, FRIDAY]);
  expect(getLineTexts(app)).toEqual(['4 limes', 'salt']);
  expect(getToastMessage(app)).toBe('Everything for this week is already on your list or bought');
});

test('the second time leaves checked lines checked', () => {
  addWeek([MONDAY]);
  setItemsChecked(app, getListItems(app), true);
  addWeek([MONDAY]);
  expect(getListItems(app)).toMatchObject([{ checked: true }, { checked: true }]);
});

test('a grown plan adds only the difference', () => {
  addWeek([MONDAY]);
  addWeek([{ ...MONDAY, servings: 3 }, FRIDAY]);
  expect(getLineTexts(app)).toEqual(['5 limes', 'salt']);
});

test('another week adds in full', () => {
  addWeek([MONDAY]);
  addWeek([NEXT_MONDAY], [MONDAY]);
  expect(getLineTexts(app)).toEqual(['4 limes', 'salt']);
});

test('an overlapping week adds only its new entries', () => {
  addWeek([MONDAY, FRIDAY], [NEXT_MONDAY]);
  addWeek([FRIDAY, NEXT_MONDAY], [MONDAY]);
  expect(getLineTexts(app)).toEqual(['6 limes', 'salt']);
});

test('an entry moved to another week is not added again', () => {
  addWeek([MONDAY]);
  addWeek([{ ...MONDAY, date: '2027-01-12' }]);
  expect(getLineTexts(app)).toEqual(['2 limes', 'salt']);
});

test('the quantity of a deleted entry counts toward a new one', () => {
  addWeek([MONDAY]);
  addWeek([FRIDAY]);
  expect(getLineTexts(app)).toEqual(['2 limes', 'salt']);
});

test('a quantity added from the recipe counts toward the week', () => {
  addRecipeToList(app, RECIPE, 3);
  addWeek([MONDAY, FRIDAY]);
  expect(getLineTexts(app)).toEqual(['4 limes', 'salt']);
});

test('bought and cleared lines are not added again after a restart', () => {
  addWeek([MONDAY]);
  buyAndClearItems();
  app = createTestApp({ catalog, ports: app.ports });
  addWeek([MONDAY]);
  expect(getLineTexts(app)).toEqual([]);
});

test('more servings after a purchase add only the difference', () => {
  addWeek([MONDAY]);
  buyAndClearItems();
  addWeek([{ ...MONDAY, servings: 3 }]);
  expect(getLineTexts(app)).toEqual(['1 lime']);
});

test('a purchase does not count toward another week', () => {
  addWeek([MONDAY]);
  buyAndClearItems();
  addWeek([NEXT_MONDAY], [MONDAY]);
  expect(getLineTexts(app)).toEqual(['2 limes', 'salt']);
});

test('an undone "Clear checked" is not counted as a second purchase', () => {
  addWeek([MONDAY]);
  buyAndClearItems();
  pressUndo(app);
  addWeek([{ ...MONDAY, servings: 4 }]);
  expect(getLineTexts(app)).toEqual(['4 limes', 'salt']);
});

test('lines removed while unchecked are added again', () => {
  addWeek([MONDAY]);
  removeFromList(app, getListItems(app), RECIPE.title);
  addWeek([MONDAY]);
  expect(getLineTexts(app)).toEqual(['2 limes', 'salt']);
});

test('an undone week can be added again', () => {
  addWeek([MONDAY]);
  pressUndo(app);
  addWeek([MONDAY]);
  expect(getToastMessage(app)).toBe('Added 2 items to your list');
});

test('purchases for meals over 30 days old are discarded', () => {
  addWeek([MONDAY]);
  buyAndClearItems();
  jest.setSystemTime(new Date('2027-02-10T12:00:00Z'));
  clearCheckedItems(app);
  expect(app.stores.shoppingList.getState().purchasedItems).toEqual([]);
});

test('a week without a known recipe shows a message', () => {
  addWeek([{ ...MONDAY, recipeId: 'r-0' }]);
  expect(getToastMessage(app)).toBe('No meals are planned for this week');
});
