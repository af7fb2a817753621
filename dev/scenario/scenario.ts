import { type BillingScenario, DEFAULT_BILLING_SCENARIO } from '../billing/billing-scenario';

export const SCENARIO_STORAGE_KEY = 'dev-scenario';

/** The simulated state of the network, store and permissions. It survives a simulated fresh install. */
export type Scenario = BillingScenario & {
  isOffline: boolean;
  isCatalogFailing: boolean;
  /** `browser` defers to the browser's real notification permission. */
  alertPermission: 'browser' | 'possibly-late' | 'off';
};

export const DEFAULT_SCENARIO: Scenario = {
  ...DEFAULT_BILLING_SCENARIO,
  isOffline: false,
  isCatalogFailing: false,
  alertPermission: 'browser',
};
