import type { CatalogCachePort } from '../ports/catalog';
import { createMmkvAccessors, openMmkv } from './mmkv';

const CACHE_KEY = 'catalog';

export function createCatalogCache(): CatalogCachePort {
  const mmkv = openMmkv('catalog-cache');
  const accessors = createMmkvAccessors(mmkv);
  return {
    read: async () => accessors.read(CACHE_KEY),
    async write(text) {
      const result = accessors.write(CACHE_KEY, text);
      // The file grows by doubling and shrinks only on request.
      mmkv.trim();
      return result;
    },
  };
}
