import type { Recipe } from '../../domain/catalog/recipe';
import { pickSurprise, type SurpriseRuleName } from '../../domain/discovery/pick-surprise';
import type { AppContext } from '../app-context';
import { getCurrentTier } from '../entitlement/tier';
import { showToast } from '../toast';
import { clearFilters } from './filters';

/** Not a store, because the previous pick is neither rendered nor saved. */
const previousRecipeIds = new WeakMap<AppContext, string>();

function formatReason(blockingRule: SurpriseRuleName, requiresMainCourse: boolean): string {
  const noun = requiresMainCourse ? 'main course' : 'recipe here';
  const messages: Record<SurpriseRuleName, string> = {
    'main-course': 'There are no main courses. Choose a category first.',
    restrictions: `No ${noun} fits your diet settings.`,
    filters: `No ${noun} matches your filters.`,
    tier: `Every ${noun} that fits needs Pro.`,
    'skip-cooldown': `In the last 7 days you skipped every ${noun} that fits.`,
  };
  return messages[blockingRule];
}

/** Picks one of `recipes` for the user. Returns null after a toast that says why there is none. */
export function requestSurprise(
  app: AppContext,
  recipes: Recipe[],
  { requiresMainCourse }: { requiresMainCourse: boolean },
): Recipe | null {
  const { stores, ports } = app;
  const result = pickSurprise(recipes, {
    requiresMainCourse,
    tier: getCurrentTier(app),
    restrictions: stores.settings.getState(),
    filters: stores.filters.getState(),
    history: stores.deckHistory.getState().items,
    previousRecipeId: previousRecipeIds.get(app) ?? null,
    nowMs: ports.system.getNowMs(),
    getRandom: ports.system.getRandom,
  });

  if (result.status === 'picked') {
    previousRecipeIds.set(app, result.recipe.id);
    return result.recipe;
  }

  const { blockingRule } = result;
  const clearAction = { label: 'Clear filters', onPress: () => clearFilters(app) };
  const action = blockingRule === 'filters' ? clearAction : undefined;
  showToast(app, formatReason(blockingRule, requiresMainCourse), action);
  return null;
}
