import { type Filters, MAX_KCAL } from './filters';

export const KCAL_STEP = 50;

export type KcalRange = Filters['kcalRange'];

/** 0 is the lower bound of a range and 1 is the upper bound. */
export type BoundIndex = 0 | 1;

/** The values that a bound may take, which keep it one step away from the other bound. */
export function getBoundLimits([minKcal, maxKcal]: KcalRange, boundIndex: BoundIndex) {
  return boundIndex === 0
    ? { min: 0, max: maxKcal - KCAL_STEP }
    : { min: minKcal + KCAL_STEP, max: MAX_KCAL };
}

/** Moves one bound to the allowed step nearest to `kcal`. */
export function moveBound(range: KcalRange, boundIndex: BoundIndex, kcal: number): KcalRange {
  const { min, max } = getBoundLimits(range, boundIndex);
  const value = Math.min(max, Math.max(min, Math.round(kcal / KCAL_STEP) * KCAL_STEP));
  return boundIndex === 0 ? [value, range[1]] : [range[0], value];
}

export function getNearestBoundIndex([minKcal, maxKcal]: KcalRange, kcal: number): BoundIndex {
  return kcal < (minKcal + maxKcal) / 2 ? 0 : 1;
}
