import { expect } from '@playwright/test';

import { createAccount } from '../../support/billing-account';
import { getButton, readStoredState } from './fixtures';

/** Without it, PRO_STORES is revoked by a check a day or more after the first launch. */
export const LIFETIME_SCENARIO = createAccount('pro_lifetime');

/** Matches the Paywall screen and a Paywall embedded in another screen. */
export function getPaywall(page) {
  return page.getByRole('region', { name: 'Pro offer' });
}

export function waitForTier(page, expectedTier) {
  const readTier = async () => (await readStoredState(page, 'entitlement'))?.tier;
  return expect.poll(readTier).toBe(expectedTier);
}

/** Opens the scenario panel, clicks one control and closes the panel. */
export async function clickScenarioControl(page, role, name) {
  await getButton(page, 'Scenarios').click();
  const panel = page.getByRole('dialog', { name: 'Scenarios' });
  await panel.getByRole(role, { name, exact: true }).click();
  await getButton(panel, 'Close').click();
}

/** Buys the yearly subscription on the Paywall that is showing. */
export async function buySubscription(page) {
  await getButton(getPaywall(page), 'Subscribe yearly').click();
  await waitForTier(page, 'pro');
}

/** Expires the subscription in the store account. The app must be online. */
export async function expireSubscription(page) {
  await clickScenarioControl(page, 'button', 'Expired subscription');
  await waitForTier(page, 'free');
}
