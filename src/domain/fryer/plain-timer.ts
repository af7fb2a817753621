import type { Turn } from '../catalog/recipe';
import { formatDuration } from '../text/format-duration';
import { createTurnCue } from '../timers/cues';
import type { TimerRequest } from '../timers/timer';
import { parseDurationSec } from './parse-duration';
import type { LiveParseResult } from '../text/parse-result';

const MIN_DURATION_SEC = 5;
const MAX_DURATION_SEC = 24 * 3600;

export function parseTimerDuration(text: string): LiveParseResult<number> {
  if (text.trim() === '') return { status: 'empty' };

  const durationSec = parseDurationSec(text, 'm:ss');
  if (durationSec === null) {
    return { status: 'invalid', message: 'Enter a time such as 12, 7:30, 90 sec or 1h 15.' };
  }
  if (durationSec < MIN_DURATION_SEC || durationSec > MAX_DURATION_SEC) {
    const rangeText = `${formatDuration(MIN_DURATION_SEC)} to ${formatDuration(MAX_DURATION_SEC)}`;
    return { status: 'invalid', message: `Enter a time from ${rangeText}.` };
  }
  return { status: 'valid', value: durationSec };
}

export function createPlainTimerRequest(
  name: string,
  durationSec: number,
  turns: readonly Turn[],
): TimerRequest {
  return {
    name: name.trim() || 'Timer',
    label: formatDuration(durationSec),
    durationSec,
    cues: turns.map(createTurnCue),
    endMessage: 'Time is up.',
  };
}
