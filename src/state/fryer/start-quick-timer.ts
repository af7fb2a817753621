import { formatDuration } from '../../domain/text/format-duration';
import { getElapsedSec, type Timer, type TimerRequest } from '../../domain/timers/timer';
import type { AppContext } from '../app-context';
import { startTimer } from '../timers/timer-actions';
import { showToast } from '../toast';

const DOUBLE_TAP_INTERVAL_SEC = 1;

function isDuplicateRequest(request: TimerRequest, timer: Timer, nowMs: number): boolean {
  return (
    timer.state === 'running' &&
    timer.name === request.name &&
    timer.durationSec === request.durationSec &&
    getElapsedSec(timer, nowMs) < DOUBLE_TAP_INTERVAL_SEC
  );
}

/** Starts a timer that belongs to no recipe. A double tap starts only one. */
export function startQuickTimer(app: AppContext, request: TimerRequest): void {
  const nowMs = app.ports.system.getNowMs();
  const { items: timers } = app.stores.timers.getState();
  if (timers.some((timer) => isDuplicateRequest(request, timer, nowMs))) return;

  startTimer(app, request);
  // The tray shows only the most urgent timer, which may not be the new one.
  if (timers.length > 0) {
    showToast(app, `Started: ${request.name}, ${formatDuration(request.durationSec)}`);
  }
}
