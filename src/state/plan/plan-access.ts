import { hasAccess } from '../../domain/entitlement/access';
import type { PlanEntry } from '../../domain/plan/plan';
import type { AppContext } from '../app-context';
import { getCurrentTier } from '../entitlement/tier';
import { showToast } from '../toast';

/** Returns whether the tier allows planning, and explains a refusal in a toast. */
export function checkPlanAccess(app: AppContext): boolean {
  const isAllowed = hasAccess(getCurrentTier(app), 'planning');
  if (!isAllowed) showToast(app, 'Your plan is read-only without Pro');
  return isAllowed;
}

/** Every change to the entries, including an undo, goes through here. Returns false if refused. */
export function updateEntries(
  app: AppContext,
  getNextEntries: (entries: PlanEntry[]) => PlanEntry[],
): boolean {
  if (!checkPlanAccess(app)) return false;
  app.stores.plan.setState(({ entries }) => ({ entries: getNextEntries(entries) }));
  return true;
}
