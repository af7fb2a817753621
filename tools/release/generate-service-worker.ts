import path from 'node:path';
import { generateSW } from 'workbox-build';

/** The bundled catalog is one chunk, and a catalog can be this large. */
const MAX_PRECACHED_FILE_BYTES = 25_000_000;

/** Writes service-worker.js into `webDirectory`, precaching everything outside its catalog/. */
export async function generateServiceWorker(webDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(webDirectory, 'service-worker.js'),
    globDirectory: webDirectory,
    globPatterns: ['**/*'],
    // Replaces the default, which ignores node_modules and with it the exported fonts.
    globIgnores: ['catalog/**', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/catalog\//],
    importScripts: ['/service-worker-events.js'],
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    clientsClaim: true,
    // A new version waits until every tab has closed, so an open page keeps its own chunks.
    skipWaiting: false,
  });
  if (warnings.length > 0) throw new Error(`generateSW reported: ${warnings.join('\n')}`);
}
