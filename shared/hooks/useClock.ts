import { useEffect } from 'react';
import { create } from 'zustand';

import { useForegroundEffect } from './useForegroundEffect';

const CLOCK_INTERVAL_MS = 60_000;

/**
 * The wall-clock time to within a minute. Select a derived value, such as the study day, so that a
 * component renders only when that value changes.
 */
export const useClock = create(() => ({ nowMs: Date.now() }));

export function refreshClock(): void {
  useClock.setState({ nowMs: Date.now() });
}

/** Mounted once, at the root. */
export function useClockUpdates(): void {
  useForegroundEffect(refreshClock);
  useEffect(() => {
    const intervalId = setInterval(refreshClock, CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
}
