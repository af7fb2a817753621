import * as v from 'valibot';

import type { Amount } from './units';

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;

export const servingsSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_SERVINGS),
  v.maxValue(MAX_SERVINGS),
);

export function scaleAmount<Line extends Amount>(
  line: Line,
  servings: number,
  baseServings: number,
): Line {
  return { ...line, qty: (line.qty * servings) / baseServings };
}
