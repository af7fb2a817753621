import { createAccount } from '../../../test/support/billing-account';
import { getToastMessage } from '../../../test/support/create-test-app';
import { startBillingApp } from '../../../test/support/start-billing-app';
import { getCurrentNotice, getCurrentProductId } from './account';
import { buyProduct, openSubscriptionSettings, restorePurchases } from './billing-actions';
import { getCurrentTier } from './tier';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('buyProduct', () => {
  test.each([
    [{ checkoutOutcome: 'purchased' }, 'pro', 'Thank you! Pro Yearly is active.'],
    [{ checkoutOutcome: 'already-owned' }, 'pro', 'Purchases restored. Pro Yearly is active.'],
    [{ checkoutOutcome: 'cancelled' }, 'free', undefined],
    [{ checkoutOutcome: 'pending' }, 'free', expect.stringContaining('Payment pending')],
    [{ checkoutOutcome: 'failed' }, 'free', expect.stringContaining('didn’t go through')],
    [{ isStoreUnavailable: true }, 'free', 'Store unavailable, try later'],
  ])('with %j leaves the tier %s', async (scenario, expectedTier, expectedMessage) => {
    const { app } = await startBillingApp(scenario);

    await buyProduct(app, 'pro_yearly');

    expect(getCurrentTier(app)).toBe(expectedTier);
    expect(getToastMessage(app)).toEqual(expectedMessage);
  });

  test('shows the waiting notice for a deferred payment', async () => {
    const { app } = await startBillingApp();
    app.ports.billing.requestPurchase = async () => ({ status: 'deferred' });

    await buyProduct(app, 'pro_yearly');

    expect(getToastMessage(app)).toContain('Payment pending');
  });

  test.each([
    ['purchased', true],
    ['pending', false],
  ])('leaves a %s purchase with isAcknowledged %s', async (checkoutOutcome, isAcknowledged) => {
    const { app, scenario } = await startBillingApp({ checkoutOutcome });

    await buyProduct(app, 'pro_monthly');

    expect(scenario.getState().accountPurchases).toMatchObject([{ isAcknowledged }]);
  });

  test('opens one payment sheet for a double tap', async () => {
    const { app } = await startBillingApp();
    const requestPurchase = jest.spyOn(app.ports.billing, 'requestPurchase');

    await Promise.all([buyProduct(app, 'pro_yearly'), buyProduct(app, 'pro_yearly')]);

    expect(requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('stores only the entitlement', async () => {
    const { app } = await startBillingApp();

    await buyProduct(app, 'pro_yearly');

    expect([...app.ports.storage.values.keys()]).toEqual(['entitlement']);
  });

  test('switches monthly to yearly', async () => {
    const { app } = await startBillingApp(createAccount('pro_monthly'));

    await buyProduct(app, 'pro_yearly');

    expect(getCurrentProductId(app)).toBe('pro_yearly');
  });

  test('flags a subscription that still renews after lifetime is bought', async () => {
    const { app } = await startBillingApp(createAccount('pro_monthly'));

    await buyProduct(app, 'pro_lifetime');

    expect(getCurrentNotice(app)).toBe('redundant-subscription');
  });
});

describe('restorePurchases', () => {
  test('restores lifetime in a region that does not sell it', async () => {
    const { app, scenario } = await startBillingApp({ isRegionWithoutLifetime: true });
    scenario.setState(createAccount('pro_lifetime'));

    await restorePurchases(app);

    expect(app.stores.entitlement.getState()).toMatchObject({ tier: 'pro', lifetime: true });
  });

  test.each([
    ['Purchases restored. Pro Lifetime is active.', createAccount('pro_lifetime')],
    ['No purchases found', {}],
    ['Payment pending', createAccount('pro_lifetime', { state: 'pending' })],
    ['payment was declined', createAccount('pro_monthly', { state: 'suspended' })],
    ['Store unavailable, try later', { isOffline: true }],
  ])('reports "%s" for %j', async (expectedText, scenario) => {
    const { app } = await startBillingApp(scenario);

    await restorePurchases(app);

    expect(getToastMessage(app)).toContain(expectedText);
  });

  test('shows nothing when the sign-in prompt is dismissed', async () => {
    const { app } = await startBillingApp();
    app.ports.billing.syncAccount = async () => 'cancelled';

    await restorePurchases(app);

    expect(getToastMessage(app)).toBeUndefined();
  });
});

test('openSubscriptionSettings reports an unavailable store', async () => {
  const { app } = await startBillingApp({ isStoreUnavailable: true });

  await openSubscriptionSettings(app, 'pro_monthly');

  expect(getToastMessage(app)).toBe('Store unavailable, try later');
});
