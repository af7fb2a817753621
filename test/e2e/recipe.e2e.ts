import { expect } from '@playwright/test';

import { getButton, getVisibleText, openApp, test } from './support/fixtures';

function getFryerPanel(page) {
  return page.getByRole('group', { name: 'Fryer settings' });
}

function getWingsRow(page) {
  return page
    .getByRole('list', { name: 'Ingredients' })
    .getByRole('listitem')
    .filter({ hasText: 'chicken wings' });
}

test('acceptance 1: scaling updates amounts but not calories per serving', async ({ page }) => {
  await openApp(page, '/recipe/r-101');
  await expect(getWingsRow(page)).toContainText('1 lb');
  const calories = page.getByRole('group', { name: 'Nutrition per serving' }).getByText(/\d+ kcal/);
  const caloriesBefore = await calories.textContent();

  await getButton(page, 'More servings').tap();
  await getButton(page, 'More servings').tap();

  await expect(getWingsRow(page)).toContainText('2 lb');
  await expect(calories).toHaveText(caloriesBefore);
});

test('acceptance 2: a recipe shows both temperature scales', async ({ page }) => {
  await openApp(page, '/recipe/r-101');

  await expect(getFryerPanel(page).getByText('400 °F')).toBeInViewport();
  await expect(getFryerPanel(page).getByText('205 °C')).toBeInViewport();
});

test('a fryer panel without notes ends with its timeline', async ({ page }) => {
  await openApp(page, '/recipe/r-502');

  await expect(getFryerPanel(page).locator('> *').last()).toContainText('Preheat');
});

test('the servings last used are remembered', async ({ page }) => {
  await openApp(page, '/recipe/r-101');
  await getButton(page, 'More servings').click();

  await page.reload();

  await expect(getVisibleText(page, '3 servings')).toBeVisible();
});

test('a personal note is remembered as typed', async ({ page }) => {
  await openApp(page, '/recipe/r-101');
  await page.getByRole('textbox', { name: 'My note' }).fill('<b>More</b> lemon');

  await page.reload();
  await getButton(page, 'Start cooking').click();

  await expect(getVisibleText(page, 'My note: <b>More</b> lemon')).toBeVisible();
});

test('choosing Metric gives the step text grams and °C first', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('radio', { name: 'Metric' }).click();

  await page.goto('/recipe/r-101');

  await expect(page.getByRole('list', { name: 'Steps' })).toContainText(
    /205\s°C \(400\s°F\).*455 g chicken wings/,
  );
});

test('a recipe that conflicts with the settings carries a warning', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('checkbox', { name: 'Milk' }).click();
  await page.getByRole('checkbox', { name: 'Vegan' }).click();

  await page.goto('/recipe/r-101');

  await expect(page.getByRole('alert')).toContainText('Contains milk. Not vegan.');
});

test('a 200 °C dial adjusts the timer and keeps the recipe’s own figures', async ({ page }) => {
  await openApp(page, '/settings/fryer');
  await page.getByRole('radio', { name: '200 °C' }).click();

  await page.goto('/recipe/r-101');

  await expect(getFryerPanel(page)).toContainText(
    /400 °F.*22 min.*390 °F · 200 °C for 24 min \(estimate\)/,
  );
  await expect(getButton(page, 'Start 24:00')).toBeVisible();
});

test('"Needed more" lengthens the next timer until it is reset', async ({ page }) => {
  await openApp(page, '/recipe/r-101/steps');

  await getButton(page, 'Needed more').click();
  await expect(getButton(page, 'Start 25:00')).toBeVisible();

  await getButton(page, 'Reset time').click();
  await expect(getButton(page, 'Start 22:00')).toBeVisible();
});

test('a link to an unknown recipe offers Search', async ({ page }) => {
  await openApp(page, '/recipe/r-0');

  await getButton(page, 'Search recipes').click();

  await expect(page).toHaveURL('/search');
});

test('an ingredient that the pantry covers is marked', async ({ page }) => {
  const items = [{ id: 'a', ingredientId: 'chicken', addedAt: '2027-01-01T00:00:00.000Z' }];

  await openApp(page, '/recipe/r-101', { stores: { pantry: { items } } });

  await expect(getWingsRow(page)).toContainText('Have');
});

test('a picture that cannot load shows its blurred placeholder', async ({ page }) => {
  await page.route('**/pictures/**', (route) => route.abort());

  await openApp(page, '/recipe/r-101');

  await expect(page.locator('img[src^="data:image/webp"]').filter({ visible: true })).toHaveCount(
    1,
  );
});

test('a picture that failed to load appears after the next sync', async ({ page }) => {
  await page.route('**/pictures/**', (route) => route.abort());
  const pausedSync = new Promise((resolve) => page.route('**/ingredients.json', resolve));
  await openApp(page, '/recipe/r-101');
  const images = page.getByRole('main').locator('img');
  await expect(images.last()).toHaveAttribute('src', /^data:/);

  await page.unroute('**/pictures/**');
  await (await pausedSync).continue();

  await expect(images.last()).toHaveAttribute('src', /lemon-pepper-wings/);
});
