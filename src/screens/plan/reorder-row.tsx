import GripVertical from '@lucide/icons/icons/grip-vertical';
import { StyleSheet, View } from 'react-native';
import type { RenderItemParams } from 'react-native-draggable-flatlist';

import type { PlanEntry, PlanSlot } from '../../domain/plan/plan';
import { formatDayLabel } from '../../domain/plan/plan-dates';
import type { ReorderRow } from '../../domain/plan/reorder-rows';
import { capitalizeText } from '../../domain/text/format-text';
import { useRecipesById } from '../../state/catalog/selectors';
import { useToday } from '../../state/plan/use-today';
import { Icon } from '../../ui/icon';
import { Divider, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { MIN_TOUCH_SIZE, useColors } from '../../ui/theme';
import { EntryCard, MISSING_RECIPE_TITLE } from './entry-card';

function SlotHeading({ date, slot }: PlanSlot) {
  return (
    <Row gap="md" style={styles.heading}>
      <Heading variant="captionStrong" style={LAYOUT_STYLES.shrink}>
        {formatDayLabel(date, useToday())} · {capitalizeText(slot)}
      </Heading>
      <View style={LAYOUT_STYLES.fill}>
        <Divider />
      </View>
    </Row>
  );
}

type DraggableEntryProps = { entry: PlanEntry; isDragging: boolean; onDragStart(): void };

function DraggableEntry({ entry, isDragging, onDragStart }: DraggableEntryProps) {
  const colors = useColors();
  const title = useRecipesById().get(entry.recipeId)?.title ?? MISSING_RECIPE_TITLE;
  // Not a Pressable: a browser delays onPressIn and also fires it for the Enter key.
  const handle = (
    <View
      accessible
      tabIndex={-1}
      role="button"
      aria-label={`Drag ${title}`}
      accessibilityHint="To move it without dragging, open it in the plan and choose Move."
      onStartShouldSetResponder={() => true}
      onResponderGrant={onDragStart}
      style={styles.handle}
    >
      <Icon icon={GripVertical} color="muted" />
    </View>
  );
  return (
    <EntryCard
      entry={entry}
      trailing={handle}
      style={[styles.card, isDragging && { borderColor: colors.accent }]}
    />
  );
}

export function renderReorderRow({ item, drag, isActive }: RenderItemParams<ReorderRow>) {
  if (item.kind === 'heading') return <SlotHeading {...item.slot} />;
  return <DraggableEntry entry={item.entry} isDragging={isActive} onDragStart={drag} />;
}

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TOUCH_SIZE },
  card: { marginVertical: 2 },
  // Without touchAction a browser scrolls the list instead of dragging the row.
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    minHeight: MIN_TOUCH_SIZE,
    touchAction: 'none',
  },
});
