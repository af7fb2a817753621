import { getStrictestRawProtein } from './food-safety';

test('selects the highest safe temperature', () => {
  expect(getStrictestRawProtein(['egg', 'poultry', 'seafood'])).toBe('poultry');
});

test('selects the longer rest at equal temperatures', () => {
  expect(getStrictestRawProtein(['seafood', 'whole-meat'])).toBe('whole-meat');
});

test('returns null without a raw protein', () => {
  expect(getStrictestRawProtein([])).toBeNull();
});
