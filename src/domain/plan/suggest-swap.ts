import type { Recipe } from '../catalog/recipe';
import { getTotals, scaleTotals } from './day-totals';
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
  // One serving of a double portion has to supply half of what the day lacks.
  const factor = entry.isDoublePortion ? 1 / 2 : 1;
  const recipe = pickRecipe(
    isExhausted ? candidates : untriedCandidates,
    scaleTotals(dayTotals, factor),
    scaleTotals(targets, factor),
  );
  if (!recipe) return null;
  return { recipe, rejectedRecipeIds: [...(isExhausted ? [] : rejectedRecipeIds), entry.recipeId] };
}
