import { parse } from 'csv-parse/sync';

import type { NutrientTable } from '../../src/domain/catalog/nutrition';
import { parseNutrientValue } from './parse-nutrient-value';

/** One-based, as in the SR28 documentation. */
const FIELD_NUMBERS = {
  code: 1,
  name: 2,
  kcal: 4,
  protein: 5,
  fat: 6,
  carbohydrate: 8,
  fiber: 9,
  sugars: 10,
  sodium: 16,
  saturatedFat: 45,
};
type FieldName = keyof typeof FIELD_NUMBERS;

/** Parses ABBREV.txt of the USDA Standard Reference, Release 28. */
export function parseUsda(source: string): NutrientTable {
  const rows = parse(source, { delimiter: '^', quote: '~', escape: '~', skipEmptyLines: true });
  return Object.fromEntries(rows.map((row) => [`usda:${getField(row, 'code')}`, parseRow(row)]));
}

function parseRow(row: string[]): NutrientTable[string] {
  const getValue = (fieldName: FieldName) => parseNutrientValue(getField(row, fieldName));
  return {
    name: getField(row, 'name'),
    kcal: getValue('kcal'),
    proteinG: getValue('protein'),
    carbsG: getValue('carbohydrate'),
    fatG: getValue('fat'),
    saturatedFatG: getValue('saturatedFat'),
    fiberG: getValue('fiber'),
    sugarG: getValue('sugars'),
    sodiumMg: getValue('sodium'),
  };
}

function getField(row: string[], fieldName: FieldName): string {
  const fieldNumber = FIELD_NUMBERS[fieldName];
  const field = row[fieldNumber - 1];
  if (field === undefined) throw new Error(`USDA file has no field ${fieldNumber} (${fieldName})`);
  return field;
}
