import { buildRecipe } from '../../../test/support/builders';
import { sortRecipes } from './sort-recipes';

const RECIPES = Object.freeze([
  buildRecipe({ id: 'unknown', totalMin: 20, nutrition: { kcal: null, proteinG: null } }),
  buildRecipe({ id: 'steak', totalMin: 20, nutrition: { kcal: 600, proteinG: 50 } }),
  buildRecipe({ id: 'kale', totalMin: 10, nutrition: { kcal: 80, proteinG: 0 } }),
]);

test.each([
  ['relevance', ['unknown', 'steak', 'kale']],
  ['time', ['kale', 'unknown', 'steak']],
  ['calories', ['kale', 'steak', 'unknown']],
  ['protein', ['steak', 'kale', 'unknown']],
])('sorts by %s as %j', (order, expectedIds) => {
  expect(sortRecipes(RECIPES, order).map(({ id }) => id)).toEqual(expectedIds);
});
