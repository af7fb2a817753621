import { type Aisle, AISLES } from '../catalog/enums';
import type { Ingredient } from '../catalog/ingredient';
import { groupByKey } from '../group-by-key';

/** Groups in store order. An item without a dictionary ingredient goes in "other". */
export function groupByAisle<Item extends { ingredient: Ingredient | undefined }>(
  items: readonly Item[],
): { aisle: Aisle; items: Item[] }[] {
  const itemsByAisle = groupByKey(items, (item) => item.ingredient?.aisle ?? 'other');
  return AISLES.map((aisle) => ({ aisle, items: itemsByAisle.get(aisle) ?? [] })).filter(
    (group) => group.items.length > 0,
  );
}
