import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING } from '../../containers/screen';
import { CHART_GROUPS, CHART_STATES } from '../../domain/fryer/chart-food';
import { CHART_GROUP_LABELS, CHART_STATE_LABELS } from '../../domain/fryer/chart-labels';
import type { ChartFilter } from '../../domain/fryer/chart-list';
import { Chip } from '../../ui/chip';
import { RadioChips } from '../../ui/chip-group';
import { SPACING } from '../../ui/theme';

const STATE_OPTIONS = [
  { value: null, label: 'All' },
  ...CHART_STATES.map((state) => ({ value: state, label: CHART_STATE_LABELS[state] })),
];

type ChartFilterChipsProps = { filter: ChartFilter; onChange(filter: ChartFilter): void };

export function ChartFilterChips({ filter, onChange }: ChartFilterChipsProps) {
  return (
    <>
      <RadioChips
        hidesLabel
        label="Fresh, frozen or reheated"
        options={STATE_OPTIONS}
        value={filter.state}
        onChange={(state) => onChange({ ...filter, state })}
      />
      <ScrollView
        horizontal
        role="group"
        aria-label="Food groups"
        keyboardShouldPersistTaps="handled"
        style={styles.groupScroll}
        contentContainerStyle={styles.groupChips}
      >
        {CHART_GROUPS.map((group) => (
          <Chip
            key={group}
            role="checkbox"
            label={CHART_GROUP_LABELS[group]}
            isSelected={group === filter.group}
            onPress={() => onChange({ ...filter, group: group === filter.group ? null : group })}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  groupScroll: { marginHorizontal: -SCREEN_PADDING },
  groupChips: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xs },
});
