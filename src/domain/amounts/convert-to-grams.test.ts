import { convertToGrams } from './convert-to-grams';

const GARLIC = {
  gramsPerCup: 144,
  gramsPerPiece: 50,
  gramsPerUnit: { clove: 3 },
  refusePercent: 20,
};
const UNWEIGHED = { gramsPerCup: null, gramsPerPiece: null, gramsPerUnit: {}, refusePercent: 0 };

test.each([
  [100, 'g', 80],
  [1, 'lb', 362.87],
  [2, '', 80],
])('subtracts refuse from %s "%s"', (qty, unit, expectedGrams) => {
  expect(convertToGrams({ qty, unit }, GARLIC)).toBeCloseTo(expectedGrams);
});

test.each([
  [0.5, 'cup', 72],
  [1, 'tbsp', 9],
  [2, 'clove', 6],
])('treats %s %s as wholly edible', (qty, unit, expectedGrams) => {
  expect(convertToGrams({ qty, unit }, GARLIC)).toBeCloseTo(expectedGrams);
});

test.each(['', 'cup', 'clove', 'constructor'])('returns null without a weight for "%s"', (unit) => {
  expect(convertToGrams({ qty: 1, unit }, UNWEIGHED)).toBeNull();
});
