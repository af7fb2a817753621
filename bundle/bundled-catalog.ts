import revision from '../build/bundled/revision.json';
import type { NutrientTable } from '../src/domain/catalog/nutrition';
import type { ChartFood } from '../src/domain/fryer/chart-food';
import type { BundledCatalogPort } from '../src/ports/catalog';

/**
 * The cookbook compiler has validated these files, so they are not validated again. Dynamic
 * imports keep the large ones out of start-up when a cached catalog exists.
 */
export const bundledCatalog: BundledCatalogPort = {
  revision: String(revision),
  // An import would evaluate the chart during start-up.
  getChart: (): ChartFood[] => require('../build/bundled/chart.json'),
  async loadRecords() {
    const { default: records } = await import('../build/bundled/records.json');
    return JSON.parse((records as { json: string }).json);
  },
  async loadNutrientTable() {
    const { default: nutrientTable } = await import('../build/bundled/nutrients.json');
    return nutrientTable as NutrientTable;
  },
};
