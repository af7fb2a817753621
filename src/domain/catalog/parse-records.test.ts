import { CORE_RECIPE_RECORD } from '../../../test/fixtures/core-recipe-record';
import { readBuiltCatalog, readBuiltJson } from '../../../test/support/built-catalog';
import { formatNutrient } from './labels';
import { parseIngredients, parseRecipes } from './parse-records';

const catalog = readBuiltCatalog();
const reference = {
  ingredientsById: catalog.ingredientsById,
  nutrientTable: readBuiltJson('bundled/nutrients.json'),
};
const UNKNOWN_INGREDIENT = {
  ingredientId: 'mystery',
  name: 'mystery',
  qty: 1,
  unit: '',
  optional: false,
};

function parseRecipe(overrides = {}) {
  return parseRecipes([{ ...CORE_RECIPE_RECORD, ...overrides }], reference)[0];
}

test('compiled recipes parse unchanged', () => {
  expect(parseRecipes(catalog.recipes, reference)).toEqual(catalog.recipes);
});

test('compiled ingredients parse unchanged', () => {
  expect(parseIngredients(catalog.ingredients, new Map())).toEqual(catalog.ingredients);
});

test('a record with only the core fields derives the others', () => {
  expect(parseRecipe()).toMatchObject({
    course: 'main',
    allergens: ['gluten', 'soy'],
    doneTempF: 165,
    totalMin: 27,
  });
});

test('shakeAtMin becomes a turn of the cook step', () => {
  expect(parseRecipe().steps[1].turns).toEqual([{ atSec: 660, action: 'shake' }]);
});

test('unknown fields are ignored', () => {
  expect(parseRecipe({ rating: 5 })).toEqual(parseRecipe());
});

test('a missing tempC is computed: 375 °F is 190 °C', () => {
  expect(parseRecipe({ tempF: 375, tempC: undefined }).tempC).toBe(190);
});

test('a missing nutrient is filled from the table, and a stated one is kept', () => {
  const { nutrition } = parseRecipe({ nutrition: { kcal: 410 } });

  expect(nutrition).toMatchObject({ kcal: 410, proteinG: expect.closeTo(27, -1) });
});

test('a nutrient that stays unknown shows as a dash', () => {
  const { nutrition } = parseRecipe({ nutrition: undefined, ingredients: [UNKNOWN_INGREDIENT] });

  expect(formatNutrient(nutrition.kcal, 'kcal')).toBe('–');
});

test.each([
  ['an unknown ingredient', { ingredients: [UNKNOWN_INGREDIENT] }],
  ['an unknown allergen', { allergens: ['soy', 'tree nuts'] }],
])('%s makes the allergens unknown', (_case, overrides) => {
  expect(parseRecipe(overrides).allergens).toBeNull();
});

test.each([{ baseServings: 0 }, { title: '' }, { steps: [] }, { tempF: 'hot' }])(
  'a record with %j is skipped',
  (overrides) => {
    expect(parseRecipe(overrides)).toBeUndefined();
  },
);

test('an ingredient with only the core fields gets conservative defaults', () => {
  const record = { id: 'kelp', name: 'kelp', synonyms: [], substitutes: [], nutrientRef: null };

  expect(parseIngredients([record], new Map())).toMatchObject([
    { plural: 'kelp', allergens: null, isStaple: false },
  ]);
});

test('a core-only record keeps the known facts of its ingredient', () => {
  const record = {
    id: 'chicken-wing',
    name: 'wing',
    synonyms: [],
    substitutes: [],
    nutrientRef: null,
  };

  expect(parseIngredients([record], catalog.ingredientsById)).toMatchObject([
    { name: 'wing', rawProtein: 'poultry' },
  ]);
});

test('diet tags that an ingredient contradicts are dropped', () => {
  expect(parseRecipe({ dietTags: ['vegetarian', 'gluten-free', 'dairy-free'] }).dietTags).toEqual([
    'dairy-free',
  ]);
});

test('allergens that a record omits are added from its ingredients', () => {
  expect(parseRecipe({ allergens: ['sesame'] }).allergens).toEqual(['gluten', 'soy', 'sesame']);
});
