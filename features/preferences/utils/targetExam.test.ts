import { NOW_MS, setTimeZone } from '@/tests/support/studyFixtures';

import { getDaysUntilExam } from './targetExam';

it.each([
  ['America/Los_Angeles', '2027-02-28T23:30-08:00', '2027-03-01', 1],
  ['America/Los_Angeles', '2027-03-01T23:30-08:00', '2027-03-01', 0],
  ['Asia/Manila', '2027-03-01T00:15+08:00', '2027-03-01', 0],
  ['Asia/Manila', '2027-03-02T00:15+08:00', '2027-03-01', null],
  ['America/Los_Angeles', '2027-03-13T23:59-08:00', '2027-03-15', 2],
  ['America/Los_Angeles', '2027-11-07T00:01-07:00', '2027-11-08', 1],
])('in %s at %s, counts the days to %s as %s', (zone, time, examDate, dayCount) => {
  setTimeZone(zone);
  expect(getDaysUntilExam(examDate, Date.parse(time))).toBe(dayCount);
});

it('has no count without a date', () => {
  expect(getDaysUntilExam(null, NOW_MS)).toBeNull();
});
