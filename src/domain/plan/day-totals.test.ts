import { buildEntry, buildMeal } from '../../../test/support/plan-builders';
import { indexById } from '../catalog/catalog';
import { formatTotals, getTotals } from './day-totals';

const RECIPES_BY_ID = indexById([
  buildMeal('salmon', 380, 34),
  buildMeal('wings', 410, 29),
  buildMeal('stew', null, 20),
]);

function formatDay(recipeIds) {
  const entries = recipeIds.map((recipeId) => buildEntry(recipeId, { recipeId, servings: 4 }));
  return formatTotals(getTotals(entries, RECIPES_BY_ID));
}

test('a day counts one serving of each dish', () => {
  expect(formatDay(['salmon', 'wings'])).toBe('790 kcal · 63 g protein');
});

test('an unknown value makes its total a dash, not a lower number', () => {
  expect(formatDay(['salmon', 'stew'])).toBe('– kcal · 54 g protein');
});

test('an unresolved recipe id makes both totals unknown', () => {
  expect(formatDay(['salmon', 'deleted'])).toBe('– kcal · – protein');
});
