import { convertPurchase } from './billing-purchases';

const SUBSCRIPTION = { productId: 'pro_monthly', purchaseState: 'purchased', isAutoRenewing: true };
const BILLING_RETRY = { willAutoRenew: true, isInBillingRetry: true };

test.each([
  ['cancelled but not yet expired', { isAutoRenewing: false }, 'purchased'],
  ['refunded', { revocationDateIOS: 1000 }, 'revoked'],
  ['replaced by an upgrade', { isUpgradedIOS: true }, 'revoked'],
  ['in billing retry', { renewalInfoIOS: BILLING_RETRY }, 'suspended'],
  [
    'in its grace period',
    { renewalInfoIOS: { ...BILLING_RETRY, gracePeriodExpirationDate: 1000 } },
    'purchased',
  ],
])('converts the state of a subscription that is %s', (_description, fields, expectedState) => {
  expect(convertPurchase({ ...SUBSCRIPTION, ...fields }).state).toBe(expectedState);
});

test.each([{ productId: 'other_product' }, { purchaseState: 'unknown' }])(
  'ignores a purchase with %j',
  (fields) => {
    expect(convertPurchase({ ...SUBSCRIPTION, ...fields })).toBeNull();
  },
);

test.each([
  [true, null],
  [false, 5000],
])('with willAutoRenew %s, endsAtMs is %s', (willAutoRenew, expectedEndsAtMs) => {
  const fields = { expirationDateIOS: 5000, renewalInfoIOS: { willAutoRenew } };

  expect(convertPurchase({ ...SUBSCRIPTION, ...fields }).endsAtMs).toBe(expectedEndsAtMs);
});
