import { useEffect } from 'react';

/** Long enough for a frame that has started to reach the screen. */
const PRELOAD_DELAY_MS = 300;

/** Calls `loadCode` after the first paint. A failure is ignored, because the next use loads again. */
export function usePreload(loadCode: () => Promise<unknown>): void {
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    const frameId = requestAnimationFrame(() => {
      timeout = setTimeout(() => loadCode().catch(() => {}), PRELOAD_DELAY_MS);
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timeout);
    };
  }, [loadCode]);
}
