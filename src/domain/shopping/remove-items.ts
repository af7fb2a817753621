import { indexById } from '../catalog/catalog';
import type { ShoppingItem, ShoppingList } from './shopping-item';
import { isReservedForAny } from './top-up-meals';

/** A checked item counts as bought, and is kept as a purchase while one of `entryIds` needs it. */
export function removeItems(
  { items, purchasedItems }: ShoppingList,
  itemIds: ReadonlySet<string>,
  entryIds: ReadonlySet<string>,
): ShoppingList {
  const newPurchases = items.filter((item) => item.checked && itemIds.has(item.id));
  return {
    items: items.filter((item) => !itemIds.has(item.id)),
    purchasedItems: [...purchasedItems, ...newPurchases].filter((item) =>
      isReservedForAny(item, entryIds),
    ),
  };
}

/** Puts `itemIds` back at their positions in `previousItems`, and keeps all later changes. */
export function restoreItems(
  { items, purchasedItems }: ShoppingList,
  itemIds: ReadonlySet<string>,
  previousItems: readonly ShoppingItem[],
): ShoppingList {
  const currentById = indexById(items);
  const previousById = indexById(previousItems);
  const earlierItems = previousItems.flatMap((item) =>
    itemIds.has(item.id) ? item : (currentById.get(item.id) ?? []),
  );
  return {
    items: [...earlierItems, ...items.filter((item) => !previousById.has(item.id))],
    purchasedItems: purchasedItems.filter((item) => !itemIds.has(item.id)),
  };
}
