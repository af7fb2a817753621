import type { ScheduledAlert } from '../domain/timers/alert-schedule';
import type { AlertPermission, AlertsPort } from '../ports/alerts';

const NOTIFICATION_ICONS = { icon: '/icons/icon-192.png', badge: '/icons/notification-badge.png' };

/** Safari on iOS defines Notification only in an installed web app. */
function getBrowserPermission(): NotificationPermission {
  return 'Notification' in window ? Notification.permission : 'denied';
}

async function getPermission(): Promise<AlertPermission> {
  return getBrowserPermission() === 'granted' ? 'on-time' : 'off';
}

/** The tag merges the notifications that several open tabs show for one alert. */
function getTag({ id, atMs }: ScheduledAlert): string {
  return `${id}@${atMs}`;
}

async function closeUnlistedNotifications(alerts: ScheduledAlert[]): Promise<void> {
  if (getBrowserPermission() !== 'granted') return;
  const listedTags = new Set(alerts.map(getTag));
  const registration = await navigator.serviceWorker.getRegistration();
  for (const notification of (await registration?.getNotifications()) ?? []) {
    if (!listedTags.has(notification.tag)) notification.close();
  }
}

async function showNotification(alert: ScheduledAlert): Promise<void> {
  if (getBrowserPermission() !== 'granted') return;
  const { title, body } = alert;
  const options = { ...NOTIFICATION_ICONS, body, tag: getTag(alert), requireInteraction: true };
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
      await closeUnlistedNotifications(alerts);
      return 'scheduled';
    },
  };
}
