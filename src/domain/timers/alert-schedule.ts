import { formatCuePrompt } from './cues';
import { getCueMs, getEndMs, type Timer } from './timer';

export type ScheduledAlert = { id: string; atMs: number; title: string; body: string };

function listTimerAlerts(timer: Timer): ScheduledAlert[] {
  if (timer.state === 'paused') return [];

  const endAlert = {
    id: timer.id,
    atMs: getEndMs(timer),
    title: timer.name,
    body: timer.endMessage,
  };
  if (timer.state === 'done') return [endAlert];

  const cueAlerts = timer.cues.map((cue, cueIndex) => ({
    id: `${timer.id}:${cueIndex}`,
    atMs: getCueMs(timer, cue),
    title: `${formatCuePrompt(cue)} · ${timer.name}`,
    body: cue.message,
  }));
  return [...cueAlerts.slice(timer.acknowledgedCueCount), endAlert];
}

/**
 * Lists every alert that the user has not acknowledged. Past ones are included, because
 * cancelling an alert at its deadline would race with its delivery.
 */
export function listAlerts(timers: readonly Timer[]): ScheduledAlert[] {
  return timers.flatMap(listTimerAlerts).sort((a, b) => a.atMs - b.atMs);
}
