import { indexById } from '../catalog/catalog';
import { getLineKey, type RecipeLine } from './recipe-lines';
import type { CreateItemMetadata, ShoppingItem } from './shopping-item';

/** Smaller differences between quantities are floating-point error. */
export const QTY_EPSILON = 1e-9;

export function indexByLineKey(items: readonly ShoppingItem[]): Map<string, ShoppingItem> {
  return new Map(items.map((item) => [getLineKey(item), item]));
}

/** Sums each line into the item with its key, which becomes unchecked, or appends a new item. */
export function addLines(
  items: readonly ShoppingItem[],
  lines: readonly RecipeLine[],
  createMetadata: CreateItemMetadata,
): ShoppingItem[] {
  const itemsById = indexById(items);
  const itemsByKey = indexByLineKey(items);
  for (const line of lines) {
    const existingItem = itemsByKey.get(getLineKey(line));
    const qty = (existingItem?.qty ?? 0) + line.qty;
    const item = existingItem ?? { ...line, ...createMetadata(), reservedQtyByEntryId: {} };
    itemsById.set(item.id, { ...item, qty: qty > 0 ? qty : null, checked: false });
  }
  return [...itemsById.values()];
}

/** Adds only the quantity by which each line exceeds the item with its key. */
export function topUpLines(
  items: readonly ShoppingItem[],
  lines: readonly RecipeLine[],
  createMetadata: CreateItemMetadata,
): ShoppingItem[] {
  const itemsByKey = indexByLineKey(items);
  const shortfalls = lines.flatMap((line) => {
    const item = itemsByKey.get(getLineKey(line));
    if (!item) return line;
    const qty = line.qty - (item.qty ?? 0);
    return qty > QTY_EPSILON ? { ...line, qty } : [];
  });
  return addLines(items, shortfalls, createMetadata);
}

/** The items of `nextItems` that are new or have a different quantity. */
export function getAddedItems(
  previousItems: readonly ShoppingItem[],
  nextItems: readonly ShoppingItem[],
): ShoppingItem[] {
  const previousById = indexById(previousItems);
  return nextItems.filter((item) => previousById.get(item.id)?.qty !== item.qty);
}

/** Undoes an addition, except in items whose quantity has changed again since. */
export function revertAddedItems(
  items: readonly ShoppingItem[],
  addedItems: readonly ShoppingItem[],
  previousItems: readonly ShoppingItem[],
): ShoppingItem[] {
  const addedById = indexById(addedItems);
  const previousById = indexById(previousItems);
  return items.flatMap((item) =>
    addedById.get(item.id)?.qty === item.qty ? (previousById.get(item.id) ?? []) : item,
  );
}
