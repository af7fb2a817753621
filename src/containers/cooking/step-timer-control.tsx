import Play from '@lucide/icons/icons/play';
import { StyleSheet } from 'react-native';

import type { CookPlan, PlannedStep } from '../../domain/cooking/cook-plan';
import { formatTurns } from '../../domain/cooking/format-cook-plan';
import { findStepTimer } from '../../domain/cooking/step-timer';
import { formatCountdown } from '../../domain/text/format-duration';
import { startStepTimer } from '../../state/cooking/cook-plan';
import { useTimers } from '../../state/timers/use-timers';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { FryerPanel } from '../../ui/fryer-panel';
import { LAYOUT_STYLES, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Countdown } from '../timers/countdown';
import { AddMinuteButton, TimerStateButton } from '../timers/timer-buttons';

export function StepTimerControl({
  plan,
  plannedStep,
}: {
  plan: CookPlan;
  plannedStep: PlannedStep;
}) {
  const app = useApp();
  const timer = findStepTimer(useTimers(), plan.recipe.id, plannedStep);
  if (plannedStep.timerSec === null) return null;

  if (timer) {
    return (
      <FryerPanel gap="xs" style={styles.panel}>
        <Countdown timer={timer} style={styles.countdown} />
        <AddMinuteButton timer={timer} variant="plain" />
        <TimerStateButton timer={timer} />
      </FryerPanel>
    );
  }
  return (
    <Row wraps>
      <Button
        icon={Play}
        label={`Start ${formatCountdown(plannedStep.timerSec)}`}
        onPress={() => startStepTimer(app, plan, plannedStep)}
      />
      {plannedStep.turns.length > 0 && (
        <Text variant="caption" color="muted" style={LAYOUT_STYLES.shrink}>
          {formatTurns(plannedStep.turns)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 2,
    paddingRight: SPACING.xs,
  },
  countdown: { flexGrow: 1 },
});
