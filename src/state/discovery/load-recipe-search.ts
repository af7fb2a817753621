import type { Catalog } from '../../domain/catalog/catalog';
import type { Recipe } from '../../domain/catalog/recipe';
import { createRecipeIndex } from '../../domain/discovery/recipe-search';
import type { TextSearch } from '../../domain/discovery/text-search';
import { yieldToEventLoop } from '../yield-to-event-loop';

const RECIPES_PER_SLICE = 30;

const searchesByCatalog = new WeakMap<Catalog, Promise<TextSearch<Recipe>>>();

async function buildRecipeSearch({ recipes, ingredientsById }: Catalog) {
  const { addItem, searchItems } = createRecipeIndex(ingredientsById);
  for (let startIndex = 0; startIndex < recipes.length; startIndex += RECIPES_PER_SLICE) {
    await yieldToEventLoop();
    recipes.slice(startIndex, startIndex + RECIPES_PER_SLICE).forEach(addItem);
  }
  return searchItems;
}

/** Indexes `catalog` once, in slices that leave the thread free for input. */
export function loadRecipeSearch(catalog: Catalog): Promise<TextSearch<Recipe>> {
  const search = searchesByCatalog.get(catalog) ?? buildRecipeSearch(catalog);
  searchesByCatalog.set(catalog, search);
  return search;
}
