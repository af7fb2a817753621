/**
 * Resolves `path` against the catalog directory. Returns null for an empty path or a URL on
 * another origin, so that a catalog record cannot make the app contact a third party.
 */
export function resolveCatalogUrl(catalogUrl: string, path: string): string | null {
  if (path === '') return null;
  try {
    const directoryUrl = new URL(catalogUrl.endsWith('/') ? catalogUrl : `${catalogUrl}/`);
    const url = new URL(path, directoryUrl);
    return url.origin === directoryUrl.origin ? url.href : null;
  } catch {
    return null;
  }
}
