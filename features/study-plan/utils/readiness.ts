import { findBankQuestion, QUESTIONS, type Outline } from '@/content';
import type { QuestionRecords } from '@/features/history/utils/questionRecords';
import { MOCK_QUESTION_COUNTS } from '@/features/sessions/utils/sessionRequests';
import { clamp } from '@/shared/utils/clamp';

export const MIN_EVIDENCE_COUNT = 60;
const MAX_EVIDENCE_COUNT = 300;
const STANDARD_ERROR_COUNT = 1.5;

/** A section's accuracy starts from the overall accuracy with the weight of this many answers. */
const PRIOR_ANSWER_COUNT = 2;

interface FirstAttempt {
  subtopic: string;
  isCorrect: boolean;
  answeredAt: number;
}

export interface ReadinessRange {
  status: 'ready';
  lowPercent: number;
  highPercent: number;
  evidenceCount: number;
  latestEvidenceAt: number;
  /** With no unseen question left, the range can no longer change. */
  hasUnseenQuestions: boolean;
}

export type Readiness = ReadinessRange | { status: 'needsAnswers'; missingCount: number };

function listFirstAttempts(records: QuestionRecords): FirstAttempt[] {
  return [...records].flatMap(([questionId, { isFirstAnswerCorrect, firstAnsweredAt }]) => {
    const subtopic = findBankQuestion(questionId)?.subtopic;
    return subtopic
      ? { subtopic, isCorrect: isFirstAnswerCorrect, answeredAt: firstAnsweredAt }
      : [];
  });
}

function countCorrect(attempts: readonly FirstAttempt[]): number {
  return attempts.filter(({ isCorrect }) => isCorrect).length;
}

/** The mean and standard error, as fractions, of the score on a full mock exam of `outline`. */
function estimateScore(attempts: readonly FirstAttempt[], outline: Outline) {
  const overallAccuracy = (countCorrect(attempts) + 1) / (attempts.length + 2);
  let mean = 0;
  let variance = 0;
  for (const { subtopics, weightPct } of outline.sections) {
    const sectionAttempts = attempts.filter(({ subtopic }) => subtopics.includes(subtopic));
    const sampleSize = sectionAttempts.length + PRIOR_ANSWER_COUNT;
    const accuracy =
      (countCorrect(sectionAttempts) + PRIOR_ANSWER_COUNT * overallAccuracy) / sampleSize;
    const weight = weightPct / 100;
    const mockSampleSize = weight * MOCK_QUESTION_COUNTS.full;
    mean += weight * accuracy;
    variance += weight ** 2 * accuracy * (1 - accuracy) * (1 / sampleSize + 1 / mockSampleSize);
  }
  return { mean, standardError: Math.sqrt(variance) };
}

/** Uses first attempts only, so that repeating memorized questions cannot raise the range. */
export function getReadiness(records: QuestionRecords, outline: Outline): Readiness {
  const allAttempts = listFirstAttempts(records);
  const attempts = allAttempts.slice(-MAX_EVIDENCE_COUNT);
  if (attempts.length < MIN_EVIDENCE_COUNT) {
    return { status: 'needsAnswers', missingCount: MIN_EVIDENCE_COUNT - attempts.length };
  }
  const { mean, standardError } = estimateScore(attempts, outline);
  const toPercent = (fraction: number) => clamp(Math.round(fraction * 100), 0, 100);
  return {
    status: 'ready',
    lowPercent: toPercent(mean - STANDARD_ERROR_COUNT * standardError),
    highPercent: toPercent(mean + STANDARD_ERROR_COUNT * standardError),
    evidenceCount: attempts.length,
    latestEvidenceAt: Math.max(...attempts.map(({ answeredAt }) => answeredAt)),
    hasUnseenQuestions: allAttempts.length < QUESTIONS.length,
  };
}
