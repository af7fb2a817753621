import type { PicturesPort } from '../ports/catalog';
import { resolveCatalogUrl } from './catalog-url';
import { downloadPictures } from './download-pictures';

/** public/service-worker-events.js answers picture requests from the cache of this name. */
const CACHE_NAME = 'recipe-pictures';

/** Leaves exactly `absoluteUrls` in the cache. */
async function syncCache(absoluteUrls: Set<string>): Promise<void> {
  // The worker precaches the app first, so that working offline does not wait for the pictures.
  await navigator.serviceWorker.ready;
  const cache = await caches.open(CACHE_NAME);
  const cachedUrls = new Set((await cache.keys()).map((request) => request.url));
  for (const url of cachedUrls) {
    if (!absoluteUrls.has(url)) await cache.delete(url);
  }
  await downloadPictures(
    [...absoluteUrls].filter((url) => !cachedUrls.has(url)),
    ({ url, contentType, bytes }) =>
      cache.put(url, new Response(bytes, { headers: { 'Content-Type': contentType } })),
  );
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
    // A browser that blocks site data rejects every use of the cache.
    downloadMissing: (urls) =>
      syncCache(new Set(urls.flatMap((url) => resolveUrl(url) ?? []))).catch(() => {}),
  };
}
