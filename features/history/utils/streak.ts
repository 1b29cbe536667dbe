import type { DayNumber } from '@/shared/utils/calendar';

/** Counts the consecutive study days that end today or yesterday. */
export function getStreak(studyDays: ReadonlySet<DayNumber>, today: DayNumber): number {
  const lastDay = studyDays.has(today) ? today : today - 1;
  let dayCount = 0;
  while (studyDays.has(lastDay - dayCount)) dayCount += 1;
  return dayCount;
}
