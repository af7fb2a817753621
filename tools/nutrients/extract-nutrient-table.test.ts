import type { Nutrition } from '../../src/domain/catalog/nutrition';
import { extractNutrientTable, serializeNutrientTable } from './extract-nutrient-table';

const ROW = {
  name: 'Sample',
  kcal: 50,
  proteinG: 1,
  carbsG: 10,
  fatG: 0.4,
  saturatedFatG: 0.1,
  fiberG: 2,
  sugarG: 5,
  sodiumMg: 3,
};
const APPLE = { id: 'apple', nutrientRef: 'usda:1' };

function extractRow(overrides: Partial<Nutrition>) {
  return extractNutrientTable([APPLE], { 'usda:1': { ...ROW, ...overrides } });
}

describe('extractNutrientTable', () => {
  test('keeps only referenced rows', () => {
    const ingredients = [APPLE, { id: 'skewer', nutrientRef: null }];
    expect(extractNutrientTable(ingredients, { 'usda:1': ROW, 'ciqual:1': ROW })).toEqual({
      table: { 'usda:1': ROW },
      errors: [],
    });
  });

  test('reports a reference that no source has', () => {
    expect(extractNutrientTable([APPLE], {}).errors).toEqual([
      'apple: nutrientRef usda:1 is not in the source files',
    ]);
  });

  test('reports the unknown values of a referenced row', () => {
    expect(extractRow({ kcal: null, sodiumMg: null }).errors).toEqual([
      'apple: nutrientRef usda:1 has no kcal, sodiumMg',
    ]);
  });

  test('estimates an unknown component as half of a total of at most 1 g', () => {
    const { table } = extractRow({ fatG: 0.4, saturatedFatG: null });
    expect(table['usda:1']).toMatchObject({ saturatedFatG: 0.2 });
  });

  test('does not estimate a component of a larger total', () => {
    expect(extractRow({ carbsG: 1.1, sugarG: null }).errors).toEqual([
      'apple: nutrientRef usda:1 has no sugarG',
    ]);
  });
});

describe('serializeNutrientTable', () => {
  test('writes one row per line, sorted by key', () => {
    const rowJson = JSON.stringify(ROW);
    expect(serializeNutrientTable({ 'usda:1': ROW, 'ciqual:1': ROW })).toBe(
      `{\n  "ciqual:1": ${rowJson},\n  "usda:1": ${rowJson}\n}\n`,
    );
  });

  test('rounds values to two decimal places', () => {
    const json = serializeNutrientTable({ 'usda:1': { ...ROW, fatG: 51.368 } });
    expect(json).toContain('"fatG":51.37,');
  });
});
