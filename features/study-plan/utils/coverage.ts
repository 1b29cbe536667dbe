import { getAccuracy } from '@/features/history/utils/accuracy';
import type { QuestionRecords } from '@/features/history/utils/questionRecords';
import { isPassingScore, type Score } from '@/features/history/utils/score';

export type CoverageStatus = 'unseen' | 'weak' | 'strong';

export interface SubtopicCoverage {
  subtopicId: string;
  status: CoverageStatus;
  score: Score;
}

export function getSubtopicCoverage(
  records: QuestionRecords,
  subtopicId: string,
): SubtopicCoverage {
  const score = getAccuracy(records, [subtopicId]);
  if (score.questionCount === 0) return { subtopicId, score, status: 'unseen' };
  return { subtopicId, score, status: isPassingScore(score) ? 'strong' : 'weak' };
}
