import dayjs from 'dayjs';

import type { Recipe } from '../catalog/recipe';
import type { DeckHistoryEntry } from './deck-history';
import {
  applyRules,
  type ConstraintName,
  type Constraints,
  getConstraintRules,
} from './eligibility';

const SKIP_COOLDOWN_DAYS = 7;

export type SurpriseRuleName = ConstraintName | 'main-course' | 'skip-cooldown';

type SurpriseOptions = Constraints & {
  requiresMainCourse: boolean;
  history: DeckHistoryEntry[];
  previousRecipeId: string | null;
  nowMs: number;
  getRandom(): number;
};

type SurpriseResult =
  { status: 'picked'; recipe: Recipe } | { status: 'none'; blockingRule: SurpriseRuleName };

function getRecentlySkippedIds(history: DeckHistoryEntry[], nowMs: number): Set<string> {
  // Calendar days keep the time of day across a daylight saving change.
  const cutoffMs = dayjs(nowMs).subtract(SKIP_COOLDOWN_DAYS, 'day').valueOf();
  const recentSkips = history.filter(
    ({ action, at }) => action === 'skipped' && Date.parse(at) > cutoffMs,
  );
  return new Set(recentSkips.map((entry) => entry.recipeId));
}

function pickRandomRecipe(recipes: Recipe[], getRandom: () => number): Recipe {
  const index = Math.floor(getRandom() * recipes.length);
  const recipe = recipes[index];
  if (!recipe) throw new RangeError(`Index ${index} is outside ${recipes.length} recipes.`);
  return recipe;
}

/** Picks uniformly among the eligible `recipes`. No rule is relaxed to produce a pick. */
export function pickSurprise(recipes: Recipe[], options: SurpriseOptions): SurpriseResult {
  const { requiresMainCourse, history, previousRecipeId, nowMs, getRandom } = options;
  const skippedIds = getRecentlySkippedIds(history, nowMs);
  const { eligibleRecipes, blockingRule } = applyRules<SurpriseRuleName>(recipes, [
    {
      name: 'main-course',
      isSatisfiedBy: ({ course }) => !requiresMainCourse || course === 'main',
    },
    ...getConstraintRules(options),
    { name: 'skip-cooldown', isSatisfiedBy: ({ id }) => !skippedIds.has(id) },
  ]);
  if (blockingRule !== null) return { status: 'none', blockingRule };

  const otherRecipes = eligibleRecipes.filter(({ id }) => id !== previousRecipeId);
  const candidates = otherRecipes.length > 0 ? otherRecipes : eligibleRecipes;
  return { status: 'picked', recipe: pickRandomRecipe(candidates, getRandom) };
}
