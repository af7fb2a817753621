import { GRAMS_BY_UNIT, ML_BY_UNIT, PLURALS_BY_COUNT_UNIT } from './units';

const LONG_NAMES_BY_UNIT = {
  g: ['gram', 'grams'],
  kg: ['kilogram', 'kilograms'],
  oz: ['ounce', 'ounces'],
  lb: ['lbs', 'pound', 'pounds'],
  ml: ['milliliter', 'milliliters'],
  l: ['liter', 'liters', 'litre', 'litres'],
  pinch: ['pinches'],
  tsp: ['teaspoon', 'teaspoons'],
  tbsp: ['tablespoon', 'tablespoons'],
  cup: ['cups'],
};

const UNITS_BY_SPELLING = new Map<string, string>([
  ...Object.entries(LONG_NAMES_BY_UNIT).flatMap(([unit, names]) =>
    names.map((name) => [name, unit] as const),
  ),
  ...[...PLURALS_BY_COUNT_UNIT].map(([unit, plural]) => [plural, unit] as const),
]);

export const UNIT_SPELLINGS = [
  ...UNITS_BY_SPELLING.keys(),
  ...GRAMS_BY_UNIT.keys(),
  ...ML_BY_UNIT.keys(),
  ...PLURALS_BY_COUNT_UNIT.keys(),
];

/** Maps a spelling such as "Tablespoons" to its unit. An unknown unit is returned in lower case. */
export function normalizeUnit(spelling: string): string {
  const lowerCaseSpelling = spelling.trim().toLowerCase();
  return UNITS_BY_SPELLING.get(lowerCaseSpelling) ?? lowerCaseSpelling;
}
