import { expect } from '@playwright/test';

import { readBuiltCatalog } from '../support/built-catalog';
import {
  getButton,
  getTimerTray,
  getVisibleText,
  openApp,
  readStoredState,
  test,
} from './support/fixtures';
import { dragElement, flickElement, getCenter } from './support/gestures';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';
const { recipes, recipesById } = readBuiltCatalog();

function getDeck(page) {
  return page.getByRole('region', { name: 'For You' });
}

function getTopCard(page) {
  return getDeck(page)
    .getByRole('button')
    .filter({ has: page.getByRole('heading') });
}

function getTopTitle(page) {
  return getDeck(page).getByRole('heading');
}

/** The second card appears when the gesture libraries have loaded. */
async function openSwipeableDeck(page) {
  await openApp(page);
  await expect(getDeck(page).getByRole('heading', { includeHidden: true })).toHaveCount(2);
}

async function readTopRecipe(page) {
  const topTitle = await getTopTitle(page).textContent();
  return recipes.find(({ title }) => title === topTitle);
}

async function readHistory(page) {
  return (await readStoredState(page, 'deckHistory'))?.items ?? [];
}

function selectCollection(page, name) {
  return page.getByRole('radio', { name }).click();
}

test('acceptance 3: with the ≤15 min filter, ten surprises all take 15 minutes or less', async ({
  page,
}) => {
  await openApp(page, '/search');
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: '≤15 min' }).click();
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(getButton(page, 'Remove filter ≤15 min')).toBeVisible();

  for (let pickIndex = 0; pickIndex < 10; pickIndex++) {
    await getButton(page, 'Surprise me').tap();
    await page.waitForURL('**/recipe/*');
    const recipe = recipesById.get(page.url().split('/').at(-1));
    expect(recipe.totalMin).toBeLessThanOrEqual(15);
    await getButton(page, 'Back').tap();
    await page.waitForURL('/');
  }
});

for (const input of ['touch', 'mouse']) {
  test(`acceptance 4: a right swipe by ${input} saves a favorite and records a like`, async ({
    page,
  }) => {
    await openSwipeableDeck(page);
    const recipe = await readTopRecipe(page);

    await dragElement(page, getTopCard(page), { deltaX: 150, input });

    await expect
      .poll(() => readHistory(page))
      .toMatchObject([{ recipeId: recipe.id, action: 'liked' }]);
    await selectCollection(page, 'Favorites');
    await expect(page.getByRole('heading', { name: '1 recipe' })).toBeVisible();
    await expect(page.getByRole('button', { name: recipe.title })).toBeVisible();
  });
}

test('a left swipe records a skip and brings up the card that was behind', async ({ page }) => {
  await openSwipeableDeck(page);
  const recipe = await readTopRecipe(page);
  const nextTitle = await getDeck(page)
    .getByRole('heading', { includeHidden: true })
    .first()
    .textContent();

  await dragElement(page, getTopCard(page), { deltaX: -150 });

  await expect(getTopTitle(page)).toHaveText(nextTitle);
  expect(await readHistory(page)).toMatchObject([{ recipeId: recipe.id, action: 'skipped' }]);
});

test('Skip pressed as a swipe ends applies to the next card', async ({ page }) => {
  await openSwipeableDeck(page);
  await getButton(page, 'Skip').evaluate((button: HTMLElement) => {
    window.addEventListener('pointerup', () => setTimeout(() => button.click()), true);
  });

  await dragElement(page, getTopCard(page), { deltaX: 150 });

  await expect
    .poll(() => readHistory(page))
    .toMatchObject([{ action: 'liked' }, { action: 'skipped' }]);
});

test('the first tap after a flick presses its button', async ({ page }) => {
  await openSwipeableDeck(page);
  const { x, y } = await getCenter(getButton(page, 'Skip'));

  await flickElement(page, getTopCard(page), 180);
  await page.touchscreen.tap(x, y);

  await expect
    .poll(() => readHistory(page))
    .toMatchObject([{ action: 'liked' }, { action: 'skipped' }]);
});

test('a short drag moves the card, which returns without a swipe or a press', async ({ page }) => {
  await openSwipeableDeck(page);
  const start = await getCenter(getTopCard(page));
  const getOffsetX = async () => (await getCenter(getTopCard(page))).x - start.x;

  await dragElement(page, getTopCard(page), {
    deltaX: 40,
    input: 'mouse',
    beforeRelease: () => expect.poll(getOffsetX).toBeGreaterThan(15),
  });

  await expect.poll(getOffsetX).toBeCloseTo(0, 0);
  await expect(page).toHaveURL('/');
  expect(await readHistory(page)).toEqual([]);
});

test('undo returns a swiped card to the top, where a tap opens it', async ({ page }) => {
  await openSwipeableDeck(page);
  const recipe = await readTopRecipe(page);
  await dragElement(page, getTopCard(page), { deltaX: 150 });

  await getButton(page, 'Undo last swipe').click();
  await getTopCard(page).tap();

  await expect(page).toHaveURL(`/recipe/${recipe.id}`);
});

test('the Enter key opens the top card', async ({ page }) => {
  await openApp(page);
  const recipe = await readTopRecipe(page);

  await getTopCard(page).press('Enter');

  await expect(page).toHaveURL(`/recipe/${recipe.id}`);
});

test('the top card stays when a sync replaces the catalog', async ({ page }) => {
  const pendingRoute = new Promise((resolve) => page.route('**/catalog.json', resolve));
  await openApp(page);
  const recipe = await readTopRecipe(page);
  const addedRecipe = { ...recipe, id: 'r-added', title: 'Added', category: 'other' };

  await (await pendingRoute).fulfill({ json: [...recipes, addedRecipe].reverse() });

  await expect(page.getByRole('radio', { name: 'Other' })).toBeVisible();
  await expect(getTopTitle(page)).toHaveText(recipe.title);
});

test('after the last card, Reset refills the deck', async ({ page }) => {
  const items = recipes
    .filter(({ id }) => id !== 'r-101')
    .map(({ id }) => ({ recipeId: id, action: 'skipped', at: TIMESTAMP }));
  await openApp(page, '/', { stores: { deckHistory: { items } } });
  await getButton(page, 'Skip').click();
  await expect(getVisibleText(page, "You've seen them all")).toBeVisible();

  await getButton(page, 'Reset').click();

  await expect(getTopCard(page)).toBeVisible();
});

test('a category counts the recipes that diet settings hide, and shows them with a warning', async ({
  page,
}) => {
  const chickenCount = recipes.filter(({ category }) => category === 'chicken').length;
  await openApp(page, '/', { stores: { settings: { dietPrefs: ['vegetarian'] } } });
  await selectCollection(page, 'Chicken');
  await expect(getVisibleText(page, `${chickenCount} hidden by your diet settings`)).toBeVisible();

  await getButton(page, 'Show').click();

  await expect(getButton(page, /Lemon Pepper Wings/)).toContainText('Not vegetarian');
});

test('the card and its buttons fit above the timer tray at 320 × 568', async ({ page }) => {
  await page.context().grantPermissions(['notifications']);
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/recipe/r-101/steps');
  await getButton(page, /^Start/)
    .first()
    .click();
  await getButton(page, 'Back').click();

  await expect(getTimerTray(page)).toBeVisible();
  await expect(getDeck(page)).toBeInViewport({ ratio: 1 });
});

test('the card and its buttons fit in a low laptop window', async ({ page }) => {
  await page.setViewportSize({ width: 1366, height: 650 });

  await openApp(page);

  await expect(getDeck(page)).toBeInViewport({ ratio: 1 });
});
