import type { ScheduledAlert } from '../domain/timers/alert-schedule';
import type { AlertPermission, AlertsPort } from '../ports/alerts';

/** Safari on iOS defines Notification only in an installed web app. */
function getBrowserPermission(): NotificationPermission {
  return 'Notification' in window ? Notification.permission : 'denied';
}

async function getPermission(): Promise<AlertPermission> {
  return getBrowserPermission() === 'granted' ? 'on-time' : 'off';
}

async function showNotification({ id, atMs, title, body }: ScheduledAlert): Promise<void> {
  if (getBrowserPermission() !== 'granted') return;
  // The tag merges the notifications that several open tabs show for one alert.
  const options = { body, tag: `${id}@${atMs}`, requireInteraction: true };
  // Chrome on Android requires a service worker. The dev server has none.
  const registration = await navigator.serviceWorker.getRegistration();
  if (registration?.active) await registration.showNotification(title, options);
  else new Notification(title, options).addEventListener('click', () => window.focus());
}

export function createAlerts(): AlertsPort {
  const pendingById = new Map<string, { atMs: number; timeout: number }>();

  return {
    requiresOpenApp: true,
    openSettings: null,
    getPermission,
    async requestPermission() {
      if (getBrowserPermission() === 'default') await Notification.requestPermission();
      return getPermission();
    },
    // Clicking a notification focuses the page, where the tray already shows the timer.
    subscribeToOpen: () => () => {},
    async replaceSchedule(alerts) {
      for (const [id, { atMs, timeout }] of pendingById) {
        if (alerts.some((alert) => alert.id === id && alert.atMs === atMs)) continue;
        window.clearTimeout(timeout);
        pendingById.delete(id);
      }
      // One timeout per alert, because hidden tabs throttle chained timeouts to one a minute.
      for (const alert of alerts) {
        const delayMs = alert.atMs - Date.now();
        if (delayMs <= 0 || pendingById.has(alert.id)) continue;
        const timeout = window.setTimeout(() => void showNotification(alert), delayMs);
        pendingById.set(alert.id, { atMs: alert.atMs, timeout });
      }
      return 'scheduled';
    },
  };
}
