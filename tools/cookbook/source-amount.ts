import { ALL_FRACTIONS, roundToFraction } from '../../src/domain/amounts/fractions';
import { normalizeUnit } from '../../src/domain/amounts/normalize-unit';
import { PLURALS_BY_COUNT_UNIT, type Amount } from '../../src/domain/amounts/units';
import type { ReportError, SourceQuantity } from './recipe-source';

/** Recipes are written in US units only, because the app derives the metric amounts. */
const SOURCE_UNITS = ['pinch', 'tsp', 'tbsp', 'cup', 'oz', 'lb', ...PLURALS_BY_COUNT_UNIT.keys()];
const FRACTION_TOLERANCE = 1e-9;

function isKitchenFraction(qty: number): boolean {
  return qty > 0 && Math.abs(roundToFraction(qty, ALL_FRACTIONS) - qty) < FRACTION_TOLERANCE;
}

export function parseAmount({ qty, unit }: SourceQuantity, reportError: ReportError): Amount | null {
  if (typeof qty === 'string' || !isKitchenFraction(qty)) {
    reportError(`quantity "${qty}" is not a whole number or a kitchen fraction such as 1 1/2`);
    return null;
  }
  const normalizedUnit = normalizeUnit(unit);
  if (unit === '' || SOURCE_UNITS.includes(normalizedUnit)) return { qty, unit: normalizedUnit };
  reportError(`unknown unit "${unit}"; expected one of ${SOURCE_UNITS.join(', ')}`);
  return null;
}
