import { createStore } from 'zustand/vanilla';

import { type Catalog, createCatalog } from '../domain/catalog/catalog';
import { EMPTY_FILTERS } from '../domain/discovery/filters';
import type { Purchase } from '../domain/entitlement/purchase';
import type { AlertPermission } from '../ports/alerts';
import type { OffersResult } from '../ports/billing';
import type { Ports } from '../ports/ports';
import { createPersistence } from './persistence/create-persistence';
import { STORE_DEFINITIONS } from './persistence/store-definitions';

type CatalogState = {
  status: 'loading' | 'needs-connection' | 'ready';
  catalog: Catalog;
  /** The ETags of the downloaded files that `catalog` came from. */
  etags: { recipes: string | null; ingredients: string | null };
  /** Incremented when downloaded pictures become available. */
  pictureRevision: number;
};

type AlertsState = {
  /** null until it is known, and while the system prompt is open. */
  permission: AlertPermission | null;
};

type BillingState = {
  offers: OffersResult | { status: 'loading' };
  purchases: Purchase[];
  /** Incremented by each purchase event, which makes a query already in flight stale. */
  purchaseRevision: number;
  /** True during a purchase or a restore. */
  isBusy: boolean;
};

export type Toast = { message: string; action?: { label: string; onPress(): void } };

/** Creates the stores. They hold data only; actions are functions that take the context. */
export function createAppContext(ports: Ports) {
  const { problems, createPersistentStore, ...storageOperations } = createPersistence(ports);
  const stores = {
    settings: createPersistentStore(STORE_DEFINITIONS.settings),
    favorites: createPersistentStore(STORE_DEFINITIONS.favorites),
    deckHistory: createPersistentStore(STORE_DEFINITIONS.deckHistory),
    recipePreferences: createPersistentStore(STORE_DEFINITIONS.recipePreferences),
    retainedRecipes: createPersistentStore(STORE_DEFINITIONS.retainedRecipes),
    pantry: createPersistentStore(STORE_DEFINITIONS.pantry),
    shoppingList: createPersistentStore(STORE_DEFINITIONS.shoppingList),
    plan: createPersistentStore(STORE_DEFINITIONS.plan),
    timers: createPersistentStore(STORE_DEFINITIONS.timers),
    cookSessions: createPersistentStore(STORE_DEFINITIONS.cookSessions),
    together: createPersistentStore(STORE_DEFINITIONS.together),
    entitlement: createPersistentStore(STORE_DEFINITIONS.entitlement),

    storageProblems: problems,
    catalog: createStore<CatalogState>(() => ({
      status: 'loading',
      catalog: createCatalog({ recipes: [], ingredients: [] }),
      etags: { recipes: null, ingredients: null },
      pictureRevision: 0,
    })),
    filters: createStore(() => EMPTY_FILTERS),
    alerts: createStore<AlertsState>(() => ({ permission: null })),
    timerSheet: createStore(() => ({ isOpen: false })),
    billing: createStore<BillingState>(() => ({
      offers: { status: 'loading' },
      purchases: [],
      purchaseRevision: 0,
      isBusy: false,
    })),
    toast: createStore<{ current: Toast | null }>(() => ({ current: null })),
  };
  return { ports, stores, ...storageOperations };
}

export type AppContext = ReturnType<typeof createAppContext>;
