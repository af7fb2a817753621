import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

import type { ScheduledAlert } from '../domain/timers/alert-schedule';
import type { AlertPermission, AlertsPort } from '../ports/alerts';
import { VIBRATION_PATTERN_MS } from './vibration-pattern';

/** Android freezes a channel's settings on creation, so changing them needs a new id. */
const CHANNEL_ID = 'timers-v1';
/** Listed under the expo-notifications plugin in app.json. */
const SOUND_FILE_NAME = 'timer_alarm.wav';
/** The iOS limit. Later alerts are scheduled as earlier ones fire. */
const MAX_PENDING_COUNT = 64;

async function createChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Cooking timers',
    importance: Notifications.AndroidImportance.HIGH,
    sound: SOUND_FILE_NAME,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
}

async function getPermission(): Promise<AlertPermission> {
  const channel = await createChannel();
  const { status } = await Notifications.getPermissionsAsync();
  const isChannelOff = channel?.importance === Notifications.AndroidImportance.NONE;
  if (status !== 'granted' || isChannelOff) return 'off';
  if (Platform.OS === 'android' && !(await canScheduleExactAlarms())) return 'possibly-late';
  return 'on-time';
}

async function requestPermission(): Promise<AlertPermission> {
  // Android 13 shows its prompt only once a channel exists.
  await createChannel();
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'granted' && canAskAgain) await Notifications.requestPermissionsAsync();
  return getPermission();
}

async function scheduleAlert({ id, atMs, title, body }: ScheduledAlert): Promise<void> {
  // iOS truncates the date to seconds and rejects one that is no longer in the future.
  if (atMs <= Date.now()) return;
  const date = Math.ceil(atMs / 1000) * 1000;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: SOUND_FILE_NAME, interruptionLevel: 'timeSensitive' },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

async function applySchedule(alerts: ScheduledAlert[]): Promise<'scheduled'> {
  const alertIds = new Set(alerts.map((alert) => alert.id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!alertIds.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // The library's list can name alarms that Android has dropped, so every alert is set again.
  const futureAlerts = alerts.filter((alert) => alert.atMs > Date.now());
  for (const alert of futureAlerts.slice(0, MAX_PENDING_COUNT)) await scheduleAlert(alert);

  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (!alertIds.has(request.identifier))
      await Notifications.dismissNotificationAsync(request.identifier);
  }
  return 'scheduled';
}

function subscribeToOpen(listener: () => void) {
  function handleResponse() {
    Notifications.clearLastNotificationResponse();
    listener();
  }
  if (Notifications.getLastNotificationResponse()) handleResponse();
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createAlerts(): AlertsPort {
  // Also presented in the foreground: the channel uses the alarm volume, and media may be muted.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let lastUpdate = Promise.resolve<'scheduled' | 'failed'>('scheduled');
  return {
    requiresOpenApp: false,
    getPermission: () => getPermission().catch(() => 'off'),
    requestPermission: () => requestPermission().catch(() => 'off'),
    openSettings: (permission) => openSettings(permission === 'off' ? 'notifications' : 'alarms'),
    subscribeToOpen,
    replaceSchedule(alerts) {
      // Serialized, so that an earlier update cannot restore an alert that a later one cancels.
      lastUpdate = lastUpdate.then(() => applySchedule(alerts)).catch(() => 'failed');
      return lastUpdate;
    },
  };
}
