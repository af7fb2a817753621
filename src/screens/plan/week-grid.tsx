import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanEntry } from '../../domain/plan/plan';
import { listWeekDates } from '../../domain/plan/plan-dates';
import { Deferred } from '../../ui/deferred';
import { SPACING } from '../../ui/theme';
import { EntrySheet } from './entry-sheet';
import { PlanDay } from './plan-day';

/** The number of planned days that fit on a phone without scrolling. */
const VISIBLE_DAY_COUNT = 4;

type WeekGridProps = { startDate: string; weekEntries: PlanEntry[]; onReorder(): void };

export function WeekGrid({ startDate, weekEntries, onReorder }: WeekGridProps) {
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);
  const selectedEntry = weekEntries.find(({ id }) => id === selectedEntryId);

  // Keyed by index, so that another week reuses the views.
  const days = listWeekDates(startDate).map((date, dayIndex) => (
    <PlanDay
      key={dayIndex}
      date={date}
      entries={weekEntries.filter((entry) => entry.date === date)}
      onSelectEntry={setSelectedEntryId}
      onReorder={onReorder}
    />
  ));

  return (
    <View style={styles.grid}>
      {days.slice(0, VISIBLE_DAY_COUNT)}
      <Deferred>{days.slice(VISIBLE_DAY_COUNT)}</Deferred>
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
});
