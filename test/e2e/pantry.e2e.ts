import { expect } from '@playwright/test';

import { readBuiltCatalog } from '../support/built-catalog';
import { buildPantry } from '../support/pantry-builders';
import { PRO_STORES } from '../support/serialize-stores';
import { getButton, getToast, getVisibleText, openApp, test } from './support/fixtures';
import { dragElement } from './support/gestures';

function getInput(page) {
  return page.getByRole('textbox', { name: 'Add an ingredient' });
}

function getMatchCard(page, title) {
  return page.getByRole('group', { name: title, exact: true });
}

function buildLongPantry() {
  const ingredientIds = readBuiltCatalog()
    .ingredients.filter(({ aisle }) => aisle === 'produce')
    .slice(0, 60)
    .map(({ id }) => id);
  return buildPantry(ingredientIds);
}

test('acceptance 5: chicken and paprika match at 67% with garlic missing', async ({ page }) => {
  await openApp(page, '/pantry');
  await getInput(page).click();
  // Typed without a second click, so Enter has to keep the focus.
  await page.keyboard.type('chicken\npaprika\n');

  await getButton(page, 'Find recipes').click();

  const card = getMatchCard(page, 'Paprika Chicken');
  await expect(card.getByText('67%')).toBeVisible();
  await expect(card.getByRole('button', { name: 'Add missing to list:' })).toHaveText(['garlic']);
});

test('a pasted multi-line list adds each line and offers a correction', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, '/pantry');
  await getInput(page).click();
  await page.evaluate(() => navigator.clipboard.writeText('Eggs\r\nbrocoli\r\n2 courgettes'));

  await page.keyboard.press('ControlOrMeta+V');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('We don’t know “brocoli”');
  await expect(getInput(page)).toHaveValue('brocoli');
  await getButton(page, 'Add broccoli').click();

  await expect(getButton(page, 'Remove zucchini')).toBeVisible();
  await expect(page.getByText('3 of 200 items')).toBeVisible();
  await expect(getInput(page)).toBeFocused();
});

test('an ambiguous name adds the meaning that the user chooses', async ({ page }) => {
  await openApp(page, '/pantry');
  await getInput(page).fill('tomato purée');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('different foods in the US and the UK');

  await getButton(page, 'Add tomato paste (UK)').click();

  await expect(getButton(page, 'Remove tomato paste')).toBeVisible();
  await expect(page.getByText('1 of 200 items')).toBeVisible();
});

test('several common items can be picked from an empty pantry', async ({ page }) => {
  await openApp(page, '/pantry');

  await page.getByRole('checkbox', { name: 'eggs' }).click();
  await page.getByRole('checkbox', { name: 'potatoes' }).click();

  await expect(page.getByText('2 of 200 items')).toBeVisible();
});

for (const input of ['touch', 'mouse']) {
  test(`a ${input} swipe removes a pantry item and Undo restores it`, async ({ page }) => {
    await openApp(page, '/pantry', { stores: { pantry: buildPantry(['garlic', 'lemon']) } });

    await dragElement(page, getVisibleText(page, 'Garlic', { exact: true }), {
      deltaX: -150,
      input,
    });
    await expect(getButton(page, 'Remove garlic')).toBeHidden();
    await getButton(getToast(page), 'Undo').click();

    await expect(getVisibleText(page, 'Garlic', { exact: true })).toBeInViewport({ ratio: 1 });
  });
}

test('a row that is reused after a swipe has no offset', async ({ page }) => {
  await openApp(page, '/pantry', { stores: { pantry: buildLongPantry() } });
  const removeButtons = getButton(page, /^Remove /);

  await dragElement(page, removeButtons.first().locator('..'), { deltaX: -150, input: 'touch' });
  await page.getByText('59 of 200 items').waitFor();

  const countLeftEdges = (buttons) =>
    new Set(buttons.map((button) => button.getBoundingClientRect().x)).size;
  await expect.poll(() => removeButtons.evaluateAll(countLeftEdges)).toBe(1);
});

test('"Add missing to list" tapped twice adds the ingredient once', async ({ page }) => {
  await openApp(page, '/matches', {
    stores: { pantry: buildPantry(['chicken-thigh', 'paprika']) },
  });
  const card = getMatchCard(page, 'Paprika Chicken');

  await getButton(card, 'Add missing to list: garlic').click();
  await getButton(card, 'Add missing to list').click();
  await page.getByRole('tab', { name: 'List, 1 to buy' }).click();

  await expect(page.getByRole('checkbox', { name: '4 cloves garlic' })).toBeVisible();
});

test('a paid user sees a named substitute until the switch is turned off', async ({ page }) => {
  const pantry = buildPantry(['chicken-thigh', 'paprika', 'garlic-paste']);
  await openApp(page, '/matches', { stores: { ...PRO_STORES, pantry } });
  const card = getMatchCard(page, 'Paprika Chicken');
  await expect(card).toContainText('100%');
  await expect(card).toContainText('garlic paste for garlic');

  await page.getByRole('switch', { name: 'Include substitutes' }).click();

  await expect(card).toContainText('67%');
});

test('"Include substitutes" stays off after a restart', async ({ page }) => {
  await openApp(page, '/matches', { stores: PRO_STORES });
  const substitutesSwitch = page.getByRole('switch', { name: 'Include substitutes' });
  await substitutesSwitch.click();

  await page.reload();

  await expect(substitutesSwitch).not.toBeChecked();
});

test('a suggested purchase leads from no matches to some', async ({ page }) => {
  await openApp(page, '/matches');
  await expect(page.getByText('Your pantry is empty')).toBeVisible();
  await expect(page.getByText(/^Add .+: \d+\smore$/)).toHaveCount(3);

  await page.getByRole('button', { name: 'I have it' }).first().click();

  await expect(page.getByText(/^\d+%$/).first()).toBeVisible();
});

test('a vertical touch drag on a row scrolls the pantry', async ({ page }) => {
  await openApp(page, '/pantry', { stores: { pantry: buildLongPantry() } });
  const firstLabel = await getButton(page, /^Remove /)
    .first()
    .getAttribute('aria-label');

  await dragElement(
    page,
    getButton(page, /^Remove /)
      .nth(8)
      .locator('..'),
    { deltaY: -300 },
  );

  await expect(getButton(page, firstLabel)).not.toBeInViewport();
});
