import { expect } from '@playwright/test';

import { buildPantry } from '../support/pantry-builders';
import { getSamplePath, readSampleStates, readSampleText } from '../support/stored-data';
import { getButton, getToast, openApp, readStoredState, test } from './support/fixtures';
import { fillStorage, readLocalStorage } from './support/storage';

async function chooseFile(page, file) {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await getButton(page, /Import backup/).click();
  await (await fileChooserEvent).setFiles(file);
}

test('a downloaded backup is previewed and imported in another browser', async ({
  page,
  browser,
}) => {
  const { pantry, recipePreferences } = readSampleStates();
  await openApp(page, '/settings', { stores: { pantry, recipePreferences } });
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, /Export backup/).click();
  const otherPage = await browser.newPage();
  await openApp(otherPage, '/settings', { stores: { pantry: buildPantry(['egg']) } });

  await chooseFile(otherPage, await (await downloadEvent).path());
  await expect(otherPage.getByRole('dialog')).toContainText('Pantry3 added, 1 removed');
  await getButton(otherPage, 'Replace my data').click();

  await expect(getToast(otherPage)).toContainText('Backup imported');
  expect(await readStoredState(otherPage, 'pantry')).toEqual(pantry);
  expect(await readStoredState(otherPage, 'recipePreferences')).toEqual(recipePreferences);
  await otherPage.close();
});

test('a cut-off file is refused by name', async ({ page }) => {
  const buffer = Buffer.from(readSampleText('backup', 1).slice(0, 900));
  await openApp(page, '/settings');

  await chooseFile(page, { name: 'kitchen.json', mimeType: 'application/json', buffer });

  await expect(page.getByRole('dialog')).toContainText('“kitchen.json” is cut off or damaged');
});

test('an import that reaches the quota midway changes nothing', async ({ page }) => {
  await openApp(page, '/settings', { stores: { pantry: buildPantry(['egg']) } });
  await chooseFile(page, getSamplePath('backup', 1));
  // Enough for the journal and the pantry, but not for the shopping list that follows.
  await fillStorage(page, 3000);
  const expectedValues = await readLocalStorage(page);

  await getButton(page, 'Replace my data').click();

  await expect(page.getByRole('dialog')).toContainText('There isn’t enough storage');
  expect(await readLocalStorage(page)).toEqual(expectedValues);
});
