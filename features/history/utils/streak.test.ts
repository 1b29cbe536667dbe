import { getStudyDay } from '@/shared/utils/calendar';
import { setTimeZone } from '@/tests/support/studyFixtures';

import { getStreak } from './streak';

it.each([
  ['no study day', [], 0],
  ['days that end today', [8, 9, 10], 3],
  ['days that end yesterday', [8, 9], 2],
  ['days that end before yesterday', [7, 8], 0],
  ['days after a gap', [6, 7, 9, 10], 2],
  ['a day that a later day start has put ahead of today', [11], 1],
  ['days up to today when the clock was set far back', [9, 10, 15], 2],
])('counts %s', (_description, studyDays, dayCount) => {
  expect(getStreak(new Set(studyDays), 10)).toBe(dayCount);
});

it.each([
  [23, ['2027-03-13T23:59-08:00', '2027-03-14T23:59-07:00', '2027-03-15T00:01-07:00']],
  [25, ['2027-11-06T00:01-07:00', '2027-11-07T23:59-08:00', '2027-11-08T00:01-08:00']],
])('continues across a %i-hour day', (_hourCount, times) => {
  setTimeZone('America/Los_Angeles');
  const studyDays = times.map((time) => getStudyDay(Date.parse(time), 0));
  expect(getStreak(new Set(studyDays), Math.max(...studyDays))).toBe(3);
});
