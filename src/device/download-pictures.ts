import { readBody } from './read-body';

export type Picture = { url: string; contentType: string; bytes: Uint8Array<ArrayBuffer> };

const CONCURRENT_REQUEST_COUNT = 6;
const TIMEOUT_MS = 60_000;

async function fetchPicture(url: string): Promise<Picture> {
  const response = await fetch(url, {
    credentials: 'omit',
    referrerPolicy: 'no-referrer',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const contentType = response.headers.get('Content-Type') ?? '';
  const bytes = await readBody(response);
  // A host with an index.html fallback answers a missing picture with status 200.
  if (!response.ok || contentType.startsWith('text/html') || !bytes?.length) {
    throw new Error(`${url} is not a picture: status ${response.status}, type "${contentType}".`);
  }
  return { url, contentType, bytes };
}

/** Requests `urls` in the given order, which does not depend on what the user opens. */
export async function downloadPictures(
  urls: string[],
  savePicture: (picture: Picture) => void | Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < urls.length; offset += CONCURRENT_REQUEST_COUNT) {
    const batch = urls.slice(offset, offset + CONCURRENT_REQUEST_COUNT);
    // A failed download leaves the placeholder on screen, and the next sync retries it.
    await Promise.allSettled(batch.map((url) => fetchPicture(url).then(savePicture)));
  }
}
