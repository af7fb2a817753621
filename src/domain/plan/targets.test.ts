import { formatTargetGap } from './targets';

test.each([
  [900, 60, null],
  [1100, 200, null],
  [899, 60, '101 kcal under'],
  [1101, 60, '101 kcal over'],
  [1000, 59.6, '<1 g protein short'],
  [820, 48, '180 kcal under · 12 g protein short'],
  [null, null, 'Calories unknown · Protein unknown'],
])('%s kcal and %s g against 1000 kcal and 60 g: %s', (kcal, proteinG, expectedGap) => {
  expect(formatTargetGap({ kcal, proteinG }, { kcal: 1000, proteinG: 60 })).toBe(expectedGap);
});

test('a nutrient without a target is ignored', () => {
  expect(formatTargetGap({ kcal: null, proteinG: 70 }, { kcal: null, proteinG: 60 })).toBeNull();
});
