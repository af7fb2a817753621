import { type CatalogRecords, indexById } from '../../domain/catalog/catalog';
import type { AppContext } from '../app-context';
import { showToast } from '../toast';
import { readCacheEntry } from './catalog-cache';
import { installCatalog, showCatalog } from './install-catalog';
import { reportMissingRecipes } from './retain-recipes';
import { syncCatalog } from './sync-catalog';

async function installBundledCatalog(
  app: AppContext,
  previous: CatalogRecords | null,
): Promise<void> {
  const { bundledCatalog } = app.ports;
  const { recipes, ingredients } = await bundledCatalog.loadRecords();
  const entry = {
    recipes,
    ingredients: [...indexById([...(previous?.ingredients ?? []), ...ingredients]).values()],
    bundledRevision: bundledCatalog.revision,
    etags: { recipes: null, ingredients: null },
  };
  await installCatalog(app, entry, previous?.recipes ?? []);
}

/** In a browser the bundled files are separate downloads, so loading them can fail. */
function reportLoadFailure(app: AppContext): void {
  if (app.stores.catalog.getState().status === 'loading') {
    app.stores.catalog.setState({ status: 'needs-connection' });
  }
  showToast(app, 'Couldn’t finish loading. Check your connection and reopen the app.');
}

/** Shows the cached or bundled catalog, then syncs in the background. */
export async function loadCatalog(app: AppContext): Promise<void> {
  const { bundledCatalog, catalogCache, catalogServer, network } = app.ports;
  const entry = await readCacheEntry(catalogCache);

  if (!entry && catalogServer && !(await network.isOnline())) {
    app.stores.catalog.setState({ status: 'needs-connection' });
    return;
  }

  try {
    if (entry?.bundledRevision === bundledCatalog.revision) showCatalog(app, entry);
    else await installBundledCatalog(app, entry);
    await app.ports.system.waitForPaint();
    await syncCatalog(app);
    if (!entry) reportMissingRecipes(app);
  } catch {
    reportLoadFailure(app);
  }
}

export async function retryFirstLoad(app: AppContext): Promise<void> {
  if (await app.ports.network.isOnline()) await loadCatalog(app);
  else showToast(app, 'Still offline. Check your connection.');
}

/** The cache entry that this writes is what remembers the choice. */
export async function acceptBundledCatalog(app: AppContext): Promise<void> {
  try {
    await installBundledCatalog(app, null);
    reportMissingRecipes(app);
  } catch {
    reportLoadFailure(app);
  }
}
