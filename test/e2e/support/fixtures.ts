import { test as base, expect } from '@playwright/test';

import { SCENARIO_STORAGE_KEY } from '../../../dev/scenario/scenario';
import { serializeStores } from '../../support/serialize-stores';

const STORAGE_KEY_PREFIX = 'user-data\\';

/** Fails a test in which the page throws an uncaught error. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    await provide(page);
    expect(errorMessages).toEqual([]);
  },
});

/** Writes `valuesByKey` to localStorage before the first page load only, so a reload is a restart. */
async function seedLocalStorage(page, valuesByKey) {
  await page.addInitScript(
    ({ entries, markerKey }) => {
      if (location.protocol !== 'http:' || localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'true');
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    { entries: Object.entries(valuesByKey), markerKey: `e2e-seed-${crypto.randomUUID()}` },
  );
}

/** Opens `path` with partial store states and a partial dev scenario. */
export async function openApp(page, path = '/', { stores = {}, scenario = {} } = {}) {
  const storeEntries = serializeStores(stores).map(([key, text]) => [
    STORAGE_KEY_PREFIX + key,
    text,
  ]);
  await seedLocalStorage(page, {
    ...Object.fromEntries(storeEntries),
    [SCENARIO_STORAGE_KEY]: JSON.stringify({ version: 0, state: scenario }),
  });
  await page.goto(path);
}

export function readStoredState(page, key) {
  return page.evaluate(
    (storageKey) => JSON.parse(localStorage.getItem(storageKey))?.state,
    STORAGE_KEY_PREFIX + key,
  );
}

/** A string matches the whole accessible name. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Ignores the text of covered screens, which stay in the DOM. */
export function getVisibleText(scope, text, options = {}) {
  return scope.getByText(text, options).filter({ visible: true });
}

export function getToast(page) {
  return page.getByRole('status');
}

export function getTimerTray(page) {
  return page.getByRole('region', { name: 'Timers' });
}
