import { PLURALS_BY_COUNT_UNIT, type Amount } from '../../src/domain/amounts/units';
import type { ReportError, SourceQuantity } from './recipe-source';

/** Recipes are written in US units only, because the app derives the metric amounts. */
const PLURALS_BY_UNIT = new Map([
  ['pinch', 'pinches'],
  ['tsp', 'tsp'],
  ['tbsp', 'tbsp'],
  ['cup', 'cups'],
  ['oz', 'oz'],
  ['lb', 'lb'],
  ...PLURALS_BY_COUNT_UNIT,
]);

const FRACTION_TOLERANCE = 1e-9;
const FRACTIONS = [
  { value: 0, glyph: '' },
  { value: 1 / 8, glyph: '⅛' },
  { value: 1 / 4, glyph: '¼' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 1 / 2, glyph: '½' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 3 / 4, glyph: '¾' },
];

function findFractionGlyph(qty: number): string | undefined {
  return FRACTIONS.find(({ value }) => Math.abs(value - (qty % 1)) < FRACTION_TOLERANCE)?.glyph;
}

export function parseAmount({ qty, unit }: SourceQuantity, reportError: ReportError): Amount | null {
  if (typeof qty === 'string' || qty <= 0 || findFractionGlyph(qty) === undefined) {
    reportError(`quantity "${qty}" is not a whole number or a kitchen fraction such as 1 1/2`);
    return null;
  }
  if (unit === '') return { qty, unit };
  for (const [singular, plural] of PLURALS_BY_UNIT) {
    if (unit === singular || unit === plural) return { qty, unit: singular };
  }
  reportError(`unknown unit "${unit}"; expected one of ${[...PLURALS_BY_UNIT.keys()].join(', ')}`);
  return null;
}

/** Formats an amount from `parseAmount` in the author's own unit, without rounding. */
export function formatSourceAmount({ qty, unit }: Amount): string {
  const wholePart = qty >= 1 ? String(Math.floor(qty)) : '';
  const unitLabel = qty > 1 ? (PLURALS_BY_UNIT.get(unit) ?? unit) : unit;
  return `${wholePart}${findFractionGlyph(qty)} ${unitLabel}`.trim();
}
