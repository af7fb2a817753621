import { Directory, File, Paths } from 'expo-file-system';

import type { PicturesPort } from '../ports/catalog';
import { resolveCatalogUrl } from './catalog-url';

function getFileName(url: string): string {
  return url.replace(/[^\w.-]/g, '_');
}

/** Serves bundled assets and downloaded files. Displaying a picture never makes a request. */
export function createPictures(
  catalogUrl: string | null,
  bundledAssetsByUrl: Record<string, number>,
): PicturesPort {
  const bundledAssets = new Map(Object.entries(bundledAssetsByUrl));
  const directory = new Directory(Paths.cache, 'recipe-pictures');
  const downloadedNames = new Set(directory.exists ? directory.list().map(({ name }) => name) : []);

  async function downloadPicture(absoluteUrl: string, fileName: string): Promise<void> {
    directory.create({ idempotent: true });
    // Android streams into the destination, so an interrupted download leaves a partial file.
    const temporaryFile = new File(directory, `${fileName}.partial`);
    await File.downloadFileAsync(absoluteUrl, temporaryFile, { idempotent: true });
    temporaryFile.rename(fileName);
    downloadedNames.add(fileName);
  }

  function getSource(url: string) {
    const fileName = getFileName(url);
    if (downloadedNames.has(fileName)) return { uri: new File(directory, fileName).uri };
    return bundledAssets.get(url) ?? null;
  }

  return {
    getSource,
    async downloadMissing(urls) {
      for (const url of urls) {
        if (bundledAssets.has(url) || downloadedNames.has(getFileName(url))) continue;
        const absoluteUrl = catalogUrl && resolveCatalogUrl(catalogUrl, url);
        // A failed download leaves the placeholder in place, and the next sync retries it.
        if (absoluteUrl) await downloadPicture(absoluteUrl, getFileName(url)).catch(() => {});
      }
    },
  };
}
