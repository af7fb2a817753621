import BookOpen from '@lucide/icons/icons/book-open';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import Trash from '@lucide/icons/icons/trash';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Timer } from '../../domain/timers/timer';
import { restartTimer } from '../../domain/timers/transitions';
import { useAppNavigation } from '../../navigation/routes';
import { findActiveSession } from '../../state/cooking/cook-session';
import { cancelTimer, setTimerSheetOpen, updateTimer } from '../../state/timers/timer-actions';
import { useTimers } from '../../state/timers/use-timers';
import { useActiveRun } from '../../state/together/active-run';
import { useApp } from '../../state/use-app';
import { IconButton } from '../../ui/button';
import { FryerPanel } from '../../ui/fryer-panel';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Countdown, TimerStatus } from './countdown';
import { TimerAlert } from './timer-alert';
import { AddMinuteButton, TimerStateButton } from './timer-buttons';

/** Opens the screen that started `timer`, if it has one. */
function OpenSourceButton({ timer }: { timer: Timer }) {
  const app = useApp();
  const navigation = useAppNavigation();
  const isTimeline = useActiveRun()?.timer.id === timer.id;
  const { recipeId } = timer;
  if (recipeId === null && !isTimeline) return null;

  function openSource() {
    setTimerSheetOpen(app, false);
    // `pop` returns to the screen if it is already in the stack, instead of opening a second copy.
    if (recipeId === null) {
      navigation.navigate('Together', undefined, { pop: true });
    } else {
      const routeName = findActiveSession(app, recipeId) ? 'CookMode' : 'Steps';
      navigation.navigate(routeName, { recipeId }, { pop: true });
    }
  }

  const label = isTimeline ? 'Open timeline' : 'Open recipe';
  return <IconButton variant="tonal" icon={BookOpen} label={label} onPress={openSource} />;
}

function TimerCard({ timer }: { timer: Timer }) {
  const app = useApp();
  return (
    <FryerPanel role="group" aria-label={`${timer.name}: ${timer.label}`}>
      <Row wraps style={LAYOUT_STYLES.spaceBetween}>
        <Column style={LAYOUT_STYLES.shrink}>
          <Text variant="bodyStrong">{timer.name}</Text>
          <TimerStatus timer={timer} />
        </Column>
        <Countdown timer={timer} variant="figure" />
      </Row>
      <TimerAlert timer={timer} />
      <Row wraps gap="xs">
        <TimerStateButton timer={timer} variant="tonal" />
        <AddMinuteButton timer={timer} variant="tonal" style={styles.addMinuteButton} />
        <IconButton
          variant="tonal"
          icon={RotateCcw}
          label="Restart timer"
          onPress={() => updateTimer(app, timer.id, restartTimer)}
        />
        {timer.state !== 'done' && (
          <IconButton
            variant="tonal"
            icon={Trash}
            label="Cancel timer"
            onPress={() => cancelTimer(app, timer)}
          />
        )}
        <OpenSourceButton timer={timer} />
      </Row>
    </FryerPanel>
  );
}

export function TimerSheet() {
  const app = useApp();
  const timers = useTimers();
  const { isOpen } = useStore(app.stores.timerSheet);
  if (!isOpen || timers.length === 0) return null;

  return (
    <Sheet title="Timers" onClose={() => setTimerSheetOpen(app, false)}>
      {timers.map((timer) => (
        <TimerCard key={timer.id} timer={timer} />
      ))}
      {app.ports.alerts.requiresOpenApp && (
        <Text variant="caption" color="muted">
          Keep this tab open. A closed tab can’t ring.
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  addMinuteButton: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
