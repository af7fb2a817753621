import { StyleSheet, View } from 'react-native';

import { ChipScrollRow } from '../../containers/discovery/chip-scroll-row';
import { SCREEN_PADDING } from '../../containers/screen';
import { CHART_GROUPS, CHART_STATES } from '../../domain/fryer/chart-food';
import { CHART_GROUP_LABELS, CHART_STATE_LABELS } from '../../domain/fryer/chart-labels';
import type { ChartFilter } from '../../domain/fryer/chart-list';
import { Chip } from '../../ui/chip';

type ChartFilterChipsProps = { filter: ChartFilter; onChange(filter: ChartFilter): void };

export function ChartFilterChips({ filter, onChange }: ChartFilterChipsProps) {
  return (
    <View style={styles.fullWidth}>
      <ChipScrollRow role="radiogroup" label="Fresh, frozen or reheated">
        {[null, ...CHART_STATES].map((state) => (
          <Chip
            key={state ?? 'all'}
            role="radio"
            label={state === null ? 'All' : CHART_STATE_LABELS[state]}
            isSelected={state === filter.state}
            onPress={() => onChange({ ...filter, state })}
          />
        ))}
      </ChipScrollRow>
      <ChipScrollRow role="radiogroup" label="Food group">
        {[null, ...CHART_GROUPS].map((group) => (
          <Chip
            key={group ?? 'all'}
            role="radio"
            label={group === null ? 'Any' : CHART_GROUP_LABELS[group]}
            isSelected={group === filter.group}
            onPress={() => onChange({ ...filter, group })}
          />
        ))}
      </ChipScrollRow>
    </View>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -SCREEN_PADDING } });
