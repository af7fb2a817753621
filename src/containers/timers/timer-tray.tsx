import { useIsFocused } from '@react-navigation/native';
import TimerIcon from '@lucide/icons/icons/timer';
import { StyleSheet } from 'react-native';

import { needsAttention, sortByUrgency, type Timer } from '../../domain/timers/timer';
import { setTimerSheetOpen } from '../../state/timers/timer-actions';
import { useTimers } from '../../state/timers/use-timers';
import { useApp } from '../../state/use-app';
import { FryerPanel } from '../../ui/fryer-panel';
import { Icon } from '../../ui/icon';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsKeyboardVisible } from '../../ui/use-is-keyboard-visible';
import { useWindowLayout } from '../../ui/window-layout';
import { AlertPermissionBanner } from './alert-permission-banner';
import { Countdown, TimerStatus } from './countdown';
import { TimerAlert } from './timer-alert';
import { TimerStateButton } from './timer-buttons';

/** The tray does not scroll. The timer sheet shows the same text at the full font scale. */
const TEXT_PROPS = { maxFontSizeMultiplier: 1.4 };

function TrayPanel({ timer, otherCount }: { timer: Timer; otherCount: number }) {
  const app = useApp();
  const { isNarrow } = useWindowLayout();
  return (
    <FryerPanel role="region" aria-label="Timers" gap="sm" style={styles.panel}>
      <Row gap="xs">
        <Touchable
          accessibilityHint="Shows all timers"
          onPress={() => setTimerSheetOpen(app, true)}
          style={styles.summary}
        >
          {!isNarrow && <Icon icon={TimerIcon} color="accent" />}
          <Column style={LAYOUT_STYLES.fill}>
            <Text {...TEXT_PROPS} variant="captionStrong" numberOfLines={2}>
              {timer.name}
            </Text>
            <TimerStatus {...TEXT_PROPS} timer={timer} />
          </Column>
          <Column style={styles.countdown}>
            <Countdown timer={timer} />
            {otherCount > 0 && (
              <Text {...TEXT_PROPS} variant="label" color="muted">{`+${otherCount} more`}</Text>
            )}
          </Column>
        </Touchable>
        <TimerStateButton timer={timer} />
      </Row>
      <TimerAlert timer={timer} />
    </FryerPanel>
  );
}

/** Shows the most urgent timer, and opens the sheet that lists them all. */
export function TimerTray({ omittedTimerId }: { omittedTimerId?: string }) {
  const timers = useTimers();
  // Covered screens stay mounted, and their countdowns would keep ticking.
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (!isFocused || timers.length === 0) return null;
  // On a small phone, the keyboard and the tray together would cover the focused field.
  if (isKeyboardVisible && !timers.some(needsAttention)) return null;

  const [firstTimer, ...otherTimers] = sortByUrgency(timers).filter(
    ({ id }) => id !== omittedTimerId,
  );
  return (
    <Column gap="xs" style={styles.tray}>
      <AlertPermissionBanner />
      {firstTimer && <TrayPanel timer={firstTimer} otherCount={otherTimers.length} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  tray: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  panel: { paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
  countdown: { alignItems: 'flex-end' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: SPACING.xs,
  },
});
