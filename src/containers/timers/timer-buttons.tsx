import Check from '@lucide/icons/icons/check';
import Pause from '@lucide/icons/icons/pause';
import Play from '@lucide/icons/icons/play';
import Vibrate from '@lucide/icons/icons/vibrate';
import type { ComponentProps } from 'react';

import { formatCuePrompt } from '../../domain/timers/cues';
import { getDueCue, type Timer } from '../../domain/timers/timer';
import {
  acknowledgeCue,
  addMinute,
  pauseTimer,
  resumeTimer,
} from '../../domain/timers/transitions';
import { removeTimer, updateTimer } from '../../state/timers/timer-actions';
import { useApp } from '../../state/use-app';
import { Button, IconButton } from '../../ui/button';

type TimerButtonProps = { timer: Timer } & Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'style'
>;

/** Pauses a running timer, resumes a paused one and dismisses a finished one. */
export function TimerStateButton({ timer, ...props }: TimerButtonProps) {
  const app = useApp();
  const propsByState = {
    running: {
      icon: Pause,
      label: 'Pause timer',
      onPress: () => updateTimer(app, timer.id, pauseTimer),
    },
    paused: {
      icon: Play,
      label: 'Resume timer',
      onPress: () => updateTimer(app, timer.id, resumeTimer),
    },
    done: { icon: Check, label: 'Dismiss timer', onPress: () => removeTimer(app, timer.id) },
  };
  const variant = timer.state === 'done' ? 'primary' : props.variant;
  return <IconButton {...props} {...propsByState[timer.state]} variant={variant} />;
}

export function AddMinuteButton({ timer, ...props }: TimerButtonProps) {
  const app = useApp();
  return <Button {...props} label="+1 min" onPress={() => updateTimer(app, timer.id, addMinute)} />;
}

/** Shows the cue that is due, such as "Shake now". Pressing it acknowledges the cue. */
export function DueCueButton({ timer, ...props }: TimerButtonProps) {
  const app = useApp();
  const cue = getDueCue(timer);
  if (!cue) return null;
  return (
    <Button
      {...props}
      variant="primary"
      icon={Vibrate}
      label={formatCuePrompt(cue)}
      accessibilityHint="Silences the alert"
      onPress={() => updateTimer(app, timer.id, acknowledgeCue)}
    />
  );
}
