import { memoizeLast } from '@/shared/utils/memoizeLast';

import type { Answer, AnswerGroup } from '../types';
import { decodeAnswerGroup } from './answerGroups';

/** Correct answers that release a missed question from the review bank. */
const REQUIRED_REVIEW_COUNT = 2;

export interface QuestionRecord {
  answerCount: number;
  correctCount: number;
  /** Above 0 while the question is in the review bank. */
  remainingReviewCount: number;
  isFirstAnswerCorrect: boolean;
  firstAnsweredAt: number;
  lastAnsweredAt: number;
}

/** One record per answered question id, in the order of first answers. */
export type QuestionRecords = ReadonlyMap<string, QuestionRecord>;

function applyAnswer(record: QuestionRecord | undefined, answer: Answer): QuestionRecord {
  return {
    answerCount: (record?.answerCount ?? 0) + 1,
    correctCount: (record?.correctCount ?? 0) + (answer.correct ? 1 : 0),
    remainingReviewCount: answer.correct
      ? Math.max((record?.remainingReviewCount ?? 0) - 1, 0)
      : REQUIRED_REVIEW_COUNT,
    isFirstAnswerCorrect: record?.isFirstAnswerCorrect ?? answer.correct,
    firstAnsweredAt: record?.firstAnsweredAt ?? answer.answeredAt,
    lastAnsweredAt: answer.answeredAt,
  };
}

/** Returns `records` with `answers` applied in order. Unanswered questions change nothing. */
export function addAnswers(records: QuestionRecords, answers: readonly Answer[]): QuestionRecords {
  const nextRecords = new Map(records);
  answers.forEach((answer) => {
    if (answer.chosenIndex === null) return;
    nextRecords.set(answer.questionId, applyAnswer(nextRecords.get(answer.questionId), answer));
  });
  return nextRecords;
}

export const getFinishedRecords = memoizeLast((answerGroups: readonly AnswerGroup[]) =>
  addAnswers(new Map(), answerGroups.flatMap(decodeAnswerGroup)),
);

/** The questions of every finished session, answered or not. */
export const getSeenQuestionIds = memoizeLast(
  (answerGroups: readonly AnswerGroup[]): ReadonlySet<string> => {
    const questionIds = new Set<string>();
    answerGroups.forEach((group) => group[2].forEach((tuple) => questionIds.add(tuple[0])));
    return questionIds;
  },
);

export function isInReviewBank(records: QuestionRecords, questionId: string): boolean {
  return (records.get(questionId)?.remainingReviewCount ?? 0) > 0;
}
