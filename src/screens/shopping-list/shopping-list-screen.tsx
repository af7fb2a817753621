import Refrigerator from '@lucide/icons/icons/refrigerator';
import Share2 from '@lucide/icons/icons/share-2';
import ShoppingBasket from '@lucide/icons/icons/shopping-basket';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { Screen, SCREEN_PADDING, ScreenScroll } from '../../containers/screen';
import type { ShoppingList } from '../../domain/shopping/shopping-item';
import { useAppNavigation } from '../../navigation/routes';
import { clearCheckedItems, moveCheckedToPantry } from '../../state/shopping/remove-from-list';
import { shareList } from '../../state/shopping/share-list';
import { useApp } from '../../state/use-app';
import { Button, IconButton } from '../../ui/button';
import { RadioChips } from '../../ui/chip-group';
import { EmptyState } from '../../ui/empty-state';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { GroupedList, type Grouping } from './grouped-list';
import { ManualItemInput } from './manual-item-input';

const GROUPING_OPTIONS: { value: Grouping; label: string }[] = [
  { value: 'recipe', label: 'By recipe' },
  { value: 'aisle', label: 'By aisle' },
];

function summarizeList({ items }: ShoppingList) {
  return {
    hasItems: items.length > 0,
    hasCheckedItems: items.some((item) => item.checked),
    hasCheckedIngredients: items.some((item) => item.checked && item.ingredientId !== null),
  };
}

function EmptyList() {
  const navigation = useAppNavigation();
  return (
    <ScreenScroll>
      <EmptyState
        icon={ShoppingBasket}
        title="Your list is empty"
        message="Add a recipe’s ingredients from its page, or type an item above."
      >
        <Button
          variant="primary"
          label="Browse recipes"
          onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
        />
      </EmptyState>
    </ScreenScroll>
  );
}

export function ShoppingListScreen() {
  const app = useApp();
  const { hasItems, hasCheckedItems, hasCheckedIngredients } = useStore(
    app.stores.shoppingList,
    useShallow(summarizeList),
  );
  const [grouping, setGrouping] = useState<Grouping>('recipe');

  return (
    <Screen
      title="List"
      headerActions={
        hasItems && (
          <Row gap="xs">
            <Button
              variant="link"
              label="Clear checked"
              disabled={!hasCheckedItems}
              onPress={() => clearCheckedItems(app)}
            />
            <IconButton icon={Share2} label="Share" onPress={() => void shareList(app)} />
          </Row>
        )
      }
      footer={
        hasCheckedIngredients && (
          <Button
            icon={Refrigerator}
            label="Move checked to pantry"
            onPress={() => moveCheckedToPantry(app)}
            style={LAYOUT_STYLES.fill}
          />
        )
      }
    >
      <Column gap="md" style={styles.controls}>
        <ManualItemInput />
        {hasItems && (
          <RadioChips
            label="Group items"
            hidesLabel
            options={GROUPING_OPTIONS}
            value={grouping}
            onChange={setGrouping}
          />
        )}
      </Column>
      {hasItems ? <GroupedList grouping={grouping} /> : <EmptyList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
});
