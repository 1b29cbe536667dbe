import {
  DOMAINS,
  getSubtopicQuestions,
  QUESTIONS,
  type BankQuestion,
  type Domain,
} from '@/content';

import { isInReviewBank, type QuestionRecords } from './questionRecords';
import type { Score } from './score';

const MIN_WEAK_AREA_ANSWER_COUNT = 10;

export interface DomainAccuracy {
  domain: Domain;
  /** `questionCount` counts answers, so a repeated question counts each time. */
  score: Score;
}

export function getAccuracy(records: QuestionRecords, subtopicIds: readonly string[]): Score {
  const score = { correctCount: 0, questionCount: 0 };
  for (const { id } of getSubtopicQuestions(subtopicIds)) {
    const record = records.get(id);
    score.correctCount += record?.correctCount ?? 0;
    score.questionCount += record?.answerCount ?? 0;
  }
  return score;
}

export function getDomainAccuracies(records: QuestionRecords): DomainAccuracy[] {
  return DOMAINS.map((domain) => ({ domain, score: getAccuracy(records, domain.subtopics) }));
}

/** Lowest accuracy first, compared exactly by cross-multiplication; then the heavier domain. */
function compareWeakness(first: DomainAccuracy, second: DomainAccuracy): number {
  return (
    first.score.correctCount * second.score.questionCount -
      second.score.correctCount * first.score.questionCount ||
    second.domain.weightPct - first.domain.weightPct
  );
}

export function findWeakArea(accuracies: readonly DomainAccuracy[]): DomainAccuracy | undefined {
  return accuracies
    .filter(({ score }) => score.questionCount >= MIN_WEAK_AREA_ANSWER_COUNT)
    .sort(compareWeakness)[0];
}

/** The fewest further answers, all in one domain, after which there is a weak area. */
export function countAnswersUntilWeakArea(accuracies: readonly DomainAccuracy[]): number {
  const highestAnswerCount = Math.max(...accuracies.map(({ score }) => score.questionCount));
  return Math.max(MIN_WEAK_AREA_ANSWER_COUNT - highestAnswerCount, 0);
}

export function getReviewBank(records: QuestionRecords): BankQuestion[] {
  return QUESTIONS.filter(({ id }) => isInReviewBank(records, id));
}
