import * as v from 'valibot';

import { ingredientSchema } from '../../domain/catalog/ingredient';
import { recipeSchema } from '../../domain/catalog/recipe';
import { parseJson } from '../../domain/text/parse-json';
import type { CatalogCachePort } from '../../ports/catalog';

export const CACHE_VERSION = 1;

/**
 * Validates the first record, and only the id of the others. All were validated on download, and
 * validating 3,000 again would dominate every launch.
 */
function createRecordsSchema<Item>(recordSchema: v.GenericSchema<unknown, Item>) {
  return v.custom<Item[]>(
    (records) =>
      Array.isArray(records) &&
      v.is(recordSchema, records[0]) &&
      records.every((record) => typeof record?.id === 'string'),
  );
}

const cacheEntrySchema = v.object({
  version: v.literal(CACHE_VERSION),
  /** The revision of the bundled catalog in the app version that wrote the entry. */
  bundledRevision: v.string(),
  etags: v.object({ recipes: v.nullable(v.string()), ingredients: v.nullable(v.string()) }),
  recipes: createRecordsSchema(recipeSchema),
  ingredients: createRecordsSchema(ingredientSchema),
});
export type CacheEntry = Omit<v.InferOutput<typeof cacheEntrySchema>, 'version'>;

export async function readCacheEntry(cache: CatalogCachePort): Promise<CacheEntry | null> {
  const text = await cache.read();
  return text === undefined ? null : parseJson(cacheEntrySchema, text);
}

/** One "⅓" makes a JavaScript engine store, copy and parse the whole text at two bytes a character. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function writeCacheEntry(cache: CatalogCachePort, entry: CacheEntry) {
  return cache.write(escapeNonAscii(JSON.stringify({ ...entry, version: CACHE_VERSION })));
}
