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
        // Decoding yields a string of one byte per ASCII character, which IndexedDB stores as it is.
        await set(CACHE_KEY, await new Blob([text]).text());
        return 'written';
      } catch {
        return 'failed';
      }
    },
  };
}
