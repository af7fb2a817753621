import {
  type Amount,
  GRAMS_BY_UNIT,
  GRAMS_PER_OUNCE,
  PLURALS_BY_COUNT_UNIT,
  type UnitSystem,
} from '../amounts/units';
import type { Ingredient } from '../catalog/ingredient';
import { QTY_EPSILON } from './add-lines';
import { convertByWeight } from './sum-amounts';

/** The units in which stores sell food, most preferred first. '' is a count of whole items. */
const RETAIL_UNITS = [...GRAMS_BY_UNIT.keys(), '', 'head', 'bunch', 'can'];
const WHOLE_PRODUCE_UNITS = ['', 'head'];
const PRODUCE_PART_UNITS = ['slice', 'leaf'];

/** Pieces vary in size, so a weight estimated from them is rounded up to a multiple of this. */
const ESTIMATE_STEP_GRAMS: Record<UnitSystem, number> = { us: 4 * GRAMS_PER_OUNCE, metric: 50 };

function roundUp(value: number, step: number): number {
  return Math.max(1, Math.ceil(value / step - QTY_EPSILON)) * step;
}

function roundUpCount({ qty, unit }: Amount): Amount {
  const isCount = unit === '' || PLURALS_BY_COUNT_UNIT.has(unit);
  return { qty: isCount ? roundUp(qty, 1) : qty, unit };
}

function roundUpWeight(amount: Amount, unitSystem: UnitSystem): Amount {
  const gramsPerUnit = GRAMS_BY_UNIT.get(amount.unit);
  if (gramsPerUnit === undefined) return amount;
  return { qty: roundUp(amount.qty * gramsPerUnit, ESTIMATE_STEP_GRAMS[unitSystem]), unit: 'g' };
}

/** Lemon slices become lemons, and lettuce leaves become heads. */
function convertToWholeProduce(amount: Amount, ingredient: Ingredient): Amount {
  if (ingredient.aisle !== 'produce' || !PRODUCE_PART_UNITS.includes(amount.unit)) return amount;
  for (const unit of WHOLE_PRODUCE_UNITS) {
    const qty = convertByWeight(amount, unit, ingredient);
    if (qty !== null) return { qty, unit };
  }
  return amount;
}

/** Adds every amount that the dictionary can convert to the one with the preferred unit. */
function mergeAmounts(amounts: Amount[], ingredient: Ingredient, unitSystem: UnitSystem): Amount[] {
  const retailAmounts = RETAIL_UNITS.flatMap((unit) =>
    amounts.filter((amount) => amount.unit === unit),
  );
  const preferredAmount = retailAmounts[0] ?? amounts[0];
  if (!preferredAmount) return [];

  const sum = { ...preferredAmount };
  const inconvertibleAmounts: Amount[] = [];
  for (const amount of amounts.filter((other) => other !== preferredAmount)) {
    const qty = convertByWeight(amount, sum.unit, ingredient);
    if (qty === null) inconvertibleAmounts.push(amount);
    else sum.qty += qty;
  }
  const isEstimate = sum.qty !== preferredAmount.qty;
  return [isEstimate ? roundUpWeight(sum, unitSystem) : sum, ...inconvertibleAmounts];
}

/** What to buy to cover `sums`, a result of `sumAmounts`: whole pieces, in one unit if possible. */
export function getPurchaseAmounts(
  sums: readonly Amount[],
  unitSystem: UnitSystem,
  ingredient?: Ingredient,
): Amount[] {
  if (!ingredient) return sums.map(roundUpCount);
  const amounts = sums.map((amount) => convertToWholeProduce(amount, ingredient));
  return mergeAmounts(amounts, ingredient, unitSystem).map(roundUpCount);
}
