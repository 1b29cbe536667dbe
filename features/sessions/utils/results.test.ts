import { getOutline, OUTLINES } from '@/content';
import {
  createAnswers,
  createFinishedSession,
  createScoredAnswers,
  QUESTION_IDS,
} from '@/tests/support/studyFixtures';

import { getPaceSec, getSectionScores, listMissedQuestions } from './results';

const answers = [
  ...createAnswers(['removed'], false),
  ...createScoredAnswers(QUESTION_IDS.slice(0, 2), 1),
  ...createAnswers(QUESTION_IDS.slice(2, 3), null),
];

it('scores an unanswered question as wrong and omits empty sections', () => {
  expect(getSectionScores(answers, getOutline('domains'))).toMatchObject([
    { score: { correctCount: 1, questionCount: 3 } },
  ]);
});

it.each(OUTLINES)('puts every question in one section of $id', (outline) => {
  const scores = getSectionScores(createAnswers(QUESTION_IDS, true), outline);
  expect(scores.reduce((sum, { score }) => sum + score.questionCount, 0)).toBe(QUESTION_IDS.length);
});

it('lists wrong and unanswered questions by number, without removed ones', () => {
  expect(listMissedQuestions(answers).map(({ questionNumber }) => questionNumber)).toEqual([3, 4]);
});

it('divides the duration by the answered questions', () => {
  expect(getPaceSec(createFinishedSession(), answers)).toBe(1200);
});

it('has no pace when nothing was answered', () => {
  expect(getPaceSec(createFinishedSession(), answers.slice(3))).toBeNull();
});
