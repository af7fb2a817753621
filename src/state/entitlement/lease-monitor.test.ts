import { createAccount } from '../../../test/support/billing-account';
import { returnToForeground, startBillingApp } from '../../../test/support/start-billing-app';
import { getCurrentNotice } from './account';
import { getCurrentTier } from './tier';

const VERIFIED_AT_MS = Date.parse('2027-03-01T12:00:00Z');
const LEASE_END_MS = Date.parse('2027-03-08T12:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: VERIFIED_AT_MS }));
afterEach(() => jest.useRealTimers());

async function startOfflineWithOneSecondLeft() {
  const { app, scenario } = await startBillingApp(createAccount('pro_monthly'));
  scenario.setState({ isOffline: true });
  jest.setSystemTime(LEASE_END_MS - 1000);
  await returnToForeground(app);
  return { app, scenario };
}

test('the end of a lease notifies subscribers of the entitlement store', async () => {
  const { app } = await startOfflineWithOneSecondLeft();
  const observedTiers = [];
  app.stores.entitlement.subscribe(() => observedTiers.push(getCurrentTier(app)));

  await jest.advanceTimersByTimeAsync(1000);

  expect(observedTiers).toEqual(['free']);
});

test('a lease that ends offline is reported as unverified', async () => {
  const { app } = await startOfflineWithOneSecondLeft();

  await jest.advanceTimersByTimeAsync(1000);

  expect(getCurrentNotice(app)).toBe('unverified');
});

test('a lease that ends online is renewed', async () => {
  const { app, scenario } = await startOfflineWithOneSecondLeft();
  scenario.setState({ isOffline: false });

  await jest.advanceTimersByTimeAsync(1000);

  expect(getCurrentTier(app)).toBe('pro');
});

test('a clock rollback while the app is closed does not extend the lease', async () => {
  const { app: closedApp } = await startOfflineWithOneSecondLeft();
  jest.clearAllTimers();
  jest.setSystemTime(VERIFIED_AT_MS);
  const { app } = await startBillingApp({}, closedApp.ports);

  await jest.advanceTimersByTimeAsync(1000);

  expect(getCurrentTier(app)).toBe('free');
});
