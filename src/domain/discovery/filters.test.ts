import { buildRecipe } from '../../../test/support/builders';
import { EMPTY_FILTERS, getCuisines, matchesFilters } from './filters';

test.each([
  ['a time at the maximum', { totalMin: 15 }, { maxTotalMin: 15 }],
  ['one of the cuisines', { cuisine: 'thai' }, { cuisines: ['greek', 'thai'] }],
  ['one of the difficulties', { difficulty: 'hard' }, { difficulties: ['easy', 'hard'] }],
  [
    'all of the diet tags',
    { dietTags: ['vegan', 'low-carb'] },
    { dietTags: ['low-carb', 'vegan'] },
  ],
  ['calories at the lower bound', { nutrition: { kcal: 200 } }, { kcalRange: [200, 400] }],
  [
    'calories displayed as the upper bound',
    { nutrition: { kcal: 400.4 } },
    { kcalRange: [200, 400] },
  ],
  [
    '1,500 kcal when the upper bound is 1,200+',
    { nutrition: { kcal: 1500 } },
    { kcalRange: [200, 1200] },
  ],
  [
    'protein displayed as the minimum',
    { nutrition: { kcal: 1, proteinG: 29.6 } },
    { minProteinG: 30 },
  ],
  ['unknown nutrients without a bound', { nutrition: { kcal: null, proteinG: null } }, {}],
])('accepts %s', (_, recipeFields, filters) => {
  expect(matchesFilters(buildRecipe(recipeFields), { ...EMPTY_FILTERS, ...filters })).toBe(true);
});

test.each([
  ['a time above the maximum', { totalMin: 16 }, { maxTotalMin: 15 }],
  ['another cuisine', { cuisine: 'thai' }, { cuisines: ['greek'] }],
  ['another difficulty', { difficulty: 'hard' }, { difficulties: ['easy'] }],
  ['only some of the diet tags', { dietTags: ['vegan'] }, { dietTags: ['vegan', 'low-carb'] }],
  ['calories below the range', { nutrition: { kcal: 199 } }, { kcalRange: [200, 400] }],
  ['calories above the range', { nutrition: { kcal: 401 } }, { kcalRange: [200, 400] }],
  ['unknown calories under a bound', { nutrition: { kcal: null } }, { kcalRange: [0, 400] }],
  ['protein below the minimum', { nutrition: { kcal: 1, proteinG: 29 } }, { minProteinG: 30 }],
  [
    'unknown protein under a bound',
    { nutrition: { kcal: 1, proteinG: null } },
    { minProteinG: 20 },
  ],
])('rejects %s', (_, recipeFields, filters) => {
  expect(matchesFilters(buildRecipe(recipeFields), { ...EMPTY_FILTERS, ...filters })).toBe(false);
});

test('getCuisines lists each cuisine once, most common first', () => {
  const recipes = ['greek', 'thai', 'thai'].map((cuisine) => buildRecipe({ cuisine }));

  expect(getCuisines(recipes)).toEqual(['thai', 'greek']);
});
