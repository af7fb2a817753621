import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { createBillingScenarioStore } from '../../dev/billing/billing-scenario';
import { createFakeBilling } from '../../dev/billing/fake-billing';
import { readBuiltJson } from './built-catalog';

const CHART = readBuiltJson('bundled/chart.json');

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (...values) => [...listeners].forEach((listener) => listener(...values)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeStorage() {
  const externalWrites = createEmitter();
  const storage = {
    values: new Map(),
    isFull: false,
    read: (key) => storage.values.get(key),
    remove: (key) => void storage.values.delete(key),
    listKeys: () => [...storage.values.keys()],
    write(key, value) {
      if (storage.isFull) return 'failed';
      storage.values.set(key, value);
      return 'written';
    },
    subscribeToExternalWrites: externalWrites.subscribe,
    emitExternalWrite: externalWrites.emit,
  };
  return storage;
}

function createFakeCatalogCache() {
  const cache = {
    text: undefined,
    read: async () => cache.text,
    async write(text) {
      cache.text = text;
      return 'written';
    },
  };
  return cache;
}

function createFakeAlerts() {
  const opens = createEmitter();
  const alerts = {
    permission: 'on-time',
    scheduled: [],
    requiresOpenApp: false,
    getPermission: async () => alerts.permission,
    requestPermission: async () => alerts.permission,
    openSettings: jest.fn(async () => {}),
    async replaceSchedule(scheduled) {
      alerts.scheduled = scheduled;
      return 'scheduled';
    },
    subscribeToOpen: opens.subscribe,
    emitOpen: opens.emit,
  };
  return alerts;
}

/** Tests control the fake store and its account through `billing.scenario`. */
function createControllableBilling() {
  const scenario = createBillingScenarioStore();
  return { ...createFakeBilling(scenario), scenario };
}

/** In-memory ports over the built catalog. The clock is Date.now, so Jest's fake timers drive it. */
export function createFakePorts(overrides = {}) {
  const foreground = createEmitter();
  const generator = mersenne(1);
  let idCount = 0;
  return {
    system: {
      getNowMs: () => Date.now(),
      getRandom: () => uniformFloat64(generator),
      createId: () => `id-${++idCount}`,
      waitForPaint: async () => {},
      subscribeToForeground: foreground.subscribe,
      emitForeground: foreground.emit,
    },
    network: { isOnline: async () => true },
    storage: createFakeStorage(),
    bundledCatalog: {
      revision: 'revision-1',
      loadRecords: async () => ({
        recipes: readBuiltJson('catalog/catalog.json'),
        ingredients: readBuiltJson('catalog/ingredients.json'),
      }),
      loadNutrientTable: async () => readBuiltJson('bundled/nutrients.json'),
      getChart: () => CHART,
    },
    catalogServer: null,
    catalogCache: createFakeCatalogCache(),
    pictures: { getSource: () => null, downloadMissing: jest.fn(async () => {}) },
    billing: createControllableBilling(),
    alerts: createFakeAlerts(),
    alarm: { play: jest.fn(), stop: jest.fn() },
    share: { shareText: jest.fn(async () => 'shared') },
    files: {
      exportJsonFile: jest.fn(async () => 'shared'),
      pickFile: jest.fn(async () => ({ status: 'cancelled' })),
    },
    wakeLock: { acquire: jest.fn(() => jest.fn()) },
    speech: { speak: jest.fn(async () => 'ended'), stop: jest.fn() },
    speechRecognition: null,
    ...overrides,
  };
}
