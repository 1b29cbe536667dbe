import fc from 'fast-check';

import { INSTRUMENTS } from '@/content';
import { encodeAnswerGroup } from '@/features/history/utils/answerGroups';
import {
  createAnswers,
  createScoredAnswers,
  listIds,
  MS_PER_DAY,
  NOW_MS,
  PROPERTY_OPTIONS,
  QUESTION_IDS,
  TODAY,
} from '@/tests/support/studyFixtures';

import { applyNewSessions } from './questionSchedule';

const EMPTY_SCHEDULE = { lastSessionId: null, cards: {} };

function createGroups(dayOffsets: number[]) {
  return dayOffsets.map((dayOffset, index) => {
    const timeMs = NOW_MS + dayOffset * MS_PER_DAY;
    const answers = createScoredAnswers(QUESTION_IDS.slice(0, 3), index % 4, timeMs);
    return encodeAnswerGroup(`session${index}`, timeMs, answers);
  });
}

it('applies each session once, whenever it runs and wherever the clock is set', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -30, max: 30 })), fc.nat(10), (dayOffsets, count) => {
      const groups = createGroups(dayOffsets);
      const partialSchedule = applyNewSessions(EMPTY_SCHEDULE, groups.slice(0, count), 0);
      const schedule = applyNewSessions(partialSchedule, groups, 0);
      expect(schedule).toEqual(applyNewSessions(EMPTY_SCHEDULE, groups, 0));
      expect(applyNewSessions(schedule, groups, 0)).toBe(schedule);
    }),
    PROPERTY_OPTIONS,
  );
});

it('applies nothing again after the oldest history is deleted', () => {
  const groups = createGroups([0, 1, 2]);
  const schedule = applyNewSessions(EMPTY_SCHEDULE, groups, 0);
  expect(applyNewSessions(schedule, groups.slice(1), 0)).toBe(schedule);
});

it('schedules no unanswered, removed or instrument question', () => {
  const group = encodeAnswerGroup('id', NOW_MS, [
    ...createAnswers(QUESTION_IDS.slice(0, 3), null),
    ...createAnswers(['removed', ...listIds(INSTRUMENTS)], false),
  ]);
  expect(applyNewSessions(EMPTY_SCHEDULE, [group], 0)).toEqual({ lastSessionId: 'id', cards: {} });
});

it('dates a review by the study day', () => {
  const { cards } = applyNewSessions(EMPTY_SCHEDULE, createGroups([0]), 13);
  expect(Object.values(cards)[0]?.lastReviewDay).toBe(TODAY - 1);
});
