import { expect } from '@playwright/test';

import { getButton, getTimerTray, openApp, readStoredState, test } from './support/fixtures';
import { setPageVisibility } from './support/notifications';
import { fillStorage } from './support/storage';

const DAY_MS = 24 * 60 * 60 * 1000;

async function addListItem(page, name) {
  await page.getByRole('textbox', { name: 'Add an item' }).fill(name);
  await getButton(page, 'Add item').click();
}

async function startWingsTimer(page) {
  await page.clock.install();
  await openApp(page, '/recipe/r-101');
  await getButton(page, 'Start 22:00').click();
  return getTimerTray(page).getByRole('timer');
}

test('a save into full storage is reported, and completes once there is space', async ({
  page,
}) => {
  await openApp(page, '/list');
  await addListItem(page, 'foil');
  await fillStorage(page);

  await addListItem(page, 'skewers');
  await expect(page.getByRole('alert')).toContainText('Couldn’t save your shopping list');
  await setPageVisibility(page, 'hidden');
  await page.evaluate(() => localStorage.removeItem('filler'));
  await setPageVisibility(page, 'visible');
  await page.reload();

  await expect(page.getByRole('checkbox')).toHaveText(['foil', 'skewers']);
});

test('two tabs keep each other’s changes', async ({ page, context }) => {
  await openApp(page, '/list');
  const secondTab = await context.newPage();
  await secondTab.goto('/list');

  await addListItem(secondTab, 'foil');
  await page.getByRole('checkbox', { name: 'foil' }).waitFor();
  await addListItem(page, 'skewers');
  await secondTab.getByRole('checkbox', { name: 'skewers' }).click();

  await expect(page.getByRole('checkbox', { name: 'skewers' })).toBeChecked();
  expect((await readStoredState(page, 'shoppingList')).items).toHaveLength(2);
});

test('a timer keeps counting down after the clock moves back a day', async ({ page }) => {
  const countdown = await startWingsTimer(page);
  await page.clock.fastForward('05:00');

  await page.clock.setSystemTime(Date.now() - DAY_MS);
  await page.clock.runFor(1500);
  await page.clock.fastForward('02:00');

  await expect(countdown).toHaveText(/^14:/);
});

test('a timer that the clock jumps past shows as done, also after a restart', async ({ page }) => {
  const countdown = await startWingsTimer(page);

  await page.clock.setSystemTime(Date.now() + 400 * DAY_MS);
  await expect(countdown).toHaveText('0:00');
  await page.reload();

  await expect(getButton(getTimerTray(page), 'Dismiss timer')).toBeVisible();
});

test('"Try again" loads a screen whose chunk failed to download', async ({ page }) => {
  await page.route('**/lazy-bundle-*.js', (route) => route.abort());
  await openApp(page, '/settings');
  await expect(getButton(page, 'Go back')).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Try again').click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('"Try again" recovers the recipe grid after its chunk failed to download', async ({
  page,
}) => {
  await page.route('**/lazy-bundle-*.js', (route) => route.abort());
  await openApp(page);
  await page.getByRole('radio', { name: 'Favorites' }).click();
  await getButton(page, 'Try again').waitFor();
  await page.unrouteAll();

  await getButton(page, 'Try again').click();
  await page.getByRole('radio', { name: 'Favorites' }).click();

  await expect(page.getByText(/No favorites/)).toBeVisible();
});
