import Vibrate from '@lucide/icons/icons/vibrate';
import { MotiView } from 'moti';
import { StyleSheet } from 'react-native';

import { formatCuePrompt } from '../../domain/timers/cues';
import { getDueCue, type Timer } from '../../domain/timers/timer';
import { acknowledgeCue } from '../../domain/timers/transitions';
import { updateTimer } from '../../state/timers/timer-actions';
import { useApp } from '../../state/use-app';
import { Icon } from '../../ui/icon';
import { LAYOUT_STYLES } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useWindowLayout } from '../../ui/window-layout';

/** The large form of a timer's due cue or end message. It stays until the user acknowledges it. */
export function CuePrompt({ timer }: { timer: Timer }) {
  const app = useApp();
  const colors = useColors();
  const { isShort } = useWindowLayout();
  const cue = getDueCue(timer);

  if (timer.state === 'done') {
    return (
      <Text variant="heading" color="accent" style={[styles.margins, LAYOUT_STYLES.centerText]}>
        {timer.endMessage}
      </Text>
    );
  }
  if (!cue) return null;
  return (
    <Touchable
      accessibilityHint="Silences the alert"
      onPress={() => updateTimer(app, timer.id, acknowledgeCue)}
      style={[
        styles.margins,
        styles.button,
        isShort && styles.shortButton,
        { backgroundColor: colors.accent },
      ]}
    >
      <MotiView
        from={{ rotate: '-14deg' }}
        animate={{ rotate: '14deg' }}
        transition={{ type: 'timing', duration: 220, loop: true }}
      >
        <Icon icon={Vibrate} color="onAccent" size={36} />
      </MotiView>
      <Text variant="figure" color="onAccent" style={LAYOUT_STYLES.shrink}>
        {formatCuePrompt(cue)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: SPACING.xl, marginTop: SPACING.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
  },
  shortButton: { paddingVertical: SPACING.xs },
});
