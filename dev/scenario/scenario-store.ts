import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SCENARIO, type Scenario, SCENARIO_STORAGE_KEY } from './scenario';

export type ScenarioStore = StoreApi<Scenario>;

export function createScenarioStore(): ScenarioStore {
  return createStore(persist(() => DEFAULT_SCENARIO, { name: SCENARIO_STORAGE_KEY }));
}
