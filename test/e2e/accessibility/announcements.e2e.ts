import { expect } from '@playwright/test';

import { getButton, getTimerTray, getToast, readStoredState, test } from '../support/fixtures';
import { advanceClock, APP_STATES, openState } from './app-states';

function getTimerAnnouncement(page) {
  return page.locator('[aria-live=assertive]:not(main *)');
}

async function cancelTimerInSheet(page) {
  await openState(page, APP_STATES['timer sheet']);
  await getButton(page, 'Cancel timer').first().click();
  await expect(page.getByRole('dialog').getByRole('timer')).toHaveCount(2);
}

test('a due cue is announced', async ({ page }) => {
  await openState(page, APP_STATES.Pantry);
  await expect(getTimerAnnouncement(page)).toBeEmpty();

  await advanceClock(4)(page);

  await expect(getTimerAnnouncement(page)).toContainText('Lemon Pepper Wings: Shake now.');
});

test('the end of a timer is announced', async ({ page }) => {
  await openState(page, APP_STATES.Pantry);

  await advanceClock(15)(page);

  await expect(getTimerAnnouncement(page)).toContainText('Lemon Pepper Wings: Time is up.');
});

test('a toast appears in a live region that was already mounted', async ({ page }) => {
  await openState(page, APP_STATES.Pantry);
  const liveRegion = await getToast(page).elementHandle();

  await getButton(page, 'Remove broccoli').click();

  await expect.poll(() => liveRegion.textContent()).toContain('broccoli');
});

test('a toast stays above the timer tray', async ({ page }) => {
  await openState(page, APP_STATES.Pantry);

  await getButton(page, 'Remove broccoli').click();
  await getButton(page, 'Undo').hover();

  const toastBox = await getToast(page).boundingBox();
  const trayBox = await getTimerTray(page).boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(trayBox.y);
});

test('Undo works while a sheet is open', async ({ page }) => {
  await cancelTimerInSheet(page);
  const sheet = page.getByRole('dialog');

  await getButton(getToast(sheet), 'Undo').click();

  await expect(sheet.getByRole('timer')).toHaveCount(3);
});

test('Undo remains available after its sheet closes', async ({ page }) => {
  await cancelTimerInSheet(page);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(getToast(page), 'Undo').click();

  await expect.poll(async () => (await readStoredState(page, 'timers')).items).toHaveLength(3);
});
