import { expect } from '@playwright/test';

import { createAccount } from '../support/billing-account';
import { buildEntry } from '../support/plan-builders';
import { PRO_STORES } from '../support/serialize-stores';
import { buySubscription, getPaywall, LIFETIME_SCENARIO } from './support/billing';
import {
  getButton,
  getToast,
  getVisibleText,
  openApp,
  readStoredState,
  test,
} from './support/fixtures';
import { dragBelowHeading } from './support/plan';

const WINGS = 'Lemon Pepper Wings';
const SALMON = 'Honey Garlic Salmon';

test.use({ timezoneId: 'America/Los_Angeles' });

// It is already February 11 in UTC.
test.beforeEach(({ page }) => page.clock.setSystemTime('2027-02-10T21:30:00-08:00'));

const WINGS_ENTRY = buildEntry('wings', { date: '2027-02-10' });
const SALMON_ENTRY = buildEntry('salmon', { date: '2027-02-11', recipeId: 'r-103' });

function openAsPro(page, path, entries = [], stores = {}) {
  return openApp(page, path, {
    stores: { ...PRO_STORES, plan: { entries }, ...stores },
    scenario: LIFETIME_SCENARIO,
  });
}

function getSlot(page, name) {
  return page.getByRole('group', { name });
}

function getEntryCards(scope) {
  return getButton(scope, /\d servings?/);
}

test('acceptance 10: a lapsed subscriber sees a read-only plan and is offered the Paywall', async ({
  page,
}) => {
  const entries = [
    buildEntry('wings', { date: '2027-02-01' }),
    buildEntry('salmon', { date: '2027-02-06', recipeId: 'r-103' }),
  ];
  const entitlement = {
    tier: 'pro',
    productId: 'pro_monthly',
    lastVerifiedAt: '2027-02-06T12:00:00.000Z',
    expiresAt: '2027-02-13T12:00:00.000Z',
  };
  await openApp(page, '/plan', {
    stores: { entitlement, plan: { entries } },
    scenario: createAccount('pro_monthly', { state: 'expired' }),
  });

  await expect(getEntryCards(page)).toContainText([WINGS, SALMON]);
  await expect(getButton(page, 'Plan my week')).toBeDisabled();
  await expect(getButton(page, /^(Add (lunch|dinner)|Reorder|Repeat|Targets)/)).toHaveCount(0);
  await getEntryCards(page).first().click();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['', 'Open recipe']);
  await getButton(page, 'Close').click();
  await getButton(page, 'See Pro options').click();
  await expect(getPaywall(page)).toBeVisible();
});

test('a free user who buys from the Plan tab lands on an editable plan', async ({ page }) => {
  await openApp(page, '/plan');

  await getButton(page, 'See Pro options').click();
  await buySubscription(page);

  await expect(getButton(page, 'Plan my week')).toBeEnabled();
});

test('Add to plan continues after a purchase and saves the local date', async ({ page }) => {
  await openApp(page, '/recipe/r-101', { stores: { settings: { householdSize: 3 } } });

  await getButton(page, 'Add to plan').click();
  await buySubscription(page);
  await getButton(page, 'Add to dinner').click();

  await expect(getToast(page)).toContainText('Added to dinner on Wed, Feb 10');
  expect((await readStoredState(page, 'plan')).entries).toMatchObject([
    { date: '2027-02-10', slot: 'dinner', recipeId: 'r-101', servings: 3 },
  ]);
});

test('a picker link shows a free user the Paywall, then the picker', async ({ page }) => {
  await openApp(page, '/plan/2027-02-12/lunch');
  await expect(getPaywall(page)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await buySubscription(page);

  await expect(page.getByRole('textbox', { name: 'Search recipes' })).toBeVisible();
});

test('a picker link with an impossible date leads to the plan', async ({ page }) => {
  await openAsPro(page, '/plan/2027-02-30/lunch');

  await getButton(page, 'Open plan').click();

  await expect(getVisibleText(page, 'Feb 10 – 16')).toBeVisible();
});

test('the picker hides a recipe outside the diet until asked, and the plan warns about it', async ({
  page,
}) => {
  await openAsPro(page, '/plan', [], { settings: { dietPrefs: ['vegetarian'] } });
  await getButton(page, 'Next week').click();
  await getButton(page, 'Add lunch on Thu, Feb 18').click();

  await page.getByRole('textbox', { name: 'Search recipes' }).fill(SALMON);
  await expect(getVisibleText(page, 'No recipes match')).toBeVisible();
  await getButton(page, 'Show').click();
  await getButton(page, new RegExp(`^${SALMON}`)).click();

  await expect(getSlot(page, 'Lunch on Thu, Feb 18')).toContainText('Not vegetarian');
});

test('Plan my week meets typed targets on every day', async ({ page }) => {
  await openAsPro(page, '/plan');
  await getButton(page, 'Targets').click();
  await page.getByLabel('Calories (kcal)').fill('1,100');
  await page.getByLabel('Protein (g)').fill('70');
  await getButton(page, 'Save targets').click();

  await getButton(page, 'Plan my week').click();

  await expect(getVisibleText(page, 'On target')).toHaveCount(7);
});

test('Undo removes a fill and keeps the meal planned by hand', async ({ page }) => {
  await openAsPro(page, '/plan', [WINGS_ENTRY]);
  await getButton(page, 'Plan my week').click();
  await expect(getEntryCards(page)).toHaveCount(14);

  await getButton(page, 'Undo').click();

  await expect(getEntryCards(page)).toHaveText([new RegExp(WINGS)]);
});

test('an entry opens its recipe at the entry’s servings', async ({ page }) => {
  await openAsPro(page, '/plan', [{ ...WINGS_ENTRY, servings: 3 }]);
  await getEntryCards(page).click();

  await getButton(page, 'More servings').click();
  await getButton(page, 'Open recipe').click();

  await expect(getVisibleText(page, '2 lb').first()).toBeVisible();
});

test('a repeated week goes on the shopping list once', async ({ page }) => {
  await openAsPro(page, '/plan', [buildEntry('wings', { date: '2027-02-04' })]);
  await getButton(page, 'Repeat last week').click();

  await getButton(page, 'Add week to list').click();
  await expect(getToast(page)).toContainText(/Added \d+ items/);
  await getButton(page, 'Add week to list').click();

  await expect(getToast(page)).toContainText('already on your list');
});

for (const input of ['touch', 'mouse']) {
  test(`dragging by ${input} moves a dish into an occupied slot`, async ({ page }) => {
    await openAsPro(page, '/plan', [WINGS_ENTRY, SALMON_ENTRY]);
    await getButton(page, 'Reorder').click();

    await dragBelowHeading(page, WINGS, 'Thu 11 · Dinner', input);

    await getButton(page, 'Done').click();
    await expect(getEntryCards(getSlot(page, 'Dinner on Thu, Feb 11'))).toContainText([
      WINGS,
      SALMON,
    ]);
  });
}

test('successive drags land correctly in a scrolled list', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 640 });
  await openAsPro(page, '/plan', [SALMON_ENTRY, { ...WINGS_ENTRY, date: '2027-02-14' }]);
  await getButton(page, 'Reorder').click();
  await getButton(page, `Drag ${SALMON}`).hover();
  await page.getByRole('heading', { name: 'Tue 16 · Dinner' }).scrollIntoViewIfNeeded();

  await dragBelowHeading(page, WINGS, 'Mon 15 · Dinner', 'touch');
  await dragBelowHeading(page, WINGS, 'Sat 13 · Dinner', 'touch');

  await getButton(page, 'Done').click();
  await expect(getSlot(page, 'Dinner on Sat, Feb 13')).toContainText(WINGS);
});
