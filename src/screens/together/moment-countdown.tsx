import { formatCountdown } from '../../domain/text/format-duration';
import type { Timer } from '../../domain/timers/timer';
import { getSecondsUntilMoment } from '../../domain/together/timeline-timer';
import { useClockValue } from '../../state/timers/use-timers';
import { Text, type TextProps } from '../../ui/text';

type MomentCountdownProps = TextProps & { timer: Timer; momentIndex: number; prefix?: string };

export function MomentCountdown({
  timer,
  momentIndex,
  prefix = '',
  ...textProps
}: MomentCountdownProps) {
  const text = useClockValue((nowMs) => {
    const remainingSec = getSecondsUntilMoment(timer, momentIndex, nowMs);
    return remainingSec > 0 ? prefix + formatCountdown(remainingSec) : 'Now';
  });
  return (
    <Text color="accent" {...textProps}>
      {text}
    </Text>
  );
}
