import { convertToGrams } from '../amounts/convert-to-grams';
import { type Amount, GRAMS_BY_UNIT, ML_BY_UNIT } from '../amounts/units';
import type { Ingredient } from '../catalog/ingredient';

/** A sum takes the first of these units that occurs in it. Counts follow. */
const UNIT_PRECEDENCE = ['kg', 'lb', 'oz', 'g', 'l', 'cup', 'ml', 'tbsp', 'tsp', 'pinch'];

function isMeasure(unit: string): boolean {
  return UNIT_PRECEDENCE.includes(unit);
}

function getPrecedence({ unit }: Amount): number {
  return isMeasure(unit) ? UNIT_PRECEDENCE.indexOf(unit) : UNIT_PRECEDENCE.length;
}

/** Returns `amount` in `unit`, or null if `ingredient` has no weight for one of the units. */
export function convertByWeight(
  amount: Amount,
  unit: string,
  ingredient: Ingredient,
): number | null {
  const grams = convertToGrams(amount, ingredient);
  const gramsPerUnit = convertToGrams({ qty: 1, unit }, ingredient);
  return grams === null || gramsPerUnit === null ? null : grams / gramsPerUnit;
}

/** Returns `amount` in `unit`, or null. A count never converts, because pieces vary in size. */
export function convertQty(amount: Amount, unit: string, ingredient?: Ingredient): number | null {
  if (amount.unit === unit) return amount.qty;
  for (const sizesByUnit of [GRAMS_BY_UNIT, ML_BY_UNIT]) {
    const sourceSize = sizesByUnit.get(amount.unit);
    const targetSize = sizesByUnit.get(unit);
    if (sourceSize && targetSize) return (amount.qty * sourceSize) / targetSize;
  }
  if (!ingredient || !isMeasure(amount.unit) || !isMeasure(unit)) return null;
  return convertByWeight(amount, unit, ingredient);
}

/** Returns one exact sum for each set of amounts that convert to one another. */
export function sumAmounts(amounts: readonly Amount[], ingredient?: Ingredient): Amount[] {
  const [first, ...others] = [...amounts].sort(
    (left, right) => getPrecedence(left) - getPrecedence(right),
  );
  if (!first) return [];

  const sum = { ...first };
  const inconvertibleAmounts: Amount[] = [];
  for (const amount of others) {
    const qty = convertQty(amount, sum.unit, ingredient);
    if (qty === null) inconvertibleAmounts.push(amount);
    else sum.qty += qty;
  }
  return [sum, ...sumAmounts(inconvertibleAmounts, ingredient)];
}
