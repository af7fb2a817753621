import { parseNutrientValue } from './parse-nutrient-value';

test.each([
  ['181', 181],
  ['9,15', 9.15],
  ['0.85', 0.85],
  ['traces', 0],
  ['< 0,5', 0.25],
])('parses "%s" as %d', (cell, expected) => {
  expect(parseNutrientValue(cell)).toBe(expected);
});

test.each(['-', ''])('parses "%s" as unknown, not 0', (cell) => {
  expect(parseNutrientValue(cell)).toBeNull();
});

test('rejects any other text', () => {
  expect(() => parseNutrientValue('n/a')).toThrow('Invalid nutrient value "n/a"');
});
