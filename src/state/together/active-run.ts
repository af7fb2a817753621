import { useStore } from 'zustand';

import type { Timer } from '../../domain/timers/timer';
import type { Timeline } from '../../domain/together/timeline';
import type { TogetherDraft } from '../../domain/together/together-draft';
import type { AppContext } from '../app-context';
import { useTimers } from '../timers/use-timers';
import { useApp } from '../use-app';

export type ActiveRun = { timeline: Timeline; timer: Timer };

function findActiveRun({ run }: TogetherDraft, timers: Timer[]): ActiveRun | null {
  const timer = timers.find(({ id }) => id === run?.timerId);
  return run && timer ? { timeline: run.timeline, timer } : null;
}

export function getActiveRun({ stores }: AppContext): ActiveRun | null {
  return findActiveRun(stores.together.getState(), stores.timers.getState().items);
}

export function useActiveRun(): ActiveRun | null {
  return findActiveRun(useStore(useApp().stores.together), useTimers());
}
