import { expect } from '@playwright/test';

import { getButton, getToast, openApp, test } from './support/fixtures';

const CONNECT_MESSAGE = 'Connect once to download recipes';

function getDiscoverTab(page) {
  return page.getByRole('tab', { name: 'Discover' });
}

/** Resolves once the IndexedDB cache entry contains `expectedText`. */
function waitForCacheEntry(page, expectedText) {
  const hasExpectedText = (text) =>
    new Promise((resolve) => {
      indexedDB.open('keyval-store').onsuccess = ({ target }) => {
        const request = target.result.transaction('keyval').objectStore('keyval').get('catalog');
        request.onsuccess = () => resolve(request.result?.includes(text));
      };
    });
  return expect.poll(() => page.evaluate(hasExpectedText, expectedText)).toBe(true);
}

test('acceptance 12: an offline first launch shows the connect message and Retry', async ({
  page,
}) => {
  await openApp(page, '/', { scenario: { isOffline: true } });

  await expect(page.getByText(CONNECT_MESSAGE)).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('Retry opens the app once the network is back', async ({ page }) => {
  await openApp(page, '/', { scenario: { isOffline: true } });
  await getButton(page, 'Scenarios').click();
  await page.getByRole('switch', { name: 'Offline' }).click();
  await getButton(page, 'Close').click();

  await getButton(page, 'Retry').click();

  await expect(getDiscoverTab(page)).toBeVisible();
});

test('"Use built-in recipes" is remembered after a restart', async ({ page }) => {
  await openApp(page, '/', { scenario: { isOffline: true } });
  await getButton(page, 'Use built-in recipes').click();
  await waitForCacheEntry(page, 'r-101');

  await page.reload();

  await expect(getDiscoverTab(page)).toBeVisible();
});

test('the second launch revalidates the catalog and receives 304', async ({ page }) => {
  await openApp(page);
  await getDiscoverTab(page).waitFor();
  await waitForCacheEntry(page, '"etags":{"recipes":"');

  const [response] = await Promise.all([page.waitForResponse('**/catalog.json'), page.reload()]);

  expect(response.request().headers()['if-none-match']).toMatch(/^W\/".+"$/);
  expect(response.status()).toBe(304);
});

test('a failing catalog server shows a toast and keeps the app usable', async ({ page }) => {
  await openApp(page, '/', { scenario: { isCatalogFailing: true } });

  await expect(getToast(page)).toContainText('Couldn’t update recipes');
  await expect(getDiscoverTab(page)).toBeVisible();
});
