import Check from '@lucide/icons/icons/check';

import { TimerStateButton } from '../../containers/timers/timer-buttons';
import { getDueCue, type Timer } from '../../domain/timers/timer';
import { acknowledgeCue } from '../../domain/timers/transitions';
import { delayTimeline, getDelayMin } from '../../domain/together/timeline-timer';
import { removeTimer, updateTimer } from '../../state/timers/timer-actions';
import { useClockValue } from '../../state/timers/use-timers';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';

function RunningLateButton({ timer }: { timer: Timer }) {
  const app = useApp();
  const delayMin = useClockValue((nowMs) => getDelayMin(timer, nowMs));
  return (
    <Button
      size="large"
      label={`Running late · +${delayMin} min`}
      accessibilityHint="Moves every step that is not done yet"
      onPress={() => updateTimer(app, timer.id, delayTimeline)}
      style={LAYOUT_STYLES.fill}
    />
  );
}

export function RunControls({ timer }: { timer: Timer }) {
  const app = useApp();
  return (
    <Column gap="sm" style={LAYOUT_STYLES.fill}>
      {getDueCue(timer) && (
        <Button
          variant="primary"
          size="large"
          icon={Check}
          label="Done"
          onPress={() => updateTimer(app, timer.id, acknowledgeCue)}
        />
      )}
      {timer.state === 'done' && (
        <Button
          variant="primary"
          size="large"
          icon={Check}
          label="Finish"
          onPress={() => removeTimer(app, timer.id)}
        />
      )}
      <Row>
        <RunningLateButton timer={timer} />
        {timer.state !== 'done' && (
          <TimerStateButton timer={timer} variant="secondary" size="large" />
        )}
      </Row>
    </Column>
  );
}
