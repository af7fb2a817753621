import dayjs from 'dayjs';

import { getCueMs, getEndMs, getRemainingSec, type Timer, type TimerRequest } from './timer';

export type TimerTransition = (timer: Timer, nowMs: number) => Timer;

function setRunning<Fields>(fields: Fields, remainingSec: number, nowMs: number) {
  const endsAt = dayjs(nowMs)
    .add(Math.round(remainingSec * 1000), 'millisecond')
    .toISOString();
  return { ...fields, state: 'running' as const, remainingSec, endsAt };
}

const INITIAL_PROGRESS = { extraSec: 0, firedCueCount: 0, acknowledgedCueCount: 0 };

export function createTimer(request: TimerRequest, id: string, nowMs: number): Timer {
  const { recipeId = null, stepIndex = null, batchIndex = null } = request;
  const cues = [...request.cues].sort((a, b) => a.atSec - b.atSec);
  const fields = { ...request, ...INITIAL_PROGRESS, id, recipeId, stepIndex, batchIndex, cues };
  return setRunning(fields, request.durationSec, nowMs);
}

export function restartTimer(timer: Timer, nowMs: number): Timer {
  return setRunning({ ...timer, ...INITIAL_PROGRESS }, timer.durationSec, nowMs);
}

export function pauseTimer(timer: Timer, nowMs: number): Timer {
  if (timer.state !== 'running') return timer;
  return { ...timer, state: 'paused', remainingSec: getRemainingSec(timer, nowMs) };
}

export function resumeTimer(timer: Timer, nowMs: number): Timer {
  return timer.state === 'paused' ? setRunning(timer, timer.remainingSec, nowMs) : timer;
}

/** Moves the end and leaves the cues in place. A finished timer runs again. */
export function addMinute(timer: Timer, nowMs: number): Timer {
  const remainingSec = getRemainingSec(timer, nowMs) + 60;
  const extended = { ...timer, extraSec: timer.extraSec + 60, remainingSec };
  return timer.state === 'paused' ? extended : setRunning(extended, remainingSec, nowMs);
}

export function acknowledgeCue(timer: Timer): Timer {
  const acknowledgedCueCount = Math.min(timer.acknowledgedCueCount + 1, timer.firedCueCount);
  return { ...timer, acknowledgedCueCount };
}

/** Fires the cues and the end that are due at `nowMs`. Returns `timer` itself if none is. */
export function advanceTimer(timer: Timer, nowMs: number): Timer {
  if (timer.state !== 'running') return timer;

  const untilEndMs = getEndMs(timer) - nowMs;
  if (untilEndMs <= 0) {
    const cueCounts = { firedCueCount: timer.cues.length, acknowledgedCueCount: timer.cues.length };
    return { ...timer, ...cueCounts, state: 'done', remainingSec: 0 };
  }

  const hasClockMovedBack = untilEndMs > Math.round(timer.remainingSec * 1000);
  if (hasClockMovedBack) return setRunning(timer, timer.remainingSec, nowMs);

  const firedCueCount = timer.cues.filter((cue) => getCueMs(timer, cue) <= nowMs).length;
  if (firedCueCount <= timer.firedCueCount) return timer;
  return { ...timer, firedCueCount, remainingSec: untilEndMs / 1000 };
}

/** Keeps the remaining time of a running timer across a system clock change of `offsetMs`. */
export function shiftTimer(timer: Timer, offsetMs: number): Timer {
  return { ...timer, endsAt: dayjs(timer.endsAt).add(offsetMs, 'millisecond').toISOString() };
}
