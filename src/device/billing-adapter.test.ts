import appConfig from '../../app.json';
import { createBillingScenarioStore } from '../../dev/billing/billing-scenario';
import { createFakeIap } from '../../dev/billing/fake-iap';
import { settlePendingPurchase } from '../../dev/billing/fake-store';
import { createAccount } from '../../test/support/billing-account';
import { createIapBilling } from './billing-adapter';

function setUpAdapter(platform, overrides) {
  const scenario = createBillingScenarioStore(overrides);
  const iap = createFakeIap(scenario, platform);
  return { scenario, iap, billing: createIapBilling(iap, platform) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['user-cancelled', 'cancelled'],
  ['already-owned', 'already-owned'],
  ['pending', 'deferred'],
  ['deferred-payment', 'deferred'],
  ['billing-unavailable', 'unavailable'],
  ['service-error', 'unavailable'],
  ['service-disconnected', 'unavailable'],
  ['service-timeout', 'unavailable'],
  ['network-error', 'unavailable'],
  ['init-connection', 'unavailable'],
  ['not-prepared', 'unavailable'],
  ['query-product', 'unavailable'],
  ['developer-error', 'failed'],
  [undefined, 'failed'],
])('a checkout rejected with code %s is %s', async (code, expectedStatus) => {
  const { iap, billing } = setUpAdapter('android');
  jest.spyOn(iap, 'requestPurchase').mockRejectedValue(Object.assign(new Error(), { code }));

  expect(await billing.requestPurchase('pro_yearly')).toEqual({ status: expectedStatus });
});

test('a switch to yearly sends the old purchase token and the replacement mode', async () => {
  const { iap, billing } = setUpAdapter('android', createAccount('pro_monthly'));
  const requestPurchase = jest.spyOn(iap, 'requestPurchase');

  await billing.requestPurchase('pro_yearly');

  expect(requestPurchase.mock.lastCall[0].request.google).toMatchObject({
    purchaseToken: 'pro_monthly-purchase-token',
    subscriptionProductReplacementParams: {
      oldProductId: 'pro_monthly',
      replacementMode: 'charge-full-price',
    },
  });
});

test('a checkout uses a fresh offer token', async () => {
  const { scenario, iap, billing } = setUpAdapter('android');
  const requestPurchase = jest.spyOn(iap, 'requestPurchase');
  await billing.loadOffers();
  scenario.setState({ hasFreeTrial: true });

  await billing.requestPurchase('pro_yearly');

  expect(requestPurchase.mock.lastCall[0].request.google.subscriptionOffers).toEqual([
    { sku: 'pro_yearly', offerToken: 'pro_yearly-trial-token' },
  ]);
});

test('a checkout that resolves empty takes its outcome from a later event', async () => {
  const { scenario, iap, billing } = setUpAdapter(
    'android',
    createAccount('pro_yearly', { state: 'pending' }),
  );
  jest.spyOn(iap, 'requestPurchase').mockResolvedValue([]);
  const result = billing.requestPurchase('pro_yearly');
  await jest.advanceTimersByTimeAsync(1000);

  settlePendingPurchase(scenario);

  expect((await result).status).toBe('created');
});

test('a checkout without any outcome ends as cancelled', async () => {
  const { iap, billing } = setUpAdapter('ios');
  jest.spyOn(iap, 'requestPurchase').mockResolvedValue(null);

  const result = billing.requestPurchase('pro_lifetime');
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: 'cancelled' });
});

test.each(['initConnection', 'getAvailablePurchases'])(
  'a query times out when %s never settles',
  async (method) => {
    const { iap, billing } = setUpAdapter('android');
    jest.spyOn(iap, method).mockReturnValue(new Promise(() => {}));

    const result = billing.queryPurchases();
    await jest.runAllTimersAsync();

    expect(await result).toEqual({ status: 'unavailable' });
  },
);

test('concurrent requests share one connection', async () => {
  const { iap, billing } = setUpAdapter('android');
  const initConnection = jest.spyOn(iap, 'initConnection');

  await Promise.all([billing.loadOffers(), billing.queryPurchases()]);

  expect(initConnection).toHaveBeenCalledTimes(1);
});

test('a store that lists no products is unavailable', async () => {
  const { iap, billing } = setUpAdapter('ios');
  jest.spyOn(iap, 'fetchProducts').mockResolvedValue([]);

  expect(await billing.loadOffers()).toEqual({ status: 'unavailable' });
});

test('an App Store trial is omitted for an ineligible user', async () => {
  const { iap, billing } = setUpAdapter('ios', { hasFreeTrial: true });
  jest.spyOn(iap, 'isEligibleForIntroOfferIOS').mockResolvedValue(false);

  expect((await billing.loadOffers()).offers[0].introPhases).toEqual([]);
});

test('dismissing the App Store sign-in prompt cancels the sync', async () => {
  const { iap, billing } = setUpAdapter('ios');
  jest.spyOn(iap, 'restorePurchases').mockRejectedValue({ code: 'user-cancelled' });

  expect(await billing.syncAccount()).toBe('cancelled');
});

test('the subscription link names the product and the package in app.json', async () => {
  const { iap, billing } = setUpAdapter('android');
  const deepLinkToSubscriptions = jest.spyOn(iap, 'deepLinkToSubscriptions');

  await billing.openSubscriptionSettings('pro_monthly');

  expect(deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: 'pro_monthly',
    packageNameAndroid: appConfig.expo.android.package,
  });
});
