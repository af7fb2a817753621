// Imported by the service worker that tools/release/generate-service-worker.ts writes.

/** src/device/pictures.web.ts fills the cache of this name. */
const PICTURE_CACHE_NAME = 'recipe-pictures';
const PICTURE_POLL_INTERVAL_MS = 250;
const PICTURE_TIMEOUT_MS = 120_000;

/**
 * Waits for the download of the whole set to reach `url`. Fetching `url` now would tell the host
 * which recipe is on screen.
 */
async function waitForCachedPicture(url) {
  const cache = await caches.open(PICTURE_CACHE_NAME);
  const deadlineMs = Date.now() + PICTURE_TIMEOUT_MS;
  let response = await cache.match(url);
  while (!response && navigator.onLine && Date.now() < deadlineMs) {
    await new Promise((resolve) => setTimeout(resolve, PICTURE_POLL_INTERVAL_MS));
    response = await cache.match(url);
  }
  return response ?? Response.error();
}

async function focusApp() {
  const [client] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  await (client ? client.focus() : self.clients.openWindow('/'));
}

self.addEventListener('fetch', (event) => {
  const { destination, url } = event.request;
  if (destination === 'image' && new URL(url).pathname.startsWith('/catalog/')) {
    event.respondWith(waitForCachedPicture(url));
  }
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(focusApp());
});

self.addEventListener('message', (event) => {
  if (event.data === 'claim-clients') event.waitUntil(self.clients.claim());
});
