import { formatOfferTerms } from './format-offer';

function formatTerms(productId, introPhases = []) {
  return formatOfferTerms({ productId, displayPrice: '19,99 €', introPhases }, 'Google Play');
}

test('subscription terms state the price, the period and automatic renewal', () => {
  expect(formatTerms('pro_yearly')).toBe(
    '19,99 € a year. Renews automatically until you cancel in Google Play.',
  );
});

test('lifetime terms state that nothing renews', () => {
  expect(formatTerms('pro_lifetime')).toBe('19,99 € once. Nothing renews.');
});

test('trial terms state the duration, the later price and how to avoid it', () => {
  const trial = { displayPrice: null, unit: 'day', unitsPerCycle: 7, cycleCount: 1 };

  expect(formatTerms('pro_yearly', [trial])).toBe(
    '7 days free, then 19,99 € a year. Renews automatically until you cancel in Google Play. ' +
      'Cancel a day or more before the trial ends to pay nothing.',
  );
});

test.each([
  [3, 1, '1 € for 3 months'],
  [1, 3, '1 € every month for 3 months'],
  [2, 3, '1 € every 2 months for 6 months'],
])('%i-month cycles, %i times, read "%s"', (unitsPerCycle, cycleCount, expectedText) => {
  const phase = { displayPrice: '1 €', unit: 'month', unitsPerCycle, cycleCount };

  expect(formatTerms('pro_monthly', [phase])).toContain(`${expectedText}, then 19,99 € a month.`);
});
