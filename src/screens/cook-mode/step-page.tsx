import { StyleSheet, useWindowDimensions } from 'react-native';

import { StepTimerControl } from '../../containers/cooking/step-timer-control';
import { Countdown, TimerStatus } from '../../containers/timers/countdown';
import { formatFryerTemperature } from '../../domain/amounts/temperature';
import type { CookPlan, PlannedStep } from '../../domain/cooking/cook-plan';
import { formatStepNote } from '../../domain/cooking/format-cook-plan';
import type { Timer } from '../../domain/timers/timer';
import { useSettings } from '../../state/settings';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useWindowLayout } from '../../ui/window-layout';
import { TimerRing } from './timer-ring';

/** Longer text uses a smaller size, so that the timer stays on screen. */
const MAX_TITLE_SIZE_LENGTH = 130;
const MIN_RING_WINDOW_HEIGHT = 720;
const MAX_RING_DIAMETER = 320;

type StepPageProps = { plan: CookPlan; plannedStep: PlannedStep; text: string; timer?: Timer };

export function StepPage({ plan, plannedStep, text, timer }: StepPageProps) {
  const { tempFirst } = useSettings();
  const { height } = useWindowDimensions();
  const { isLandscape, isShort, isNarrow } = useWindowLayout();
  const isTimed = plannedStep.timerSec !== null;
  const temperatureText =
    plannedStep.tempF === null ? null : formatFryerTemperature(plannedStep.tempF, tempFirst);
  const note = formatStepNote(plan, plannedStep, tempFirst) ?? temperatureText;
  const ringDiameter = Math.min(MAX_RING_DIAMETER, height * (isLandscape ? 0.36 : 0.27));
  const phoneVariant = isTimed && text.length > MAX_TITLE_SIZE_LENGTH ? 'headline' : 'title';
  // In a small window the text would push the ring off screen, so a plain countdown precedes it.
  const hasLeadingCountdown =
    timer !== undefined && (isNarrow || (!isLandscape && height < MIN_RING_WINDOW_HEIGHT));

  return (
    <Column gap="lg" style={[styles.page, isLandscape && styles.landscapePage]}>
      <Column gap="md" style={isLandscape && LAYOUT_STYLES.fill}>
        {hasLeadingCountdown && (
          <Row wraps gap="md">
            <Countdown timer={timer} variant="figure" />
            <TimerStatus timer={timer} variant="bodyStrong" />
          </Row>
        )}
        {note !== null && (
          <Text variant="heading" color="accent">
            {note}
          </Text>
        )}
        <Text variant={isLandscape && !isShort ? 'display' : phoneVariant}>{text}</Text>
      </Column>
      {isTimed && !hasLeadingCountdown && (
        <Column gap="sm" style={[styles.timer, !isLandscape && styles.portraitTimer]}>
          {timer ? (
            <TimerRing timer={timer} diameter={ringDiameter} />
          ) : (
            <StepTimerControl plan={plan} plannedStep={plannedStep} />
          )}
          {timer && <TimerStatus timer={timer} variant="bodyStrong" />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  landscapePage: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.xxl },
  timer: { alignItems: 'center' },
  portraitTimer: { flexGrow: 1, justifyContent: 'center' },
});
