import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type PlanEntry, SLOT_NAMES } from '../../domain/plan/plan';
import { listWeekDates } from '../../domain/plan/plan-dates';
import { getSlotEntries } from '../../domain/plan/plan-entries';
import { useFontScale } from '../../ui/font-scale';
import { Column, LAYOUT_STYLES } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { DayHeader } from './day-header';
import { EntrySheet } from './entry-sheet';
import { SlotCell } from './slot-cell';

/** Window widths at a font scale of 1. */
const MIN_WIDTH_FOR_TWO_SLOTS = 350;
const MIN_WIDTH_FOR_TWO_DAYS = 900;

type WeekGridProps = { startDate: string; weekEntries: PlanEntry[]; onReorder(): void };

export function WeekGrid({ startDate, weekEntries, onReorder }: WeekGridProps) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const hasSlotColumns = width / fontScale >= MIN_WIDTH_FOR_TWO_SLOTS;
  const hasDayColumns = width / fontScale >= MIN_WIDTH_FOR_TWO_DAYS;
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);
  const selectedEntry = weekEntries.find(({ id }) => id === selectedEntryId);

  return (
    <View style={styles.grid}>
      {listWeekDates(startDate).map((date) => (
        <Column key={date} gap="sm" style={hasDayColumns ? styles.halfWidth : styles.fullWidth}>
          <DayHeader date={date} entries={weekEntries.filter((entry) => entry.date === date)} />
          <View style={[styles.slots, hasSlotColumns && styles.slotColumns]}>
            {SLOT_NAMES.map((slot) => (
              <SlotCell
                key={slot}
                planSlot={{ date, slot }}
                entries={getSlotEntries(weekEntries, { date, slot })}
                onSelectEntry={setSelectedEntryId}
                onReorder={onReorder}
                style={hasSlotColumns && LAYOUT_STYLES.fill}
              />
            ))}
          </View>
        </Column>
      ))}
      {selectedEntry && (
        <EntrySheet
          entry={selectedEntry}
          startDate={startDate}
          onClose={() => setSelectedEntryId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.lg,
  },
  fullWidth: { width: '100%' },
  halfWidth: { width: '48.5%' },
  slots: { gap: SPACING.sm },
  slotColumns: { flexDirection: 'row' },
});
