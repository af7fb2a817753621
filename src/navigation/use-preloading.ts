import { useEffect } from 'react';

import type { Catalog } from '../domain/catalog/catalog';
import type { AppContext } from '../state/app-context';
import { useCatalog } from '../state/catalog/selectors';
import { useApp } from '../state/use-app';
import { loadLazyBundle } from './lazy-loading';

async function preloadCodeAndIndexes(app: AppContext, catalog: Catalog): Promise<void> {
  await app.ports.system.waitForPaint();
  const { buildCatalogIndexes } = await loadLazyBundle();
  await buildCatalogIndexes(catalog);
}

/** Prepares the other screens after the first paint. If that fails, each one loads on first use. */
export function usePreloading(): void {
  const app = useApp();
  const catalog = useCatalog();
  useEffect(() => {
    preloadCodeAndIndexes(app, catalog).catch(() => {});
  }, [app, catalog]);
}
