import { computeNutrition } from './compute-nutrition';

const WEIGHTS = { gramsPerCup: null, gramsPerPiece: null, gramsPerUnit: {}, refusePercent: 0 };
const INGREDIENTS_BY_ID = new Map([
  ['wing', { ...WEIGHTS, nutrientRef: 'wing', refusePercent: 38 }],
  ['oil', { ...WEIGHTS, nutrientRef: 'oil' }],
  ['sumac', { ...WEIGHTS, nutrientRef: null }],
  ['saffron', { ...WEIGHTS, nutrientRef: 'missing' }],
]);
const NUTRIENT_TABLE = { wing: { kcal: 181, sodiumMg: 80 }, oil: { kcal: 900, sodiumMg: null } };
const WINGS = { ingredientId: 'wing', qty: 1, unit: 'lb', optional: false };
const OIL = { ingredientId: 'oil', qty: 10, unit: 'g', optional: false };

function computeForTwoServings(...recipeIngredients) {
  return computeNutrition(recipeIngredients, 2, INGREDIENTS_BY_ID, NUTRIENT_TABLE);
}

test('divides the edible weight among the servings', () => {
  expect(computeForTwoServings(WINGS).kcal).toBe(255);
});

test('sums the ingredients', () => {
  expect(computeForTwoServings(WINGS, OIL).kcal).toBe(300);
});

test('omits an optional ingredient', () => {
  expect(computeForTwoServings(WINGS, { ...OIL, optional: true }).kcal).toBe(255);
});

test('omits an ingredient without a stated amount', () => {
  expect(computeForTwoServings(WINGS, { ...OIL, ingredientId: 'sumac', qty: 0 }).kcal).toBe(255);
});

test('returns null for a nutrient that one ingredient lacks', () => {
  expect(computeForTwoServings(WINGS, OIL).sodiumMg).toBeNull();
});

test.each([
  ['is not in the dictionary', { ingredientId: 'unknown' }],
  ['has no nutrientRef', { ingredientId: 'sumac' }],
  ['is not in the nutrient table', { ingredientId: 'saffron' }],
  ['has no weight for its unit', { unit: 'cup' }],
])('returns null when an ingredient %s', (_, overrides) => {
  expect(computeForTwoServings(WINGS, { ...OIL, ...overrides }).kcal).toBeNull();
});

test('returns null rather than 0 for an empty ingredient list', () => {
  expect(computeForTwoServings().kcal).toBeNull();
});
