import { buildRecipe } from '../../../test/support/builders';
import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { createFakePorts } from '../../../test/support/fake-ports';
import { readCacheEntry, writeCacheEntry } from './catalog-cache';

const TITLE = 'Jalapeño ⅓ \\é 🌶';

async function writeRecipeToCache() {
  const { catalogCache } = createFakePorts();
  await writeCacheEntry(catalogCache, {
    recipes: [buildRecipe({ title: TITLE })],
    ingredients: readBuiltCatalog().ingredients,
    bundledRevision: 'revision-1',
    etags: { recipes: null, ingredients: null },
  });
  return catalogCache;
}

test('the cached text is ASCII', async () => {
  const cache = await writeRecipeToCache();

  expect(cache.text).not.toMatch(/[^ -~]/);
});

test('accents, fractions and emoji are read back unchanged', async () => {
  const entry = await readCacheEntry(await writeRecipeToCache());

  expect(entry.recipes[0].title).toBe(TITLE);
});
