import { formatAmount } from '../amounts/format-amount';
import { formatIngredient, type IngredientLabel } from '../amounts/format-ingredient';
import type { Amount, UnitSystem } from '../amounts/units';
import type { Ingredient, IngredientsById } from '../catalog/ingredient';
import { getPurchaseAmounts } from './purchase-amounts';
import type { ShoppingItem } from './shopping-item';
import { sumAmounts } from './sum-amounts';

/** One checkbox of the list: a single item, or one ingredient's items across recipes. */
export type ListLine = {
  items: [ShoppingItem, ...ShoppingItem[]];
  ingredient: Ingredient | undefined;
};

export function getItemIngredient(
  { ingredientId }: ShoppingItem,
  ingredientsById: IngredientsById,
): Ingredient | undefined {
  return ingredientId === null ? undefined : ingredientsById.get(ingredientId);
}

export function isLineChecked(line: ListLine): boolean {
  return line.items.every((item) => item.checked);
}

export function getLineAmounts({ items, ingredient }: ListLine): Amount[] {
  const amounts = items.flatMap(({ qty, unit }) => (qty === null ? [] : { qty, unit: unit ?? '' }));
  return sumAmounts(amounts, ingredient);
}

/** A manual item reads as it was typed. */
function formatLabel(line: ListLine, amounts: Amount[], unitSystem: UnitSystem): IngredientLabel {
  const [{ name, recipeId }] = line.items;
  const ingredient = recipeId === null ? undefined : line.ingredient;
  const lastAmount = amounts.at(-1) ?? { qty: 0, unit: '' };
  const label = formatIngredient({ ...lastAmount, name }, unitSystem, ingredient);
  const prefix = amounts
    .slice(0, -1)
    .map((amount) => `${formatAmount(amount, unitSystem, ingredient)} + `)
    .join('');
  return { name: label.name, amountText: prefix + label.amountText, text: prefix + label.text };
}

/** The exact amount, such as "¾ avocado". */
export function formatLine(line: ListLine, unitSystem: UnitSystem): IngredientLabel {
  return formatLabel(line, getLineAmounts(line), unitSystem);
}

/** The amount to buy, such as "1 avocado". */
export function formatPurchaseLine(line: ListLine, unitSystem: UnitSystem): IngredientLabel {
  const amounts = getPurchaseAmounts(getLineAmounts(line), unitSystem, line.ingredient);
  return formatLabel(line, amounts, unitSystem);
}

/** The unchecked part of a line that is partly checked, or null. */
export function getRemainder(line: ListLine): ListLine | null {
  const [first, ...others] = line.items.filter((item) => !item.checked);
  if (!first || !line.items.some((item) => item.checked)) return null;
  return { ...line, items: [first, ...others] };
}
