import Play from '@lucide/icons/icons/play';
import { Keyboard } from 'react-native';

import { formatDuration } from '../../domain/text/format-duration';
import type { TimerRequest } from '../../domain/timers/timer';
import { startQuickTimer } from '../../state/fryer/start-quick-timer';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { LAYOUT_STYLES } from '../../ui/layout';

type StartTimerButtonProps = {
  /** null disables the button. */
  request: TimerRequest | null;
  onStart?(): void;
};

/** The main button in the footer of a screen or sheet. */
export function StartTimerButton({ request, onStart }: StartTimerButtonProps) {
  const app = useApp();

  function startRequestedTimer() {
    if (request === null) return;
    Keyboard.dismiss();
    startQuickTimer(app, request);
    onStart?.();
  }

  return (
    <Button
      variant="primary"
      size="large"
      icon={Play}
      label={request ? `Start ${formatDuration(request.durationSec)} timer` : 'Start timer'}
      disabled={request === null}
      onPress={startRequestedTimer}
      style={LAYOUT_STYLES.fill}
    />
  );
}
