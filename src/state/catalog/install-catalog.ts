import { createCatalog } from '../../domain/catalog/catalog';
import type { Recipe } from '../../domain/catalog/recipe';
import type { AppContext } from '../app-context';
import { STORE_DEFINITIONS } from '../persistence/store-definitions';
import { showToast } from '../toast';
import { yieldToEventLoop } from '../yield-to-event-loop';
import { type CacheEntry, writeCacheEntry } from './catalog-cache';
import { retainRemovedRecipes } from './retain-recipes';

export function showCatalog(app: AppContext, entry: CacheEntry): void {
  app.stores.catalog.setState({
    status: 'ready',
    catalog: createCatalog(entry),
    etags: entry.etags,
  });
}

/** Replaces the catalog that held `previousRecipes`, on screen and in the cache. */
export async function installCatalog(
  app: AppContext,
  entry: CacheEntry,
  previousRecipes: Recipe[],
): Promise<void> {
  retainRemovedRecipes(app, previousRecipes, entry.recipes);
  showCatalog(app, entry);
  // Until the retained copies are saved, the old cache entry holds the only ones.
  if (app.hasFailedSave(STORE_DEFINITIONS.retainedRecipes.key)) return;
  await app.ports.system.waitForPaint();
  await yieldToEventLoop();
  if ((await writeCacheEntry(app.ports.catalogCache, entry)) === 'failed') {
    showToast(app, 'Couldn’t save the latest recipes for offline use. Free up some storage.');
  }
}
