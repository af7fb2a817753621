import { createBillingScenarioStore } from '../../dev/billing/billing-scenario';
import { createFakeBilling } from '../../dev/billing/fake-billing';
import { createFakeIap } from '../../dev/billing/fake-iap';
import { settlePendingPurchase } from '../../dev/billing/fake-store';
import { createIapBilling } from '../../src/device/billing-adapter';
import { createAccount } from '../support/billing-account';

const IMPLEMENTATIONS = [
  ['the fake', createFakeBilling],
  [
    'the Google Play adapter',
    (scenario) => createIapBilling(createFakeIap(scenario, 'android'), 'android'),
  ],
  ['the App Store adapter', (scenario) => createIapBilling(createFakeIap(scenario, 'ios'), 'ios')],
];

describe.each(IMPLEMENTATIONS)('BillingPort: %s', (_name, createBilling) => {
  function setUpBilling(overrides) {
    const scenario = createBillingScenarioStore(overrides);
    return { scenario, billing: createBilling(scenario) };
  }

  test('lists yearly, monthly and lifetime with their prices', async () => {
    const { billing } = setUpBilling();

    expect((await billing.loadOffers()).offers).toEqual([
      { productId: 'pro_yearly', displayPrice: '$19.99', amount: 19.99, introPhases: [] },
      { productId: 'pro_monthly', displayPrice: '$2.99', amount: 2.99, introPhases: [] },
      { productId: 'pro_lifetime', displayPrice: '$49.99', amount: 49.99, introPhases: [] },
    ]);
  });

  test('omits lifetime in a region that does not sell it', async () => {
    const { billing } = setUpBilling({ isRegionWithoutLifetime: true });

    const { offers } = await billing.loadOffers();

    expect(offers.map(({ productId }) => productId)).toEqual(['pro_yearly', 'pro_monthly']);
  });

  test('reports a trial separately from the recurring price', async () => {
    const { billing } = setUpBilling({ hasFreeTrial: true });

    expect((await billing.loadOffers()).offers[0]).toMatchObject({
      displayPrice: '$19.99',
      introPhases: [{ displayPrice: null, unit: 'day', unitsPerCycle: 7, cycleCount: 1 }],
    });
  });

  test.each(['pro_yearly', 'pro_monthly', 'pro_lifetime'])('sells %s', async (productId) => {
    const { billing } = setUpBilling();

    expect(await billing.requestPurchase(productId)).toMatchObject({
      status: 'created',
      purchase: { productId, state: 'purchased', isAcknowledged: false },
    });
  });

  test.each(['cancelled', 'already-owned', 'failed'])('reports a %s checkout', async (status) => {
    const { billing } = setUpBilling({ checkoutOutcome: status });

    expect(await billing.requestPurchase('pro_yearly')).toEqual({ status });
  });

  test('reports a pending purchase as pending', async () => {
    const { billing } = setUpBilling({ checkoutOutcome: 'pending' });

    expect((await billing.requestPurchase('pro_lifetime')).purchase.state).toBe('pending');
  });

  test('notifies a listener when a pending purchase settles', () => {
    const { billing, scenario } = setUpBilling(createAccount('pro_yearly', { state: 'pending' }));
    const listener = jest.fn();
    billing.subscribeToPurchases(listener);

    settlePendingPurchase(scenario);

    expect(listener.mock.calls).toMatchObject([[{ productId: 'pro_yearly', state: 'purchased' }]]);
  });

  test('does not notify an unsubscribed listener', () => {
    const { billing, scenario } = setUpBilling(createAccount('pro_yearly', { state: 'pending' }));
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToPurchases(listener);

    unsubscribe();
    settlePendingPurchase(scenario);

    expect(listener).not.toHaveBeenCalled();
  });

  test('replaces monthly with yearly', async () => {
    const { billing } = setUpBilling(createAccount('pro_monthly'));

    await billing.requestPurchase('pro_yearly');

    expect((await billing.queryPurchases()).purchases).toMatchObject([{ productId: 'pro_yearly' }]);
  });

  test('keeps a subscription renewing after lifetime is bought', async () => {
    const { billing } = setUpBilling(createAccount('pro_monthly'));

    await billing.requestPurchase('pro_lifetime');

    expect((await billing.queryPurchases()).purchases).toMatchObject([
      { productId: 'pro_monthly', willRenew: true },
      { productId: 'pro_lifetime', willRenew: false },
    ]);
  });

  test('lists an owned lifetime unlock in a region that does not sell it', async () => {
    const { billing } = setUpBilling({
      ...createAccount('pro_lifetime'),
      isRegionWithoutLifetime: true,
    });

    expect((await billing.queryPurchases()).purchases).toMatchObject([{ state: 'purchased' }]);
  });

  test('lists a suspended subscription as suspended', async () => {
    const { billing } = setUpBilling(createAccount('pro_monthly', { state: 'suspended' }));

    expect((await billing.queryPurchases()).purchases).toMatchObject([{ state: 'suspended' }]);
  });

  test('omits an expired subscription', async () => {
    const { billing } = setUpBilling(createAccount('pro_monthly', { state: 'expired' }));

    expect(await billing.queryPurchases()).toEqual({ status: 'loaded', purchases: [] });
  });

  test('acknowledges a purchase made in the app', async () => {
    const { billing, scenario } = setUpBilling();
    await billing.requestPurchase('pro_lifetime');

    await billing.acknowledgePurchase('pro_lifetime');

    expect(scenario.getState().accountPurchases).toMatchObject([{ isAcknowledged: true }]);
  });

  test('acknowledges a purchase made outside the app', async () => {
    const { billing, scenario } = setUpBilling(
      createAccount('pro_monthly', { isAcknowledged: false }),
    );
    await billing.queryPurchases();

    await billing.acknowledgePurchase('pro_monthly');

    expect(scenario.getState().accountPurchases).toMatchObject([{ isAcknowledged: true }]);
  });

  test('lists a purchase as unacknowledged after a failed acknowledgement', async () => {
    const { billing } = setUpBilling({ isAcknowledgementFailing: true });
    await billing.requestPurchase('pro_yearly');

    await billing.acknowledgePurchase('pro_yearly');

    expect((await billing.queryPurchases()).purchases).toMatchObject([{ isAcknowledged: false }]);
  });

  test.each([
    ['syncAccount', 'synced'],
    ['openSubscriptionSettings', 'opened'],
  ])('%s resolves to %s', async (method, expectedResult) => {
    const { billing } = setUpBilling();

    expect(await billing[method]('pro_yearly')).toBe(expectedResult);
  });

  test.each([
    ['loadOffers', { status: 'unavailable' }],
    ['requestPurchase', { status: 'unavailable' }],
    ['queryPurchases', { status: 'unavailable' }],
    ['syncAccount', 'unavailable'],
    ['openSubscriptionSettings', 'unavailable'],
  ])('%s reports an unavailable store', async (method, expectedResult) => {
    const { billing } = setUpBilling({ isStoreUnavailable: true });

    expect(await billing[method]('pro_yearly')).toEqual(expectedResult);
  });

  test('recovers after an outage', async () => {
    const { billing, scenario } = setUpBilling();
    await billing.queryPurchases();
    scenario.setState({ isStoreUnavailable: true });
    await billing.queryPurchases();

    scenario.setState({ isStoreUnavailable: false });

    expect((await billing.queryPurchases()).status).toBe('loaded');
  });
});
