export const UNIT_SYSTEMS = ['us', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** An exact quantity. `unit` is '' for a count of whole items. */
export type Amount = { qty: number; unit: string };

export const GRAMS_PER_OUNCE = 28.349523125;
export const OUNCES_PER_POUND = 16;
export const ML_PER_TEASPOON = 4.92892159375;
export const TEASPOONS_PER_TABLESPOON = 3;
export const TEASPOONS_PER_CUP = 48;
export const ML_PER_CUP = ML_PER_TEASPOON * TEASPOONS_PER_CUP;

export const GRAMS_BY_UNIT: ReadonlyMap<string, number> = new Map([
  ['g', 1],
  ['kg', 1000],
  ['oz', GRAMS_PER_OUNCE],
  ['lb', GRAMS_PER_OUNCE * OUNCES_PER_POUND],
]);

export const ML_BY_UNIT: ReadonlyMap<string, number> = new Map([
  ['ml', 1],
  ['l', 1000],
  ['pinch', ML_PER_TEASPOON / 16],
  ['tsp', ML_PER_TEASPOON],
  ['tbsp', ML_PER_TEASPOON * TEASPOONS_PER_TABLESPOON],
  ['cup', ML_PER_CUP],
]);

export const PLURALS_BY_COUNT_UNIT: ReadonlyMap<string, string> = new Map([
  ['bunch', 'bunches'],
  ['can', 'cans'],
  ['clove', 'cloves'],
  ['ear', 'ears'],
  ['head', 'heads'],
  ['leaf', 'leaves'],
  ['sheet', 'sheets'],
  ['slice', 'slices'],
  ['sprig', 'sprigs'],
  ['stalk', 'stalks'],
]);
