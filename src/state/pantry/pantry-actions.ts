import type { Ingredient } from '../../domain/catalog/ingredient';
import {
  getPantryItemName,
  MAX_PANTRY_ITEMS,
  type PantryAddition,
  type PantryItem,
  partitionPantryAddition,
} from '../../domain/pantry/pantry-item';
import type { AppContext } from '../app-context';
import { getCatalog } from '../catalog/selectors';
import { getTimestamp } from '../get-timestamp';
import { showToast, showUndoToast } from '../toast';

export const PANTRY_FULL_MESSAGE = `Your pantry is full at ${MAX_PANTRY_ITEMS} items. Remove something to add more.`;

export function addToPantry(app: AppContext, ingredients: readonly Ingredient[]): PantryAddition {
  const { items } = app.stores.pantry.getState();
  const addition = partitionPantryAddition(items, ingredients);
  const newItems = addition.added.map((ingredient) => ({
    id: app.ports.system.createId(),
    ingredientId: ingredient.id,
    addedAt: getTimestamp(app),
  }));
  if (newItems.length > 0) app.stores.pantry.setState({ items: [...items, ...newItems] });
  return addition;
}

export function deleteFromPantry(app: AppContext, ingredientIds: readonly string[]): void {
  app.stores.pantry.setState(({ items }) => ({
    items: items.filter((item) => !ingredientIds.includes(item.ingredientId)),
  }));
}

export function addToPantryWithUndo(app: AppContext, ingredient: Ingredient): void {
  const { added, overflow } = addToPantry(app, [ingredient]);
  if (overflow.length > 0) showToast(app, PANTRY_FULL_MESSAGE);
  if (added.length === 0) return;
  showUndoToast(app, `Added ${ingredient.plural} to your pantry`, () =>
    deleteFromPantry(app, [ingredient.id]),
  );
}

function restorePantryItem(app: AppContext, item: PantryItem): void {
  const { items } = app.stores.pantry.getState();
  if (items.some(({ ingredientId }) => ingredientId === item.ingredientId)) return;
  if (items.length >= MAX_PANTRY_ITEMS) showToast(app, PANTRY_FULL_MESSAGE);
  else app.stores.pantry.setState({ items: [...items, item] });
}

export function removePantryItem(app: AppContext, item: PantryItem): void {
  const name = getPantryItemName(item, getCatalog(app).ingredientsById);
  deleteFromPantry(app, [item.ingredientId]);
  showUndoToast(app, `Removed ${name}`, () => restorePantryItem(app, item));
}
