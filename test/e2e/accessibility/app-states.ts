import { createTurnCue } from '../../../src/domain/timers/cues';
import { createTimer } from '../../../src/domain/timers/transitions';
import { createAccount } from '../../support/billing-account';
import { readBuiltCatalog } from '../../support/built-catalog';
import { buildManualItem, buildPantry, buildShoppingItem } from '../../support/pantry-builders';
import { buildEntry, START_DATE } from '../../support/plan-builders';
import { PRO_STORES } from '../../support/serialize-stores';
import { FRIES, SALMON } from '../../support/together';
import { LIFETIME_SCENARIO } from '../support/billing';
import { openApp } from '../support/fixtures';

const NOW_MS = Date.parse(`${START_DATE}T12:00:00`);

const proRecipe = readBuiltCatalog().recipes.find(({ isPro }) => isPro);

/** A 22-minute timer with a shake cue at 11 minutes. */
function buildWingsTimer(elapsedMin, batchIndex = 0) {
  const request = {
    name: 'Lemon Pepper Wings',
    label: 'Air fry',
    recipeId: 'r-101',
    stepIndex: 3,
    batchIndex,
    durationSec: 22 * 60,
    cues: [createTurnCue({ atSec: 11 * 60, action: 'shake' })],
    endMessage: 'Time is up. Check for 165 °F · 74 °C inside.',
  };
  return createTimer(request, `timer-${elapsedMin}`, NOW_MS - elapsedMin * 60_000);
}

const RUNNING_TIMER = { timers: { items: [buildWingsTimer(7)] } };
const DUE_CUE = { timers: { items: [buildWingsTimer(11.5)] } };
const THREE_TIMERS = { timers: { items: [7, 11.5, 22.5].map(buildWingsTimer) } };
const PANTRY = { pantry: buildPantry(['chicken-thigh', 'paprika', 'potato', 'broccoli', 'lemon']) };
const VEGETARIAN = { settings: { dietPrefs: ['vegetarian'] } };
const DISHES = { together: { dishes: [SALMON, FRIES] } };
const PLAN = {
  plan: {
    targets: { kcal: 1100, proteinG: 70 },
    entries: [buildEntry('wings'), buildEntry('salmon', { slot: 'lunch', recipeId: 'r-103' })],
  },
};
const LIST = {
  shoppingList: {
    items: [
      buildShoppingItem('r-101', 'lemon', { qty: 2 }),
      buildShoppingItem('r-102', 'garlic', { qty: 4, unit: 'clove', checked: true }),
      buildManualItem('Parchment liners for the basket'),
    ],
  },
};

function clickControl(name, role = 'button') {
  return (page) => page.getByRole(role, { name }).first().click();
}

function fillField(name, text) {
  return (page) => page.getByRole('textbox', { name }).fill(text);
}

export function advanceClock(elapsedMin) {
  return (page) => page.clock.setSystemTime(NOW_MS + elapsedMin * 60_000);
}

/** The focus stops the toast from timing out. */
function focusUndo(page) {
  return page.getByRole('button', { name: 'Undo' }).focus();
}

function importFile(file) {
  return async (page) => {
    const fileChooserEvent = page.waitForEvent('filechooser');
    await clickControl('Import backup')(page);
    await (await fileChooserEvent).setFiles(file);
  };
}

function advanceSteps(stepCount) {
  return Array(stepCount).fill(clickControl('Next step'));
}

/** Every screen and sheet. `readyText` is visible once `actions` have produced the state. */
// prettier-ignore
export const APP_STATES = {
  'first launch offline': { path: '/', scenario: { isOffline: true }, readyText: 'Connect once' },
  'Discover': { path: '/', stores: { ...PANTRY, ...LIST, ...RUNNING_TIMER }, readyText: 'Surprise me' },
  'Discover category': { path: '/', actions: [clickControl('Chicken', 'radio')], readyText: /^\d+ recipes$/ },
  'Discover without favorites': { path: '/', actions: [clickControl('Favorites', 'radio')], readyText: 'No favorites yet' },
  'Search': { path: '/search', stores: RUNNING_TIMER, actions: [fillField('Search recipes', 'salmon')], readyText: 'More foods' },
  'filter sheet': { path: '/search', actions: [clickControl('Filters')], readyText: 'Maximum total time' },
  'sort sheet': { path: '/search', actions: [clickControl('Sort:')], readyText: 'Most protein' },
  'Recipe': { path: '/recipe/r-101', stores: PANTRY, readyText: 'Start cooking' },
  'Recipe with a warning and a toast': { path: '/recipe/r-103', stores: { ...VEGETARIAN, ...RUNNING_TIMER }, actions: [clickControl('Add to shopping list'), focusUndo], readyText: /^Added/ },
  'locked Recipe': { path: `/recipe/${proRecipe.id}`, readyText: 'Subscribe yearly' },
  'unknown Recipe': { path: '/recipe/r-0', readyText: 'Recipe not found' },
  'add to plan sheet': { path: '/recipe/r-101', isPro: true, actions: [clickControl('Add to plan')], readyText: 'Add to dinner' },
  'Steps with alerts off': { path: '/recipe/r-101/steps', scenario: { alertPermission: 'off' }, actions: [clickControl('Start 3:00')], readyText: 'alerts are off' },
  'Cook Mode with a due cue': { path: '/recipe/r-101/cook', isPro: true, actions: [...advanceSteps(3), advanceClock(12)], readyText: /^Shake now$/ },
  'Cook Mode doneness check': { path: '/recipe/r-101/cook', isPro: true, actions: advanceSteps(6), readyText: 'Is it done?' },
  'timer sheet': { path: '/list', stores: THREE_TIMERS, actions: [clickControl('Lemon Pepper Wings')], readyText: 'Keep this tab open' },
  'empty Pantry with an error': { path: '/pantry', actions: [fillField('Add an ingredient', 'brocoli'), clickControl('Add to pantry')], readyText: 'We don’t know' },
  'Pantry': { path: '/pantry', stores: { ...PANTRY, ...RUNNING_TIMER }, readyText: 'Paprika' },
  'Matches with a due cue': { path: '/matches', stores: { ...PANTRY, ...DUE_CUE }, readyText: /^\d+%$/ },
  'List': { path: '/list', stores: { ...LIST, ...PANTRY, ...RUNNING_TIMER }, readyText: 'In pantry' },
  'empty List with a storage error': { path: '/list', stores: { shoppingList: { items: 'corrupt' } }, readyText: 'Dismiss' },
  'edit item sheet': { path: '/list', stores: LIST, actions: [clickControl('Edit or remove')], readyText: 'Amount for' },
  'Plan for a free user': { path: '/plan', readyText: 'See Pro options' },
  'read-only Plan': { path: '/plan', stores: { ...PLAN, ...VEGETARIAN }, readyText: 'read-only' },
  'Plan': { path: '/plan', isPro: true, stores: { ...PLAN, ...RUNNING_TIMER }, readyText: 'Targets' },
  'Plan reordering': { path: '/plan', isPro: true, stores: PLAN, actions: [clickControl('Reorder')], readyText: 'Drag a dish' },
  'plan entry sheet': { path: '/plan', isPro: true, stores: PLAN, actions: [clickControl('Lemon Pepper Wings')], readyText: 'Open recipe' },
  'move entry sheet': { path: '/plan', isPro: true, stores: PLAN, actions: [clickControl('Lemon Pepper Wings'), clickControl(/^Move$/)], readyText: 'Move here' },
  'targets sheet with an error': { path: '/plan', isPro: true, actions: [clickControl('Targets'), fillField('Calories', 'lots'), clickControl('Save targets')], readyText: 'Daily targets' },
  'plan picker': { path: `/plan/${START_DATE}/lunch`, isPro: true, stores: VEGETARIAN, readyText: 'hidden by your diet' },
  'Cook chart': { path: '/chart', stores: RUNNING_TIMER, readyText: 'Done at' },
  'chart food sheet': { path: '/chart?foodId=frozen-fries', readyText: 'Fryers vary' },
  'From oven': { path: '/oven', actions: [fillField('Oven temperature', '400'), fillField('Oven time', '25-30')], readyText: '20–24 min' },
  'Timer': { path: '/timer', stores: THREE_TIMERS, readyText: 'New timer' },
  'dish picker sheet': { path: '/together', actions: [clickControl('Add a dish')], readyText: 'Search to find' },
  'Cook together': { path: '/together', stores: DISHES, readyText: 'Start cooking' },
  'Cook together with a due step': { path: '/together', stores: DISHES, actions: [clickControl('Start cooking'), advanceClock(4)], readyText: /^Done$/ },
  'Paywall': { path: '/pro', readyText: 'Subscribe yearly' },
  'Paywall with a declined payment': { path: '/pro', scenario: createAccount('pro_monthly', { state: 'suspended' }), readyText: 'Manage subscription' },
  'Settings': { path: '/settings', isPro: true, stores: VEGETARIAN, readyText: 'Household size' },
  'import sheet': { path: '/settings', stores: PANTRY, actions: [importFile('test/fixtures/stored-data/backup.v1.json')], readyText: 'Replace my data' },
  'import sheet with an error': { path: '/settings', actions: [importFile('package.json')], readyText: 'Choose another file' },
  'Privacy': { path: '/privacy', readyText: /terms of use/i },
  'My fryer with an error': { path: '/settings/fryer', actions: [fillField('Basket size', '0')], readyText: 'Enter a number' },
};

export async function openState(page, state) {
  const { path, isPro, stores, scenario, actions = [], readyText } = state;
  await page.context().grantPermissions(['notifications']);
  await page.clock.setSystemTime(NOW_MS);
  await openApp(page, path, {
    stores: isPro ? { ...PRO_STORES, ...stores } : stores,
    scenario: isPro ? LIFETIME_SCENARIO : scenario,
  });
  for (const runAction of actions) await runAction(page);
  await page.getByText(readyText).filter({ visible: true }).first().waitFor();
}
