import { expect } from '@playwright/test';

import { buySubscription, clickScenarioControl } from './support/billing';
import { getButton, getToast, openApp, readStoredState, test } from './support/fixtures';
import { dragBelowHeading } from './support/plan';

const WINGS = 'Lemon Pepper Wings';

test.use({ timezoneId: 'UTC' });

test('a user buys, plans a week, drags a meal, shops, cooks, lapses and restores', async ({
  page,
}) => {
  test.slow();
  await page.clock.setSystemTime('2027-02-10T12:00:00Z');
  await openApp(page, '/recipe/r-101');

  await test.step('buy', async () => {
    await getButton(page, 'Add to plan').click();
    await buySubscription(page);
    await getButton(page, 'Add to dinner').click();
    await getButton(page, 'Back').click();
  });

  await test.step('plan a week', async () => {
    await page.getByRole('tab', { name: 'Plan' }).click();
    await getButton(page, 'Plan my week').click();
    await expect.poll(async () => (await readStoredState(page, 'plan')).entries).toHaveLength(14);
  });

  await test.step('drag a meal', async () => {
    await getButton(page, 'Reorder').click();
    await dragBelowHeading(page, WINGS, 'Thu 11 · Lunch', 'touch');
    await getButton(page, 'Done').click();
    await expect(page.getByRole('group', { name: 'Lunch on Thu, Feb 11' })).toContainText(WINGS);
  });

  await test.step('shop', async () => {
    await getButton(page, 'Add week to list').click();
    await page.getByRole('tab', { name: /List, \d+ to buy/ }).click();
    await page.getByRole('checkbox').first().click();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  });

  await test.step('cook', async () => {
    await page.clock.setSystemTime('2027-02-17T11:30:00Z');
    await clickScenarioControl(page, 'switch', 'Store unavailable');
    await page.getByRole('tab', { name: 'Plan' }).click();
    await getButton(page, new RegExp(WINGS)).click();
    await getButton(page, 'Open recipe').click();
    await getButton(page, 'Start cooking').click();
    await getButton(page, 'Cook Mode').click();
    await getButton(page, 'Next step').click();
  });

  await test.step('lapse in mid-cook, and finish the cook', async () => {
    await page.clock.setSystemTime('2027-02-17T12:30:00Z');
    await page.reload();
    for (let count = 0; count < 5; count++) await getButton(page, 'Next step').click();
    await getButton(page, 'Finish').click();
    await page.getByRole('tab', { name: 'Plan' }).click();
    await expect(getButton(page, 'Plan my week')).toBeDisabled();
  });

  await test.step('restore', async () => {
    await getButton(page, 'See Pro options').click();
    await clickScenarioControl(page, 'switch', 'Store unavailable');
    await getButton(page, 'Restore purchases').click();
    await expect(getToast(page)).toContainText('Purchases restored');
    await expect(getButton(page, 'Plan my week')).toBeEnabled();
  });
});
