import { get, set } from 'idb-keyval';

import type { CatalogCachePort } from '../ports/catalog';

const CACHE_KEY = 'catalog';

async function readText(): Promise<string | undefined> {
  try {
    return await get<string>(CACHE_KEY);
  } catch {
    return undefined;
  }
}

/** Uses IndexedDB, because a large catalog exceeds the 5 MiB quota of localStorage. */
export function createCatalogCache(): CatalogCachePort {
  // Started now, so that the browser reads while the rest of the script is evaluated.
  let prefetchedText: Promise<string | undefined> | null = readText();

  return {
    read() {
      const text = prefetchedText ?? readText();
      prefetchedText = null;
      return text;
    },
    async write(text) {
      try {
        // Decoding gives ASCII text one byte per character, which halves Chromium's time to read it.
        await set(CACHE_KEY, await new Blob([text]).text());
        return 'written';
      } catch {
        return 'failed';
      }
    },
  };
}
