import type { Ingredient } from '../catalog/ingredient';
import { convertToGrams } from './convert-to-grams';
import { formatAmount, isPluralCount, PINCH_LABEL } from './format-amount';
import type { Amount, UnitSystem } from './units';

export type IngredientLabel = {
  /** Such as "2 cups". Empty when no amount is stated. */
  amountText: string;
  /** In the grammatical number that the amount requires. */
  name: string;
  /** Such as "2 cups broccoli". */
  text: string;
};

/** Parts of one item: "8 slices baguette", but "1 can chickpeas". */
const PART_UNITS = ['slice', 'sheet', 'head', 'leaf'];

function hasSingularName(amount: Amount, ingredient: Ingredient): boolean {
  if (amount.qty === 0) return false;
  if (amount.unit === '') return !isPluralCount(amount.qty);
  if (PART_UNITS.includes(amount.unit)) return true;

  // A measured amount is singular up to about one item: "8 oz cabbage", but "8 oz carrots".
  const grams = convertToGrams(amount, ingredient);
  const gramsPerItem = convertToGrams({ qty: 1, unit: '' }, ingredient);
  return grams !== null && gramsPerItem !== null && Math.round(grams / gramsPerItem) <= 1;
}

function getDictionaryName(amount: Amount, ingredient: Ingredient): string {
  return hasSingularName(amount, ingredient) ? ingredient.name : ingredient.plural;
}

/** `line.name` is used unchanged when the dictionary has no `ingredient` for the line. */
export function formatIngredient(
  line: Amount & { name: string },
  unitSystem: UnitSystem,
  ingredient?: Ingredient,
): IngredientLabel {
  const amountText = formatAmount(line, unitSystem, ingredient);
  const name = ingredient ? getDictionaryName(line, ingredient) : line.name;
  const separator = amountText === PINCH_LABEL ? ' of ' : ' ';
  return { amountText, name, text: `${amountText}${separator}${name}`.trim() };
}
