import type { CatalogServerPort, DownloadResult } from '../ports/catalog';
import { resolveCatalogUrl } from './catalog-url';
import { readBody } from './read-body';

const DEFAULT_TIMEOUT_MS = 10_000;

async function readResponse(response: Response): Promise<DownloadResult> {
  if (response.status === 304) return { status: 'not-modified' };
  if (!response.ok) return { status: 'failed', reason: 'server-error' };

  const bytes = await readBody(response);
  if (bytes === null) return { status: 'failed', reason: 'too-large' };
  // In one call, because Expo's TextDecoder skips its fast path in streaming mode.
  const body = new TextDecoder().decode(bytes);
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
