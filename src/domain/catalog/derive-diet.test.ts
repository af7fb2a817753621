import { deriveAllergens, deriveDietTags } from './derive-diet';

const INGREDIENTS_BY_ID = new Map([
  ['broccoli', { strictestDiet: 'vegan', allergens: [] }],
  ['soy-sauce', { strictestDiet: 'vegan', allergens: ['soy', 'gluten'] }],
  ['butter', { strictestDiet: 'vegetarian', allergens: ['milk'] }],
  ['cod', { strictestDiet: 'pescatarian', allergens: ['fish'] }],
  ['parmesan', { strictestDiet: 'omnivore', allergens: ['milk'] }],
  ['spice-mix', { strictestDiet: 'vegan', allergens: null }],
]);
const UNKNOWN_NUTRITION = { carbsG: null, proteinG: null };

function createIngredients(ingredientIds, optional = false) {
  return ingredientIds.map((ingredientId) => ({ ingredientId, optional }));
}

describe('deriveAllergens', () => {
  test('lists each allergen once', () => {
    const ingredients = createIngredients(['butter', 'soy-sauce', 'parmesan']);
    expect(deriveAllergens(ingredients, INGREDIENTS_BY_ID)).toEqual(['gluten', 'soy', 'milk']);
  });

  test('includes optional ingredients', () => {
    expect(deriveAllergens(createIngredients(['cod'], true), INGREDIENTS_BY_ID)).toEqual(['fish']);
  });

  test.each([[['cod', 'spice-mix']], [['cod', 'unknown']], [[]]])('returns null for %j', (ids) => {
    expect(deriveAllergens(createIngredients(ids), INGREDIENTS_BY_ID)).toBeNull();
  });
});

describe('deriveDietTags', () => {
  test.each([
    [['broccoli'], ['vegetarian', 'vegan', 'pescatarian', 'gluten-free', 'dairy-free']],
    [
      ['broccoli', 'butter'],
      ['vegetarian', 'pescatarian', 'gluten-free'],
    ],
    [
      ['cod', 'soy-sauce'],
      ['pescatarian', 'dairy-free'],
    ],
    [['broccoli', 'parmesan'], ['gluten-free']],
    [['spice-mix'], ['vegetarian', 'vegan', 'pescatarian']],
    [['broccoli', 'unknown'], []],
    [[], []],
  ])('tags %j as %j', (ids, expectedTags) => {
    const tags = deriveDietTags(createIngredients(ids), INGREDIENTS_BY_ID, UNKNOWN_NUTRITION);
    expect(tags).toEqual(expectedTags);
  });

  test('includes optional ingredients', () => {
    const ingredients = [
      ...createIngredients(['broccoli']),
      ...createIngredients(['butter'], true),
    ];
    expect(deriveDietTags(ingredients, INGREDIENTS_BY_ID, UNKNOWN_NUTRITION)).not.toContain(
      'vegan',
    );
  });

  test.each([
    [{ carbsG: 15, proteinG: 29.9 }, ['low-carb']],
    [{ carbsG: 15.1, proteinG: 30 }, ['high-protein']],
  ])('tags %j as %j', (nutrition, expectedTags) => {
    expect(deriveDietTags([], INGREDIENTS_BY_ID, nutrition)).toEqual(expectedTags);
  });
});
