import { listAlerts } from '../../domain/timers/alert-schedule';
import type { Unsubscribe } from '../../ports/system';
import type { AppContext } from '../app-context';

const REPEAT_INTERVAL_MS = 5000;
const MAX_RING_DURATION_MS = 60_000;

/** Repeats the in-app alarm until the user acknowledges the alert or one minute has passed. */
export function startAlarmLoop(app: AppContext): Unsubscribe {
  const { alarm, system } = app.ports;
  let interval: ReturnType<typeof setInterval> | undefined;

  function hasRingingAlert(): boolean {
    const nowMs = system.getNowMs();
    return listAlerts(app.stores.timers.getState().items).some(
      ({ atMs }) => atMs <= nowMs && nowMs - atMs < MAX_RING_DURATION_MS,
    );
  }

  function stopAlarm() {
    if (interval === undefined) return;
    clearInterval(interval);
    interval = undefined;
    alarm.stop();
  }

  function repeatAlarm() {
    if (hasRingingAlert()) alarm.play();
    else stopAlarm();
  }

  const unsubscribe = app.stores.timers.subscribe(() => {
    if (!hasRingingAlert()) {
      stopAlarm();
    } else if (interval === undefined) {
      alarm.play();
      interval = setInterval(repeatAlarm, REPEAT_INTERVAL_MS);
    }
  });
  return () => {
    unsubscribe();
    stopAlarm();
  };
}
