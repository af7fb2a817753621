import { mergeIngredients } from './merge-ingredients';

const BUTTER = { ingredientId: 'butter', qty: 1, unit: 'tbsp', optional: false, note: null };

test('sums uses that share a unit', () => {
  expect(mergeIngredients([BUTTER, { ...BUTTER, qty: 2 }])).toEqual([{ ...BUTTER, qty: 3 }]);
});

test('merges a use without an amount into the measured use', () => {
  expect(mergeIngredients([{ ...BUTTER, qty: 0, unit: '' }, BUTTER])).toEqual([BUTTER]);
});

test('keeps each distinct note', () => {
  const uses = ['melted', 'cold', 'melted'].map((note) => ({ ...BUTTER, note }));
  expect(mergeIngredients(uses)).toMatchObject([{ note: 'melted; cold' }]);
});

test.each([{ unit: 'tsp' }, { optional: true }, { ingredientId: 'ghee' }])(
  'keeps a separate line for %j',
  (overrides) => {
    expect(mergeIngredients([BUTTER, { ...BUTTER, ...overrides }])).toHaveLength(2);
  },
);
