import { get, set } from 'idb-keyval';

import type { CatalogCachePort } from '../ports/catalog';

const CACHE_KEY = 'catalog';

/** Uses IndexedDB, because a large catalog exceeds the 5 MiB quota of localStorage. */
export function createCatalogCache(): CatalogCachePort {
  return {
    async read() {
      try {
        return await get<string>(CACHE_KEY);
      } catch {
        return undefined;
      }
    },
    async write(text) {
      try {
        await set(CACHE_KEY, text);
        return 'written';
      } catch {
        return 'failed';
      }
    },
  };
}
