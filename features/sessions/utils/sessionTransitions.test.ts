import fc from 'fast-check';

import {
  createActiveSession,
  MOCK_REQUEST,
  MS_PER_HOUR,
  NOW_MS,
  PROPERTY_OPTIONS,
  QUESTION_IDS,
  STUDY_REQUEST,
  TODAY,
} from '@/tests/support/studyFixtures';

import { activeSessionSchema } from '../types';
import {
  endBySubmitting,
  endEarly,
  endIfExpired,
  filterQuestions,
  recordChoice,
} from './sessionTransitions';

const DEADLINE_MS = NOW_MS + 3 * MS_PER_HOUR;
const mockExam = createActiveSession(MOCK_REQUEST);
const lockedSession = createActiveSession({ ...STUDY_REQUEST, lockedCount: 1 });

function createChoice(chosenIndex: number) {
  return { chosenIndex, correct: false, answeredAt: NOW_MS, studyDay: TODAY };
}

it('makes a study-mode answer final', () => {
  const session = recordChoice(createActiveSession(STUDY_REQUEST), 0, createChoice(1));
  expect(recordChoice(session, 0, createChoice(2))).toBe(session);
});

it('lets a test-mode answer change', () => {
  const session = recordChoice(mockExam, 0, createChoice(1));
  expect(recordChoice(session, 0, createChoice(2)).responses[0]?.choice?.chosenIndex).toBe(2);
});

it('ignores a repeated tap on a test-mode option', () => {
  const session = recordChoice(mockExam, 0, createChoice(1));
  expect(recordChoice(session, 0, createChoice(1))).toBe(session);
});

it('ignores an answer to a locked question', () => {
  expect(recordChoice(lockedSession, 3, createChoice(0))).toBe(lockedSession);
});

it('submits unanswered questions but not locked ones', () => {
  expect(endBySubmitting(lockedSession, NOW_MS + 1)).toMatchObject({
    questionIds: QUESTION_IDS.slice(0, 3),
    state: 'submitted',
    endedAt: NOW_MS + 1,
  });
});

it('never ends before the start when the clock was set back', () => {
  expect(endBySubmitting(mockExam, 0)?.endedAt).toBe(NOW_MS);
});

it('removes unanswered questions when finishing early', () => {
  expect(endEarly(createActiveSession(STUDY_REQUEST, [null, false, true]), NOW_MS)).toMatchObject({
    questionIds: QUESTION_IDS.slice(1, 3),
    state: 'submitted',
  });
});

it('leaves no session when finishing early with no answer', () => {
  expect(endEarly(lockedSession, NOW_MS)).toBeNull();
});

it('does not finish a mock exam early', () => {
  expect(endEarly(mockExam, NOW_MS)).toBe(mockExam);
});

it('expires exactly at the deadline', () => {
  expect(endIfExpired(mockExam, DEADLINE_MS - 1)).toBe(mockExam);
  expect(endIfExpired(mockExam, DEADLINE_MS).state).toBe('expired');
});

it('never expires an untimed or submitted session', () => {
  expect(endIfExpired(lockedSession, Infinity)).toBe(lockedSession);
  expect(endIfExpired({ ...mockExam, state: 'submitted' }, Infinity).state).toBe('submitted');
});

it('keeps a filtered session valid, aligned and at its question', () => {
  const keptIndexesArbitrary = fc.subarray([0, 1, 2, 3], { minLength: 1 });
  const session = createActiveSession({ ...STUDY_REQUEST, lockedCount: 1 }, [true, null, false]);
  fc.assert(
    fc.property(keptIndexesArbitrary, fc.nat(3), (keptIndexes, currentIndex) => {
      const filteredSession = activeSessionSchema.parse(
        filterQuestions({ ...session, currentIndex }, (index) => keptIndexes.includes(index)),
      );
      expect(filteredSession.responses).toEqual(
        keptIndexes.map((index) => session.responses[index]),
      );
      expect(filteredSession.lockedCount).toBe(keptIndexes.includes(3) ? 1 : 0);
      expect(keptIndexes[filteredSession.currentIndex]).toBe(
        keptIndexes.find((index) => index >= currentIndex) ?? keptIndexes.at(-1),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
