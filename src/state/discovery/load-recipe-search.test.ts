import { buildRecipe, buildRecipeIngredient } from '../../../test/support/builders';
import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { createCatalog } from '../../domain/catalog/catalog';
import { loadRecipeSearch } from './load-recipe-search';

const catalog = readBuiltCatalog();

function loadSearchOfIngredients(...ingredientIds) {
  const recipes = ingredientIds.map((id) =>
    buildRecipe({ id, title: 'Dinner', ingredients: [buildRecipeIngredient(id)] }),
  );
  return loadRecipeSearch(createCatalog({ ...catalog, recipes }));
}

test.each([
  ['jalapeno', /Jalapeño/],
  ['prawns', /Shrimp|Prawn/],
  ['brocoli', /Broccoli/],
  ['courgette', /Zucchini/],
  ['chikcen wings', /Wings/],
])('"%s" ranks a recipe titled %s first', async (query, expectedTitle) => {
  const searchRecipes = await loadRecipeSearch(catalog);

  expect(searchRecipes(query)[0].title).toMatch(expectedTitle);
});

test('every recipe is the first result for its own title', async () => {
  const searchRecipes = await loadRecipeSearch(catalog);
  const titles = catalog.recipes.map(({ title }) => title);

  expect(titles.map((title) => searchRecipes(title)[0].title)).toEqual(titles);
});

test('a recipe stays in the results at every keystroke of its title', async () => {
  const searchRecipes = await loadRecipeSearch(catalog);

  const failingQueries = catalog.recipes.flatMap((recipe) =>
    [...recipe.title]
      .map((_, index) => recipe.title.slice(0, index + 1))
      .filter((query) => !searchRecipes(query).includes(recipe)),
  );

  expect(failingQueries).toEqual([]);
});

test.each([
  ['a synonym', 'prawns', 'shrimp'],
  ['the name of its family', 'spud', 'russet-potato'],
  ['its name in the recipe when the dictionary lacks it', 'dragon', 'dried-dragon-fruit'],
])('finds an ingredient by %s', async (_, query, ingredientId) => {
  const searchRecipes = await loadSearchOfIngredients('honey', ingredientId);

  expect(searchRecipes(query)).toMatchObject([{ id: ingredientId }]);
});

test('ranks a staple below another ingredient', async () => {
  const searchRecipes = await loadSearchOfIngredients('black-pepper', 'bell-pepper');

  expect(searchRecipes('pepper')).toMatchObject([{ id: 'bell-pepper' }, { id: 'black-pepper' }]);
});

test('lets other tasks run while it indexes', async () => {
  const task = jest.fn();
  const pendingSearch = loadRecipeSearch(createCatalog(catalog));
  setTimeout(task, 0);

  await pendingSearch;

  expect(task).toHaveBeenCalled();
});

test('indexes a catalog only once', () => {
  expect(loadRecipeSearch(catalog)).toBe(loadRecipeSearch(catalog));
});
