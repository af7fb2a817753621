import { bundledCatalog } from './bundled-catalog';

/** The web build serves the catalog and its pictures from its own origin. */
export const catalogOptions = {
  catalogUrl: `${window.location.origin}/catalog/`,
  bundledCatalog,
  bundledPictures: {},
};
