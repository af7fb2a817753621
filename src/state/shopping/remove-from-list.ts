import { getItemIngredient } from '../../domain/shopping/list-line';
import { removeItems, restoreItems } from '../../domain/shopping/remove-items';
import type { ShoppingItem } from '../../domain/shopping/shopping-item';
import { formatItemCount } from '../../domain/text/format-text';
import type { AppContext } from '../app-context';
import { getCatalog } from '../catalog/selectors';
import { addToPantry, deleteFromPantry, PANTRY_FULL_MESSAGE } from '../pantry/pantry-actions';
import { showToast, showUndoToast } from '../toast';

/** How long after a meal its purchases are remembered, which bounds the stored list. */
const PURCHASE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

function getRecentEntryIds(app: AppContext): Set<string> {
  const cutoffMs = app.ports.system.getNowMs() - PURCHASE_RETENTION_MS;
  const { entries } = app.stores.plan.getState();
  return new Set(entries.filter(({ date }) => Date.parse(date) >= cutoffMs).map(({ id }) => id));
}

/** Returns a function that restores the items. */
function deleteItems(app: AppContext, items: readonly ShoppingItem[]): () => void {
  const store = app.stores.shoppingList;
  const previousItems = store.getState().items;
  const itemIds = new Set(items.map((item) => item.id));
  store.setState((list) => removeItems(list, itemIds, getRecentEntryIds(app)));
  return () => store.setState((list) => restoreItems(list, itemIds, previousItems));
}

function getCheckedItems(app: AppContext): ShoppingItem[] {
  return app.stores.shoppingList.getState().items.filter((item) => item.checked);
}

/** `name` identifies the line or the group in the toast. */
export function removeFromList(
  app: AppContext,
  items: readonly ShoppingItem[],
  name: string,
): void {
  showUndoToast(app, `Removed ${name}`, deleteItems(app, items));
}

export function clearCheckedItems(app: AppContext): void {
  const items = getCheckedItems(app);
  showUndoToast(app, `Cleared ${formatItemCount(items.length, 'item')}`, deleteItems(app, items));
}

/** Items that are not ingredients, or that do not fit the pantry, stay on the list. */
export function moveCheckedToPantry(app: AppContext): void {
  const { ingredientsById } = getCatalog(app);
  const candidates = getCheckedItems(app).flatMap((item) => {
    const ingredient = getItemIngredient(item, ingredientsById);
    return ingredient ? { item, ingredient } : [];
  });
  if (candidates.length === 0) {
    showToast(app, 'None of the checked items is an ingredient we know');
    return;
  }

  const { added, overflow } = addToPantry(
    app,
    candidates.map(({ ingredient }) => ingredient),
  );
  const movedItems = candidates
    .filter(({ ingredient }) => !overflow.includes(ingredient))
    .map(({ item }) => item);
  if (movedItems.length === 0) {
    showToast(app, PANTRY_FULL_MESSAGE);
    return;
  }

  const restoreList = deleteItems(app, movedItems);
  const summary = `Moved ${formatItemCount(movedItems.length, 'item')} to your pantry`;
  showUndoToast(app, overflow.length > 0 ? `${summary}. ${PANTRY_FULL_MESSAGE}` : summary, () => {
    restoreList();
    deleteFromPantry(
      app,
      added.map((ingredient) => ingredient.id),
    );
  });
}
