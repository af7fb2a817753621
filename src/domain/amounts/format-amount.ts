import type { Ingredient } from '../catalog/ingredient';
import {
  ALL_FRACTIONS,
  CUP_FRACTIONS,
  formatMixedNumber,
  HALVES,
  QUARTERS,
  roundToFraction,
  TEASPOON_FRACTIONS,
} from './fractions';
import {
  type Amount,
  GRAMS_BY_UNIT,
  GRAMS_PER_OUNCE,
  ML_BY_UNIT,
  ML_PER_TEASPOON,
  OUNCES_PER_POUND,
  PLURALS_BY_COUNT_UNIT,
  TEASPOONS_PER_CUP,
  TEASPOONS_PER_TABLESPOON,
  type UnitSystem,
} from './units';

export const PINCH_LABEL = 'a pinch';

const SPOON_UNITS = ['pinch', 'tsp', 'tbsp'];
/** Midpoint between a pinch (1/16 tsp) and the smallest measuring spoon (1/8 tsp). */
const MAX_PINCH_TEASPOONS = 3 / 32;
/** A larger unit is used only when rounding to it changes the amount by less than this ratio. */
const MAX_ROUNDING_ERROR = 0.04;

function isAccurate(roundedValue: number, exactValue: number): boolean {
  return Math.abs(roundedValue - exactValue) / exactValue < MAX_ROUNDING_ERROR;
}

function formatMetric(value: number, unit: string, thousandUnit: string): string {
  const rounded = value < 10 ? Math.max(1, Math.round(value)) : Math.round(value / 5) * 5;
  const usesThousandUnit = rounded >= 1000 && rounded % 50 === 0;
  return usesThousandUnit ? `${rounded / 1000} ${thousandUnit}` : `${rounded} ${unit}`;
}

function formatWeight(grams: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') return formatMetric(grams, 'g', 'kg');

  const ounces = roundToFraction(grams / GRAMS_PER_OUNCE, QUARTERS);
  const pounds = ounces / OUNCES_PER_POUND;
  if (pounds < 1) return `${formatMixedNumber(ounces)} oz`;
  if (pounds === roundToFraction(pounds, QUARTERS)) return `${formatMixedNumber(pounds)} lb`;
  return `${Math.floor(pounds)} lb ${formatMixedNumber(ounces % OUNCES_PER_POUND)} oz`;
}

function formatSpoons(teaspoons: number): string {
  if (teaspoons < MAX_PINCH_TEASPOONS) return PINCH_LABEL;

  const tablespoons = teaspoons / TEASPOONS_PER_TABLESPOON;
  const roundedTablespoons = roundToFraction(tablespoons, HALVES);
  const fitsTablespoons = roundedTablespoons >= 1 && isAccurate(roundedTablespoons, tablespoons);
  if (fitsTablespoons || tablespoons > 3) return `${formatMixedNumber(roundedTablespoons)} tbsp`;
  return `${formatMixedNumber(roundToFraction(teaspoons, TEASPOON_FRACTIONS))} tsp`;
}

function formatUsVolume(teaspoons: number): string {
  const cups = teaspoons / TEASPOONS_PER_CUP;
  const roundedCups = roundToFraction(cups, cups > 1 ? ALL_FRACTIONS : CUP_FRACTIONS);
  if (cups < 1 && !isAccurate(roundedCups, cups)) return formatSpoons(teaspoons);
  return `${formatMixedNumber(roundedCups)} ${roundedCups > 1 ? 'cups' : 'cup'}`;
}

export function isPluralCount(qty: number): boolean {
  return roundToFraction(qty, QUARTERS) > 1;
}

function formatCount({ qty, unit }: Amount): string {
  const unitLabel = isPluralCount(qty) ? (PLURALS_BY_COUNT_UNIT.get(unit) ?? unit) : unit;
  return `${formatMixedNumber(roundToFraction(qty, QUARTERS))} ${unitLabel}`.trim();
}

/** Converts and rounds an exact amount for display. No other function rounds an amount. */
export function formatAmount(
  amount: Amount,
  unitSystem: UnitSystem,
  ingredient?: Ingredient,
): string {
  const { qty, unit } = amount;
  if (qty <= 0) return '';

  const gramsPerUnit = GRAMS_BY_UNIT.get(unit);
  if (gramsPerUnit) return formatWeight(qty * gramsPerUnit, unitSystem);

  const mlPerUnit = ML_BY_UNIT.get(unit);
  if (!mlPerUnit) return formatCount(amount);

  const teaspoons = (qty * mlPerUnit) / ML_PER_TEASPOON;
  if (unitSystem === 'us') return formatUsVolume(teaspoons);
  if (SPOON_UNITS.includes(unit)) return formatSpoons(teaspoons);
  if (unit === 'cup' && ingredient?.gramsPerCup && !ingredient.isLiquid) {
    return formatWeight(qty * ingredient.gramsPerCup, unitSystem);
  }
  return formatMetric(qty * mlPerUnit, 'ml', 'l');
}
