import { formatNutrient } from '../catalog/labels';
import type { Totals } from './day-totals';
import type { Targets } from './plan';

export const KCAL_TOLERANCE_PERCENT = 10;

export function hasTargets({ kcal, proteinG }: Targets): boolean {
  return kcal !== null || proteinG !== null;
}

/** The inclusive range of daily calories that meets `targets`. */
export function getKcalRange({ kcal }: Targets): { minKcal: number; maxKcal: number } {
  if (kcal === null) return { minKcal: -Infinity, maxKcal: Infinity };
  const toleranceKcal = (kcal * KCAL_TOLERANCE_PERCENT) / 100;
  return { minKcal: kcal - toleranceKcal, maxKcal: kcal + toleranceKcal };
}

function meetsKcalTarget({ kcal }: Totals, targets: Targets): boolean {
  if (targets.kcal === null) return true;
  const { minKcal, maxKcal } = getKcalRange(targets);
  return kcal !== null && kcal >= minKcal && kcal <= maxKcal;
}

export function meetsProteinTarget({ proteinG }: Totals, targets: Targets): boolean {
  return targets.proteinG === null || (proteinG !== null && proteinG >= targets.proteinG);
}

export function meetsTargets(totals: Totals, targets: Targets): boolean {
  return meetsKcalTarget(totals, targets) && meetsProteinTarget(totals, targets);
}

/** The calorie error plus the protein shortfall, as fractions of the targets. Unknown is worst. */
export function getDeviation({ kcal, proteinG }: Totals, targets: Targets): number {
  const kcalError = targets.kcal === null ? 0 : Math.abs((kcal ?? Infinity) / targets.kcal - 1);
  const proteinShortfall =
    targets.proteinG === null ? 0 : Math.max(1 - (proteinG ?? -Infinity) / targets.proteinG, 0);
  return kcalError + proteinShortfall;
}

function formatKcalGap(kcal: number | null, targetKcal: number): string {
  if (kcal === null) return 'Calories unknown';
  const direction = kcal > targetKcal ? 'over' : 'under';
  return `${formatNutrient(Math.abs(kcal - targetKcal), 'kcal')} ${direction}`;
}

function formatProteinGap(proteinG: number | null, targetProteinG: number): string {
  if (proteinG === null) return 'Protein unknown';
  return `${formatNutrient(targetProteinG - proteinG, 'g')} protein short`;
}

/** Such as "180 kcal under · 12 g protein short", or null when `totals` meet the targets. */
export function formatTargetGap(totals: Totals, targets: Targets): string | null {
  const gaps = [];
  if (targets.kcal !== null && !meetsKcalTarget(totals, targets)) {
    gaps.push(formatKcalGap(totals.kcal, targets.kcal));
  }
  if (targets.proteinG !== null && !meetsProteinTarget(totals, targets)) {
    gaps.push(formatProteinGap(totals.proteinG, targets.proteinG));
  }
  return gaps.length > 0 ? gaps.join(' · ') : null;
}
