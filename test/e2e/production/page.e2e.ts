import { expect } from '@playwright/test';

import { getButton, getVisibleText } from '../support/fixtures';
import { editHostedFile, test } from './static-host';

const MARKUP = '<img src=x onerror=alert(1)><b>Hi</b>';

// Skips the precache and the picture download, which these tests do not need.
test.use({ serviceWorkers: 'block' });

test('Chromium accepts the manifest and icons for installation', async ({ page, context }) => {
  await page.goto('/');
  const session = await context.newCDPSession(page);

  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

  // Every Playwright context is an incognito profile.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

for (const [colorScheme, expectedColor] of [
  ['light', 'rgb(251, 246, 238)'],
  ['dark', 'rgb(23, 18, 14)'],
]) {
  test(`the page has the ${colorScheme} background before any script runs`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.route('**/*.js', (route) => route.abort());

    await page.goto('/');

    await expect(page.locator('body')).toHaveCSS('background-color', expectedColor);
  });
}

test('markup in a manual item stays text', async ({ page }) => {
  await page.goto('/list');

  await page.getByRole('textbox', { name: 'Add an item' }).fill(MARKUP);
  await getButton(page, 'Add item').click();

  await expect(page.getByRole('checkbox')).toHaveText(MARKUP);
});

test('markup in a note stays text', async ({ page }) => {
  await page.goto('/recipe/r-101');

  await page.getByRole('textbox', { name: 'My note' }).fill(MARKUP);
  await getButton(page, 'Start cooking').click();

  await expect(getVisibleText(page, `My note: ${MARKUP}`)).toBeVisible();
});

test('markup in a catalog field stays text', async ({ page, host }) => {
  editHostedFile(host, 'catalog/catalog.json', (text) =>
    text.replace('"Lemon Pepper Wings"', JSON.stringify(MARKUP)),
  );

  await page.goto('/recipe/r-101');

  await expect(page.getByRole('heading', { name: MARKUP })).toBeVisible();
});

test('the Paywall says where purchases are made', async ({ page }) => {
  await page.goto('/pro');

  await expect(getVisibleText(page, 'through Google Play or the App Store')).toBeVisible();
});
