import { useEffect } from 'react';

import type { Catalog } from '../domain/catalog/catalog';
import type { SystemPort } from '../ports/system';
import { useCatalog } from '../state/catalog/selectors';
import { useApp } from '../state/use-app';
import { loadLazyBundle } from './lazy-loading';
import type { TabNavigation } from './routes';

async function preloadScreens(system: SystemPort, catalog: Catalog, navigation: TabNavigation) {
  await system.waitForPaint();
  const { buildCatalogIndexes } = await loadLazyBundle();
  await buildCatalogIndexes(catalog);
  for (const routeName of navigation.getState().routeNames) {
    await system.waitForPaint();
    navigation.preload(routeName);
  }
}

/**
 * After the first paint, loads the remaining code, builds the indexes and mounts the other tabs.
 * If that fails, each of them is loaded on first use instead.
 */
export function usePreloading(navigation: TabNavigation): void {
  const { system } = useApp().ports;
  const catalog = useCatalog();
  useEffect(() => {
    preloadScreens(system, catalog, navigation).catch(() => {});
  }, [system, catalog, navigation]);
}
