import type { PicturesPort } from '../ports/catalog';
import { resolveCatalogUrl } from './catalog-url';

/** The service worker answers picture requests from the cache of this name. */
const CACHE_NAME = 'recipe-pictures';

async function fillCache(absoluteUrls: string[]): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  const cachedUrls = new Set((await cache.keys()).map((request) => request.url));
  for (const url of absoluteUrls.filter((candidate) => !cachedUrls.has(candidate))) {
    const response = await fetch(url, { credentials: 'omit', referrerPolicy: 'no-referrer' });
    if (response.ok) await cache.put(url, response);
  }
}

export function createPictures(catalogUrl: string | null): PicturesPort {
  function resolveUrl(url: string): string | null {
    return catalogUrl && resolveCatalogUrl(catalogUrl, url);
  }

  return {
    getSource(url) {
      const uri = resolveUrl(url);
      return uri ? { uri } : null;
    },
    // A failed download leaves the placeholder in place, and the next sync retries it.
    downloadMissing: (urls) =>
      fillCache(urls.flatMap((url) => resolveUrl(url) ?? [])).catch(() => {}),
  };
}
