import { advanceLease } from '../../domain/entitlement/lease';
import type { Unsubscribe } from '../../ports/system';
import type { AppContext } from '../app-context';
import { verifyPurchases } from './purchase-sync';

/** Bounds the time in the app that a clock rollback can recover. */
const MAX_CHECK_INTERVAL_MS = 60_000;

/** Ends a lease on time while the app is open. The store update re-renders `useTier` callers. */
export function startLeaseMonitor(app: AppContext): Unsubscribe {
  const { entitlement } = app.stores;
  const { system } = app.ports;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function checkLease() {
    if (entitlement.getState().expiresAt === null) return;
    const advanced = advanceLease(entitlement.getState(), system.getNowMs());
    entitlement.setState(advanced);
    if (advanced.expiresAt === null) void verifyPurchases(app);
  }

  function scheduleCheck() {
    clearTimeout(timeout);
    const { expiresAt } = entitlement.getState();
    if (expiresAt === null) return;
    const remainingMs = Date.parse(expiresAt) - system.getNowMs();
    timeout = setTimeout(checkLease, Math.max(0, Math.min(remainingMs, MAX_CHECK_INTERVAL_MS)));
  }

  const unsubscribeFromStore = entitlement.subscribe(scheduleCheck);
  const unsubscribeFromForeground = system.subscribeToForeground(checkLease);
  checkLease();
  return () => {
    clearTimeout(timeout);
    unsubscribeFromStore();
    unsubscribeFromForeground();
  };
}
