export const SCENARIO_STORAGE_KEY = 'dev-scenario';

/** The simulated state of the world outside the app. It survives a simulated fresh install. */
export type Scenario = {
  isOffline: boolean;
  isCatalogFailing: boolean;
  /** `browser` defers to the browser's real notification permission. */
  alertPermission: 'browser' | 'possibly-late' | 'off';
};

export const DEFAULT_SCENARIO: Scenario = {
  isOffline: false,
  isCatalogFailing: false,
  alertPermission: 'browser',
};
