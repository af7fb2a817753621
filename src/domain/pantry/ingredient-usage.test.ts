import { buildRecipeWith } from '../../../test/support/match-fixtures';
import { listIngredientUsages } from './ingredient-usage';

test('lists each recipe once under every ingredient that it requires', () => {
  const recipes = [buildRecipeWith(['egg', 'milk', 'egg']), buildRecipeWith(['ham', 'egg'])];

  const usages = listIngredientUsages(recipes);

  expect(usages.map(({ line, recipeIndexes }) => [line.ingredientId, recipeIndexes])).toEqual([
    ['egg', [0, 1]],
    ['milk', [0]],
    ['ham', [1]],
  ]);
});
