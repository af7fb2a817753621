import { parseDecimal } from '../text/parse-decimal';
import type { ParseResult } from '../text/parse-result';
import type { Targets } from './plan';

const TARGET_RULES = {
  kcal: { min: 300, max: 5000, unit: 'kcal', unitPattern: /(kcal|calories|cal)$/ },
  proteinG: { min: 10, max: 400, unit: 'g', unitPattern: /(grams|g)$/ },
};

/** No target needs three decimals, so "1,200" and "1.200" both mean 1200. */
const THOUSANDS_PATTERN = /^([1-9]\d{0,2})[,.'’](\d{3})$/;

/** Parses a typed target to a whole number. Blank text means no target. */
export function parseTarget(nutrient: keyof Targets, text: string): ParseResult<number | null> {
  const compactText = text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
  if (compactText === '') return { status: 'valid', value: null };

  const { min, max, unit, unitPattern } = TARGET_RULES[nutrient];
  const value = parseDecimal(
    compactText.replace(unitPattern, '').replace(THOUSANDS_PATTERN, '$1$2'),
  );
  if (value === null || value < min || value > max) {
    return {
      status: 'invalid',
      message: `Enter a number from ${min} to ${max} ${unit}, or leave it empty.`,
    };
  }
  return { status: 'valid', value: Math.round(value) };
}
