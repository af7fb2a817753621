import type { IngredientsById } from '../../domain/catalog/ingredient';
import { AISLE_LABELS } from '../../domain/catalog/labels';
import { groupByAisle } from '../../domain/pantry/group-by-aisle';
import { getPantryItemName, type PantryItem } from '../../domain/pantry/pantry-item';
import { normalizeText } from '../../domain/text/normalize-text';

export type PantryListRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'item'; key: string; item: PantryItem; name: string };

/** A heading for each aisle, followed by its items in alphabetical order. */
export function buildPantryRows(
  items: readonly PantryItem[],
  ingredientsById: IngredientsById,
): PantryListRow[] {
  const entries = items
    .map((item) => {
      const name = getPantryItemName(item, ingredientsById);
      return {
        item,
        name,
        sortKey: normalizeText(name),
        ingredient: ingredientsById.get(item.ingredientId),
      };
    })
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));

  return groupByAisle(entries).flatMap((group): PantryListRow[] => [
    {
      type: 'heading',
      key: group.aisle,
      title: `${AISLE_LABELS[group.aisle]} · ${group.items.length}`,
    },
    ...group.items.map(({ item, name }): PantryListRow => ({
      type: 'item',
      key: item.id,
      item,
      name,
    })),
  ]);
}
