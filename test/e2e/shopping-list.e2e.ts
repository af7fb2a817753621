import { expect } from '@playwright/test';

import { buildPantry, buildShoppingItem } from '../support/pantry-builders';
import { getButton, getToast, openApp, test } from './support/fixtures';

const ITEMS = [
  buildShoppingItem('r-101', 'broccoli', { qty: 2, unit: 'cup' }),
  buildShoppingItem('r-101', 'potato'),
  buildShoppingItem('r-102', 'potato', { qty: 3 }),
];

function openList(page, stores = {}) {
  return openApp(page, '/list', { stores: { shoppingList: { items: ITEMS }, ...stores } });
}

function getLine(page, name) {
  return page.getByRole('checkbox', { name, exact: true });
}

test('acceptance 9: the shared text is grouped by recipe and marks the checked item', async ({
  page,
}) => {
  const sharedTexts = [];
  await page.exposeFunction('recordShare', ({ text }) => sharedTexts.push(text));
  await page.addInitScript(() => {
    navigator.share = (data) => window.recordShare(data);
  });
  await openList(page);
  await getLine(page, '2 cups broccoli').click();

  await getButton(page, 'Share').click();

  await expect
    .poll(() => sharedTexts)
    .toEqual([
      'Lemon Pepper Wings\n- [x] 2 cups broccoli\n- [ ] 1 potato\n\nPaprika Chicken\n- [ ] 3 potatoes',
    ]);
});

test('without a share sheet, Share copies the text and says so', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await openList(page);

  await getButton(page, 'Share').click();

  await expect(getToast(page)).toContainText('List copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('- [ ] 3 potatoes');
});

test('"By aisle" merges recipes, marks the pantry and checks every merged item', async ({
  page,
}) => {
  await openList(page, { pantry: buildPantry(['broccoli']) });
  await page.getByRole('radio', { name: 'By aisle' }).click();
  await expect(getLine(page, '2 cups broccoli. In pantry')).toBeVisible();

  await getLine(page, '4 potatoes').click();
  await page.getByRole('radio', { name: 'By recipe' }).click();

  await expect(getLine(page, '1 potato')).toBeChecked();
  await expect(getLine(page, '3 potatoes')).toBeChecked();
});

test('a manual name that is too long is kept for correction', async ({ page }) => {
  await openApp(page, '/list');
  const input = page.getByRole('textbox', { name: 'Add an item' });

  await input.fill('a'.repeat(61));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('up to 60 characters');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Manual items' })).toBeVisible();
  await expect(getLine(page, 'a'.repeat(60))).toBeVisible();
});

test('an edited amount survives a reload', async ({ page }) => {
  await openList(page);
  await getButton(page, 'Edit or remove broccoli').click();

  await page.getByRole('textbox', { name: 'Amount for Lemon Pepper Wings' }).fill('1 head');
  await getButton(page, 'Save').click();
  await page.reload();

  await expect(getLine(page, '1 head broccoli')).toBeVisible();
});

test('a removed recipe group comes back with Undo', async ({ page }) => {
  await openList(page);

  await getButton(page, 'Remove Lemon Pepper Wings').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await getButton(getToast(page), 'Undo').click();

  await expect(page.getByRole('checkbox')).toHaveCount(3);
});

test('"Clear checked" removes the checked line', async ({ page }) => {
  await openList(page);
  await getLine(page, '1 potato').click();

  await getButton(page, 'Clear checked').click();

  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await expect(getLine(page, '1 potato')).toBeHidden();
});

test('a checked ingredient moves to the pantry', async ({ page }) => {
  await openList(page);
  await getLine(page, '2 cups broccoli').click();

  await getButton(page, 'Move checked to pantry').click();
  await page.getByRole('tab', { name: 'Pantry' }).click();

  await expect(getButton(page, 'Remove broccoli')).toBeVisible();
});
