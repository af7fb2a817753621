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

export function ForYou({ deck }: { deck: Deck }) {
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;

  if (!hasTwoColumns) {
    return (
      <ScreenScroll contentContainerStyle={styles.content}>
        <RecipeDeck deck={deck} />
        <ToolBar />
      </ScreenScroll>
    );
  }

  return (
    <ScreenScroll contentContainerStyle={[styles.content, styles.columns]}>
      <View style={styles.deckColumn}>
        <RecipeDeck deck={deck} />
      </View>
      <Column gap="xl" style={styles.sideColumn}>
        <QuickDinners />
        <ToolGrid />
      </Column>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  columns: { flexDirection: 'row', gap: SPACING.xxl },
  // A dragged card passes over the side column.
  deckColumn: { flex: 5, maxHeight: COLUMN_MAX_HEIGHT, zIndex: 1 },
  sideColumn: { flex: 6, maxHeight: COLUMN_MAX_HEIGHT },
});
