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

/** Mutates the question's record, so that a long history allocates no object per answer. */
function applyAnswer(
  records: Map<string, QuestionRecord>,
  questionId: string,
  isCorrect: boolean,
  answeredAt: number,
): void {
  let record = records.get(questionId);
  if (!record) {
    record = {
      answerCount: 0,
      correctCount: 0,
      remainingReviewCount: 0,
      isFirstAnswerCorrect: isCorrect,
      firstAnsweredAt: answeredAt,
      lastAnsweredAt: answeredAt,
    };
    records.set(questionId, record);
  }
  record.answerCount += 1;
  record.correctCount += isCorrect ? 1 : 0;
  record.remainingReviewCount = isCorrect
    ? Math.max(record.remainingReviewCount - 1, 0)
    : REQUIRED_REVIEW_COUNT;
  record.lastAnsweredAt = answeredAt;
}

/** Returns `records` with `answers` applied in order. Unanswered questions change nothing. */
export function addAnswers(records: QuestionRecords, answers: readonly Answer[]): QuestionRecords {
  const nextRecords = new Map(records);
  answers.forEach(({ questionId, chosenIndex, correct, answeredAt }) => {
    if (chosenIndex === null) return;
    const record = nextRecords.get(questionId);
    if (record) nextRecords.set(questionId, { ...record });
    applyAnswer(nextRecords, questionId, correct, answeredAt);
  });
  return nextRecords;
}

export const getFinishedRecords = memoizeLast(
  (answerGroups: readonly AnswerGroup[]): QuestionRecords => {
    const records = new Map<string, QuestionRecord>();
    for (const group of answerGroups) {
      decodeAnswerGroup(group).forEach(({ questionId, chosenIndex, correct, answeredAt }) => {
        if (chosenIndex !== null) applyAnswer(records, questionId, correct, answeredAt);
      });
    }
    return records;
  },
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
