import { type FlashListRef } from '@shopify/flash-list';
import Heart from '@lucide/icons/icons/heart';
import SearchX from '@lucide/icons/icons/search-x';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DietConflictNotice } from '../../containers/discovery/diet-conflict-notice';
import { RecipeRow } from '../../containers/recipe-row';
import { SCREEN_PADDING } from '../../containers/screen';
import type { Recipe } from '../../domain/catalog/recipe';
import { formatMealSummary } from '../../domain/plan/day-totals';
import type { PlanSlot } from '../../domain/plan/plan';
import { formatFullDate } from '../../domain/plan/plan-dates';
import { sortPickerRecipes } from '../../domain/plan/sort-picker-recipes';
import { useAppNavigation } from '../../navigation/routes';
import { useDietFilter } from '../../state/discovery/use-recipe-results';
import { useRecipeSearch } from '../../state/discovery/use-recipe-search';
import { addEntry } from '../../state/plan/entry-actions';
import { useSettings } from '../../state/settings';
import { useApp } from '../../state/use-app';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';

export function RecipePicker({ planSlot, onAdded }: { planSlot: PlanSlot; onAdded(): void }) {
  const app = useApp();
  const navigation = useAppNavigation();
  const settings = useSettings();
  const favorites = useStore(app.stores.favorites).items;
  const listRef = useRef<FlashListRef<Recipe>>(null);
  const [query, setQuery] = useState('');

  const favoriteIds = useMemo(() => new Set(favorites.map((item) => item.recipeId)), [favorites]);
  const matches = useRecipeSearch(query);
  const sortedMatches = query.trim() === '' ? sortPickerRecipes(matches, favoriteIds) : matches;
  const { results, dietConflicts } = useDietFilter(sortedMatches);

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToTop();
  }

  function addRecipe({ id }: Recipe) {
    // The second tap of a double tap arrives while the screen is closing.
    if (!navigation.isFocused()) return;
    addEntry(app, { ...planSlot, recipeId: id, servings: settings.householdSize });
    onAdded();
  }

  return (
    <>
      <Column gap="sm" style={styles.header}>
        <Text color="muted">{formatFullDate(planSlot.date)}</Text>
        <SearchField
          label="Search recipes"
          placeholder="Dish or ingredient"
          value={query}
          onChangeText={changeQuery}
        />
        <DietConflictNotice {...dietConflicts} />
      </Column>
      <VirtualList
        ref={listRef}
        data={results}
        keyExtractor={(recipe) => recipe.id}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <RecipeRow
              recipe={item}
              summary={formatMealSummary(item)}
              trailing={favoriteIds.has(item.id) && <Icon icon={Heart} color="accent" isFilled />}
              onPress={() => addRecipe(item)}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No recipes match"
            message="Try another dish or an ingredient."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
  row: { paddingVertical: SPACING.xs },
});
