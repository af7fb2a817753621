import { StyleSheet } from 'react-native';

import { getDueCue, type Timer } from '../../domain/timers/timer';
import { useFontScale } from '../../ui/font-scale';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DueCueButton } from './timer-buttons';

/** At a font scale of 1. With less room, the button moves to its own line. */
const MIN_MESSAGE_WIDTH = 150;

/** What a timer needs from the user: the due cue, or the end message. */
export function TimerAlert({ timer }: { timer: Timer }) {
  const fontScale = useFontScale();
  const message = timer.state === 'done' ? timer.endMessage : getDueCue(timer)?.message;
  if (message === undefined) return null;
  return (
    <Row wraps>
      <Text
        variant="captionStrong"
        style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        {message}
      </Text>
      <DueCueButton timer={timer} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, flexShrink: 1 },
  button: { flexGrow: 1 },
});
