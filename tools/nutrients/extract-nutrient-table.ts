import type { Ingredient } from '../../src/domain/catalog/ingredient';
import type { NutrientTable } from '../../src/domain/catalog/nutrition';

type NutrientRow = NutrientTable[string];

/** Limits the error of an estimated component to 0.5 g per 100 g. */
const MAX_ESTIMATED_TOTAL_G = 1;
const DECIMAL_PLACES = 2;

/** Selects the rows of `sourceTable` that `ingredients` reference. Each must be complete. */
export function extractNutrientTable(
  ingredients: Pick<Ingredient, 'id' | 'nutrientRef'>[],
  sourceTable: NutrientTable,
): { table: NutrientTable; errors: string[] } {
  const table: NutrientTable = {};
  const errors: string[] = [];
  for (const { id, nutrientRef } of ingredients) {
    if (nutrientRef === null) continue;
    const sourceRow = sourceTable[nutrientRef];
    if (!sourceRow) {
      errors.push(`${id}: nutrientRef ${nutrientRef} is not in the source files`);
      continue;
    }
    const row = estimateMinorComponents(sourceRow);
    const unknownKeys = Object.entries(row).flatMap(([key, value]) => (value === null ? key : []));
    if (unknownKeys.length === 0) table[nutrientRef] = row;
    else errors.push(`${id}: nutrientRef ${nutrientRef} has no ${unknownKeys.join(', ')}`);
  }
  return { table, errors };
}

/** Serializes `table` as JSON with one row per line, sorted by key, so that diffs stay small. */
export function serializeNutrientTable(table: NutrientTable): string {
  const lines = Object.keys(table)
    .sort()
    .map((key) => `  ${JSON.stringify(key)}: ${JSON.stringify(table[key], roundJsonNumber)}`);
  return `{\n${lines.join(',\n')}\n}\n`;
}

function roundJsonNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(DECIMAL_PLACES)) : value;
}

/** A component cannot exceed its total, so a small total is an upper bound, like "< 0,5". */
function estimateMinorComponents(row: NutrientRow): NutrientRow {
  return {
    ...row,
    saturatedFatG: row.saturatedFatG ?? estimateComponent(row.fatG),
    fiberG: row.fiberG ?? estimateComponent(row.carbsG),
    sugarG: row.sugarG ?? estimateComponent(row.carbsG),
  };
}

function estimateComponent(totalG: number | null): number | null {
  return totalG !== null && totalG <= MAX_ESTIMATED_TOTAL_G ? totalG / 2 : null;
}
