import type { AnswerGroup, Session } from '@/features/history/types';
import {
  addAnswers,
  getFinishedRecords,
  getSeenQuestionIds,
  type QuestionRecords,
} from '@/features/history/utils/questionRecords';
import type { DayNumber } from '@/shared/utils/calendar';
import { memoizeLast } from '@/shared/utils/memoizeLast';

import type { ActiveSession } from '../types';
import { listAnswers, listStudyDays } from './sessionSummary';

export interface Statistics {
  records: QuestionRecords;
  seenQuestionIds: ReadonlySet<string>;
}

/** Study-mode answers count as soon as they are given; test-mode answers only once submitted. */
function isCountedInProgress(session: ActiveSession | null): session is ActiveSession {
  return session?.mode === 'study';
}

export function getStatistics(
  answerGroups: readonly AnswerGroup[],
  activeSession: ActiveSession | null,
): Statistics {
  const records = getFinishedRecords(answerGroups);
  const seenQuestionIds = getSeenQuestionIds(answerGroups);
  const isRecorded = answerGroups[answerGroups.length - 1]?.[0] === activeSession?.id;
  if (!isCountedInProgress(activeSession) || isRecorded) return { records, seenQuestionIds };

  const answers = listAnswers(activeSession).filter(({ chosenIndex }) => chosenIndex !== null);
  return {
    records: addAnswers(records, answers),
    seenQuestionIds: new Set([...seenQuestionIds, ...answers.map(({ questionId }) => questionId)]),
  };
}

const listFinishedStudyDays = memoizeLast((sessions: readonly Session[]) => [
  ...new Set(sessions.flatMap(({ studyDays }) => studyDays)),
]);

export function getStudyDays(
  sessions: readonly Session[],
  activeSession: ActiveSession | null,
): ReadonlySet<DayNumber> {
  const activeDays = isCountedInProgress(activeSession) ? listStudyDays(activeSession) : [];
  return new Set([...listFinishedStudyDays(sessions), ...activeDays]);
}
