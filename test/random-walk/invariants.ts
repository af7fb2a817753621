import { listAlerts } from '../../src/domain/timers/alert-schedule';
import { getRemainingSec, getTotalSec } from '../../src/domain/timers/timer';
import { createAppContext } from '../../src/state/app-context';
import { findRuleViolation } from '../../src/state/backup/backup-rules';
import { getRecipesById } from '../../src/state/catalog/selectors';
import { getCurrentTier } from '../../src/state/entitlement/tier';
import { getStoreStates, STORE_NAMES } from '../support/stored-data';

export function takeSnapshot(app) {
  return { ...getStoreStates(app), tier: getCurrentTier(app), recipesById: getRecipesById(app) };
}

function expectUnique(items, ...fields) {
  const keys = items.map((item) => fields.map((field) => item[field]).join());
  expect(new Set(keys).size).toBe(keys.length);
}

/** Each takes the snapshots before and after one step. */
export const INVARIANTS = {
  'a restart would load exactly the current state'({ ports, previous, current }) {
    const restartedApp = createAppContext(ports);
    expect(restartedApp.stores.storageProblems.getState().items).toEqual([]);
    for (const name of STORE_NAMES.filter((name) => current[name] !== previous[name])) {
      expect(restartedApp.stores[name].getState()).toEqual(current[name]);
    }
  },

  'limits and unique ids hold, so an export can be imported'({ current }) {
    expect(findRuleViolation(current)).toBeUndefined();
  },

  'a referenced recipe never disappears'({ previous, current }) {
    const { favorites, plan, shoppingList, timers, cookSessions, together } = current;
    const recipeIds = [
      favorites.items,
      plan.entries,
      shoppingList.items,
      timers.items,
      cookSessions.items,
    ]
      .flat()
      .map(({ recipeId }) => recipeId)
      .concat(together.dishes.map(({ id }) => id));
    expect(
      recipeIds.filter((id) => previous.recipesById.has(id) && !current.recipesById.has(id)),
    ).toEqual([]);
  },

  'the entries of a slot have distinct orders'({ current }) {
    expectUnique(current.plan.entries, 'date', 'slot', 'order');
  },

  'a free user changes the plan only by an import'({ actionName, previous, current }) {
    if (previous.tier === 'pro' || actionName === 'importLastBackup') return;
    expect(current.plan).toEqual(previous.plan);
  },

  'the tier follows the store account'({ ports, current }) {
    const { accountPurchases } = ports.billing.scenario.getState();
    const hasPurchase = accountPurchases.some(({ state }) => state === 'purchased');
    expect(current.tier).toBe(hasPurchase ? 'pro' : 'free');
  },

  'timers, sessions and dishes are unique'({ current: { timers, cookSessions, together } }) {
    expectUnique(timers.items, 'id');
    expectUnique(
      timers.items.filter(({ recipeId }) => recipeId !== null),
      'recipeId',
      'stepIndex',
      'batchIndex',
    );
    expectUnique(cookSessions.items, 'recipeId');
    expectUnique(together.dishes, 'source', 'id');
  },

  'a timer is within its duration and is done exactly at zero'({ current }) {
    for (const timer of current.timers.items) {
      const remainingSec = getRemainingSec(timer, Date.now());
      expect(remainingSec).toBeLessThanOrEqual(getTotalSec(timer));
      expect(remainingSec === 0).toBe(timer.state === 'done');
    }
  },

  'the scheduled alerts are those of the timers'({ ports, current }) {
    expect(ports.alerts.scheduled).toEqual(listAlerts(current.timers.items));
  },

  'no text for the user has an unformatted value'({ app, ports }) {
    const texts = [
      app.stores.toast.getState().current?.message,
      ports.share.shareText.mock.lastCall?.[0],
      ...ports.alerts.scheduled.flatMap(({ title, body }) => [title, body]),
    ];
    expect(texts.join('\n')).not.toMatch(/\b(NaN|Infinity|undefined|null)\b/);
  },
};
