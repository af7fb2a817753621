import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Timer } from '../../domain/timers/timer';
import { useApp } from '../use-app';

/** Shorter than a second, so that a countdown never skips or repeats a digit visibly. */
const TICK_INTERVAL_MS = 200;

export function useTimers(): Timer[] {
  return useStore(useApp().stores.timers).items;
}

function subscribeToTicks(onTick: () => void) {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Re-renders the caller whenever `getValue` changes with time. Call it only in leaf components. */
export function useClockValue<Value extends string | number | boolean>(
  getValue: (nowMs: number) => Value,
): Value {
  const { getNowMs } = useApp().ports.system;
  return useSyncExternalStore(subscribeToTicks, () => getValue(getNowMs()));
}
