import { buildChartFood } from '../../../test/support/build-chart-food';
import { buildRecipe } from '../../../test/support/builders';
import { DEFAULT_SETTINGS } from '../settings';
import { listDishMatches } from './dish-matches';

const NUT_FREE_SETTINGS = { ...DEFAULT_SETTINGS, avoidedAllergens: ['nuts'] };

function listMatches({
  query = '',
  recipes = [buildRecipe({ id: 'r-1', allergens: ['nuts'] })],
  ...userState
}) {
  return listDishMatches(
    { query, recipes, chartFoods: [buildChartFood({ id: 'almonds', allergens: ['nuts'] })] },
    { selectedDishes: [], settings: DEFAULT_SETTINGS, tier: 'free', ...userState },
  );
}

describe.each([
  ['recipe', 'r-1'],
  ['chart', 'almonds'],
])('the %s source', (source, id) => {
  test('omits a selected dish', () => {
    expect(listMatches({ selectedDishes: [{ source, id }] })[source].options).toEqual([]);
  });

  test('omits a conflicting dish without a query', () => {
    expect(listMatches({ settings: NUT_FREE_SETTINGS })[source].options).toEqual([]);
  });

  test('lists a conflicting dish that a query found', () => {
    const matches = listMatches({ query: 'almond', settings: NUT_FREE_SETTINGS });

    expect(matches[source].options).toMatchObject([{ id }]);
  });
});

test('omits a Pro recipe on the free tier', () => {
  expect(listMatches({ recipes: [buildRecipe({ isPro: true })] }).recipe.options).toEqual([]);
});

test('counts the matches beyond the 15 that it lists', () => {
  const recipes = Array.from({ length: 20 }, (_, index) => buildRecipe({ id: `r-${index}` }));
  const { options, matchCount } = listMatches({ recipes }).recipe;

  expect([options.length, matchCount]).toEqual([15, 20]);
});
