import Check from '@lucide/icons/icons/check';
import Target from '@lucide/icons/icons/target';
import { StyleSheet } from 'react-native';

import { formatTotals, getTotals } from '../../domain/plan/day-totals';
import type { PlanEntry } from '../../domain/plan/plan';
import { formatDayLabel } from '../../domain/plan/plan-dates';
import { formatTargetGap, hasTargets } from '../../domain/plan/targets';
import { useRecipesById } from '../../state/catalog/selectors';
import { usePlan } from '../../state/plan/use-plan';
import { useToday } from '../../state/plan/use-today';
import { IconText } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';

export function DayHeader({ date, entries }: { date: string; entries: PlanEntry[] }) {
  const today = useToday();
  const { targets } = usePlan();
  const totals = getTotals(entries, useRecipesById());
  const targetGap = formatTargetGap(totals, targets);
  const hasEntries = entries.length > 0;

  return (
    <Column>
      <Row wraps style={styles.titleRow}>
        <Heading variant="bodyStrong">{formatDayLabel(date, today)}</Heading>
        {hasEntries && (
          <Text variant="caption" color="muted">
            {formatTotals(totals)}
          </Text>
        )}
      </Row>
      {hasEntries && hasTargets(targets) && (
        <Row style={styles.statusRow}>
          <IconText icon={targetGap ? Target : Check} color={targetGap ? 'warning' : 'good'}>
            {targetGap ?? 'On target'}
          </IconText>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between', rowGap: 0 },
  statusRow: { justifyContent: 'flex-end' },
});
