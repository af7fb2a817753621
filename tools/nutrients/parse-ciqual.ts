import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

import type { NutrientTable } from '../../src/domain/catalog/nutrition';
import { parseNutrientValue } from './parse-nutrient-value';

const rowsSchema = v.array(v.record(v.string(), v.string()));

/** Parses the tab-separated English Ciqual table. */
export function parseCiqual(source: string): NutrientTable {
  const rows = v.parse(
    rowsSchema,
    parse(source, {
      bom: true,
      delimiter: '\t',
      skipEmptyLines: true,
      // Headers contain line breaks.
      columns: (headers: string[]) => headers.map(collapseWhitespace),
    }),
  );
  return Object.fromEntries(
    rows.map((row) => [`ciqual:${getCell(row, 'alim_code')}`, parseRow(row)]),
  );
}

function parseRow(row: Record<string, string>): NutrientTable[string] {
  const getValue = (header: string) => parseNutrientValue(getCell(row, header));
  const availableCarbsG = getValue('Carbohydrate (g 100g)');
  const fiberG = getValue('Fibres (g 100g)');
  return {
    name: collapseWhitespace(getCell(row, 'alim_nom_eng')),
    kcal: getValue('Energy, Regulation EU No 1169 2011 (kcal 100g)'),
    proteinG: getValue('Protein (g 100g)'),
    // Ciqual's carbohydrate excludes fiber. carbsG includes it, as USDA and US labels do.
    carbsG: availableCarbsG === null || fiberG === null ? null : availableCarbsG + fiberG,
    fatG: getValue('Fat (g 100g)'),
    saturatedFatG: getValue('FA saturated (g 100g)'),
    fiberG,
    sugarG: getValue('Sugars (g 100g)'),
    sodiumMg: getValue('Sodium (mg 100g)'),
  };
}

function getCell(row: Record<string, string>, header: string): string {
  const cell = row[header];
  if (cell === undefined) throw new Error(`Ciqual file has no column "${header}"`);
  return cell;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
