import type { ReactNode } from 'react';

const STYLE = { display: 'contents' };

/** Cancels the default action of each touch whose first move is horizontal. Returns the cleanup. */
function consumeHorizontalTouches(element: HTMLDivElement): () => void {
  let startTouch: Touch | undefined;
  let isHorizontal: boolean | undefined;

  function recordStart(event: TouchEvent) {
    // A second finger starts a pinch zoom, which the browser handles.
    startTouch = event.touches.length === 1 ? event.touches[0] : undefined;
    isHorizontal = undefined;
  }

  function consumeMove(event: TouchEvent) {
    const touch = event.touches[0];
    if (!touch || !startTouch) return;
    isHorizontal ??=
      Math.abs(touch.clientX - startTouch.clientX) > Math.abs(touch.clientY - startTouch.clientY);
    if (isHorizontal && event.cancelable) event.preventDefault();
  }

  // React's own touch listeners are passive, so they cannot cancel an event.
  const controller = new AbortController();
  const { signal } = controller;
  element.addEventListener('touchstart', recordStart, { passive: true, signal });
  element.addEventListener('touchmove', consumeMove, { passive: false, signal });
  return () => controller.abort();
}

/**
 * Keeps a horizontal flick from starting a browser fling. Chromium starts one even when
 * `touch-action` lets nothing scroll, and then uses the next tap to stop it instead of clicking.
 */
export function FlingBoundary({ children }: { children: ReactNode }) {
  return (
    <div ref={consumeHorizontalTouches} style={STYLE}>
      {children}
    </div>
  );
}
