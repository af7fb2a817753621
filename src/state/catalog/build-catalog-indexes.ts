import type { Catalog } from '../../domain/catalog/catalog';
import { listIngredientUsages } from '../../domain/pantry/ingredient-usage';
import { loadRecipeSearch } from '../discovery/load-recipe-search';
import { yieldToEventLoop } from '../yield-to-event-loop';

/** Fills the index caches, so that the first search and the first matching do not wait for them. */
export async function buildCatalogIndexes(catalog: Catalog): Promise<void> {
  await loadRecipeSearch(catalog);
  await yieldToEventLoop();
  listIngredientUsages(catalog.recipes);
}
