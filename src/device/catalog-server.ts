import type { CatalogServerPort, DownloadResult } from '../ports/catalog';
import { resolveCatalogUrl } from './catalog-url';

const DEFAULT_TIMEOUT_MS = 10_000;
const MAX_BODY_BYTES = 25_000_000;

/** Returns null as soon as the body exceeds MAX_BODY_BYTES, whatever Content-Length declares. */
async function readLimitedBody(response: Response): Promise<string | null> {
  if (!response.body) return '';
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_BODY_BYTES) {
      await reader.cancel();
      return null;
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

async function readResponse(response: Response): Promise<DownloadResult> {
  if (response.status === 304) return { status: 'not-modified' };
  if (!response.ok) return { status: 'failed', reason: 'server-error' };

  const body = await readLimitedBody(response);
  if (body === null) return { status: 'failed', reason: 'too-large' };
  return { status: 'downloaded', body, etag: response.headers.get('ETag') };
}

export function createCatalogServer(
  catalogUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): CatalogServerPort {
  return {
    async downloadFile(fileName, etag) {
      const url = resolveCatalogUrl(catalogUrl, fileName);
      if (url === null) return { status: 'failed', reason: 'unreachable' };

      const signal = AbortSignal.timeout(timeoutMs);
      try {
        const response = await fetch(url, {
          headers: etag === null ? {} : { 'If-None-Match': etag },
          credentials: 'omit',
          // The referrer would reveal the screen that the app opened on.
          referrerPolicy: 'no-referrer',
          // In the default mode a browser adds "Cache-Control: no-cache", which suppresses a 304.
          cache: 'no-cache',
          signal,
        });
        return await readResponse(response);
      } catch {
        // expo/fetch does not name its abort errors, so the signal identifies a timeout.
        return { status: 'failed', reason: signal.aborted ? 'timeout' : 'unreachable' };
      }
    },
  };
}
