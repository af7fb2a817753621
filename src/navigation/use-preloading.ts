import { useEffect } from 'react';

import type { Catalog } from '../domain/catalog/catalog';
import type { SystemPort } from '../ports/system';
import { useCatalog } from '../state/catalog/selectors';
import { useApp } from '../state/use-app';
import { loadLazyBundle } from './lazy-loading';
import type { TabNavigation } from './routes';

/** Long enough for a painted frame to reach the screen. */
const BUNDLE_DELAY_MS = 200;
/** Long enough for a slow phone to mount a tab. React would merge two pending ones into one task. */
const TAB_DELAY_MS = 700;

type PreloadOptions = {
  system: SystemPort;
  catalog: Catalog;
  navigation: TabNavigation;
  signal: AbortSignal;
};

/** Rejects if `signal` has aborted by the end of `delayMs`. */
async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  if (signal.aborted) throw new Error('The signal has aborted.');
}

async function preloadScreens({ system, catalog, navigation, signal }: PreloadOptions) {
  await system.waitForPaint();
  await waitForDelay(BUNDLE_DELAY_MS, signal);
  const { buildCatalogIndexes } = await loadLazyBundle();
  await buildCatalogIndexes(catalog);

  const { routeNames, index: focusedIndex } = navigation.getState();
  for (const routeName of routeNames.filter((_, index) => index !== focusedIndex)) {
    await waitForDelay(TAB_DELAY_MS, signal);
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
    const controller = new AbortController();
    preloadScreens({ system, catalog, navigation, signal: controller.signal }).catch(() => {});
    return () => controller.abort();
  }, [system, catalog, navigation]);
}
