import { useFocusEffect } from '@react-navigation/native';
import Check from '@lucide/icons/icons/check';
import { useCallback } from 'react';

import { Screen, ScreenScroll } from '../../containers/screen';
import { getElapsedSec, getTotalSec, type Timer } from '../../domain/timers/timer';
import { getCurrentMomentIndex } from '../../domain/together/timeline-timer';
import { cancelTimer } from '../../state/timers/timer-actions';
import { useClockValue } from '../../state/timers/use-timers';
import type { ActiveRun } from '../../state/together/active-run';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { IconText } from '../../ui/icon';
import { Card, Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { CurrentMoment } from './current-moment';
import { DishSteps } from './dish-steps';
import { MomentCountdown } from './moment-countdown';
import { MomentRow } from './moment-row';
import { RunControls } from './run-controls';
import { TrackList } from './track-list';

function ProgressCard({ timeline, timer }: ActiveRun) {
  const progressPercent = useClockValue((nowMs) =>
    Math.max(0, Math.round((getElapsedSec(timer, nowMs) / getTotalSec(timer)) * 100)),
  );
  return (
    <Card gap="md">
      <TrackList timeline={timeline} progressPercent={progressPercent} />
    </Card>
  );
}

function MomentStatus({ timer, momentIndex }: { timer: Timer; momentIndex: number }) {
  if (momentIndex === 0) return <Text color="muted">Start</Text>;
  if (momentIndex <= timer.acknowledgedCueCount) {
    return (
      <IconText icon={Check} color="good">
        Done
      </IconText>
    );
  }
  if (momentIndex < getCurrentMomentIndex(timer)) return <Text color="muted">Earlier</Text>;
  return (
    <MomentCountdown timer={timer} momentIndex={momentIndex} prefix="in " variant="bodyStrong" />
  );
}

function MomentList({ timeline, timer }: ActiveRun) {
  return (
    <Card role="list" aria-label="Timeline" gap="md">
      {timeline.moments.map((moment, momentIndex) => (
        <MomentRow
          key={moment.atSec}
          moment={moment}
          time={<MomentStatus timer={timer} momentIndex={momentIndex} />}
          isPast={momentIndex <= timer.acknowledgedCueCount}
        />
      ))}
    </Card>
  );
}

export function RunView({ timeline, timer }: ActiveRun) {
  const app = useApp();
  useFocusEffect(useCallback(() => app.ports.wakeLock.acquire(), [app]));
  const isDone = timer.state === 'done';
  const finishSteps = <DishSteps title="To finish" tracks={timeline.tracks} field="finishTexts" />;

  return (
    <Screen
      title="Cook together"
      hasBackButton
      displayedTimerId={timer.id}
      footer={<RunControls timer={timer} />}
    >
      {/* The key resets the scroll position, so that each new alert is in view. */}
      <ScreenScroll key={`${timer.firedCueCount}:${isDone}`}>
        <CurrentMoment timeline={timeline} timer={timer} />
        {isDone && finishSteps}
        <Column gap="sm">
          <Heading>Timeline</Heading>
          <ProgressCard timeline={timeline} timer={timer} />
          <MomentList timeline={timeline} timer={timer} />
        </Column>
        {!isDone && (
          <>
            <Button label="Stop cooking" onPress={() => cancelTimer(app, timer)} />
            <DishSteps title="Prep" tracks={timeline.tracks} field="prepTexts" />
            {finishSteps}
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
