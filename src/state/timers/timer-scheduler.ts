import { getNextDeadlineMs, type Timer } from '../../domain/timers/timer';
import { advanceTimer, shiftTimer } from '../../domain/timers/transitions';
import type { Unsubscribe } from '../../ports/system';
import type { AppContext } from '../app-context';

/** Bounds how long a change of the system clock goes unnoticed. */
const MAX_CHECK_INTERVAL_MS = 1000;

/** Fires cues and ends timers at their deadlines. The store does not change between deadlines. */
export function startTimerScheduler(app: AppContext): Unsubscribe {
  const { timers } = app.stores;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let previousCheck = { nowMs: -Infinity, items: timers.getState().items };

  function compensateClockRollback(timer: Timer, nowMs: number): Timer {
    const offsetMs = nowMs - previousCheck.nowMs;
    const predatesRollback = offsetMs < 0 && previousCheck.items.includes(timer);
    return predatesRollback ? shiftTimer(timer, offsetMs) : timer;
  }

  function checkTimers() {
    clearTimeout(timeout);
    const nowMs = app.ports.system.getNowMs();
    const currentItems = timers.getState().items;
    const items = currentItems.map((timer) =>
      advanceTimer(compensateClockRollback(timer, nowMs), nowMs),
    );
    previousCheck = { nowMs, items };

    const deadlinesMs = items.filter(({ state }) => state === 'running').map(getNextDeadlineMs);
    if (deadlinesMs.length > 0) {
      const delayMs = Math.min(Math.min(...deadlinesMs) - nowMs, MAX_CHECK_INTERVAL_MS);
      timeout = setTimeout(checkTimers, delayMs);
    }
    if (items.some((timer, index) => timer !== currentItems[index])) timers.setState({ items });
  }

  checkTimers();
  const unsubscribeFromStore = timers.subscribe(checkTimers);
  const unsubscribeFromForeground = app.ports.system.subscribeToForeground(checkTimers);
  return () => {
    clearTimeout(timeout);
    unsubscribeFromStore();
    unsubscribeFromForeground();
  };
}
