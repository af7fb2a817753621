import { StyleSheet, View } from 'react-native';

import type { CookPlan, PlannedStep } from '../../domain/cooking/cook-plan';
import { getStepKey } from '../../domain/cooking/cook-session';
import { formatStepNote } from '../../domain/cooking/format-cook-plan';
import { useStepFormatter } from '../../state/cooking/cook-plan';
import { useSettings } from '../../state/settings';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { StepTimerControl } from './step-timer-control';

type StepListProps = { plan: CookPlan; steps: PlannedStep[]; label: string; firstNumber?: number };

export function StepList({ plan, steps, label, firstNumber = 1 }: StepListProps) {
  const colors = useColors();
  const { tempFirst } = useSettings();
  const formatStep = useStepFormatter(plan.recipe);

  return (
    <Column gap="xl" role="list" aria-label={label}>
      {steps.map((plannedStep, index) => {
        const note = formatStepNote(plan, plannedStep, tempFirst);
        return (
          <Row key={getStepKey(plannedStep)} role="listitem" gap="md" style={styles.step}>
            <View style={[styles.number, { backgroundColor: colors.fill }]}>
              <Text variant="captionStrong">{firstNumber + index}</Text>
            </View>
            <Column gap="sm" style={LAYOUT_STYLES.fill}>
              {note !== null && (
                <Text variant="captionStrong" color="accent">
                  {note}
                </Text>
              )}
              <Text>{formatStep(plannedStep)}</Text>
              <StepTimerControl plan={plan} plannedStep={plannedStep} />
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: { minWidth: 27, alignItems: 'center', padding: SPACING.xs, borderRadius: RADIUS.pill },
});
