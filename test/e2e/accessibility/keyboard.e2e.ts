import { expect } from '@playwright/test';

import { readBuiltCatalog } from '../../support/built-catalog';
import { getButton, getTimerTray, openApp, test } from '../support/fixtures';
import { waitForLayout } from './displays';

const MAX_TAB_PRESS_COUNT = 80;

function getTab(page, name) {
  return page.getByRole('tab', { name });
}

/** Presses `key` until `target` has the focus. */
async function pressKeyUntilFocused(page, target, key = 'Tab') {
  const element = await target.elementHandle();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await element.evaluate((node) => node === document.activeElement)) break;
    await page.keyboard.press(key);
  }
  await expect(target).toBeFocused();
}

async function activateControl(page, target, key) {
  await pressKeyUntilFocused(page, target, key);
  await page.keyboard.press('Enter');
}

async function openFilterSheet(page) {
  await openApp(page, '/search');
  await activateControl(page, getButton(page, 'Filters'));
  await expect(getButton(page, 'Close')).toBeFocused();
}

test('a recipe is found, listed, timed and shopped for with the keyboard alone', async ({
  page,
}) => {
  await openApp(page);
  await activateControl(page, getButton(page, 'Skip'));
  await activateControl(page, getTab(page, 'Search'));
  await pressKeyUntilFocused(page, page.getByRole('textbox', { name: 'Search recipes' }));
  await page.keyboard.insertText('lemon pepper wings');
  await expect(getButton(page, /^Paprika Chicken/)).toBeHidden();
  await activateControl(page, getButton(page, /^Lemon Pepper Wings/));
  await activateControl(page, getButton(page, 'More servings'));
  await activateControl(page, getButton(page, 'Add to shopping list'));
  await activateControl(page, getButton(page, 'Start cooking'));
  await page.waitForURL('**/steps');
  await activateControl(page, getButton(page, 'Start 3:00'));
  await activateControl(page, getButton(page, 'Back'), 'Shift+Tab');
  await page.waitForURL('/recipe/r-101');
  await activateControl(page, getButton(page, 'Back'), 'Shift+Tab');
  await activateControl(page, getTab(page, 'List'));
  const wingsLine = page.getByRole('checkbox', { name: 'chicken wings' });
  await pressKeyUntilFocused(page, wingsLine);
  await page.keyboard.press('Space');

  await expect(wingsLine).toBeChecked();
  await expect(getTimerTray(page)).toContainText('Lemon Pepper Wings');
});

test('the focused control has a visible outline', async ({ page }) => {
  await openApp(page);

  await pressKeyUntilFocused(page, getButton(page, 'Settings'));

  await expect(getButton(page, 'Settings')).toHaveCSS('outline-style', 'auto');
});

test('a new screen receives the focus, and Back returns it to the control that opened it', async ({
  page,
}) => {
  await openApp(page);

  await activateControl(page, getButton(page, 'Settings'));
  await expect(page.getByRole('main').filter({ hasText: 'Household size' })).toBeFocused();

  await activateControl(page, getButton(page, 'Back'));
  await expect(getButton(page, 'Settings')).toBeFocused();
});

test('the controls of an inactive tab are not focusable', async ({ page }) => {
  await openApp(page, '/list');
  await getButton(page, 'Browse recipes').waitFor();
  await activateControl(page, getTab(page, 'Plan'));
  await pressKeyUntilFocused(page, getButton(page, 'See Pro options'));

  await page.keyboard.press('Tab');

  await expect(getTab(page, 'Discover')).toBeFocused();
});

test('a sheet traps the focus in both directions', async ({ page }) => {
  await openFilterSheet(page);

  await page.keyboard.press('Shift+Tab');
  await expect(getButton(page, /^Show \d+ recipes/)).toBeFocused();

  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Close')).toBeFocused();
});

test('Escape closes a sheet and returns the focus', async ({ page }) => {
  await openFilterSheet(page);

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Filters')).toBeFocused();
});

test('Page Down scrolls a virtualized list', async ({ page }) => {
  await openApp(page, '/search');
  await pressKeyUntilFocused(page, getButton(page, 'Sort: Relevance'));

  await page.keyboard.press('PageDown');

  await expect(getButton(page, 'Sort: Relevance')).not.toBeInViewport();
});

test('Tab visits the rows of a virtualized list from top to bottom', async ({ page }) => {
  await openApp(page, '/search');
  await pressKeyUntilFocused(page, getButton(page, 'Sort: Relevance'));
  const expectedTitles = readBuiltCatalog()
    .recipes.slice(0, 30)
    .map(({ title }) => title);

  for (const title of expectedTitles) {
    await page.keyboard.press('Tab');
    await waitForLayout(page);
    await expect(page.locator(':focus')).toContainText(title);
  }
});

test('the document title follows the active screen', async ({ page }) => {
  await openApp(page, '/recipe/r-101');
  await expect(page).toHaveTitle('Lemon Pepper Wings · Air Fryer Recipe');

  await activateControl(page, getButton(page, 'Back'));

  await expect(page).toHaveTitle('What’s cooking? · Air Fryer Recipe');
});
