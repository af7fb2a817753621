import { useEffect } from 'react';

/** Long enough for the first screen to paint. */
const PRELOAD_DELAY_MS = 300;

/** Calls `loadCode` after the first paint. A failure is ignored, because the next use loads again. */
export function usePreload(loadCode: () => Promise<unknown>): void {
  useEffect(() => {
    const timeout = setTimeout(() => loadCode().catch(() => {}), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [loadCode]);
}
