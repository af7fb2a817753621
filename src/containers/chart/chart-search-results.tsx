import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ChartFood } from '../../domain/fryer/chart-food';
import { formatPreheatAdvice } from '../../domain/fryer/format-quick-cook';
import { useChartSearch } from '../../state/fryer/use-chart-search';
import { useSettings } from '../../state/settings';
import { Button } from '../../ui/button';
import { useFontScale } from '../../ui/font-scale';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useWindowLayout } from '../../ui/window-layout';
import { ChartFoodRow } from './chart-food-row';
import { ChartFoodSheet } from './chart-food-sheet';

const MIN_TWO_ROW_WINDOW_HEIGHT = 700;
const EXPANDED_ROW_COUNT = 12;

/** A short window or large text gets one row, which keeps the recipes below visible. */
function useCollapsedRowCount(): number {
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  return height / fontScale < MIN_TWO_ROW_WINDOW_HEIGHT ? 1 : 2;
}

/** The chart foods that best match `query`. Renders nothing for an empty query or no match. */
export function ChartSearchResults({ query }: { query: string }) {
  const foods = useChartSearch(query);
  const { fryer } = useSettings();
  const collapsedRowCount = useCollapsedRowCount();
  const { hasLargeText } = useWindowLayout();
  const [selectedFood, setSelectedFood] = useState<ChartFood | null>(null);
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  if (foods === null || foods.length === 0) return null;

  const isExpanded = expandedQuery === query;
  return (
    <Column role="region" aria-label="Cook chart" gap="sm" style={styles.section}>
      <Row wraps={hasLargeText}>
        <Column style={hasLargeText ? LAYOUT_STYLES.shrink : LAYOUT_STYLES.fill}>
          <Heading variant="bodyStrong">Cook chart</Heading>
          <Text variant="caption" color="muted">
            {formatPreheatAdvice(fryer)}
          </Text>
        </Column>
        {foods.length > collapsedRowCount && (
          <Button
            variant="link"
            label={isExpanded ? 'Fewer foods' : 'More foods'}
            onPress={() => setExpandedQuery(isExpanded ? null : query)}
          />
        )}
      </Row>
      {foods.slice(0, isExpanded ? EXPANDED_ROW_COUNT : collapsedRowCount).map((food) => (
        <ChartFoodRow key={food.id} food={food} isCompact onOpen={setSelectedFood} />
      ))}
      {selectedFood && <ChartFoodSheet food={selectedFood} onClose={() => setSelectedFood(null)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: SPACING.sm } });
