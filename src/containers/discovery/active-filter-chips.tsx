import X from '@lucide/icons/icons/x';

import { updateFilters, useActiveFilters } from '../../state/discovery/filters';
import { useApp } from '../../state/use-app';
import { Chip } from '../../ui/chip';
import { useColors } from '../../ui/theme';
import { ChipScrollRow } from './chip-scroll-row';

/** One removable chip for each active filter, or nothing. */
export function ActiveFilterChips() {
  const app = useApp();
  const { fill } = useColors();
  const activeFilters = useActiveFilters();
  if (activeFilters.length === 0) return null;

  return (
    <ChipScrollRow role="group" label="Active filters">
      {activeFilters.map(({ label, removal }) => (
        <Chip
          key={label}
          label={label}
          aria-label={`Remove filter ${label}`}
          trailingIcon={X}
          style={{ backgroundColor: fill }}
          onPress={() => updateFilters(app, removal)}
        />
      ))}
    </ChipScrollRow>
  );
}
