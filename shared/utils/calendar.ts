import { DateTime } from 'luxon';

const MS_PER_DAY = 86_400_000;
const LOCALE = { locale: 'en-US' };

/** A calendar date in the form YYYY-MM-DD, with no time or zone. */
export type IsoDate = string;

/** The number of days from 1970-01-01 to a calendar date. */
export type DayNumber = number;

function toDayNumber({ year, month, day }: DateTime): DayNumber {
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

/** Compares the local hour, since subtracting hours misdates the days on which clocks change. */
export function getStudyDay(timeMs: number, dayStartHour: number): DayNumber {
  const localTime = DateTime.fromMillis(timeMs, LOCALE);
  return toDayNumber(localTime) - (localTime.hour < dayStartHour ? 1 : 0);
}

/** Returns the instant at which `studyDay` starts in the current time zone. */
export function getStudyDayStartMs(studyDay: DayNumber, dayStartHour: number): number {
  const { year, month, day } = DateTime.fromMillis(studyDay * MS_PER_DAY, { zone: 'utc' });
  // An hour that repeats when clocks go back has two offsets, and the day starts at the earlier one.
  const startTimes = DateTime.fromObject({
    year,
    month,
    day,
    hour: dayStartHour,
  }).getPossibleOffsets();
  return Math.min(...startTimes.map((startTime) => startTime.toMillis()));
}

export function getLocalDayNumber(timeMs: number): DayNumber {
  return getStudyDay(timeMs, 0);
}

export function parseDayNumber(date: IsoDate): DayNumber {
  return toDayNumber(DateTime.fromISO(date, { zone: 'utc' }));
}

export function getLocalIsoDate(timeMs: number): IsoDate {
  return DateTime.fromMillis(timeMs).toFormat('yyyy-MM-dd', { ...LOCALE, numberingSystem: 'latn' });
}

/** Returns local noon on `date`, an hour that exists in every time zone. */
export function getLocalNoonMs(date: IsoDate): number {
  return DateTime.fromISO(date).set({ hour: 12 }).toMillis();
}

const DATE_FORMATS = {
  monthDay: 'MMM d',
  fullDate: 'MMMM d, yyyy',
  weekday: 'EEEE, MMMM d',
  dateTime: 'MMM d, h:mm a',
};

export function formatDate(timeMs: number, format: keyof typeof DATE_FORMATS): string {
  return DateTime.fromMillis(timeMs, LOCALE).toFormat(DATE_FORMATS[format]);
}
