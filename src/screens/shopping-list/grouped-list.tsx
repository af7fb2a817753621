import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SCREEN_PADDING } from '../../containers/screen';
import type { ListLine } from '../../domain/shopping/list-line';
import {
  groupListByAisle,
  groupListByRecipe,
  type ListSection,
} from '../../domain/shopping/list-sections';
import { useCatalog, useRecipesById } from '../../state/catalog/selectors';
import { usePantryIndex } from '../../state/pantry/use-pantry-index';
import { useApp } from '../../state/use-app';
import { VirtualList } from '../../ui/virtual-list';
import { EditLineSheet } from './edit-line-sheet';
import { LineRow } from './line-row';
import { SectionHeader } from './section-header';

export type Grouping = 'recipe' | 'aisle';

type ListRow =
  | { type: 'header'; key: string; section: ListSection }
  | { type: 'line'; key: string; line: ListLine; isLast: boolean };

function buildSectionRows(section: ListSection): ListRow[] {
  const lineRows = section.lines.map((line, index): ListRow => {
    const isLast = index === section.lines.length - 1;
    return { type: 'line', key: line.items[0].id, line, isLast };
  });
  return [{ type: 'header', key: section.key, section }, ...lineRows];
}

export function GroupedList({ grouping }: { grouping: Grouping }) {
  // Each row updates itself, so the list can regroup after a checkbox has responded.
  const items = useDeferredValue(useStore(useApp().stores.shoppingList).items);
  const recipesById = useRecipesById();
  const { ingredientsById } = useCatalog();
  const { matchesById } = usePantryIndex();
  const [editedLine, setEditedLine] = useState<ListLine | null>(null);
  const rows = useMemo(() => {
    const groupList = grouping === 'recipe' ? groupListByRecipe : groupListByAisle;
    return groupList(items, { recipesById, ingredientsById }).flatMap(buildSectionRows);
  }, [items, grouping, recipesById, ingredientsById]);

  function renderRow({ item: row }: { item: ListRow }) {
    if (row.type === 'header') {
      return <SectionHeader section={row.section} isRemovable={grouping === 'recipe'} />;
    }
    const { line, isLast } = row;
    const isInPantry =
      line.ingredient !== undefined && matchesById.get(line.ingredient.id)?.kind === 'stocked';
    return (
      <LineRow
        line={line}
        showsPurchaseAmount={grouping === 'aisle'}
        isLast={isLast}
        isInPantry={isInPantry}
        onEdit={setEditedLine}
      />
    );
  }

  return (
    <>
      <VirtualList
        key={grouping}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        contentContainerStyle={styles.list}
      />
      {editedLine && <EditLineSheet line={editedLine} onClose={() => setEditedLine(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SCREEN_PADDING } });
