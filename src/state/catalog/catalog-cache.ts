import * as v from 'valibot';

import type { Ingredient } from '../../domain/catalog/ingredient';
import type { Recipe } from '../../domain/catalog/recipe';
import { parseJson } from '../../domain/text/parse-json';
import type { CatalogCachePort } from '../../ports/catalog';

const CACHE_VERSION = 1;

function isNonEmptyArray(value: unknown): boolean {
  return Array.isArray(value) && value.length > 0;
}

// Records are validated on download. Validating 3,000 again would dominate every launch.
const cacheEntrySchema = v.object({
  version: v.literal(CACHE_VERSION),
  /** The revision of the bundled catalog that the records came from. null after a download. */
  bundledRevision: v.nullable(v.string()),
  etags: v.object({ recipes: v.nullable(v.string()), ingredients: v.nullable(v.string()) }),
  recipes: v.custom<Recipe[]>(isNonEmptyArray),
  ingredients: v.custom<Ingredient[]>(isNonEmptyArray),
});
export type CacheEntry = Omit<v.InferOutput<typeof cacheEntrySchema>, 'version'>;

export async function readCacheEntry(cache: CatalogCachePort): Promise<CacheEntry | null> {
  const text = await cache.read();
  return text === undefined ? null : parseJson(cacheEntrySchema, text);
}

export function writeCacheEntry(cache: CatalogCachePort, entry: CacheEntry) {
  return cache.write(JSON.stringify({ ...entry, version: CACHE_VERSION }));
}
