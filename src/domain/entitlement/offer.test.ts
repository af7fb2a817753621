import { getYearlySavingPercent, selectUpgrades } from './offer';

const YEARLY = { productId: 'pro_yearly', amount: 19.99 };
const MONTHLY = { productId: 'pro_monthly', amount: 2.99 };
const LIFETIME = { productId: 'pro_lifetime', amount: 49.99 };

test.each([
  [null, [YEARLY, MONTHLY, LIFETIME]],
  ['pro_monthly', [YEARLY, LIFETIME]],
  ['pro_yearly', [LIFETIME]],
  ['pro_lifetime', []],
])('selects the upgrades from %s', (activeProductId, expectedOffers) => {
  expect(selectUpgrades([YEARLY, MONTHLY, LIFETIME], activeProductId)).toEqual(expectedOffers);
});

test('the yearly saving rounds down', () => {
  expect(getYearlySavingPercent([{ ...YEARLY, amount: 17.99 }, MONTHLY])).toBe(49);
});

test('a yearly price above 12 monthly payments has no saving', () => {
  expect(getYearlySavingPercent([{ ...YEARLY, amount: 39.99 }, MONTHLY])).toBeNull();
});

test('there is no saving without a monthly offer', () => {
  expect(getYearlySavingPercent([YEARLY, LIFETIME])).toBeNull();
});
