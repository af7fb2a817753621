import * as v from 'valibot';

import { parseJson } from '../text/parse-json';
import type { Ingredient, IngredientsById } from './ingredient';
import { normalizeRecipe, type ReferenceData } from './normalize-recipe';
import { type Recipe, recipeSchema } from './recipe';
import { ingredientRecordSchema, recipeRecordSchema } from './record-schemas';

/** Returns no records for a body that is not a JSON array, such as HTML or a truncated file. */
export function parseRecordArray(body: string): unknown[] {
  return parseJson(v.array(v.unknown()), body.trim()) ?? [];
}

function filterValidRecords<Output>(
  schema: v.GenericSchema<unknown, Output>,
  records: unknown[],
): Output[] {
  return records.flatMap((record) => {
    const result = v.safeParse(schema, record, { abortEarly: true });
    return result.success ? [result.output] : [];
  });
}

/** Skips invalid records. A field that a record omits keeps its value from `knownById`. */
export function parseIngredients(records: unknown[], knownById: IngredientsById): Ingredient[] {
  const mergedRecords = filterValidRecords(v.looseObject({ id: v.string() }), records).map(
    (record) => ({ ...knownById.get(record.id), ...record }),
  );
  return filterValidRecords(ingredientRecordSchema, mergedRecords);
}

/** Skips invalid records. The rules between fields apply once the omitted ones are derived. */
export function parseRecipes(records: unknown[], reference: ReferenceData): Recipe[] {
  return filterValidRecords(recipeRecordSchema, records)
    .map((record) => normalizeRecipe(record, reference))
    .filter((recipe) => v.is(recipeSchema, recipe));
}

/** Keeps the first item of each id. */
export function removeDuplicateIds<Item extends { id: string }>(items: Item[]): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of items) {
    if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}
