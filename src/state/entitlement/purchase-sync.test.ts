import { settlePendingPurchase } from '../../../dev/billing/fake-store';
import { createAccount } from '../../../test/support/billing-account';
import { createTestApp, getToastMessage } from '../../../test/support/create-test-app';
import { createFakePorts } from '../../../test/support/fake-ports';
import { returnToForeground, startBillingApp } from '../../../test/support/start-billing-app';
import { buyProduct } from './billing-actions';
import { verifyPurchases } from './purchase-sync';
import { getCurrentTier } from './tier';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a launch grants a purchase made outside the app', async () => {
  const { app } = await startBillingApp(createAccount('pro_monthly', { isAcknowledged: false }));

  expect(getCurrentTier(app)).toBe('pro');
});

test('a launch acknowledges a purchase made outside the app', async () => {
  const { scenario } = await startBillingApp(
    createAccount('pro_monthly', { isAcknowledged: false }),
  );

  expect(scenario.getState().accountPurchases).toMatchObject([{ isAcknowledged: true }]);
});

test('a failed acknowledgement is retried on the return to the foreground', async () => {
  const { app, scenario } = await startBillingApp({ isAcknowledgementFailing: true });
  await buyProduct(app, 'pro_yearly');
  scenario.setState({ isAcknowledgementFailing: false });

  await returnToForeground(app);

  expect(scenario.getState().accountPurchases).toMatchObject([{ isAcknowledged: true }]);
});

test('a pending purchase is granted when it settles', async () => {
  const { app, scenario } = await startBillingApp(
    createAccount('pro_yearly', { state: 'pending' }),
  );

  settlePendingPurchase(scenario);

  expect(getCurrentTier(app)).toBe('pro');
});

test.each(['expired', 'suspended'])('a subscription found %s lapses at once', async (state) => {
  const { app, scenario } = await startBillingApp(createAccount('pro_monthly'));
  scenario.setState(createAccount('pro_monthly', { state }));

  await returnToForeground(app);

  expect(getCurrentTier(app)).toBe('free');
});

test.each([{ isOffline: true }, { isStoreUnavailable: true }])(
  'a check with %j changes nothing',
  async (failure) => {
    const { app, scenario } = await startBillingApp(createAccount('pro_monthly'));
    const entitlement = app.stores.entitlement.getState();
    scenario.setState({ ...failure, accountPurchases: [] });

    await verifyPurchases(app);

    expect(app.stores.entitlement.getState()).toBe(entitlement);
  },
);

test.each([
  { isStoreUnavailable: true },
  { isOffline: true },
  createAccount('pro_lifetime'),
  createAccount('pro_monthly', { state: 'pending' }),
  createAccount('pro_monthly', { state: 'suspended' }),
  createAccount('pro_monthly', { state: 'expired' }),
])('a background check shows no toast for %j', async (scenario) => {
  const { app } = await startBillingApp(scenario);

  await returnToForeground(app);

  expect(getToastMessage(app)).toBeUndefined();
});

test('an empty result that predates a purchase does not revoke it', async () => {
  const { app } = await startBillingApp();
  let resolveQuery;
  jest
    .spyOn(app.ports.billing, 'queryPurchases')
    .mockReturnValueOnce(new Promise((resolve) => (resolveQuery = resolve)));
  const verification = verifyPurchases(app);
  await buyProduct(app, 'pro_yearly');

  resolveQuery({ status: 'loaded', purchases: [] });
  await verification;

  expect(getCurrentTier(app)).toBe('pro');
});

test('a revocation event triggers a check', async () => {
  const ports = createFakePorts();
  const subscribeToPurchases = jest.spyOn(ports.billing, 'subscribeToPurchases');
  const { app, scenario } = await startBillingApp(createAccount('pro_yearly'), ports);
  const [emitPurchase] = subscribeToPurchases.mock.lastCall;
  scenario.setState({ accountPurchases: [] });

  emitPurchase({ productId: 'pro_yearly', state: 'revoked' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getCurrentTier(app)).toBe('free');
});

test('a check without a store is unverified', async () => {
  const app = createTestApp({ ports: createFakePorts({ billing: null }) });

  expect(await verifyPurchases(app)).toBe('unverified');
});
