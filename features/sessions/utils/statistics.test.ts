import { encodeAnswerGroup } from '@/features/history/utils/answerGroups';
import {
  createActiveSession,
  createFinishedSession,
  MOCK_REQUEST,
  NOW_MS,
  QUESTION_IDS,
  setTimeZone,
  STUDY_REQUEST,
  TODAY,
} from '@/tests/support/studyFixtures';

import { listAnswers } from './sessionSummary';
import { getStatistics, getStudyDays } from './statistics';

const answeredIds = QUESTION_IDS.slice(0, 2);
const studySession = createActiveSession(STUDY_REQUEST, [true, false]);
const answerGroups = [encodeAnswerGroup(studySession.id, NOW_MS, listAnswers(studySession))];

it('counts study-mode answers as soon as they are given', () => {
  const { records, seenQuestionIds } = getStatistics([], studySession);
  expect([[...records.keys()], [...seenQuestionIds]]).toEqual([answeredIds, answeredIds]);
  expect([...getStudyDays([], studySession)]).toEqual([TODAY]);
});

it('counts no test-mode answer before submit', () => {
  const mockExam = createActiveSession(MOCK_REQUEST, [true, false]);
  expect(getStatistics([], mockExam)).toEqual(getStatistics([], null));
  expect(getStudyDays([], mockExam).size).toBe(0);
});

it('counts a session once while it is both active and in the history', () => {
  expect(getStatistics(answerGroups, studySession)).toEqual(getStatistics(answerGroups, null));
});

it('treats the unanswered questions of a finished session as seen, with no record', () => {
  const { records, seenQuestionIds } = getStatistics(answerGroups, null);
  expect([...records.keys()]).toEqual(answeredIds);
  expect([...seenQuestionIds]).toEqual(STUDY_REQUEST.questionIds);
});

it('counts a visual quiz for the streak', () => {
  expect([...getStudyDays([createFinishedSession({ kind: 'visual' })], null)]).toEqual([TODAY]);
});

it('keeps past study days when the time zone changes', () => {
  setTimeZone('Pacific/Kiritimati');
  expect([...getStudyDays([createFinishedSession()], null)]).toEqual([TODAY]);
});
