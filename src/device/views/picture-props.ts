import type { PictureSource } from '../../ports/catalog';

export type PictureProps = {
  source: PictureSource | null;
  /** Shown while `source` loads, and if it is null or fails to load. */
  placeholderUri: string | null;
  /** Identifies the subject, so that a recycled list row never shows its previous picture. */
  recyclingKey: string;
  /** When this changes, a browser retries a `source` that failed to load. */
  revision: number;
};
