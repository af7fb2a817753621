export type Vector = { x: number; y: number };

export const FULL_TURN = 2 * Math.PI;

/** Successive multiples of this angle spread points evenly over a disk. */
export const GOLDEN_ANGLE = 2.4;

export function clampValue(value: number, minimum = 0, maximum = 1): number {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

/** Eases from 0 at `value = start` to 1 at `value = end`. `start` may exceed `end`. */
export function smoothStep(start: number, end: number, value: number): number {
  const fraction = (value - start) / (end - start);
  if (fraction <= 0) return 0;
  return fraction >= 1 ? 1 : fraction * fraction * (3 - 2 * fraction);
}

/** Math.hypot without its overflow guard, which is too slow for per-pixel code. */
export function getLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

export function getFraction(value: number): number {
  return value - Math.floor(value);
}

/** The distance from `value` to the nearest multiple of `spacing`. */
export function getStripeDistance(value: number, spacing: number): number {
  return Math.abs(getFraction(value / spacing + 0.5) - 0.5) * spacing;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The distance to the nearest of `spokeCount` lines that radiate from the origin. */
export function getSpokeDistance({ x, y }: Vector, spokeCount: number): number {
  return getLength(x, y) * getStripeDistance(Math.atan2(y, x), FULL_TURN / spokeCount);
}

/** The offset from the nearest line of a diagonal lattice. */
export function getLatticeDistance(x: number, y: number, spacing: number): number {
  return Math.min(getStripeDistance(x + y, spacing), getStripeDistance(x - y, spacing));
}
