import { BUNDLED_PICTURES } from '../build/bundled/pictures';
import { bundledCatalog } from './bundled-catalog';

/** A phone ships the pictures, and syncs only when the build names a catalog URL. */
export const catalogOptions = {
  catalogUrl: process.env.EXPO_PUBLIC_CATALOG_URL || null,
  bundledCatalog,
  bundledPictures: BUNDLED_PICTURES,
};
