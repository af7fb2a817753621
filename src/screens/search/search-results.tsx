import { type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ChartSearchResults } from '../../containers/chart/chart-search-results';
import { DietConflictNotice } from '../../containers/discovery/diet-conflict-notice';
import { NoResults } from '../../containers/discovery/no-results';
import { RecipeRow } from '../../containers/recipe-row';
import { SCREEN_PADDING } from '../../containers/screen';
import { formatNutrient, formatRecipeSummary } from '../../domain/catalog/labels';
import type { Recipe } from '../../domain/catalog/recipe';
import type { Filters } from '../../domain/discovery/filters';
import { type SortOrder, sortRecipes } from '../../domain/discovery/sort-recipes';
import { formatItemCount } from '../../domain/text/format-text';
import { useAppNavigation } from '../../navigation/routes';
import type { DietConflicts } from '../../state/discovery/use-recipe-results';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { LiveText } from '../../ui/live-text';
import { SPACING } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { SortButton } from './sort-button';

type SearchResultsProps = {
  query: string;
  filters: Filters;
  /** By relevance. */
  recipes: Recipe[];
  dietConflicts: DietConflicts;
  onClearQuery(): void;
};

function formatSummaryWithProtein(recipe: Recipe): string {
  return `${formatRecipeSummary(recipe)} · ${formatNutrient(recipe.nutrition.proteinG, 'g')} protein`;
}

export function SearchResults({
  query,
  filters,
  recipes,
  dietConflicts,
  onClearQuery,
}: SearchResultsProps) {
  const navigation = useAppNavigation();
  const [sortOrder, setSortOrder] = useState<SortOrder>('relevance');
  const sortedRecipes = useMemo(() => sortRecipes(recipes, sortOrder), [recipes, sortOrder]);
  const showsProtein = sortOrder === 'protein' || filters.minProteinG !== null;
  const listRef = useRef<FlashListRef<Recipe>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters, sortOrder]);

  const renderRow = useCallback(
    ({ item: recipe }: { item: Recipe }) => (
      <View style={styles.row}>
        <RecipeRow
          recipe={recipe}
          summary={showsProtein ? formatSummaryWithProtein(recipe) : undefined}
          onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
        />
      </View>
    ),
    [navigation, showsProtein],
  );

  return (
    <VirtualList
      ref={listRef}
      data={sortedRecipes}
      keyExtractor={(recipe) => recipe.id}
      renderItem={renderRow}
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="xs" style={styles.header}>
          <ChartSearchResults query={query} />
          <Row wraps style={LAYOUT_STYLES.spaceBetween}>
            <LiveText variant="captionStrong" color="muted">
              {formatItemCount(recipes.length, 'recipe')}
            </LiveText>
            <SortButton value={sortOrder} onChange={setSortOrder} />
          </Row>
          <DietConflictNotice {...dietConflicts} />
        </Column>
      }
      ListEmptyComponent={
        <NoResults
          alternative="other words"
          hiddenCount={dietConflicts.count}
          onClearQuery={onClearQuery}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
  header: { paddingBottom: SPACING.sm },
  row: { paddingBottom: SPACING.sm },
});
