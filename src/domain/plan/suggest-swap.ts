import type { Recipe } from '../catalog/recipe';
import { getTotals } from './day-totals';
import { pickRecipe } from './pick-recipe';
import type { PlanEntry } from './plan';
import { type PlannerInput, rankCandidates } from './rank-candidates';

type Swap = { recipe: Recipe; rejectedRecipeIds: string[] };

/** Another recipe of the same course. A rejected recipe returns only after all the others. */
export function suggestSwap(input: PlannerInput, entry: PlanEntry): Swap | null {
  const { weekEntries, recipesById, targets } = input;
  const { rejectedRecipeIds = [] } = entry;
  const candidates = rankCandidates(input, recipesById.get(entry.recipeId)?.course ?? 'main');
  const untriedCandidates = candidates.filter(({ id }) => !rejectedRecipeIds.includes(id));
  const isExhausted = untriedCandidates.length === 0;

  const otherEntries = weekEntries.filter(({ id, date }) => date === entry.date && id !== entry.id);
  const dayTotals = getTotals(otherEntries, recipesById);
  const recipe = pickRecipe(isExhausted ? candidates : untriedCandidates, dayTotals, targets);
  if (!recipe) return null;
  return { recipe, rejectedRecipeIds: [...(isExhausted ? [] : rejectedRecipeIds), entry.recipeId] };
}
