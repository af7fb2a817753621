import type { ScheduledAlert } from '../domain/timers/alert-schedule';
import type { Unsubscribe } from './system';

/** `possibly-late` is Android without the exact-alarm permission. */
export type AlertPermission = 'on-time' | 'possibly-late' | 'off';

/** System notifications, which also arrive while the app is in the background. */
export type AlertsPort = {
  /** True where alerts stop once the app is closed, as in a browser. */
  requiresOpenApp: boolean;
  getPermission(): Promise<AlertPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<AlertPermission>;
  /** Opens the system page that resolves `permission`. null where the platform has none. */
  openSettings: ((permission: AlertPermission) => Promise<void>) | null;
  /** Schedules the future entries of `alerts` and cancels every alert that is not listed. */
  replaceSchedule(alerts: ScheduledAlert[]): Promise<'scheduled' | 'failed'>;
  /** Calls `listener` when the user opens the app from a notification. */
  subscribeToOpen(listener: () => void): Unsubscribe;
};

/** Sound and vibration inside the app, which need no permission. */
export type AlarmPort = {
  play(): void;
  stop(): void;
};
