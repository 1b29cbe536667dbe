import { Duration } from 'luxon';

import { clamp } from '@/shared/utils/clamp';

interface TimedSession {
  startedAt: number;
  timeLimitSec?: number;
}

export function getDeadlineMs({ startedAt, timeLimitSec }: TimedSession): number | null {
  return timeLimitSec === undefined ? null : startedAt + timeLimitSec * 1000;
}

/** Wall-clock time, so the timer runs in the background. It never exceeds the limit. */
export function getRemainingSec({ startedAt, timeLimitSec = 0 }: TimedSession, nowMs: number) {
  return timeLimitSec - clamp(Math.floor((nowMs - startedAt) / 1000), 0, timeLimitSec);
}

/** Returns, for example, "3:00:00". */
export function formatCountdown(seconds: number): string {
  return Duration.fromObject({ seconds }, { locale: 'en-US' }).toFormat('h:mm:ss');
}

/** Returns, for example, "2 h 14 min", "14 min" or "45 s". */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = Duration.fromMillis(durationMs).shiftTo(
    'hours',
    'minutes',
    'seconds',
  );
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return minutes > 0 ? `${minutes} min` : `${Math.floor(seconds)} s`;
}
