import { formatAmount } from '../amounts/format-amount';
import { formatIngredient, type IngredientLabel } from '../amounts/format-ingredient';
import type { Amount, UnitSystem } from '../amounts/units';
import type { Ingredient, IngredientsById } from '../catalog/ingredient';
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

/** Such as "4 potatoes" or "1 lb + 2 potatoes". A manual item reads as it was typed. */
export function formatLine(line: ListLine, unitSystem: UnitSystem): IngredientLabel {
  const [{ name, recipeId }] = line.items;
  const ingredient = recipeId === null ? undefined : line.ingredient;
  const amounts = getLineAmounts(line);
  const lastAmount = amounts.at(-1) ?? { qty: 0, unit: '' };
  const label = formatIngredient({ ...lastAmount, name }, unitSystem, ingredient);
  const prefix = amounts
    .slice(0, -1)
    .map((amount) => `${formatAmount(amount, unitSystem, ingredient)} + `)
    .join('');
  return { name: label.name, amountText: prefix + label.amountText, text: prefix + label.text };
}

/** The unchecked part of a line that is partly checked, or null. */
export function getRemainder(line: ListLine): ListLine | null {
  const [first, ...others] = line.items.filter((item) => !item.checked);
  if (!first || !line.items.some((item) => item.checked)) return null;
  return { ...line, items: [first, ...others] };
}
