import type { CatalogRecords } from '../domain/catalog/catalog';
import type { NutrientTable } from '../domain/catalog/nutrition';
import type { ChartFood } from '../domain/fryer/chart-food';

type CatalogFileName = 'catalog.json' | 'ingredients.json';

export type DownloadFailure = 'unreachable' | 'timeout' | 'server-error' | 'too-large';

export type DownloadResult =
  | { status: 'downloaded'; body: string; etag: string | null }
  | { status: 'not-modified' }
  | { status: 'failed'; reason: DownloadFailure };

export type CatalogServerPort = {
  downloadFile(fileName: CatalogFileName, etag: string | null): Promise<DownloadResult>;
};

/** Holds one large value, apart from the user's data so that it cannot use up their quota. */
export type CatalogCachePort = {
  read(): Promise<string | undefined>;
  write(text: string): Promise<'written' | 'failed'>;
};

/** The compiled cookbook that ships inside the app. */
export type BundledCatalogPort = {
  /** Changes whenever the records do. */
  revision: string;
  loadRecords(): Promise<CatalogRecords>;
  loadNutrientTable(): Promise<NutrientTable>;
  getChart(): ChartFood[];
};

/** A bundled asset id or a URI. */
export type PictureSource = number | { uri: string };

export type PicturesPort = {
  /** Returns null when the picture is not on the device. `url` is relative to the catalog. */
  getSource(url: string): PictureSource | null;
  /** Fetches every missing picture, so that requests reveal nothing about what the user opens. */
  downloadMissing(urls: string[]): Promise<void>;
};
