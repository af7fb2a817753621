import { expect } from '@playwright/test';

import { readBuiltCatalog } from '../support/built-catalog';
import { getButton, getVisibleText, openApp, test } from './support/fixtures';
import { dragElement, getCenter } from './support/gestures';

const { recipes } = readBuiltCatalog();

function getSearchField(page) {
  return page.getByRole('textbox', { name: 'Search recipes' });
}

function getThumb(page, name) {
  return page.getByRole('slider', { name });
}

test.beforeEach(({ page }) => openApp(page, '/search'));

test('a misspelled query finds a recipe that opens', async ({ page }) => {
  await getSearchField(page).pressSequentially('lemon peper wings');
  await expect(getButton(page, /^Paprika Chicken/)).toBeHidden();

  await getButton(page, /^Lemon Pepper Wings/).click();

  await expect(page).toHaveURL('/recipe/r-101');
});

test('the filter sheet counts the recipes that match all filters', async ({ page }) => {
  const expectedCount = recipes.filter(
    ({ totalMin, cuisine, difficulty, dietTags, nutrition }) =>
      totalMin <= 30 &&
      cuisine === 'american' &&
      difficulty === 'easy' &&
      dietTags.includes('gluten-free') &&
      Math.round(nutrition.proteinG) >= 20,
  ).length;
  await getButton(page, 'Filters').click();

  await page.getByRole('radio', { name: '≤30 min' }).click();
  await page.getByRole('checkbox', { name: 'American', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Easy' }).click();
  await page.getByRole('checkbox', { name: 'Gluten-free' }).click();
  await page.getByRole('radio', { name: '20+ g' }).click();

  await expect(getButton(page, `Show ${expectedCount} recipes`)).toBeVisible();
});

for (const input of ['touch', 'mouse']) {
  test(`dragging the upper calorie thumb to the middle by ${input} sets 600`, async ({ page }) => {
    await getButton(page, 'Filters').click();
    const upperThumb = getThumb(page, 'Maximum calories');
    await upperThumb.scrollIntoViewIfNeeded();
    const trackStart = await getCenter(getThumb(page, 'Minimum calories'));
    const trackEnd = await getCenter(upperThumb);

    await dragElement(page, upperThumb, { deltaX: (trackStart.x - trackEnd.x) / 2, input });

    await expect(upperThumb).toHaveAttribute('aria-valuetext', '600 kcal');
  });
}

test('the calorie range can be set without a gesture', async ({ page }) => {
  await getButton(page, 'Filters').click();

  await getThumb(page, 'Minimum calories').press('ArrowRight');
  await getButton(page, 'Lower maximum calories').click();
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Remove filter 50–1,150 kcal')).toBeVisible();
});

test('with no matching recipe the cook chart remains, and Clear filters keeps the query', async ({
  page,
}) => {
  await getSearchField(page).fill('wings');
  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Vegan' }).click();
  await page.getByRole('radio', { name: '40+ g' }).click();
  await getButton(page, 'Show 0 recipes').click();
  await expect(getVisibleText(page, 'No recipes match')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Cook chart' })).toBeVisible();

  await getButton(page, 'Clear filters').click();

  await expect(getButton(page, /^Lemon Pepper Wings/)).toBeVisible();
  await expect(getSearchField(page)).toHaveValue('wings');
});

test('sorting by protein brings up the recipe with the most', async ({ page }) => {
  const maxProteinG = Math.max(...recipes.map(({ nutrition }) => nutrition.proteinG));

  await getButton(page, 'Sort: Relevance').click();
  await page.getByRole('radio', { name: 'Most protein' }).click();

  await expect(
    getVisibleText(page, `${Math.round(maxProteinG)} g protein`).first(),
  ).toBeInViewport();
});

test('an empty result names the diet settings when they hide every match', async ({ page }) => {
  await openApp(page, '/search', { stores: { settings: { dietPrefs: ['vegan'] } } });

  await getSearchField(page).fill('salmon');

  await expect(getVisibleText(page, 'Your diet settings hide every match.')).toBeVisible();
});
