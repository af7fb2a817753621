import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type PlanEntry, SLOT_NAMES } from '../../domain/plan/plan';
import { getSlotEntries } from '../../domain/plan/plan-entries';
import { useFontScale } from '../../ui/font-scale';
import { Column, LAYOUT_STYLES } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { DayHeader } from './day-header';
import { SlotCell } from './slot-cell';

/** Window widths at a font scale of 1. */
const MIN_WIDTH_FOR_TWO_SLOTS = 350;
const MIN_WIDTH_FOR_TWO_DAYS = 900;

type PlanDayProps = {
  date: string;
  entries: PlanEntry[];
  onSelectEntry(entryId: string): void;
  onReorder(): void;
};

export function PlanDay({ date, entries, onSelectEntry, onReorder }: PlanDayProps) {
  const unscaledWidth = useWindowDimensions().width / useFontScale();
  const hasSlotColumns = unscaledWidth >= MIN_WIDTH_FOR_TWO_SLOTS;
  const hasDayColumns = unscaledWidth >= MIN_WIDTH_FOR_TWO_DAYS;

  return (
    <Column gap="sm" style={hasDayColumns ? styles.halfWidth : styles.fullWidth}>
      <DayHeader date={date} entries={entries} />
      <View style={[styles.slots, hasSlotColumns && styles.slotColumns]}>
        {SLOT_NAMES.map((slot) => (
          <SlotCell
            key={slot}
            planSlot={{ date, slot }}
            entries={getSlotEntries(entries, { date, slot })}
            onSelectEntry={onSelectEntry}
            onReorder={onReorder}
            style={hasSlotColumns && LAYOUT_STYLES.fill}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { width: '48.5%' },
  slots: { gap: SPACING.sm },
  slotColumns: { flexDirection: 'row' },
});
