import { expect } from '@playwright/test';

import {
  getButton,
  getTimerTray,
  getVisibleText,
  openApp,
  readStoredState,
  test,
} from './support/fixtures';
import { recordNotifications, setPageVisibility } from './support/notifications';

test.beforeEach(({ page }) => page.clock.install());

test('acceptance 7: a 60 s timer notifies at 60 s in the background', async ({ page }) => {
  const notifications = await recordNotifications(page);
  await openApp(page, '/recipe/r-103');
  await getButton(page, 'Start 1:00').tap();
  await getTimerTray(page).waitFor();
  const [timer] = (await readStoredState(page, 'timers')).items;
  await setPageVisibility(page, 'hidden');

  await page.clock.pauseAt(Date.parse(timer.endsAt) - 500);
  expect(notifications).toEqual([]);
  await page.clock.runFor(1000);

  expect(timer.durationSec).toBe(60);
  await expect
    .poll(() => notifications)
    .toMatchObject([{ title: 'Honey Garlic Salmon', body: expect.stringContaining('145 °F') }]);
});

test('acceptance 8: with notifications denied, the banner shows and the countdown reaches 0', async ({
  page,
}) => {
  await page.context().grantPermissions([]);
  await openApp(page, '/recipe/r-103');

  await getButton(page, 'Start 1:00').tap();
  await expect(page.getByRole('alert')).toContainText('alerts are off');
  await page.clock.fastForward('01:00');

  await expect(getTimerTray(page).getByRole('timer')).toHaveText('0:00');
});

test('the tray prompts the shake on another screen after a restart', async ({ page }) => {
  await openApp(page, '/recipe/r-101');
  await getButton(page, 'Start 22:00').click();
  await page.goto('/settings');
  await expect(getTimerTray(page)).toContainText(/Shake in 1[01]:/);

  await page.clock.fastForward('11:00');

  await expect(getButton(getTimerTray(page), 'Shake now')).toBeVisible();
});

test('the timer sheet cancels one of several timers', async ({ page }) => {
  await openApp(page, '/recipe/r-101/steps');
  await getButton(page, 'Start 3:00').click();
  await getButton(page, 'Start 22:00').click();

  await getButton(getTimerTray(page), /Lemon Pepper Wings/).click();
  await getButton(page.getByRole('group', { name: 'Preheat' }), 'Cancel timer').click();

  await expect(page.getByRole('dialog').getByRole('timer')).toHaveText([/^2[12]:/]);
});

test('wings for five take three batches in a small basket, across a restart', async ({ page }) => {
  const notifications = await recordNotifications(page);
  await openApp(page, '/recipe/r-101');
  for (let count = 0; count < 3; count++) await getButton(page, 'More servings').click();
  await expect(getVisibleText(page, '3 batches in your 4 qt fryer · about 71 min')).toBeVisible();
  await getButton(page, 'Start cooking').click();
  await expect(getButton(page, 'Start 3:00')).toHaveCount(1);

  for (const batchLabel of ['Batch 1 of 3', 'Batch 2 of 3', 'Batch 3 of 3']) {
    await getButton(page.getByRole('list', { name: batchLabel }), 'Start 22:00').click();
    await page.reload();
    await getTimerTray(page).waitFor();
    await page.clock.fastForward('11:00');
    await getButton(page, 'Shake now').click();
    await page.clock.fastForward('11:00');
    await expect(getTimerTray(page)).toContainText(batchLabel);
    await getButton(getTimerTray(page), 'Dismiss timer').click();
  }

  expect(notifications.filter(({ body }) => body.includes('165 °F'))).toHaveLength(3);
});
