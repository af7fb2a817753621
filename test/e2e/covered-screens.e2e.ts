import { expect } from '@playwright/test';

import { getButton, openApp, test } from './support/fixtures';

const LIST_CENTER = { x: 150, y: 450 };
const SCROLL_DISTANCE = 3000;

function getRows(page) {
  return page.getByRole('button', { name: /min · [\d,]+ kcal/, includeHidden: true });
}

function readScrollOffset(page) {
  return page.evaluate(() =>
    Math.max(...Array.from(document.querySelectorAll('div'), ({ scrollTop }) => scrollTop)),
  );
}

/** Returns a row in the viewport of a Search list that is scrolled by SCROLL_DISTANCE. */
async function scrollSearchList(page) {
  await openApp(page, '/search');
  const firstText = await getRows(page).first().textContent();
  await page.mouse.move(LIST_CENTER.x, LIST_CENTER.y);
  await page.mouse.wheel(0, SCROLL_DISTANCE);
  await expect.poll(() => readScrollOffset(page)).toBe(SCROLL_DISTANCE);
  await expect(getRows(page).filter({ hasText: firstText })).toHaveCount(0);

  const rowText = await getRows(page).evaluateAll(
    (rows, { y }) =>
      rows.find((row) => Math.abs(row.getBoundingClientRect().top - y) < 100).textContent,
    LIST_CENTER,
  );
  return getRows(page).filter({ hasText: rowText });
}

test('a list that a recipe covers renders no more than a few screens of rows', async ({ page }) => {
  await openApp(page, '/search');

  await getRows(page).first().click();
  await getButton(page, 'More servings').click();

  expect(await getRows(page).count()).toBeLessThan(30);
});

test('a list keeps its scroll position while a recipe covers it', async ({ page }) => {
  const row = await scrollSearchList(page);
  const expectedBox = await row.boundingBox();

  await row.click();
  await expect(row).toBeHidden();
  await getButton(page, 'Back').click();

  await expect(row).toBeVisible();
  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('a list keeps its scroll position while another tab covers it', async ({ page }) => {
  const row = await scrollSearchList(page);
  const expectedBox = await row.boundingBox();

  await page.getByRole('tab', { name: 'List' }).click();
  await expect(row).toBeHidden();
  await page.getByRole('tab', { name: 'Search' }).click();

  await expect(row).toBeVisible();
  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('a list keeps its scroll position when the tab bar moves to the side', async ({ page }) => {
  const row = await scrollSearchList(page);

  await page.setViewportSize({ width: 1280, height: 844 });
  await page.getByRole('navigation').getByText('Air Fryer Recipe').waitFor();

  await expect(row).toBeInViewport();
});

test('the other tabs mount out of view without taking the focus', async ({ page }) => {
  await openApp(page, '/search');
  const searchField = page.getByRole('textbox', { name: 'Search recipes' });
  await searchField.focus();

  const lastTabContent = page.getByText('Your list is empty');
  await lastTabContent.waitFor({ state: 'attached' });

  await expect(lastTabContent).toBeHidden();
  await expect(searchField).toBeFocused();
});

test('a sheet closes when the browser navigates away from its screen', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Search' }).click();
  await getButton(page, 'Filters').click();
  await page.getByRole('dialog').waitFor();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});
