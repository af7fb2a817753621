import type { Unsubscribe } from '../ports/system';
import type { AppContext } from './app-context';
import { loadCatalog } from './catalog/load-catalog';
import { startLeaseMonitor } from './entitlement/lease-monitor';
import { startPurchaseSync } from './entitlement/purchase-sync';
import { startAlarmLoop } from './timers/alarm-loop';
import { startAlertSync } from './timers/alert-sync';
import { startTimerScheduler } from './timers/timer-scheduler';

/** Starts the work that no screen owns. Returns a function that stops it. */
export function startApp(app: AppContext): Unsubscribe {
  void loadCatalog(app);
  const stopFunctions = [
    app.ports.system.subscribeToForeground(app.retryFailedSaves),
    startLeaseMonitor(app),
    startPurchaseSync(app),
    startTimerScheduler(app),
    startAlertSync(app),
    startAlarmLoop(app),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
