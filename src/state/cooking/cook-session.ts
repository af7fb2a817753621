import {
  type CookSession,
  isSessionActive,
  isTimerCurrent,
} from '../../domain/cooking/cook-session';
import type { AppContext } from '../app-context';

export function listActiveSessions({ stores, ports }: AppContext): CookSession[] {
  const timers = stores.timers.getState().items;
  const nowMs = ports.system.getNowMs();
  return stores.cookSessions
    .getState()
    .items.filter((session) => isSessionActive(session, timers, nowMs));
}

export function findActiveSession(app: AppContext, recipeId: string): CookSession | undefined {
  return listActiveSessions(app).find((session) => session.recipeId === recipeId);
}

/** The session that was on screen when the app last stopped. */
export function findInterruptedSession(app: AppContext): CookSession | undefined {
  return listActiveSessions(app).find((session) => session.isOpen);
}

export function isCookInProgress(app: AppContext, recipeId: string): boolean {
  const nowMs = app.ports.system.getNowMs();
  const hasTimer = app.stores.timers
    .getState()
    .items.some((timer) => timer.recipeId === recipeId && isTimerCurrent(timer, nowMs));
  return hasTimer || findActiveSession(app, recipeId) !== undefined;
}
