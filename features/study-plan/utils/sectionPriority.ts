import { getSubtopicQuestions, type Outline, type OutlineSection } from '@/content';
import { getAccuracy } from '@/features/history/utils/accuracy';
import type { QuestionRecords } from '@/features/history/utils/questionRecords';
import { isPassingScore, PASSING_PERCENT } from '@/features/history/utils/score';

import type { SectionMark } from '../types';

/** The first attempts after a mark that can show that its section is no longer weak. */
export const MARK_EVIDENCE_COUNT = 20;
const MARK_MULTIPLIER = 2;

/** Accuracy starts from the practice target with the weight of this many answers. */
const PRIOR_ANSWER_COUNT = 10;

/** Keeps a section with no errors in the plan. */
const MIN_ERROR_RATE = 0.1;

export type MarkStatus = 'unmarked' | 'favored' | 'cleared';

export interface PriorityInput {
  outline: Outline;
  records: QuestionRecords;
  marks: readonly SectionMark[];
}

export function getMarkStatus(
  section: OutlineSection,
  { outline, records, marks }: PriorityInput,
): MarkStatus {
  const mark = marks.find(
    ({ outlineId, sectionName }) => outlineId === outline.id && sectionName === section.name,
  );
  if (!mark) return 'unmarked';
  const evidence = getSubtopicQuestions(section.subtopics)
    .flatMap(({ id }) => records.get(id) ?? [])
    .filter(({ firstAnsweredAt }) => firstAnsweredAt >= mark.markedAt);
  const correctCount = evidence.filter(({ isFirstAnswerCorrect }) => isFirstAnswerCorrect).length;
  const isCleared =
    evidence.length >= MARK_EVIDENCE_COUNT &&
    isPassingScore({ correctCount, questionCount: evidence.length });
  return isCleared ? 'cleared' : 'favored';
}

/** The section's exam weight times the learner's error rate in it, doubled for a retaker's mark. */
export function getSectionPriority(section: OutlineSection, input: PriorityInput): number {
  const { correctCount, questionCount } = getAccuracy(input.records, section.subtopics);
  const accuracy =
    (correctCount + (PRIOR_ANSWER_COUNT * PASSING_PERCENT) / 100) /
    (questionCount + PRIOR_ANSWER_COUNT);
  const multiplier = getMarkStatus(section, input) === 'favored' ? MARK_MULTIPLIER : 1;
  return section.weightPct * Math.max(1 - accuracy, MIN_ERROR_RATE) * multiplier;
}
