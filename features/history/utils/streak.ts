import type { DayNumber } from '@/shared/utils/calendar';

/** Counts the consecutive study days that end today or yesterday. */
export function getStreak(studyDays: ReadonlySet<DayNumber>, today: DayNumber): number {
  // A later day start or a westward trip can put the latest study day one ahead of today.
  const lastDay = [today + 1, today].find((day) => studyDays.has(day)) ?? today - 1;
  let dayCount = 0;
  while (studyDays.has(lastDay - dayCount)) dayCount += 1;
  return dayCount;
}
