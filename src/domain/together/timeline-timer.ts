import { formatList } from '../text/format-text';
import type { Cue } from '../timers/cues';
import {
  getDueCue,
  getElapsedSec,
  getRemainingSec,
  type Timer,
  type TimerRequest,
} from '../timers/timer';
import { resumeTimer } from '../timers/transitions';
import type { InstructionKind, Moment, Timeline } from './timeline';

/** The first kind that a moment contains names its alert. */
const CUE_ACTIONS_BY_PRIORITY: { kind: InstructionKind; action: string }[] = [
  { kind: 'remove', action: 'Take out' },
  { kind: 'add', action: 'Add food' },
  { kind: 'temperature', action: 'Set the heat' },
  { kind: 'preheat', action: 'Preheat' },
  { kind: 'shake', action: 'Shake' },
  { kind: 'flip', action: 'Flip' },
];
const DEFAULT_CUE_ACTION = 'Next step';

function formatMomentMessage({ instructions }: Moment): string {
  return instructions.map(({ title, detail }) => `${title}. ${detail}`.trim()).join(' ');
}

function createCue(moment: Moment): Cue {
  const match = CUE_ACTIONS_BY_PRIORITY.find(({ kind }) =>
    moment.instructions.some((instruction) => instruction.kind === kind),
  );
  const action = match?.action ?? DEFAULT_CUE_ACTION;
  return { atSec: moment.atSec, action, message: formatMomentMessage(moment) };
}

export function formatDishNames({ tracks }: Timeline): string {
  return formatList(tracks.map(({ name }) => name));
}

/** The first moment is the timer's start, the last is its end, and those between are its cues. */
export function createTimelineTimerRequest(timeline: Timeline): TimerRequest {
  const { moments, durationSec } = timeline;
  return {
    name: formatDishNames(timeline),
    label: 'Cook together',
    durationSec,
    cues: moments.slice(1, -1).map(createCue),
    endMessage: moments.slice(-1).map(formatMomentMessage).join(''),
  };
}

/** The oldest moment that awaits acknowledgment, or else the latest one that has passed. */
export function getCurrentMomentIndex(timer: Timer): number {
  if (timer.state === 'done') return timer.cues.length + 1;
  return timer.acknowledgedCueCount + (getDueCue(timer) ? 1 : 0);
}

/** Negative once the moment has passed. `momentIndex` must be 1 or more. */
export function getSecondsUntilMoment(timer: Timer, momentIndex: number, nowMs: number): number {
  const cue = timer.cues[momentIndex - 1];
  return cue ? cue.atSec - getElapsedSec(timer, nowMs) : getRemainingSec(timer, nowMs);
}

/** The age of the oldest unacknowledged cue, or 0 if there is none. */
export function getOverdueSec(timer: Timer, nowMs: number): number {
  const dueCue = getDueCue(timer);
  return dueCue ? Math.max(0, getElapsedSec(timer, nowMs) - dueCue.atSec) : 0;
}

/** The fewest whole minutes that put every unacknowledged cue in the future. */
export function getDelayMin(timer: Timer, nowMs: number): number {
  return Math.floor(getOverdueSec(timer, nowMs) / 60) + 1;
}

/**
 * Moves the unacknowledged cues and the end by `getDelayMin`. It rewinds the elapsed time instead
 * of editing the cues, so a restart of the timer returns to the original timeline.
 */
export function delayTimeline(timer: Timer, nowMs: number): Timer {
  const completedCueCount = timer.state === 'done' ? timer.cues.length : timer.acknowledgedCueCount;
  const pausedTimer: Timer = {
    ...timer,
    state: 'paused',
    remainingSec: getRemainingSec(timer, nowMs) + getDelayMin(timer, nowMs) * 60,
    firedCueCount: completedCueCount,
    acknowledgedCueCount: completedCueCount,
  };
  return timer.state === 'paused' ? pausedTimer : resumeTimer(pausedTimer, nowMs);
}
