import type { Recipe } from '../../domain/catalog/recipe';
import {
  type CookSession,
  isSessionActive,
  hasCurrentTimer,
} from '../../domain/cooking/cook-session';
import { hasAccess } from '../../domain/entitlement/access';
import type { Tier } from '../../domain/entitlement/entitlement';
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

/** A cook in progress keeps its access, so that a lapse does not end it. */
export function canOpenRecipe(
  app: AppContext,
  tier: Tier,
  recipe: Recipe,
  feature?: 'cook-mode',
): boolean {
  if (hasAccess(tier, feature ?? recipe) || findActiveSession(app, recipe.id)) return true;
  const timers = app.stores.timers.getState().items;
  return feature === undefined && hasCurrentTimer(timers, recipe.id, app.ports.system.getNowMs());
}
