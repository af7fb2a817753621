import { Directory, File, Paths } from 'expo-file-system';

import type { PicturesPort } from '../ports/catalog';
import { resolveCatalogUrl } from './catalog-url';
import { downloadPictures, type Picture } from './download-pictures';

function getFileName(absoluteUrl: string): string {
  return absoluteUrl.replace(/[^\w.-]/g, '_');
}

/** Serves bundled assets and downloaded files. Displaying a picture never makes a request. */
export function createPictures(
  catalogUrl: string | null,
  bundledAssetsByUrl: Record<string, number>,
): PicturesPort {
  const bundledAssets = new Map(Object.entries(bundledAssetsByUrl));
  const directory = new Directory(Paths.cache, 'recipe-pictures');
  const downloadedNames = new Set(directory.exists ? directory.list().map(({ name }) => name) : []);

  function resolveUrl(url: string): string | null {
    return catalogUrl && resolveCatalogUrl(catalogUrl, url);
  }

  function isDownloaded(absoluteUrl: string): boolean {
    return downloadedNames.has(getFileName(absoluteUrl));
  }

  function getDownloadedSource(url: string) {
    const absoluteUrl = resolveUrl(url);
    if (!absoluteUrl || !isDownloaded(absoluteUrl)) return null;
    return { uri: new File(directory, getFileName(absoluteUrl)).uri };
  }

  function savePicture({ url, bytes }: Picture): void {
    const fileName = getFileName(url);
    // An interrupted write must not leave a partial file under the final name.
    const temporaryFile = new File(directory, `${fileName}.partial`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    temporaryFile.rename(fileName);
    downloadedNames.add(fileName);
  }

  /** Leaves exactly the files of `absoluteUrls` in the directory. */
  async function syncDirectory(absoluteUrls: string[]): Promise<void> {
    const currentNames = new Set(absoluteUrls.map(getFileName));
    for (const name of [...downloadedNames].filter((candidate) => !currentNames.has(candidate))) {
      downloadedNames.delete(name);
      new File(directory, name).delete();
    }
    const missingUrls = absoluteUrls.filter((url) => !isDownloaded(url));
    await downloadPictures(missingUrls, savePicture);
  }

  return {
    getSource: (url) => bundledAssets.get(url) ?? getDownloadedSource(url),
    downloadMissing(urls) {
      const remoteUrls = urls.filter((url) => !bundledAssets.has(url));
      // Deleting throws if the system has just cleared the cache. The next launch lists it again.
      return syncDirectory(remoteUrls.flatMap((url) => resolveUrl(url) ?? [])).catch(() => {});
    },
  };
}
