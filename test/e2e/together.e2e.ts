import { expect } from '@playwright/test';

import { readBuiltCatalog } from '../support/built-catalog';
import { FRIES, LARGE_BASKET, ONE_BASKET, SALMON, TWO_DRAWERS } from '../support/together';
import { getButton, getTimerTray, getVisibleText, openApp, test } from './support/fixtures';

const START_MS = Date.parse('2027-01-08T18:00:00Z');

/** Sets the clock, which then stands still. Timeouts keep running in real time. */
function setElapsedMin(page, elapsedMin) {
  return page.clock.setFixedTime(START_MS + elapsedMin * 60_000);
}

async function openTogether(page, fryer, dishes = [SALMON, FRIES]) {
  await page.context().grantPermissions(['notifications']);
  await setElapsedMin(page, 0);
  await openApp(page, '/together', { stores: { settings: { fryer }, together: { dishes } } });
}

function getGroup(page, name) {
  return page.getByRole('group', { name, exact: true });
}

async function addDish(page, listName, dishName) {
  await getButton(page, 'Add a dish').click();
  await page.getByRole('textbox', { name: 'Search dishes' }).fill(dishName);
  await page.getByRole('radio', { name: listName }).click();
  await page.getByRole('dialog').getByRole('button', { name: dishName }).click();
}

async function expectStep(page, elapsedMin, expectedText) {
  await setElapsedMin(page, elapsedMin);
  await expect(getGroup(page, 'Current step')).toContainText(expectedText);
}

async function completeStep(page, elapsedMin, expectedText) {
  await expectStep(page, elapsedMin, expectedText);
  await getButton(page, 'Done').click();
}

test('salmon with fries share one basket across a restart', async ({ page }) => {
  await openTogether(page, LARGE_BASKET, []);
  await addDish(page, 'Recipes', 'Honey Garlic Salmon');
  await addDish(page, 'Cook chart', 'Frozen fries');
  await expect(getGroup(page, 'Summary')).toContainText('One shared basket');
  await getButton(page, 'Start cooking').click();

  await expectStep(page, 0, 'Preheat the fryer to 390 °F');
  await completeStep(page, 3, 'Add Frozen fries');
  await completeStep(page, 8.25, 'Shake Frozen fries');
  await setElapsedMin(page, 9);
  await page.reload();

  await expect(getGroup(page, 'Next step')).toContainText('2:00');
  await completeStep(page, 11, 'Add Honey Garlic Salmon');
  await completeStep(page, 14.5, 'Shake Frozen fries');
  await completeStep(page, 19, 'Spoon the glaze over the fillets');
  await expectStep(page, 20, 'Check for 145 °F · 63 °C inside.');
  await getButton(page, 'Finish').click();
  await expect(getVisibleText(page, 'Everything ready at once')).toBeVisible();
});

test('salmon with fries in two drawers finish together across a restart', async ({ page }) => {
  await openTogether(page, TWO_DRAWERS);
  await getButton(page, 'Start cooking').click();

  await expectStep(page, 0, 'Preheat drawer 1 to 395 °F');
  await completeStep(page, 3, 'Add Frozen fries to drawer 1');
  await completeStep(page, 7, 'Preheat drawer 2 to 390 °F');
  await completeStep(page, 8, 'Shake Frozen fries in drawer 1');
  await page.goto('about:blank');
  await setElapsedMin(page, 10);
  await page.goto('/together');

  await completeStep(page, 10, 'Add Honey Garlic Salmon to drawer 2');
  await completeStep(page, 14, 'Shake Frozen fries in drawer 1');
  await completeStep(page, 18, 'Spoon the glaze over the fillets');
  await expectStep(page, 19, 'Take out Frozen fries from drawer 1');
  await expectStep(page, 19, 'Take out Honey Garlic Salmon from drawer 2');
});

test('a small basket says how long the first dish waits, and shares once both fit', async ({
  page,
}) => {
  await openTogether(page, ONE_BASKET);
  await expect(getGroup(page, 'Summary')).toContainText('Frozen fries will wait about 10 min.');

  await getButton(getGroup(page, 'Frozen fries'), 'Fewer servings').click();

  await expect(getGroup(page, 'Summary')).toContainText('One shared basket');
});

test('running late moves a missed step and everything after it', async ({ page }) => {
  await openTogether(page, TWO_DRAWERS);
  await getButton(page, 'Start cooking').click();
  await expectStep(page, 5.5, 'Due 2 min ago');

  await getButton(page, 'Running late · +3 min').click();

  const rows = page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
  await expect(rows.filter({ hasText: 'Add Frozen fries' })).toContainText('in 0:30');
  await expect(rows.last()).toContainText('in 16:30');
});

test('a running timeline ignores a later change of the fryer', async ({ page }) => {
  await openTogether(page, TWO_DRAWERS);
  await getButton(page, 'Start cooking').click();

  await openApp(page, '/together', { stores: { settings: { fryer: ONE_BASKET } } });

  await expectStep(page, 3, 'Add Frozen fries to drawer 1');
});

test('canceling the timer from the tray ends the cook', async ({ page }) => {
  await openTogether(page, ONE_BASKET);
  await getButton(page, 'Start cooking').click();
  await page.goto('/list');

  await getTimerTray(page).getByRole('button', { name: 'Honey Garlic Salmon' }).click();
  await getButton(page, 'Cancel timer').click();
  await page.goto('/together');

  await expect(page.getByRole('button', { name: 'Same as last time' })).toBeVisible();
});

test('the picker offers no Pro recipe on the free tier', async ({ page }) => {
  const freeRecipeCount = readBuiltCatalog().recipes.filter(({ isPro }) => !isPro).length;
  await openTogether(page, ONE_BASKET, []);

  await getButton(page, 'Add a dish').click();

  await expect(page.getByRole('radio', { name: `Recipes (${freeRecipeCount})` })).toBeVisible();
});
