import { formatCountdown, formatTimeAgo } from '../text/format-duration';
import { formatCuePrompt } from './cues';
import { getDueCue, getElapsedSec, getEndMs, getNextCue, type Timer } from './timer';

/** Such as "Shake in 3:42", "Air fry · Paused" or "Rest · Ended 12 min ago". */
export function formatTimerStatus(timer: Timer, nowMs: number): string {
  if (timer.state === 'paused') return `${timer.label} · Paused`;
  if (timer.state === 'done') {
    return `${timer.label} · Ended ${formatTimeAgo((nowMs - getEndMs(timer)) / 1000)}`;
  }

  const nextCue = getNextCue(timer);
  if (!nextCue) return timer.label;
  const untilCueSec = Math.max(0, nextCue.atSec - getElapsedSec(timer, nowMs));
  return `${nextCue.action} in ${formatCountdown(untilCueSec)}`;
}

/** One sentence to speak for each timer that needs attention. */
export function formatAttentionMessages(timers: readonly Timer[]): string[] {
  return timers.flatMap((timer) => {
    if (timer.state === 'done') return [`${timer.name}: ${timer.endMessage}`];
    const cue = getDueCue(timer);
    return cue ? [`${timer.name}: ${formatCuePrompt(cue)}. ${cue.message}`] : [];
  });
}
