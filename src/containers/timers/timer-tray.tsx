import { useIsFocused } from '@react-navigation/native';
import TimerIcon from 'lucide-react-native/icons/timer';
import { StyleSheet } from 'react-native';

import { sortByUrgency, type Timer } from '../../domain/timers/timer';
import { setTimerSheetOpen } from '../../state/timers/timer-actions';
import { useTimers } from '../../state/timers/use-timers';
import { useApp } from '../../state/use-app';
import { Badge } from '../../ui/badge';
import { FryerPanel } from '../../ui/fryer-panel';
import { Icon } from '../../ui/icon';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { AlertPermissionBanner } from './alert-permission-banner';
import { Countdown, TimerStatus } from './countdown';
import { TimerAlert } from './timer-alert';
import { TimerStateButton } from './timer-buttons';

function TrayPanel({ timer, otherCount }: { timer: Timer; otherCount: number }) {
  const app = useApp();
  return (
    <FryerPanel role="region" aria-label="Timers" gap="sm" style={styles.panel}>
      <Row gap="xs">
        <Touchable
          accessibilityHint="Shows all timers"
          onPress={() => setTimerSheetOpen(app, true)}
          style={styles.summary}
        >
          {otherCount > 0 ? (
            <Badge tone="warning" label={`+${otherCount}`} />
          ) : (
            <Icon icon={TimerIcon} color="accent" />
          )}
          <Column style={LAYOUT_STYLES.fill}>
            <Text variant="captionStrong" numberOfLines={1}>
              {timer.name}
            </Text>
            <TimerStatus timer={timer} />
          </Column>
          <Countdown timer={timer} />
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
  if (!isFocused || timers.length === 0) return null;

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
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: SPACING.xs,
  },
});
