import fc from 'fast-check';

import { MS_PER_HOUR, PROPERTY_OPTIONS, setTimeZone } from '@/tests/support/studyFixtures';

import {
  formatDate,
  getLocalIsoDate,
  getLocalNoonMs,
  getStudyDay,
  getStudyDayStartMs,
  parseDayNumber,
} from './calendar';

const ZONES = ['America/Los_Angeles', 'Asia/Manila', 'Asia/Kathmandu', 'Pacific/Kiritimati'];

afterEach(() => jest.useRealTimers());

it.each([
  ['America/Los_Angeles', '2027-03-01T23:30-08:00'],
  ['Asia/Manila', '2027-03-01T00:15+08:00'],
])('reads the calendar date picked in %s at %s', (zone, time) => {
  setTimeZone(zone);
  expect(getLocalIsoDate(Date.parse(time))).toBe('2027-03-01');
});

it.each(ZONES)('converts a date to local noon and back in %s', (zone) => {
  setTimeZone(zone);
  expect(getLocalIsoDate(getLocalNoonMs('2027-03-14'))).toBe('2027-03-14');
  expect(parseDayNumber('1970-01-02')).toBe(1);
});

it('formats a date in the local zone', () => {
  setTimeZone('Asia/Manila');
  expect(formatDate(Date.parse('2027-02-28T16:15Z'), 'dateTime')).toBe('Mar 1, 12:15 AM');
});

describe('in Los Angeles', () => {
  beforeEach(() => setTimeZone('America/Los_Angeles'));

  it.each([
    ['2027-01-10T23:00-08:00', '2027-01-10'],
    ['2027-01-11T03:00-08:00', '2027-01-10'],
    ['2027-03-14T11:59-07:00', '2027-03-13'],
    ['2027-03-14T12:00-07:00', '2027-03-14'],
    ['2027-11-07T11:59-08:00', '2027-11-06'],
    ['2027-11-07T12:00-08:00', '2027-11-07'],
  ])('with a day that starts at noon, dates %s as %s', (time, date) => {
    expect(getStudyDay(Date.parse(time), 12)).toBe(parseDayNumber(date));
  });

  it.each([
    ['2027-03-14', 23],
    ['2027-11-07', 25],
  ])('gives %s a length of %i hours', (date, hourCount) => {
    const day = parseDayNumber(date);
    expect(getStudyDayStartMs(day + 1, 0) - getStudyDayStartMs(day, 0)).toBe(
      hourCount * MS_PER_HOUR,
    );
  });

  it.each([
    ['a skipped hour', '2027-03-14', 2, '2027-03-14T03:00-07:00'],
    ['a repeated hour', '2027-11-07', 1, '2027-11-07T01:00-07:00'],
  ])('starts a day at the first instant of %s', (_description, date, dayStartHour, time) => {
    jest.useFakeTimers({ now: Date.parse('2027-11-07T20:00-08:00') });
    expect(getStudyDayStartMs(parseDayNumber(date), dayStartHour)).toBe(Date.parse(time));
  });
});

it('puts every instant between the start of its study day and the next', () => {
  const timeArbitrary = fc
    .tuple(fc.constantFrom('2027-03-14T09:00Z', '2027-11-07T09:00Z'), fc.nat(96))
    .map(([time, halfHourCount]) => Date.parse(time) + ((halfHourCount - 48) * MS_PER_HOUR) / 2);
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), timeArbitrary, fc.nat(23), (zone, timeMs, hour) => {
      setTimeZone(zone);
      const day = getStudyDay(timeMs, hour);
      expect(getStudyDayStartMs(day, hour)).toBeLessThanOrEqual(timeMs);
      expect(getStudyDayStartMs(day + 1, hour)).toBeGreaterThan(timeMs);
    }),
    PROPERTY_OPTIONS,
  );
});
