import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenScroll } from '../../containers/screen';
import type { Deck } from '../../state/discovery/use-deck';
import { Column } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { QuickDinners } from './quick-dinners';
import { RecipeDeck } from './recipe-deck';
import { ToolBar, ToolGrid } from './tool-links';

const TWO_COLUMN_MIN_WIDTH = 900;
const COLUMN_MAX_HEIGHT = 640;
const PADDING = { top: SPACING.sm, bottom: SPACING.lg };

function TwoColumnLayout({ deck }: { deck: Deck }) {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  // Keeps the deck's buttons in view when the side column is taller than the window.
  const deckMaxHeight = Math.min(COLUMN_MAX_HEIGHT, viewportHeight - PADDING.top - PADDING.bottom);

  return (
    <ScreenScroll
      contentContainerStyle={[styles.content, styles.columns]}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.deckColumn, { maxHeight: deckMaxHeight }]}>
        <RecipeDeck deck={deck} />
      </View>
      <Column gap="xl" style={styles.sideColumn}>
        <QuickDinners />
        <ToolGrid />
      </Column>
    </ScreenScroll>
  );
}

export function ForYou({ deck }: { deck: Deck }) {
  const { width } = useWindowDimensions();
  if (width >= TWO_COLUMN_MIN_WIDTH) return <TwoColumnLayout deck={deck} />;

  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      <RecipeDeck deck={deck} />
      <ToolBar />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: PADDING.top, paddingBottom: PADDING.bottom },
  columns: { flexDirection: 'row', gap: SPACING.xxl },
  // A dragged card passes over the side column.
  deckColumn: { flex: 5, zIndex: 1 },
  sideColumn: { flex: 6, maxHeight: COLUMN_MAX_HEIGHT },
});
