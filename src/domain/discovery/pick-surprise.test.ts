import { buildRecipe } from '../../../test/support/builders';
import { EMPTY_FILTERS } from './filters';
import { pickSurprise } from './pick-surprise';

const MONDAY_18_00 = new Date(2027, 0, 4, 18);
const NEXT_MONDAY_18_00 = new Date(2027, 0, 11, 18);
const SKIP = { recipeId: 'first', action: 'skipped', at: MONDAY_18_00.toISOString() };
const FIRST = buildRecipe({ id: 'first' });
const SECOND = buildRecipe({ id: 'second' });

function pickRecipe(recipes, options = {}) {
  return pickSurprise(recipes, {
    tier: 'free',
    restrictions: { dietPrefs: [], avoidedAllergens: [] },
    filters: EMPTY_FILTERS,
    requiresMainCourse: true,
    history: [],
    previousRecipeId: null,
    nowMs: MONDAY_18_00.getTime(),
    getRandom: () => 0,
    ...options,
  });
}

test.each([
  [0.49, 'first'],
  [0.5, 'second'],
  [0.999, 'second'],
])('the random value %d picks the %s of two recipes', (randomValue, expectedId) => {
  expect(pickRecipe([FIRST, SECOND], { getRandom: () => randomValue }).recipe.id).toBe(expectedId);
});

test('does not repeat the previous pick when there is a choice', () => {
  expect(pickRecipe([FIRST, SECOND], { previousRecipeId: 'first' }).recipe).toBe(SECOND);
});

test('repeats the previous pick when it is the only eligible recipe', () => {
  expect(pickRecipe([FIRST], { previousRecipeId: 'first' }).recipe).toBe(FIRST);
});

test.each([
  ['a side dish', { course: 'side' }, {}, 'main-course'],
  ['a paid recipe for a free user', { isPro: true }, {}, 'tier'],
  [
    'a recipe outside the filters',
    {},
    { filters: { ...EMPTY_FILTERS, maxTotalMin: 15 } },
    'filters',
  ],
  [
    'chicken for a vegetarian',
    {},
    { restrictions: { dietPrefs: ['vegetarian'], avoidedAllergens: [] } },
    'restrictions',
  ],
  [
    'unknown allergens when one is avoided',
    { allergens: null },
    { restrictions: { dietPrefs: [], avoidedAllergens: ['soy'] } },
    'restrictions',
  ],
])('excludes %s and names the rule', (_, recipeFields, options, blockingRule) => {
  expect(pickRecipe([buildRecipe(recipeFields)], options)).toEqual({
    status: 'none',
    blockingRule,
  });
});

test.each([
  [
    'a dessert when no main course is required',
    { course: 'dessert' },
    { requiresMainCourse: false },
  ],
  ['a paid recipe for a paid user', { isPro: true }, { tier: 'pro' }],
  ['a recipe that was just liked', { id: 'first' }, { history: [{ ...SKIP, action: 'liked' }] }],
])('picks %s', (_, recipeFields, options) => {
  expect(pickRecipe([buildRecipe(recipeFields)], options).status).toBe('picked');
});

test('a recipe skipped on Monday at 18:00 is excluded until the next Monday at 18:00', () => {
  const result = pickRecipe([FIRST], { history: [SKIP], nowMs: NEXT_MONDAY_18_00.getTime() - 1 });

  expect(result.blockingRule).toBe('skip-cooldown');
});

test('a recipe skipped on Monday at 18:00 is eligible on the next Monday at 18:00', () => {
  const result = pickRecipe([FIRST], { history: [SKIP], nowMs: NEXT_MONDAY_18_00.getTime() });

  expect(result.recipe).toBe(FIRST);
});
