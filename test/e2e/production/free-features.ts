import { expect, test } from '@playwright/test';

import { getButton, getTimerTray, getToast } from '../support/fixtures';

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

function navigateBack(page) {
  return getButton(page, 'Back').click();
}

async function saveFavorite(page) {
  const deck = page.getByRole('region', { name: 'For You' });
  const title = await deck.getByRole('heading').textContent();
  await getButton(deck, 'Save').click();
  await page.getByRole('radio', { name: 'Favorites' }).click();
  await expect(page.getByRole('button', { name: title })).toBeVisible();
  await page.getByRole('radio', { name: 'For You' }).click();
}

async function requestSurprise(page) {
  await getButton(page, 'Surprise me').click();
  await expect(getButton(page, 'Start cooking')).toBeVisible();
  await navigateBack(page);
}

async function searchChart(page) {
  await getButton(page, 'Cook chart').click();
  await getField(page, 'Search foods').fill('frozen fries');
  await expect(getButton(page, /timer for Frozen fries$/)).toBeVisible();
  await navigateBack(page);
}

async function convertOvenSetting(page) {
  await getButton(page, 'From oven').click();
  await getField(page, 'Oven temperature').fill('180°C');
  await getField(page, 'Oven time').fill('30');
  await expect(getButton(page, 'Start 24 min timer')).toBeEnabled();
  await navigateBack(page);
}

async function planTwoDishes(page) {
  await getButton(page, 'Cook together').click();
  for (const title of ['Honey Garlic Salmon', 'Paprika Chicken']) {
    await getButton(page, 'Add a dish').click();
    await getField(page, 'Search dishes').fill(title);
    await getButton(page.getByRole('dialog'), new RegExp(`^${title}`)).click();
  }
  await expect(page.getByRole('group', { name: 'Summary' })).toBeVisible();
  await navigateBack(page);
}

async function changeSettings(page) {
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Metric' }).click();
  await getButton(page, /^My fryer/).click();
  await expect(page.getByRole('heading', { name: 'My fryer' })).toBeVisible();
  await navigateBack(page);
  await getButton(page, /^Privacy/).click();
  await expect(page.getByRole('heading', { name: 'Terms of use' })).toBeVisible();
  await navigateBack(page);
  await navigateBack(page);
}

async function startPlainTimer(page) {
  await getButton(page, 'Timer').click();
  await page.getByRole('radio', { name: '15 min' }).click();
  await getButton(page, 'Start 15 min timer').click();
  await expect(getTimerTray(page).getByRole('timer')).toHaveText(/^1[45]:/);
  await navigateBack(page);
}

async function cookRecipe(page) {
  await openTab(page, 'Search');
  await getField(page, 'Search recipes').fill('lemon peper wings');
  await getButton(page, /^Lemon Pepper Wings/).click();
  await getButton(page, 'More servings').click();
  await expect(page.getByRole('list', { name: 'Ingredients' })).toContainText('680 g');
  await getButton(page, 'Add to shopping list').click();
  await getButton(page, 'Start cooking').click();
  await getButton(page, 'Start 3:00').click();
  await expect(getTimerTray(page)).toContainText('Lemon Pepper Wings');
  await navigateBack(page);
  await navigateBack(page);
}

async function matchPantry(page) {
  await openTab(page, 'Pantry');
  await getField(page, 'Add an ingredient').pressSequentially('chicken\npaprika\n');
  await getButton(page, 'Find recipes').click();
  const card = page.getByRole('group', { name: 'Paprika Chicken', exact: true });
  await expect(card).toContainText('67%');
}

async function shareList(page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => delete Navigator.prototype.share);
  await openTab(page, 'List');
  await page.getByRole('checkbox', { name: 'chicken wings' }).click();
  await getButton(page, 'Share').click();
  await expect(getToast(page)).toContainText('List copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('[x] 680 g');
}

async function restoreBackup(page) {
  await openTab(page, 'Discover');
  await getButton(page, 'Settings').click();
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, /Export backup/).click();
  await page.getByRole('radio', { name: 'US', exact: true }).click();
  const fileChooserEvent = page.waitForEvent('filechooser');
  await getButton(page, /Import backup/).click();
  await (await fileChooserEvent).setFiles(await (await downloadEvent).path());
  await getButton(page, 'Replace my data').click();
  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
}

/** Uses every free feature once, starting on Discover and without a page load. */
export async function runFreeFeatures(page) {
  for (const runFeature of [
    saveFavorite,
    requestSurprise,
    searchChart,
    convertOvenSetting,
    planTwoDishes,
    changeSettings,
    startPlainTimer,
    cookRecipe,
    matchPantry,
    shareList,
    restoreBackup,
  ]) {
    await test.step(runFeature.name, () => runFeature(page));
  }
}
