import { getDueCue, type Timer } from '../../domain/timers/timer';
import { Text } from '../../ui/text';
import { DueCueButton } from './timer-buttons';

/** What a timer needs from the user: the due cue, or the end message. */
export function TimerAlert({ timer }: { timer: Timer }) {
  const message = timer.state === 'done' ? timer.endMessage : getDueCue(timer)?.message;
  if (message === undefined) return null;
  return (
    <>
      <Text variant="captionStrong">{message}</Text>
      <DueCueButton timer={timer} />
    </>
  );
}
