import { formatCountdown } from '../../domain/text/format-duration';
import { formatTimerStatus } from '../../domain/timers/format-timer-status';
import { getRemainingSec, type Timer } from '../../domain/timers/timer';
import { useClockValue } from '../../state/timers/use-timers';
import { Text, type TextProps } from '../../ui/text';

type TimerTextProps = TextProps & { timer: Timer };

export function Countdown({ timer, ...textProps }: TimerTextProps) {
  const text = useClockValue((nowMs) => formatCountdown(getRemainingSec(timer, nowMs)));
  return (
    <Text role="timer" variant="figureSmall" color="accent" {...textProps}>
      {text}
    </Text>
  );
}

export function TimerStatus({ timer, ...textProps }: TimerTextProps) {
  const text = useClockValue((nowMs) => formatTimerStatus(timer, nowMs));
  return (
    <Text variant="caption" color="muted" {...textProps}>
      {text}
    </Text>
  );
}
