import { formatTimeAgo } from '../../domain/text/format-duration';
import { getEndMs, needsAttention, type Timer } from '../../domain/timers/timer';
import type { Moment } from '../../domain/together/timeline';
import { getCurrentMomentIndex, getOverdueSec } from '../../domain/together/timeline-timer';
import { useClockValue } from '../../state/timers/use-timers';
import type { ActiveRun } from '../../state/together/active-run';
import { FryerPanel } from '../../ui/fryer-panel';
import { Card, Column, Divider } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MomentCountdown } from './moment-countdown';

type InstructionListProps = { moment: Moment; titleVariant: 'headline' | 'bodyStrong' };

function InstructionList({ moment, titleVariant }: InstructionListProps) {
  return moment.instructions.map(({ title, detail, note }, index) => (
    <Column key={index} gap="xs">
      <Text variant={titleVariant}>{title}</Text>
      {detail !== '' && <Text>{detail}</Text>}
      {Boolean(note) && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </Column>
  ));
}

function DueLabel({ timer }: { timer: Timer }) {
  const label = useClockValue((nowMs) => {
    if (!needsAttention(timer)) return 'First';
    const overdueSec =
      timer.state === 'done' ? (nowMs - getEndMs(timer)) / 1000 : getOverdueSec(timer, nowMs);
    return overdueSec < 60 ? 'Now' : `Due ${formatTimeAgo(overdueSec)}`;
  });
  return (
    <Text variant="heading" color="accent">
      {label}
    </Text>
  );
}

function NextMoment({ timeline, timer, isProminent }: ActiveRun & { isProminent: boolean }) {
  const momentIndex = getCurrentMomentIndex(timer) + 1;
  return (
    <Column role="group" aria-label="Next step">
      <Text variant="captionStrong" color="muted">
        {timer.state === 'paused' ? 'Paused' : 'Next'}
      </Text>
      <MomentCountdown
        role="timer"
        timer={timer}
        momentIndex={momentIndex}
        variant={isProminent ? 'figureLarge' : 'figure'}
        maxFontSizeMultiplier={1.3}
      />
      {timeline.moments[momentIndex]?.instructions.map(({ title }, index) => (
        <Text key={index} variant={isProminent ? 'headline' : 'bodyStrong'}>
          {title}
        </Text>
      ))}
    </Column>
  );
}

/** Leads with the step that is due. Between steps it leads with the countdown to the next. */
export function CurrentMoment({ timeline, timer }: ActiveRun) {
  const momentIndex = getCurrentMomentIndex(timer);
  const moment = timeline.moments[momentIndex];
  if (!moment) return null;

  if (momentIndex === 0 || needsAttention(timer)) {
    return (
      <FryerPanel>
        <Column role="group" aria-label="Current step" gap="sm">
          <DueLabel timer={timer} />
          <InstructionList moment={moment} titleVariant="headline" />
        </Column>
        {timer.state !== 'done' && (
          <>
            <Divider />
            <NextMoment timeline={timeline} timer={timer} isProminent={false} />
          </>
        )}
      </FryerPanel>
    );
  }

  // The acknowledged step stays readable, because users silence an alert before they act on it.
  return (
    <>
      <FryerPanel>
        <NextMoment timeline={timeline} timer={timer} isProminent />
      </FryerPanel>
      <Card role="group" aria-label="Previous step" gap="xs">
        <Text variant="captionStrong" color="muted">
          Previous step
        </Text>
        <InstructionList moment={moment} titleVariant="bodyStrong" />
      </Card>
    </>
  );
}
