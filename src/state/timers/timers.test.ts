import { createTestApp } from '../../../test/support/create-test-app';
import { createFakePorts } from '../../../test/support/fake-ports';
import { formatCountdown } from '../../domain/text/format-duration';
import { createTurnCue } from '../../domain/timers/cues';
import { formatTimerStatus } from '../../domain/timers/format-timer-status';
import { getDueCue, getRemainingSec } from '../../domain/timers/timer';
import {
  acknowledgeCue,
  addMinute,
  pauseTimer,
  restartTimer,
  resumeTimer,
} from '../../domain/timers/transitions';
import { startApp } from '../start-app';
import { cancelTimer, removeTimer, startTimer, updateTimer } from './timer-actions';

const MINUTE_MS = 60_000;
/** Ten minutes before daylight saving time ends in New York. */
const START_MS = Date.parse('2027-11-07T01:50:00-04:00');
const WINGS_REQUEST = {
  name: 'Wings',
  label: 'Air fry',
  durationSec: 22 * 60,
  cues: [createTurnCue({ atSec: 11 * 60, action: 'shake' })],
  endMessage: 'Time is up.',
};

let app;
let stopApp;
let timerId;

function launchApp(ports) {
  app = createTestApp({ ports });
  stopApp = startApp(app);
}

function restartAppAfter(closedMs) {
  stopApp();
  jest.advanceTimersByTime(closedMs);
  launchApp(app.ports);
}

function getTimer() {
  return app.stores.timers.getState().items.find((timer) => timer.id === timerId);
}

function getCountdown() {
  return formatCountdown(getRemainingSec(getTimer(), Date.now()));
}

function listAlertMinutes() {
  return app.ports.alerts.scheduled.map((alert) => (alert.atMs - START_MS) / MINUTE_MS);
}

function advanceMinutes(minutes) {
  jest.advanceTimersByTime(minutes * MINUTE_MS);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  launchApp(createFakePorts());
  timerId = startTimer(app, WINGS_REQUEST);
});

afterEach(() => stopApp());

test('the shake is scheduled once, 11:00 after the start, followed by the end', () => {
  expect(listAlertMinutes()).toEqual([11, 22]);
});

test('the end is stored as a UTC instant, so daylight saving does not move it', () => {
  expect(getTimer().endsAt).toBe('2027-11-07T06:12:00.000Z');
});

test('several timers share one schedule', () => {
  startTimer(app, { ...WINGS_REQUEST, durationSec: 60, cues: [] });

  expect(listAlertMinutes()).toEqual([1, 11, 22]);
});

test('pausing cancels the alerts', () => {
  updateTimer(app, timerId, pauseTimer);

  expect(listAlertMinutes()).toEqual([]);
});

test('resuming moves the alerts by the length of the pause', () => {
  advanceMinutes(2);
  updateTimer(app, timerId, pauseTimer);
  advanceMinutes(5);
  updateTimer(app, timerId, resumeTimer);

  expect(listAlertMinutes()).toEqual([16, 27]);
});

test('+1 min moves the end but not the shake', () => {
  updateTimer(app, timerId, addMinute);

  expect(listAlertMinutes()).toEqual([11, 23]);
});

test('+1 min runs a finished timer for one more minute', () => {
  advanceMinutes(30);
  updateTimer(app, timerId, addMinute);

  expect([getTimer().state, getCountdown(), getDueCue(getTimer())]).toEqual([
    'running',
    '1:00',
    undefined,
  ]);
});

test('a restart returns to the requested duration and schedules the shake again', () => {
  updateTimer(app, timerId, addMinute);
  advanceMinutes(15);
  updateTimer(app, timerId, restartTimer);

  expect(listAlertMinutes()).toEqual([26, 37]);
});

test('undoing a cancellation keeps the original end', () => {
  cancelTimer(app, getTimer());
  jest.advanceTimersByTime(5000);
  app.stores.toast.getState().current.action.onPress();

  expect(getCountdown()).toBe('21:55');
});

test('undoing a cancellation does not give a step a second timer', () => {
  const request = { ...WINGS_REQUEST, recipeId: 'r-101', stepIndex: 3, batchIndex: 0 };
  timerId = startTimer(app, request);
  cancelTimer(app, getTimer());
  startTimer(app, request);

  app.stores.toast.getState().current.action.onPress();

  expect(getTimer()).toBeUndefined();
});

test('a timer paused at 8:00 reopens at 8:00', () => {
  advanceMinutes(14);
  updateTimer(app, timerId, pauseTimer);

  restartAppAfter(90 * MINUTE_MS);

  expect(getCountdown()).toBe('8:00');
});

test('a timer that ended while the app was closed says how long ago', () => {
  restartAppAfter(34 * MINUTE_MS);

  expect(formatTimerStatus(getTimer(), Date.now())).toBe('Air fry · Ended 12 min ago');
});

test('returning to the foreground schedules alerts that the system dropped', async () => {
  await jest.advanceTimersByTimeAsync(0);
  app.ports.alerts.scheduled = [];

  app.ports.system.emitForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(listAlertMinutes()).toEqual([11, 22]);
});

test('the store does not change between deadlines', () => {
  const listener = jest.fn();
  app.stores.timers.subscribe(listener);

  advanceMinutes(10);

  expect(listener).not.toHaveBeenCalled();
});

test('an acknowledged shake rings once and is not due after a restart', () => {
  advanceMinutes(11);
  updateTimer(app, timerId, acknowledgeCue);
  restartAppAfter(1000);
  advanceMinutes(5);

  expect(getDueCue(getTimer())).toBeUndefined();
  expect(app.ports.alarm.play).toHaveBeenCalledTimes(1);
});

test('an ignored alarm stops after one minute', () => {
  advanceMinutes(15);

  expect(app.ports.alarm.play).toHaveBeenCalledTimes(12);
});

test('dismissing a finished timer stops the alarm', () => {
  advanceMinutes(22);
  app.ports.alarm.stop.mockClear();

  removeTimer(app, timerId);

  expect(app.ports.alarm.stop).toHaveBeenCalled();
});

test('setting the clock back keeps the remaining time', () => {
  advanceMinutes(5);

  jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
  jest.advanceTimersByTime(1000);

  expect(getCountdown()).toBe('17:00');
});

test('a clock set back while the app is closed cannot extend a timer beyond its duration', () => {
  stopApp();
  jest.setSystemTime(START_MS - 600 * MINUTE_MS);
  launchApp(app.ports);

  advanceMinutes(22);

  expect(getTimer().state).toBe('done');
});
