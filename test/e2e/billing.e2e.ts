import { expect } from '@playwright/test';

import { createAccount } from '../support/billing-account';
import {
  buySubscription,
  clickScenarioControl,
  expireSubscription,
  getPaywall,
  LIFETIME_SCENARIO,
  waitForTier,
} from './support/billing';
import { getButton, getToast, openApp, readStoredState, test } from './support/fixtures';

function getSubstitutesSwitch(page) {
  return page.getByRole('switch', { name: 'Include substitutes' });
}

function getTierRow(page) {
  return page.getByRole('button', { name: 'See Pro' });
}

function openMatches(page) {
  const items = [{ id: 'item-1', ingredientId: 'chicken', addedAt: '2027-01-01T12:00:00.000Z' }];
  return openApp(page, '/matches', { stores: { pantry: { items } } });
}

async function openProRecipe(page, scenario = {}) {
  const recipes = await (await page.request.get('/catalog/catalog.json')).json();
  await openApp(page, `/recipe/${recipes.find(({ isPro }) => isPro).id}`, { scenario });
}

test('acceptance 6: "Include substitutes" opens the Paywall for a free user', async ({ page }) => {
  await openMatches(page);

  await getSubstitutesSwitch(page).click();

  await expect(getPaywall(page).getByRole('radio')).toHaveText([
    /Yearly.*\$19\.99/,
    /Monthly.*\$2\.99/,
    /Lifetime.*\$49\.99/,
  ]);
});

test('buying returns to Matches with substitutes switched on', async ({ page }) => {
  await openMatches(page);
  await getSubstitutesSwitch(page).click();

  await buySubscription(page);

  await expect(getSubstitutesSwitch(page)).toBeChecked();
});

test('acceptance 11: Restore purchases grants lifetime on a new install', async ({ page }) => {
  // The launch check fails, so that only the tap can restore the purchase.
  await openApp(page, '/pro', { scenario: { ...LIFETIME_SCENARIO, isStoreUnavailable: true } });
  await clickScenarioControl(page, 'switch', 'Store unavailable');
  expect(await readStoredState(page, 'entitlement')).toBeUndefined();

  await getButton(page, 'Restore purchases').click();

  await expect
    .poll(() => readStoredState(page, 'entitlement'))
    .toMatchObject({ tier: 'pro', lifetime: true });
});

test('Restore purchases confirms lifetime after a fresh install', async ({ page }) => {
  await openApp(page, '/settings');
  await getButton(page, 'Scenarios').click();
  await getButton(page, 'Account owns lifetime').click();
  await Promise.all([page.waitForEvent('load'), getButton(page, 'Fresh install').click()]);
  await page.goto('/settings');

  await getButton(page, 'Restore purchases').click();

  await expect(getToast(page)).toHaveText('Purchases restored. Pro Lifetime is active.');
});

test('buying reveals a paid recipe without navigation', async ({ page }) => {
  await openProRecipe(page);

  await buySubscription(page);

  await expect(getButton(page, 'Start cooking')).toBeVisible();
});

test('an expired subscription locks a paid recipe when it next opens', async ({ page }) => {
  await openProRecipe(page, createAccount('pro_monthly'));
  await waitForTier(page, 'pro');

  await expireSubscription(page);
  await page.reload();

  await expect(getPaywall(page)).toContainText('Unlock this recipe with Pro');
});

test('a lease that ends offline updates the open screen', async ({ page }) => {
  await page.clock.install();
  await openApp(page, '/settings', { scenario: createAccount('pro_monthly') });
  await expect(getTierRow(page)).toContainText('Pro Monthly');
  await clickScenarioControl(page, 'switch', 'Offline');

  await page.clock.fastForward(7 * 24 * 60 * 60 * 1000);

  await expect(getTierRow(page)).toContainText('the free version');
});

test('a pending purchase unlocks a paid recipe only once it settles', async ({ page }) => {
  await openProRecipe(page, { checkoutOutcome: 'pending' });
  await getButton(page, 'Subscribe yearly').click();
  await expect(getPaywall(page)).toContainText('Payment pending');

  await clickScenarioControl(page, 'button', 'Settle pending purchase');

  await expect(getButton(page, 'Start cooking')).toBeVisible();
});

test('Retry loads the prices once the store is available', async ({ page }) => {
  await openApp(page, '/pro', { scenario: { isStoreUnavailable: true } });
  await expect(getPaywall(page)).toContainText('Store unavailable, try later');
  await clickScenarioControl(page, 'switch', 'Store unavailable');

  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Subscribe yearly')).toBeVisible();
});

test('lifetime is hidden in a region that does not sell it', async ({ page }) => {
  await openApp(page, '/pro', { scenario: { isRegionWithoutLifetime: true } });

  await expect(getPaywall(page).getByRole('radio')).toHaveText([/Yearly/, /Monthly/]);
});

test('a suspended subscription is explained, with a link to manage it', async ({ page }) => {
  await openApp(page, '/pro', { scenario: createAccount('pro_monthly', { state: 'suspended' }) });

  await expect(getPaywall(page)).toContainText('payment was declined');
  await expect(getButton(page, 'Manage subscription')).toBeVisible();
});

test('a monthly subscriber switches to yearly', async ({ page }) => {
  await openApp(page, '/settings', { scenario: createAccount('pro_monthly') });
  await getTierRow(page).click();

  await getButton(page, 'Switch to yearly').click();
  await getButton(page, 'Done').click();

  await expect(getTierRow(page)).toContainText('Pro Yearly');
});

test('a subscriber is warned before buying lifetime', async ({ page }) => {
  await openApp(page, '/pro', { scenario: createAccount('pro_monthly') });

  await page.getByRole('radio', { name: 'Lifetime' }).click();

  await expect(getPaywall(page)).toContainText('Buying Lifetime doesn’t end your subscription');
});
