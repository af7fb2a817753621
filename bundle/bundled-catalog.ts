import revision from '../build/bundled/revision.json';
import type { NutrientTable } from '../src/domain/catalog/nutrition';
import type { ChartFood } from '../src/domain/fryer/chart-food';
import type { BundledCatalogPort } from '../src/ports/catalog';

/** The cookbook compiler has validated these files, so they are not validated again. */
async function readJsonModule<Value>(module: Promise<{ default: unknown }>): Promise<Value> {
  return (await module).default as Value;
}

// Dynamic imports keep the files out of start-up when a cached catalog exists.
export const bundledCatalog: BundledCatalogPort = {
  revision: String(revision),
  loadRecords: async () =>
    JSON.parse(await readJsonModule(import('../build/bundled/records.json'))),
  loadNutrientTable: () => readJsonModule<NutrientTable>(import('../build/bundled/nutrients.json')),
  loadChart: () => readJsonModule<ChartFood[]>(import('../build/bundled/chart.json')),
};
