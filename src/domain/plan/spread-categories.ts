import type { Recipe } from '../catalog/recipe';
import { addTotals } from './day-totals';
import type { OpenDay } from './match-days';
import type { Targets } from './plan';
import { meetsTargets } from './targets';

function isVariedAndOnTarget([lunch, dinner]: [Recipe, Recipe], targets: Targets): boolean {
  const totals = addTotals(lunch.nutrition, dinner.nutrition);
  return lunch.category !== dinner.category && meetsTargets(totals, targets);
}

/** Exchanges dinners between days, so that no day has one category twice where `targets` allow. */
export function spreadCategories(days: readonly OpenDay[], targets: Targets): OpenDay[] {
  const nextDays = days.map((day) => ({ ...day }));
  for (const day of nextDays) {
    for (const otherDay of nextDays) {
      const [lunch, dinner] = day.recipes;
      const [otherLunch, otherDinner] = otherDay.recipes;
      if (!lunch || !dinner || lunch.category !== dinner.category) break;
      if (!otherLunch || !otherDinner) continue;

      const pair: [Recipe, Recipe] = [lunch, otherDinner];
      const otherPair: [Recipe, Recipe] = [otherLunch, dinner];
      if (isVariedAndOnTarget(pair, targets) && isVariedAndOnTarget(otherPair, targets)) {
        day.recipes = pair;
        otherDay.recipes = otherPair;
      }
    }
  }
  return nextDays;
}
