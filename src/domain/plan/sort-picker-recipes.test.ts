import { buildRecipe } from '../../../test/support/builders';
import { sortPickerRecipes } from './sort-picker-recipes';

test('lists favorites, then main courses, then sides', () => {
  const recipes = ['side', 'main', 'dessert'].map((course) => buildRecipe({ id: course, course }));

  const sortedRecipes = sortPickerRecipes(recipes, new Set(['dessert']));

  expect(sortedRecipes.map((recipe) => recipe.id)).toEqual(['dessert', 'main', 'side']);
});
