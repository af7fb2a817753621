import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { ListLine } from '../../domain/shopping/list-line';
import type { ShoppingItem, ShoppingList } from '../../domain/shopping/shopping-item';
import { useApp } from '../use-app';

/** `line` with the stored version of each item, which can be newer than the grouping it came from. */
export function useCurrentLine(line: ListLine): ListLine {
  function selectItems({ items }: ShoppingList): ListLine['items'] {
    const findCurrentItem = (item: ShoppingItem) => items.find(({ id }) => id === item.id) ?? item;
    const [firstItem, ...otherItems] = line.items;
    return [findCurrentItem(firstItem), ...otherItems.map(findCurrentItem)];
  }

  const items = useStore(useApp().stores.shoppingList, useShallow(selectItems));
  return { items, ingredient: line.ingredient };
}
