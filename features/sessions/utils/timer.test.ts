import { formatCountdown, formatDuration, getDeadlineMs, getRemainingSec } from './timer';

it.each([
  [-5000, '3:00:00'],
  [0, '3:00:00'],
  [999, '3:00:00'],
  [1000, '2:59:59'],
  [10_799_999, '0:00:01'],
  [10_800_000, '0:00:00'],
  [99_000_000, '0:00:00'],
])('after %i ms reads %s', (elapsedMs, text) => {
  const session = { startedAt: 7000, timeLimitSec: 10_800 };
  expect(formatCountdown(getRemainingSec(session, 7000 + elapsedMs))).toBe(text);
});

it('has no deadline without a time limit', () => {
  expect(getDeadlineMs({ startedAt: 0 })).toBeNull();
});

it.each([
  [0, '0 s'],
  [59_999, '59 s'],
  [3_599_999, '59 min'],
  [8_040_000, '2 h 14 min'],
  [10_800_000, '3 h'],
])('formats %i ms as %s', (durationMs, text) => {
  expect(formatDuration(durationMs)).toBe(text);
});
