import { readBuiltCatalog } from '../../../test/support/built-catalog';
import {
  buildEntry,
  buildMeal,
  buildMeals,
  buildPlannerInput,
  START_DATE,
} from '../../../test/support/plan-builders';
import { groupByKey } from '../group-by-key';
import { getTotals } from './day-totals';
import { copyPreviousWeek } from './plan-entries';
import { setDoublePortion } from './portions';
import { suggestSwap } from './suggest-swap';
import { suggestWeek } from './suggest-week';
import { meetsTargets } from './targets';

const catalog = readBuiltCatalog();
/** Each has 400 kcal and 30 g of protein. */
const MEALS = buildMeals('main', 15);

function suggestFirstDayServings(overrides) {
  return suggestWeek(buildPlannerInput({ recipes: MEALS, householdSize: 1, ...overrides }))
    .filter(({ date }) => date === START_DATE)
    .map(({ servings }) => servings);
}

test.each([
  [{ servings: 2 }, true, 4],
  [{ servings: 4, isDoublePortion: true }, true, 4],
  [{ servings: 4, isDoublePortion: true }, false, 2],
  [{ servings: 1, isDoublePortion: true }, false, 1],
])('setDoublePortion(%j, %j) gives %i servings', (overrides, isDoublePortion, servings) => {
  expect(setDoublePortion(buildEntry('a', overrides), isDoublePortion)).toMatchObject({
    servings,
    isDoublePortion,
  });
});

test('an entry that would need over 12 servings is not doubled', () => {
  const entry = buildEntry('a', { servings: 7 });

  expect(setDoublePortion(entry, true)).toEqual(entry);
});

test('a double portion counts twice in the totals', () => {
  const recipesById = new Map([['wings', buildMeal('wings', 410, 29)]]);
  const entry = buildEntry('a', { recipeId: 'wings', isDoublePortion: true });

  expect(getTotals([entry], recipesById)).toEqual({ kcal: 820, proteinG: 58 });
});

describe('suggestWeek', () => {
  test.each([
    { kcal: null, proteinG: 130 },
    { kcal: 1400, proteinG: 110 },
    { kcal: 1800, proteinG: 130 },
    { kcal: 2400, proteinG: 160 },
  ])('meets %j on all seven days from the cookbook', (targets) => {
    const drafts = suggestWeek(buildPlannerInput({ ...catalog, targets }));
    const days = [...groupByKey(drafts, ({ date }) => date).values()];

    expect(
      days.filter((day) => meetsTargets(getTotals(day, catalog.recipesById), targets)),
    ).toHaveLength(7);
  });

  test.each([
    [null, [1, 1]],
    [60, [1, 1]],
    [90, [1, 2]],
    [120, [2, 2]],
  ])('a protein target of %j gives lunch and dinner %j servings', (proteinG, expectedServings) => {
    expect(suggestFirstDayServings({ targets: { kcal: null, proteinG } })).toEqual(
      expectedServings,
    );
  });

  test('counts the double portion of a dinner that is already planned', () => {
    const weekEntries = [buildEntry('a', { recipeId: 'main-0', isDoublePortion: true })];

    expect(suggestFirstDayServings({ weekEntries, targets: { kcal: null, proteinG: 90 } })).toEqual(
      [1],
    );
  });

  test('does not exceed the calorie target to approach the protein target', () => {
    expect(suggestFirstDayServings({ targets: { kcal: 1000, proteinG: 130 } })).toEqual([1, 1]);
  });

  test('does not double for a household that would need over 12 servings', () => {
    const targets = { kcal: null, proteinG: 120 };

    expect(suggestFirstDayServings({ householdSize: 7, targets })).toEqual([7, 7]);
  });
});

test('a swap fits the targets as a double portion', () => {
  const entry = buildEntry('a', { recipeId: 'current', isDoublePortion: true });
  const input = buildPlannerInput({
    recipes: [buildMeal('current'), buildMeal('large', 800), buildMeal('small', 400)],
    weekEntries: [entry],
    targets: { kcal: 800, proteinG: null },
  });

  expect(suggestSwap(input, entry).recipe.id).toBe('small');
});

test('repeating a week keeps its double portions', () => {
  const entry = buildEntry('a', { date: '2027-02-01', isDoublePortion: true });

  expect(copyPreviousWeek([entry], START_DATE)).toMatchObject([{ isDoublePortion: true }]);
});
