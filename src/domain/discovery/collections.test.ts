import { buildRecipe } from '../../../test/support/builders';
import { getCollections } from './collections';

test('offers only the categories that have a recipe', () => {
  const recipes = ['desserts', 'chicken', 'chicken'].map((category) => buildRecipe({ category }));

  expect(getCollections(recipes)).toEqual(['for-you', 'favorites', 'chicken', 'desserts']);
});
