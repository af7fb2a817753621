import { useCallback, useSyncExternalStore } from 'react';

import { getLocalDate } from '../../domain/plan/plan-dates';
import { useApp } from '../use-app';

const POLL_INTERVAL_MS = 60_000;

/** The local date. It follows midnight and a change of time zone while the app stays open. */
export function useToday(): string {
  const { system } = useApp().ports;
  const subscribeToDate = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribeFromForeground = system.subscribeToForeground(onChange);
      return () => {
        clearInterval(interval);
        unsubscribeFromForeground();
      };
    },
    [system],
  );
  return useSyncExternalStore(subscribeToDate, () => getLocalDate(system.getNowMs()));
}
