import Heart from '@lucide/icons/icons/heart';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DietConflictNotice } from '../../containers/discovery/diet-conflict-notice';
import { NoResults } from '../../containers/discovery/no-results';
import { SCREEN_PADDING, ScreenScroll } from '../../containers/screen';
import type { Recipe } from '../../domain/catalog/recipe';
import type { Collection } from '../../domain/discovery/collections';
import { formatItemCount } from '../../domain/text/format-text';
import { useCollectionRecipes } from '../../state/discovery/use-collection-recipes';
import { useRecipeResults } from '../../state/discovery/use-recipe-results';
import { EmptyState } from '../../ui/empty-state';
import { useFontScale } from '../../ui/font-scale';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { RecipeTile } from './recipe-tile';
import { SurpriseButton } from './surprise-button';

const MAX_COLUMN_WIDTH = 240;
const TILE_MARGIN = SPACING.md / 2;

function useColumnCount(): number {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH.wide);
  return Math.max(1, Math.ceil(gridWidth / (MAX_COLUMN_WIDTH * fontScale)));
}

function renderTile({ item }: { item: Recipe }) {
  return <RecipeTile recipe={item} style={styles.tile} />;
}

export function CollectionGrid({ collection }: { collection: Collection }) {
  const recipes = useCollectionRecipes(collection);
  const { results, dietConflicts } = useRecipeResults(recipes);
  const columnCount = useColumnCount();

  if (collection === 'favorites' && recipes.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState
          icon={Heart}
          title="No favorites yet"
          message="Swipe right in For You, or tap the heart on any recipe, to keep it here."
        />
      </ScreenScroll>
    );
  }

  return (
    <VirtualList
      data={results}
      numColumns={columnCount}
      keyExtractor={(recipe) => recipe.id}
      renderItem={renderTile}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <Row wraps style={LAYOUT_STYLES.spaceBetween}>
            <Heading aria-live="polite">{formatItemCount(results.length, 'recipe')}</Heading>
            <SurpriseButton
              collection={collection}
              variant={results.length > 0 ? 'primary' : 'secondary'}
            />
          </Row>
          <DietConflictNotice {...dietConflicts} />
        </Column>
      }
      ListEmptyComponent={
        <NoResults alternative="another category" hiddenCount={dietConflicts.count} />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING - TILE_MARGIN, paddingBottom: SPACING.lg },
  header: { padding: TILE_MARGIN },
  tile: { margin: TILE_MARGIN },
});
