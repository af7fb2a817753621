import type { Recipe } from '../catalog/recipe';
import { addTotals, type Totals } from './day-totals';
import type { Targets } from './plan';
import { getDeviation, meetsTargets } from './targets';

/** The first candidate that brings `dayTotals` to the targets, or else the closest one. */
export function pickRecipe(
  candidates: readonly Recipe[],
  dayTotals: Totals,
  targets: Targets,
): Recipe | undefined {
  let closest = { recipe: candidates[0], deviation: Infinity };
  for (const recipe of candidates) {
    const totals = addTotals(dayTotals, recipe.nutrition);
    if (meetsTargets(totals, targets)) return recipe;
    const deviation = getDeviation(totals, targets);
    if (deviation < closest.deviation) closest = { recipe, deviation };
  }
  return closest.recipe;
}
