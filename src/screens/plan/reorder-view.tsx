import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import DraggableFlatList, { type DragEndParams } from 'react-native-draggable-flatlist';

import { Screen, SCREEN_PADDING } from '../../containers/screen';
import type { PlanEntry } from '../../domain/plan/plan';
import { getDropPosition, listReorderRows, type ReorderRow } from '../../domain/plan/reorder-rows';
import { moveEntry } from '../../state/plan/entry-actions';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { LAYOUT_STYLES } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { renderReorderRow } from './reorder-row';

/** A drop is saved when its spring settles, so this one is stiffer than the default. */
const DROP_SPRING = { mass: 0.5, stiffness: 800, damping: 40, energyThreshold: 0.001 };

/** Confines the drag gesture to the column of handles, so that the rest of a row scrolls. */
const DRAG_AREA = { right: 0, width: 90 };

const WEB_SCROLL_VIEW_PROPS = {
  // The scroll view's gesture handler would cancel the drag. A browser scrolls without it.
  enabled: false,
  // The library expects row offsets that ignore scrolling. A browser subtracts the scroll offset
  // from them if the scroll view is positioned or transformed.
  style: { position: 'static', transform: 'none' },
} as const;

function useAndroidBack(onBack: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

type ReorderViewProps = { startDate: string; weekEntries: PlanEntry[]; onClose(): void };

/** The week as a single column, because the drag library cannot lay out a grid. */
export function ReorderView({ startDate, weekEntries, onClose }: ReorderViewProps) {
  const app = useApp();
  const rows = listReorderRows(weekEntries, startDate);
  useAndroidBack(onClose);

  function saveDrop({ data, from, to }: DragEndParams<ReorderRow>) {
    const row = data[to];
    const position = getDropPosition(data, to);
    if (from === to || row?.kind !== 'entry' || !position) return;
    moveEntry(app, row.entry.id, position.slot, position.index);
  }

  return (
    <Screen
      title="Reorder"
      headerActions={<Button variant="primary" label="Done" onPress={onClose} />}
    >
      <Text variant="caption" color="muted" style={styles.hint}>
        Drag a dish by its handle to another meal.
      </Text>
      <DraggableFlatList
        {...(Platform.OS === 'web' && WEB_SCROLL_VIEW_PROPS)}
        data={rows}
        keyExtractor={(row) => row.key}
        renderItem={renderReorderRow}
        onDragEnd={saveDrop}
        animationConfig={DROP_SPRING}
        dragHitSlop={DRAG_AREA}
        tabIndex={0}
        // A row is a drop target only once it has been measured.
        initialNumToRender={rows.length}
        containerStyle={LAYOUT_STYLES.fill}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xxl },
});
