import type { Ingredient } from '../catalog/ingredient';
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

function hasSingularName({ qty, unit }: Amount): boolean {
  return unit === '' ? qty > 0 && !isPluralCount(qty) : PART_UNITS.includes(unit);
}

/** `line.name` is used unchanged when the dictionary has no `ingredient` for the line. */
export function formatIngredient(
  line: Amount & { name: string },
  unitSystem: UnitSystem,
  ingredient?: Ingredient,
): IngredientLabel {
  const amountText = formatAmount(line, unitSystem, ingredient);
  const name = (hasSingularName(line) ? ingredient?.name : ingredient?.plural) ?? line.name;
  const separator = amountText === PINCH_LABEL ? ' of ' : ' ';
  return { amountText, name, text: `${amountText}${separator}${name}`.trim() };
}
