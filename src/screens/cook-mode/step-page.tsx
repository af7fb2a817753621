import { StyleSheet, useWindowDimensions } from 'react-native';

import { StepTimerControl } from '../../containers/cooking/step-timer-control';
import { TimerStatus } from '../../containers/timers/countdown';
import { formatFryerTemperature } from '../../domain/amounts/temperature';
import type { CookPlan, PlannedStep } from '../../domain/cooking/cook-plan';
import { formatStepNote } from '../../domain/cooking/format-cook-plan';
import type { Timer } from '../../domain/timers/timer';
import { useSettings } from '../../state/settings';
import { Column, LAYOUT_STYLES } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TimerRing } from './timer-ring';

/** Longer text uses a smaller size, so that the timer stays on screen. */
const MAX_TITLE_SIZE_LENGTH = 130;
const MAX_RING_DIAMETER = 240;

type StepPageProps = { plan: CookPlan; planned: PlannedStep; text: string; timer?: Timer };

export function StepPage({ plan, planned, text, timer }: StepPageProps) {
  const { tempFirst } = useSettings();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isTimed = planned.timerSec !== null;
  const temperatureText =
    planned.tempF === null ? null : formatFryerTemperature(planned.tempF, tempFirst);
  const note = formatStepNote(plan, planned, tempFirst) ?? temperatureText;
  const ringDiameter = Math.min(MAX_RING_DIAMETER, height * (isLandscape ? 0.42 : 0.27));

  return (
    <Column gap="lg" style={[styles.page, isLandscape && styles.landscapePage]}>
      <Column gap="md" style={isLandscape && LAYOUT_STYLES.fill}>
        <Text variant={isTimed && text.length > MAX_TITLE_SIZE_LENGTH ? 'headline' : 'title'}>
          {text}
        </Text>
        {note !== null && (
          <Text variant="heading" color="accent">
            {note}
          </Text>
        )}
      </Column>
      {isTimed && (
        <Column gap="sm" style={[styles.timer, !isLandscape && styles.portraitTimer]}>
          {timer ? (
            <TimerRing timer={timer} diameter={ringDiameter} />
          ) : (
            <StepTimerControl plan={plan} planned={planned} />
          )}
          {timer && <TimerStatus timer={timer} variant="bodyStrong" />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  landscapePage: { flexDirection: 'row' },
  timer: { alignItems: 'center' },
  portraitTimer: { flexGrow: 1, justifyContent: 'center' },
});
