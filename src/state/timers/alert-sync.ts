import { listAlerts } from '../../domain/timers/alert-schedule';
import type { Unsubscribe } from '../../ports/system';
import type { AppContext } from '../app-context';

function hasTimers(app: AppContext): boolean {
  return app.stores.timers.getState().items.length > 0;
}

async function scheduleAlerts(app: AppContext): Promise<void> {
  const alerts = listAlerts(app.stores.timers.getState().items);
  if ((await app.ports.alerts.replaceSchedule(alerts)) === 'failed') {
    app.stores.alerts.setState({ permission: 'off' });
  }
}

export async function requestAlertPermission(app: AppContext): Promise<void> {
  if (app.stores.alerts.getState().permission === 'on-time') return;
  app.stores.alerts.setState({ permission: null });
  app.stores.alerts.setState({ permission: await app.ports.alerts.requestPermission() });
  await scheduleAlerts(app);
}

/** Keeps the system's scheduled notifications equal to the timers store. */
export function startAlertSync(app: AppContext): Unsubscribe {
  // A force-stop or a permission change deletes Android's alarms without notifying the app.
  async function refreshAlerts() {
    app.stores.alerts.setState({ permission: await app.ports.alerts.getPermission() });
    await scheduleAlerts(app);
  }

  void refreshAlerts();
  const unsubscribeFunctions = [
    app.stores.timers.subscribe(() => void scheduleAlerts(app)),
    app.ports.system.subscribeToForeground(() => void refreshAlerts()),
    app.ports.alerts.subscribeToOpen(() =>
      app.stores.timerSheet.setState({ isOpen: hasTimers(app) }),
    ),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
