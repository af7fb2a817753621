import { isSameStep, type Timer, type TimerRequest } from '../../domain/timers/timer';
import { advanceTimer, createTimer, type TimerTransition } from '../../domain/timers/transitions';
import type { AppContext } from '../app-context';
import { showToast, showUndoToast } from '../toast';
import { requestAlertPermission } from './alert-sync';

function addTimer(app: AppContext, timer: Timer): void {
  app.stores.timers.setState(({ items }) => ({ items: [...items, timer] }));
}

/** Returns the id of the new timer. */
export function startTimer(app: AppContext, request: TimerRequest): string {
  const { createId, getNowMs } = app.ports.system;
  const timer = createTimer(request, createId(), getNowMs());
  void requestAlertPermission(app);
  addTimer(app, timer);
  return timer.id;
}

export function updateTimer(app: AppContext, timerId: string, transition: TimerTransition): void {
  const nowMs = app.ports.system.getNowMs();
  app.stores.timers.setState(({ items }) => ({
    items: items.map((timer) =>
      timer.id === timerId ? transition(advanceTimer(timer, nowMs), nowMs) : timer,
    ),
  }));
}

export function removeTimer(app: AppContext, timerId: string): void {
  app.stores.timers.setState(({ items }) => ({
    items: items.filter((timer) => timer.id !== timerId),
  }));
  if (app.stores.timers.getState().items.length === 0) setTimerSheetOpen(app, false);
}

/** A step has one timer, so an undo yields to one that was started after the cancellation. */
function restoreTimer(app: AppContext, timer: Timer): void {
  const hasReplacement = app.stores.timers
    .getState()
    .items.some((other) => isSameStep(other, timer));
  if (hasReplacement) showToast(app, 'That step already has a new timer');
  else addTimer(app, timer);
}

/** Removes `timer` and offers to undo that if it had not finished. */
export function cancelTimer(app: AppContext, timer: Timer): void {
  removeTimer(app, timer.id);
  if (timer.state !== 'done') showUndoToast(app, 'Timer canceled', () => restoreTimer(app, timer));
}

export function setTimerSheetOpen(app: AppContext, isOpen: boolean): void {
  app.stores.timerSheet.setState({ isOpen });
}
