import * as fc from 'fast-check';

import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { formatAmount } from './format-amount';
import { formatIngredient } from './format-ingredient';
import { scaleAmount } from './scale-amount';
import { GRAMS_BY_UNIT, ML_BY_UNIT, UNIT_SYSTEMS } from './units';

const { ingredientsById } = readBuiltCatalog();

function formatLine(qty, unit, ingredientId, unitSystem = 'us') {
  return formatIngredient(
    { qty, unit, name: 'record name' },
    unitSystem,
    ingredientsById.get(ingredientId),
  ).text;
}

test.each([
  [1, 'lb', 2, 4, 'us', '2 lb'],
  [1, 'lb', 2, 4, 'metric', '905 g'],
  [1, 'lb', 3, 1, 'us', '5¼ oz'],
  [1, 'lb', 3, 4, 'us', '1 lb 5¼ oz'],
  [1, 'lb', 2, 5, 'us', '2½ lb'],
  [500, 'g', 3, 4, 'metric', '665 g'],
  [500, 'g', 1, 3, 'metric', '1.5 kg'],
  [8, 'g', 4, 1, 'metric', '2 g'],
  [1 / 3, 'cup', 1, 2, 'us', '⅔ cup'],
  [1 / 3, 'cup', 1, 3, 'us', '1 cup'],
  [1 / 4, 'cup', 4, 1, 'us', '1 tbsp'],
  [1 / 4, 'cup', 2, 3, 'us', '6 tbsp'],
  [1 / 4, 'tsp', 4, 1, 'us', 'a pinch'],
  [1, 'tsp', 1, 6, 'us', '2 tbsp'],
  [1, 'tsp', 1, 4, 'us', '4 tsp'],
  [0.1, 'l', 1, 3, 'metric', '300 ml'],
  [2, 'tbsp', 1, 2, 'metric', '4 tbsp'],
  [1, 'clove', 1, 2, 'us', '2 cloves'],
])(
  '%p %s for %i, set to %i, in %s units shows %s',
  (qty, unit, baseServings, servings, unitSystem, expected) => {
    expect(formatAmount(scaleAmount({ qty, unit }, servings, baseServings), unitSystem)).toBe(
      expected,
    );
  },
);

test.each([
  [1 / 16, '', 'onion', '¼ onion'],
  [2, '', 'lemon', '2 lemons'],
  [1, '', 'egg', '1 egg'],
  [1.1, '', 'egg', '1 egg'],
  [3, 'cup', 'broccoli', '3 cups broccoli'],
  [2, 'lb', 'chicken-wing', '2 lb chicken wings'],
  [8, 'slice', 'baguette', '8 slices baguette'],
  [8, 'oz', 'cabbage', '8 oz cabbage'],
  [8, 'oz', 'carrot', '8 oz carrots'],
  [1, 'can', 'chickpea', '1 can chickpeas'],
  [1, 'pinch', 'salt', 'a pinch of salt'],
  [0, '', 'salt', 'salt'],
  [2, '', 'not-in-dictionary', '2 record name'],
])('%p %s of %s reads "%s"', (qty, unit, ingredientId, expected) => {
  expect(formatLine(qty, unit, ingredientId)).toBe(expected);
});

test.each(['asparagus', 'hummus', 'molasses', 'couscous'])(
  '%s is unchanged at any amount',
  (id) => {
    expect([formatLine(1, '', id), formatLine(3, 'cup', id)]).toEqual([`1 ${id}`, `3 cups ${id}`]);
  },
);

test('cups of a solid become grams in metric', () => {
  expect(
    formatAmount({ qty: 2, unit: 'cup' }, 'metric', { gramsPerCup: 125, isLiquid: false }),
  ).toBe('250 g');
});

test('cups of a liquid become ml in metric', () => {
  expect(formatLine(1, 'cup', 'milk', 'metric')).toBe('235 ml milk');
});

test('no positive amount shows as 0', () => {
  const amountArbitrary = fc.record({
    qty: fc.double({ min: 1e-6, max: 500, noNaN: true }),
    unit: fc.constantFrom('', 'clove', ...GRAMS_BY_UNIT.keys(), ...ML_BY_UNIT.keys()),
  });
  fc.assert(
    fc.property(amountArbitrary, fc.constantFrom(...UNIT_SYSTEMS), (amount, unitSystem) => {
      expect(formatAmount(amount, unitSystem)).not.toMatch(/^$|(^| )0( |$)|NaN/);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
