import { buildDish, ONE_BASKET } from '../../../test/support/together';
import { DEFAULT_SETTINGS } from '../settings';
import { listAlerts } from '../timers/alert-schedule';
import {
  acknowledgeCue,
  advanceTimer,
  createTimer,
  pauseTimer,
  restartTimer,
} from '../timers/transitions';
import { buildTimeline } from './build-timeline';
import { createTimelineTimerRequest, delayTimeline } from './timeline-timer';

const MINUTE_MS = 60_000;

/** Starts at 0. Fries go in at 3 min, beans at 9 min, and both come out at 19 min. */
function getTimerAt(elapsedMin) {
  const dishes = [buildDish('Fries', { cookMin: 16 }), buildDish('Beans')];
  const { timeline } = buildTimeline(dishes, ONE_BASKET, DEFAULT_SETTINGS);
  return advanceTimer(
    createTimer(createTimelineTimerRequest(timeline), 'id', 0),
    elapsedMin * MINUTE_MS,
  );
}

function listAlertMinutes(timer) {
  return listAlerts([timer]).map(({ atMs }) => atMs / MINUTE_MS);
}

test('each moment after the start is one alert', () => {
  expect(listAlerts([getTimerAt(0)])).toMatchObject([
    { atMs: 3 * MINUTE_MS, title: 'Add food now · Fries and Beans', body: 'Add Fries.' },
    { atMs: 9 * MINUTE_MS, body: 'Add Beans.' },
    { atMs: 19 * MINUTE_MS, body: 'Take out Fries. Take out Beans. Finish and serve.' },
  ]);
});

describe('delayTimeline', () => {
  test('moves every alert still to come by a minute', () => {
    const timer = delayTimeline(acknowledgeCue(getTimerAt(5)), 5 * MINUTE_MS);

    expect(listAlertMinutes(timer)).toEqual([10, 20]);
  });

  test('moves a missed step into the future with its full cook time', () => {
    const timer = delayTimeline(acknowledgeCue(getTimerAt(12.5)), 12.5 * MINUTE_MS);

    expect(listAlertMinutes(timer)).toEqual([13, 23]);
  });

  test('repeats only the end of a finished timer', () => {
    expect(listAlertMinutes(delayTimeline(getTimerAt(25), 25 * MINUTE_MS))).toEqual([26]);
  });

  test('leaves a paused timer paused', () => {
    const timer = delayTimeline(pauseTimer(getTimerAt(2), 2 * MINUTE_MS), 8 * MINUTE_MS);

    expect(timer).toMatchObject({ state: 'paused', remainingSec: 18 * 60 });
  });

  test('does not outlast a restart of the timer', () => {
    const timer = restartTimer(delayTimeline(getTimerAt(0), 0), 0);

    expect(listAlertMinutes(timer)).toEqual([3, 9, 19]);
  });
});
