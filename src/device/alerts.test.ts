import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

import appConfig from '../../app.json';
import { createAlerts } from './alerts';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: jest.fn(),
  openSettings: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW_MS = Date.parse('2027-01-08T18:00:00Z');
let requestsById;

function buildAlert(id, delayMs = 60_000) {
  return { id, atMs: NOW_MS + delayMs, title: 'Wings', body: 'Shake the basket' };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
  Platform.OS = 'android';
  requestsById = new Map();
  canScheduleExactAlarms.mockResolvedValue(true);
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...requestsById.values(),
  ]);
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    requestsById.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    requestsById.delete(id),
  );
});

describe('permission', () => {
  test('is on time with notifications and exact alarms', async () => {
    expect(await createAlerts().getPermission()).toBe('on-time');
  });

  test('is possibly late on Android without exact alarms', async () => {
    canScheduleExactAlarms.mockResolvedValue(false);

    expect(await createAlerts().getPermission()).toBe('possibly-late');
  });

  test('is on time on iOS, where the exact alarm check rejects', async () => {
    Platform.OS = 'ios';
    canScheduleExactAlarms.mockRejectedValue(new Error('Only supported by Android'));

    expect(await createAlerts().getPermission()).toBe('on-time');
  });

  test('is off when the user has disabled the channel', async () => {
    const importance = Notifications.AndroidImportance.NONE;
    Notifications.setNotificationChannelAsync.mockResolvedValue({ importance });

    expect(await createAlerts().getPermission()).toBe('off');
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('denied with canAskAgain %s shows %i prompts', async (canAskAgain, expectedCount) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

    await createAlerts().requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  });

  test.each([
    ['off', 'notifications'],
    ['possibly-late', 'alarms'],
  ])('%s opens the %s settings', async (permission, expectedPage) => {
    await createAlerts().openSettings(permission);

    expect(openSettings).toHaveBeenCalledWith(expectedPage);
  });
});

describe('replaceSchedule', () => {
  test('names the created channel on the trigger', async () => {
    const alerts = createAlerts();
    await alerts.getPermission();

    await alerts.replaceSchedule([buildAlert('a')]);

    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
    expect(requestsById.get('a').trigger.channelId).toBe(channelId);
  });

  test('uses the sound that app.json bundles', async () => {
    const [, { sounds }] = appConfig.expo.plugins.find(([name]) => name === 'expo-notifications');

    await createAlerts().replaceSchedule([buildAlert('a')]);

    expect(sounds).toContain(`./assets/${requestsById.get('a').content.sound}`);
  });

  test('rounds the date up to a whole second', async () => {
    await createAlerts().replaceSchedule([buildAlert('a', 1200)]);

    expect(requestsById.get('a').trigger.date).toBe(NOW_MS + 2000);
  });

  test('schedules only the first 64 future alerts', async () => {
    const alerts = Array.from({ length: 70 }, (_, index) => buildAlert(`${index}`, index * 1000));

    await createAlerts().replaceSchedule(alerts);

    expect([...requestsById.keys()]).toEqual(alerts.slice(1, 65).map(({ id }) => id));
  });

  test('schedules an alert again although the library still lists it', async () => {
    requestsById.set('a', { identifier: 'a' });

    await createAlerts().replaceSchedule([buildAlert('a')]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('keeps only the later of two overlapping updates', async () => {
    const { replaceSchedule } = createAlerts();

    await Promise.all([replaceSchedule([buildAlert('a')]), replaceSchedule([buildAlert('b')])]);

    expect([...requestsById.keys()]).toEqual(['b']);
  });

  test('dismisses only the presented notifications that are no longer listed', async () => {
    const presented = ['a', 'b'].map((identifier) => ({ request: { identifier } }));
    Notifications.getPresentedNotificationsAsync.mockResolvedValue(presented);

    await createAlerts().replaceSchedule([buildAlert('a', -1000)]);

    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['b']]);
  });

  test('recovers after a failed update', async () => {
    const { replaceSchedule } = createAlerts();
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Native failure'));

    expect(await replaceSchedule([buildAlert('a')])).toBe('failed');
    expect(await replaceSchedule([buildAlert('a')])).toBe('scheduled');
  });
});

test('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({});
  const listener = jest.fn();

  createAlerts().subscribeToOpen(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
