import Plus from '@lucide/icons/icons/plus';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { PlanEntry, PlanSlot } from '../../domain/plan/plan';
import { formatSlot } from '../../domain/plan/plan-dates';
import { capitalizeText } from '../../domain/text/format-text';
import { useAppNavigation } from '../../navigation/routes';
import { useHasPlanAccess } from '../../state/plan/use-plan';
import { IconText } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { EntryCard } from './entry-card';

function EmptySlot({ planSlot, isEditable }: { planSlot: PlanSlot; isEditable: boolean }) {
  const navigation = useAppNavigation();
  const colors = useColors();

  if (!isEditable) {
    return (
      <View style={[styles.emptySlot, { borderColor: colors.line }]}>
        <Text variant="caption" color="muted">
          No {planSlot.slot}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Add ${formatSlot(planSlot)}`}
      onPress={() => navigation.navigate('PlanPicker', planSlot)}
      style={[styles.emptySlot, { borderColor: colors.outline }]}
    >
      <IconText icon={Plus} color="muted">
        Add {planSlot.slot}
      </IconText>
    </Touchable>
  );
}

type SlotCellProps = {
  planSlot: PlanSlot;
  entries: PlanEntry[];
  onSelectEntry(entryId: string): void;
  onReorder(): void;
  style: StyleProp<ViewStyle>;
};

export function SlotCell({ planSlot, entries, onSelectEntry, onReorder, style }: SlotCellProps) {
  const isEditable = useHasPlanAccess();
  return (
    <Column gap="xs" role="group" aria-label={capitalizeText(formatSlot(planSlot))} style={style}>
      {entries.length === 0 && <EmptySlot planSlot={planSlot} isEditable={isEditable} />}
      {entries.map((entry) => (
        <Touchable
          key={entry.id}
          onPress={() => onSelectEntry(entry.id)}
          onLongPress={isEditable ? onReorder : undefined}
          style={styles.entry}
        >
          <EntryCard entry={entry} showsSlotName />
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1 },
  emptySlot: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 66,
    padding: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.md,
  },
});
