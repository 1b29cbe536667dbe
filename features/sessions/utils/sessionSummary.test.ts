import { sessionSchema } from '@/features/history/types';
import { createActiveSession, NOW_MS, STUDY_REQUEST, TODAY } from '@/tests/support/studyFixtures';

import { countResponses, listAnswers, toFinishedSession } from './sessionSummary';
import { toggleResponseFlag } from './sessionTransitions';

const session = toggleResponseFlag(createActiveSession(STUDY_REQUEST, [true, false]), 2);

it('counts answered, unanswered and flagged questions, without locked ones', () => {
  expect(countResponses({ ...session, lockedCount: 1 })).toEqual({
    answeredCount: 2,
    unansweredCount: 1,
    flaggedCount: 1,
  });
});

it('lists an unanswered question as wrong, with its flag', () => {
  expect(listAnswers(session)[2]).toMatchObject({
    chosenIndex: null,
    correct: false,
    flagged: true,
  });
});

it('has no finished form while in progress', () => {
  expect(toFinishedSession(session)).toBeNull();
});

it('scores an ended session over all its questions', () => {
  const finishedSession = toFinishedSession({ ...session, state: 'submitted', endedAt: NOW_MS });
  expect(sessionSchema.parse(finishedSession)).toMatchObject({
    questionIds: STUDY_REQUEST.questionIds,
    correctCount: 1,
    studyDays: [TODAY],
  });
});
