import { expect } from '@playwright/test';

import { PRO_STORES } from '../support/serialize-stores';
import { getButton, getVisibleText, openApp, test } from './support/fixtures';
import { dragElement } from './support/gestures';

function getHeading(page, name) {
  return page.getByRole('heading', { name });
}

async function advanceSteps(page, stepCount) {
  for (let index = 0; index < stepCount; index++) await getButton(page, 'Next step').click();
}

function openCookMode(page, stores = {}) {
  return openApp(page, '/recipe/r-101/cook', { stores: { ...PRO_STORES, ...stores } });
}

for (const input of ['touch', 'mouse']) {
  test(`a ${input} swipe moves between steps`, async ({ page }) => {
    await openCookMode(page);

    await dragElement(page, page.getByText(/^Preheat the air fryer/).first(), {
      deltaX: -140,
      input,
    });
    await expect(getHeading(page, 'Step 2 of 6')).toBeVisible();

    await dragElement(page, page.getByText(/^Pat 1 lb/).first(), { deltaX: 140, input });
    await expect(getHeading(page, 'Step 1 of 6')).toBeVisible();
  });
}

test('"Shake now" appears at the shake point, in landscape too', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.clock.install();
  await openCookMode(page);
  await advanceSteps(page, 3);

  await page.clock.fastForward('11:00');

  await expect(getButton(page, 'Shake now')).toBeInViewport({ ratio: 1 });
});

test('a launch resumes the interrupted batch', async ({ page }) => {
  const preferences = { recipeId: 'r-101', servings: 4, feedbackPercent: 0, note: '' };
  await openCookMode(page, { recipePreferences: { items: [preferences] } });
  await advanceSteps(page, 5);

  await page.goto('/');

  await expect(getHeading(page, 'Step 6 of 8 · Batch 2 of 2')).toBeVisible();
  await expect(page.getByRole('timer').first()).toHaveText(/^2[12]:/);
});

test('the last page is the doneness check', async ({ page }) => {
  await openCookMode(page);

  await advanceSteps(page, 6);

  await expect(getVisibleText(page, 'should read 165 °F · 74 °C').first()).toBeVisible();
});

test('a Cook Mode link shows a free user the Paywall', async ({ page }) => {
  await openApp(page, '/recipe/r-101/cook');

  await expect(getButton(page, 'Restore purchases')).toBeVisible();
  await expect(getButton(page, 'Next step')).toHaveCount(0);
});
