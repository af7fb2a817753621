import ChefHat from '@lucide/icons/icons/chef-hat';
import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Screen, SCREEN_PADDING } from '../../containers/screen';
import { MAX_PANTRY_ITEMS } from '../../domain/pantry/pantry-item';
import { type PantryStackParams, useAppNavigation } from '../../navigation/routes';
import { useCatalog } from '../../state/catalog/selectors';
import { removePantryItem } from '../../state/pantry/pantry-actions';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { LAYOUT_STYLES } from '../../ui/layout';
import { ListHeading } from '../../ui/list-heading';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { buildPantryRows, type PantryListRow } from './build-pantry-rows';
import { CommonItems } from './common-items';
import { PantryInput } from './pantry-input';
import { PantryRow } from './pantry-row';

export function PantryScreen() {
  const app = useApp();
  const navigation = useAppNavigation<PantryStackParams>();
  const { ingredientsById } = useCatalog();
  const { items } = useStore(app.stores.pantry);
  const rows = useMemo(() => buildPantryRows(items, ingredientsById), [items, ingredientsById]);
  // The common items stay after the first tap, so that several can be picked.
  const [isPickingCommonItems, setIsPickingCommonItems] = useState(false);

  function openMatches() {
    Keyboard.dismiss();
    navigation.navigate('Matches');
  }

  function renderRow({ item: row, index }: { item: PantryListRow; index: number }) {
    if (row.type === 'heading') {
      return <ListHeading title={row.title} />;
    }
    return (
      <PantryRow
        name={row.name}
        isFirst={rows[index - 1]?.type !== 'item'}
        isLast={rows[index + 1]?.type !== 'item'}
        onRemove={() => removePantryItem(app, row.item)}
      />
    );
  }

  return (
    <Screen
      title="Pantry"
      headerActions={
        items.length > 0 && (
          <Text variant="caption" color="muted" style={styles.count}>
            {`${items.length} of ${MAX_PANTRY_ITEMS} items`}
          </Text>
        )
      }
      footer={
        <Button
          variant="primary"
          size="large"
          icon={ChefHat}
          label="Find recipes"
          onPress={openMatches}
          style={LAYOUT_STYLES.fill}
        />
      }
    >
      <View style={styles.input}>
        <PantryInput onSubmit={() => setIsPickingCommonItems(false)} />
      </View>
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          items.length === 0 || isPickingCommonItems ? (
            <CommonItems onToggle={() => setIsPickingCommonItems(true)} />
          ) : null
        }
        ListFooterComponent={
          <Text variant="caption" color="muted" style={styles.note}>
            Salt, pepper, cooking oil and water always count, so you don’t need to add them.
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingRight: SPACING.sm },
  input: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SCREEN_PADDING },
  note: { paddingVertical: SPACING.lg },
});
