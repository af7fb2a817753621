import dayjs from 'dayjs';
import * as v from 'valibot';

import {
  nonEmptyStringSchema,
  nonNegativeIntegerSchema,
  nonNegativeNumberSchema,
  positiveNumberSchema,
  timestampSchema,
} from '../schema-fields';
import { type Cue, cueSchema } from './cues';

export const timerSchema = v.object({
  id: nonEmptyStringSchema,
  /** What is cooking, such as "Lemon Pepper Wings". */
  name: v.string(),
  /** The phase, such as "Air fry · Batch 1 of 2". */
  label: v.string(),
  endMessage: v.string(),
  recipeId: v.nullable(nonEmptyStringSchema),
  stepIndex: v.nullable(nonNegativeIntegerSchema),
  batchIndex: v.nullable(nonNegativeIntegerSchema),
  /** The requested duration, which a restart returns to. */
  durationSec: positiveNumberSchema,
  /** Time added since the timer started. */
  extraSec: nonNegativeNumberSchema,
  state: v.picklist(['running', 'paused', 'done']),
  /** A UTC instant, so a time zone change does not move it. Ignored while paused. */
  endsAt: timestampSchema,
  /** The time remaining at the last transition. */
  remainingSec: nonNegativeNumberSchema,
  /** Sorted by `atSec`. */
  cues: v.array(cueSchema),
  firedCueCount: nonNegativeIntegerSchema,
  acknowledgedCueCount: nonNegativeIntegerSchema,
});
export type Timer = v.InferOutput<typeof timerSchema>;

type StepReference = Pick<Timer, 'recipeId' | 'stepIndex' | 'batchIndex'>;

export type TimerRequest = Pick<Timer, 'name' | 'label' | 'durationSec' | 'cues' | 'endMessage'> &
  Partial<StepReference>;

export function isSameStep(a: StepReference, b: StepReference): boolean {
  return (
    a.recipeId !== null &&
    a.recipeId === b.recipeId &&
    a.stepIndex === b.stepIndex &&
    a.batchIndex === b.batchIndex
  );
}

export function getEndMs(timer: Timer): number {
  return dayjs(timer.endsAt).valueOf();
}

export function getTotalSec(timer: Timer): number {
  return timer.durationSec + timer.extraSec;
}

export function getRemainingSec(timer: Timer, nowMs: number): number {
  if (timer.state !== 'running') return timer.remainingSec;
  // The upper bound applies when the system clock has been set back.
  return Math.min(timer.remainingSec, Math.max(0, (getEndMs(timer) - nowMs) / 1000));
}

export function getElapsedSec(timer: Timer, nowMs: number): number {
  return getTotalSec(timer) - getRemainingSec(timer, nowMs);
}

/** The instant at which `cue` of a running timer fires. */
export function getCueMs(timer: Timer, cue: Cue): number {
  return getEndMs(timer) - Math.round((getTotalSec(timer) - cue.atSec) * 1000);
}

export function getNextCue(timer: Timer): Cue | undefined {
  return timer.cues[timer.firedCueCount];
}

/** The oldest cue that has fired and that the user has not acknowledged. */
export function getDueCue(timer: Timer): Cue | undefined {
  const hasDueCue = timer.state !== 'done' && timer.acknowledgedCueCount < timer.firedCueCount;
  return hasDueCue ? timer.cues[timer.acknowledgedCueCount] : undefined;
}

export function needsAttention(timer: Timer): boolean {
  return timer.state === 'done' || getDueCue(timer) !== undefined;
}

/** The instant of a running timer's next cue, or of its end. */
export function getNextDeadlineMs(timer: Timer): number {
  const nextCue = getNextCue(timer);
  return nextCue ? Math.min(getCueMs(timer, nextCue), getEndMs(timer)) : getEndMs(timer);
}

/** Timers that need attention come first, then running ones by next deadline, then paused ones. */
export function sortByUrgency(timers: readonly Timer[]): Timer[] {
  return [...timers].sort(
    (a, b) =>
      Number(needsAttention(b)) - Number(needsAttention(a)) ||
      Number(a.state === 'done') - Number(b.state === 'done') ||
      Number(a.state === 'paused') - Number(b.state === 'paused') ||
      getNextDeadlineMs(a) - getNextDeadlineMs(b),
  );
}
