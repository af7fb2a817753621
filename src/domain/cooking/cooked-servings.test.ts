import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { createDishResolver } from '../../../test/support/together';
import { MAX_SERVINGS, scaleAmount } from '../amounts/scale-amount';
import { getCookedServings } from './cooked-servings';
import { formatExtraServingsNote } from './format-cook-plan';

const { recipes, ingredientsById } = readBuiltCatalog();
const SERVING_COUNTS = Array.from({ length: MAX_SERVINGS }, (_, index) => index + 1);

function findRecipe(title) {
  return recipes.find((recipe) => recipe.title.includes(title));
}

function hasFractionalCut(recipe, servings) {
  return recipe.ingredients
    .filter(({ ingredientId }) =>
      ['meat', 'seafood'].includes(ingredientsById.get(ingredientId).aisle),
    )
    .map((line) => scaleAmount(line, getCookedServings(recipe, servings), recipe.baseServings))
    .some(({ qty, unit }) => unit === '' && !Number.isInteger(qty));
}

test.each([
  ['Sunday Roast Chicken', 1, 4],
  ['Sunday Roast Chicken', 4, 4],
  ['Sunday Roast Chicken', 5, 8],
  ['Cornish Hen', 3, 4],
  ['Whole Branzino', 3, 3],
  ['Roast Beef', 4, 4],
  ['Roast Beef', 7, 12],
  ['Glazed Meatloaf', 5, 5],
  ['Banana Bread', 3, 3],
  ['Lemon Pepper Wings', 5, 5],
])('%s for %i makes %i servings', (title, servings, expectedServings) => {
  expect(getCookedServings(findRecipe(title), servings)).toBe(expectedServings);
});

test('no recipe needs a fraction of a bird, fish or cut at any serving count', () => {
  const fractionalRecipes = recipes.filter((recipe) =>
    SERVING_COUNTS.some((servings) => hasFractionalCut(recipe, servings)),
  );

  expect(fractionalRecipes.map(({ title }) => title)).toEqual([]);
});

test.each([
  [5, 'It’s cooked whole, so this makes 8 servings, with 3 left over.'],
  [8, null],
])('the note on roast chicken for %i is %j', (servings, expectedNote) => {
  expect(formatExtraServingsNote(findRecipe('Sunday Roast Chicken'), servings)).toBe(expectedNote);
});

test('Cook together prepares a whole chicken for two', () => {
  const { id } = findRecipe('Sunday Roast Chicken');
  const dish = createDishResolver()({ source: 'recipe', id, servings: 2 });

  expect(dish.prepTexts[0]).toContain('from 1 whole chicken');
});
