import { expect } from '@playwright/test';

import { DEFAULT_FRYER_PROFILE } from '../../src/domain/fryer/fryer-profile';
import { getButton, getTimerTray, getVisibleText, openApp, test } from './support/fixtures';

const START_MS = Date.parse('2027-01-08T18:00:00Z');

function buildFryerStores(fryerOverrides) {
  return { settings: { fryer: { ...DEFAULT_FRYER_PROFILE, ...fryerOverrides } } };
}

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

function getRadio(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

function getSettingPanel(page) {
  return page.getByRole('region', { name: 'Air fryer setting' });
}

/** Sets the frozen clock to `elapsedMin` after the start and fires the timeouts that are due. */
async function advanceClockTo(page, elapsedMin) {
  await page.clock.setFixedTime(START_MS + elapsedMin * 60_000);
  await page.clock.fastForward(elapsedMin * 60_000);
}

test.beforeEach(async ({ page, context }) => {
  await context.grantPermissions(['notifications']);
  await page.clock.setFixedTime(START_MS);
});

test('frozen nuggets from a cold start keep their schedule across a restart', async ({ page }) => {
  await openApp(page, '/', { stores: buildFryerStores({ usesPreheat: false }) });
  const tray = getTimerTray(page);

  await getButton(page, 'Cook chart').click();
  await getField(page, 'Search foods').fill('frozen nuggets');
  await expect(getVisibleText(page, '385 °F · 195 °C · 9–12 min')).toBeVisible();
  await expect(getVisibleText(page, '385 °F · 195 °C for 13 min (estimate)')).toBeVisible();
  await getButton(page, 'Start 13 min timer for Frozen chicken nuggets').click();
  await expect(tray.getByRole('timer')).toHaveText('13:00');

  await advanceClockTo(page, 4);
  await page.reload();
  await expect(tray.getByRole('timer')).toHaveText('9:00');
  await expect(tray).toContainText('Shake in 3:00');

  await advanceClockTo(page, 7);
  await getButton(tray, 'Shake now').click();

  await advanceClockTo(page, 13);
  await expect(tray).toContainText('Time is up. Check for 165 °F · 74 °C inside.');
});

test('"frozen fries" in Search is a running timer after one tap', async ({ page }) => {
  await openApp(page, '/search');

  await getField(page, 'Search recipes').fill('frozen fries');
  await getButton(page, 'Start 16 min timer for Frozen fries').click();

  await expect(getTimerTray(page)).toContainText('Frozen fries');
  await expect(getTimerTray(page)).toContainText('Shake in 5:00');
});

test('chart results in Search leave a recipe visible on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, '/search', { stores: buildFryerStores({ usesPreheat: false }) });

  await getField(page, 'Search recipes').fill('chicken');

  await expect(page.getByRole('button', { name: /^Start / })).toHaveCount(1);
  await expect(getVisibleText(page, 'Paprika Chicken')).toBeInViewport();
});

test('a chart food shows its figures and source in the preferred units', async ({ page }) => {
  await openApp(page, '/chart', { stores: { settings: { units: 'metric', tempFirst: 'C' } } });

  await getField(page, 'Search foods').fill('pork skewers');
  await page.getByRole('button', { name: /^Pork skewers/ }).click();

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('4 cm pieces');
  await expect(sheet).toContainText(/190 °C.*375 °F.*13–16 min/);
  await expect(sheet).toContainText('Flip at 8 min');
  await expect(sheet).toContainText('Done at 63 °C · 145 °F inside');
  await expect(sheet).toContainText('Rest 3 min');
  await expect(sheet).toContainText('Source: Allrecipes');
});

test('the state and group filters combine', async ({ page }) => {
  await openApp(page, '/chart');

  await getRadio(page, 'Reheated').click();
  await getRadio(page, 'Seafood').click();

  await expect(page.getByRole('button', { name: /^Start / })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^Leftover salmon/ })).toBeVisible();
});

test('a food without a source is marked as an estimate', async ({ page }) => {
  await openApp(page, '/chart?foodId=leftover-salmon');

  await expect(page.getByRole('dialog')).toContainText('Estimate');
});

test('a food that is not in the chart links to the oven converter', async ({ page }) => {
  await openApp(page, '/chart');

  await getField(page, 'Search foods').fill('xylophone');
  await getButton(page, 'From oven').click();

  await expect(getField(page, 'Oven temperature')).toBeVisible();
});

test('an oven setting for raw poultry ends with its doneness temperature', async ({ page }) => {
  await openApp(page, '/oven');

  await getField(page, 'Oven temperature').fill('180°C');
  await getField(page, 'Oven time').fill('25-30');
  await getRadio(page, 'Poultry').click();
  await expect(getSettingPanel(page)).toContainText(/330 °F.*165 °C.*20–24 min/);
  await getButton(page, 'Start 24 min timer').click();
  await advanceClockTo(page, 24);

  await expect(getTimerTray(page)).toContainText('Check for 165 °F · 74 °C inside.');
});

test('an oven timer uses the time adjusted to the fryer profile', async ({ page }) => {
  await openApp(page, '/oven', { stores: buildFryerStores({ maxTempF: 400 }) });

  await getField(page, 'Oven temperature').fill('gas 8');
  await getField(page, 'Oven time').fill('20');

  await expect(getSettingPanel(page)).toContainText(/425 °F.*16 min/);
  await expect(getSettingPanel(page)).toContainText('400 °F · 205 °C for 18 min (estimate)');
  await expect(getButton(page, 'Start 18 min timer')).toBeEnabled();
});

test('an out-of-range oven temperature has a message until its scale is chosen', async ({
  page,
}) => {
  await openApp(page, '/oven');

  await getField(page, 'Oven temperature').fill('180');
  await getField(page, 'Oven time').fill('1h 15');
  await expect(getVisibleText(page, 'Enter 225 to 475 °F')).toBeVisible();
  await expect(getButton(page, 'Start timer')).toBeDisabled();

  await getRadio(page, 'Fan °C').click();
  await expect(getButton(page, 'Start 60 min timer')).toBeEnabled();
});

test('a preset starts a plain timer', async ({ page }) => {
  await openApp(page, '/timer');

  await getRadio(page, '15 min').click();
  await getButton(page, 'Start 15 min timer').click();

  await expect(getTimerTray(page).getByRole('timer')).toHaveText('15:00');
});

test('a named timer with a typed duration fires its shake reminder', async ({ page }) => {
  await openApp(page, '/timer');

  await getField(page, 'Minutes').fill('7:30');
  await getRadio(page, 'Once').click();
  await getField(page, 'Name (optional)').fill('<b>Okra</b>');
  await getButton(page, 'Start 7 min 30 sec timer').click();
  await advanceClockTo(page, 4);

  await expect(getTimerTray(page)).toContainText('<b>Okra</b>');
  await expect(getButton(getTimerTray(page), 'Shake now')).toBeVisible();
});

test('a chart food carries the allergen warning in the chart and in Cook together', async ({
  page,
}) => {
  await openApp(page, '/', { stores: { settings: { avoidedAllergens: ['nuts'] } } });
  await getButton(page, 'Cook chart').click();
  await getField(page, 'Search foods').fill('almonds');
  await expect(getVisibleText(page, 'Contains tree nuts.')).toBeVisible();

  await page.goto('/together');
  await getButton(page, 'Add a dish').click();
  await getField(page, 'Search dishes').fill('frozen nuggets');
  await page.getByRole('radio', { name: /^Cook chart/ }).click();
  await page
    .getByRole('button', { name: /^Frozen chicken nuggets.*May contain tree nuts/ })
    .click();
  await expect(page.getByRole('group', { name: 'Frozen chicken nuggets' })).toContainText(
    'May contain tree nuts.',
  );
});
