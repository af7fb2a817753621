import type { Catalog } from '../catalog/catalog';
import { formatNutrient } from '../catalog/labels';
import type { Nutrition } from '../catalog/nutrition';
import type { Recipe } from '../catalog/recipe';
import { formatMinutes } from '../text/format-duration';
import type { PlanEntry } from './plan';

/** For one person. null means unknown. */
export type Totals = Pick<Nutrition, 'kcal' | 'proteinG'>;

const ZERO_TOTALS: Totals = { kcal: 0, proteinG: 0 };
const UNKNOWN_TOTALS: Totals = { kcal: null, proteinG: null };

/** Rounds to the catalog's one decimal, so that floating-point error cannot miss a target. */
function addValues(first: number | null, second: number | null): number | null {
  return first === null || second === null ? null : Math.round((first + second) * 10) / 10;
}

export function addTotals(first: Totals, second: Totals): Totals {
  return {
    kcal: addValues(first.kcal, second.kcal),
    proteinG: addValues(first.proteinG, second.proteinG),
  };
}

export function scaleTotals({ kcal, proteinG }: Totals, factor: number): Totals {
  return {
    kcal: kcal === null ? null : kcal * factor,
    proteinG: proteinG === null ? null : proteinG * factor,
  };
}

/** One person's portion of each entry, however many people it feeds. */
export function getTotals(
  entries: readonly Pick<PlanEntry, 'recipeId' | 'isDoublePortion'>[],
  recipesById: Catalog['recipesById'],
): Totals {
  return entries
    .map(({ recipeId, isDoublePortion }) => {
      const servingTotals = recipesById.get(recipeId)?.nutrition ?? UNKNOWN_TOTALS;
      return isDoublePortion ? scaleTotals(servingTotals, 2) : servingTotals;
    })
    .reduce(addTotals, ZERO_TOTALS);
}

/** Such as "790 kcal · 63 g protein". An unknown value is a dash. */
export function formatTotals({ kcal, proteinG }: Totals): string {
  const kcalText = kcal === null ? '– kcal' : formatNutrient(kcal, 'kcal');
  return `${kcalText} · ${formatNutrient(proteinG, 'g')} protein`;
}

/** Such as "27 min · 410 kcal · 29 g protein". */
export function formatMealSummary({ totalMin, nutrition }: Recipe): string {
  return `${formatMinutes(totalMin)} · ${formatTotals(nutrition)}`;
}
