import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Returns a function that runs its argument unless it ran one within the double-tap interval. */
export function useDoubleTapGuard(): (action: () => void) => void {
  const lastRunMs = useRef(-Infinity);
  return (action) => {
    const nowMs = performance.now();
    if (nowMs - lastRunMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastRunMs.current = nowMs;
    action();
  };
}
