import { createTestApp } from './create-test-app';
import { PRO_STORES } from './serialize-stores';

/** The app of a Pro user whose plan holds `entries`. */
export function createPlanApp(entries = [], { stores = {}, catalog } = {}) {
  return createTestApp({ catalog, stores: { ...PRO_STORES, plan: { entries }, ...stores } });
}

export function getEntries(app) {
  return app.stores.plan.getState().entries;
}

/** The handler of the current toast's Undo button. */
export function getUndoHandler(app) {
  return app.stores.toast.getState().current.action.onPress;
}
