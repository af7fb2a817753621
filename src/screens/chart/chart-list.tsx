import { type FlashListRef } from '@shopify/flash-list';
import Flame from '@lucide/icons/icons/flame';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ChartFoodRow } from '../../containers/chart/chart-food-row';
import { SCREEN_PADDING } from '../../containers/screen';
import type { ChartFood } from '../../domain/fryer/chart-food';
import { CHART_GROUP_LABELS } from '../../domain/fryer/chart-labels';
import {
  type ChartListItem,
  EMPTY_CHART_FILTER,
  filterChart,
  listFoodItems,
  listGroupedItems,
} from '../../domain/fryer/chart-list';
import { formatPreheatAdvice } from '../../domain/fryer/format-quick-cook';
import { useChart } from '../../state/catalog/selectors';
import { useChartSearch } from '../../state/fryer/use-chart-search';
import { useSettings } from '../../state/settings';
import { IconText } from '../../ui/icon';
import { ListHeading } from '../../ui/list-heading';
import { SPACING } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { ChartEmptyState } from './chart-empty-state';
import { ChartFilterChips } from './chart-filter-chips';

type ChartListProps = { query: string; onOpenFood(food: ChartFood): void };

/** Search results by relevance, or the whole chart by group when there is no query. */
export function ChartList({ query, onOpenFood }: ChartListProps) {
  const chart = useChart();
  const searchResults = useChartSearch(query);
  const { fryer } = useSettings();
  const [filter, setFilter] = useState(EMPTY_CHART_FILTER);
  const listRef = useRef<FlashListRef<ChartListItem>>(null);

  const items = useMemo(
    () =>
      searchResults === null
        ? listGroupedItems(filterChart(chart, filter))
        : listFoodItems(filterChart(searchResults, filter)),
    [chart, searchResults, filter],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderItem({ item }: { item: ChartListItem }) {
    if (item.type === 'heading') {
      return <ListHeading title={CHART_GROUP_LABELS[item.group]} />;
    }
    return (
      <View style={styles.item}>
        <ChartFoodRow food={item.food} onOpen={onOpenFood} />
      </View>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.item}>
          <ChartFilterChips filter={filter} onChange={setFilter} />
          <IconText icon={Flame} color="muted">
            {formatPreheatAdvice(fryer)}
          </IconText>
        </View>
      }
      ListEmptyComponent={
        <ChartEmptyState
          hasHiddenFoods={(searchResults ?? chart).length > 0}
          onClearFilter={() => setFilter(EMPTY_CHART_FILTER)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
  item: { paddingBottom: SPACING.sm },
});
