import type { Answer, Session } from '@/features/history/types';
import type { DayNumber } from '@/shared/utils/calendar';

import type { ActiveSession } from '../types';
import { getUnlockedCount } from './sessionTransitions';

export interface ResponseCounts {
  answeredCount: number;
  unansweredCount: number;
  flaggedCount: number;
}

/** Counts the unlocked questions only. */
export function countResponses(session: ActiveSession): ResponseCounts {
  const responses = session.responses.slice(0, getUnlockedCount(session));
  const answeredCount = responses.filter(({ choice }) => choice).length;
  return {
    answeredCount,
    unansweredCount: responses.length - answeredCount,
    flaggedCount: responses.filter(({ flagged }) => flagged).length,
  };
}

export function listAnswers(session: ActiveSession): Answer[] {
  return session.questionIds.map((questionId, index) => {
    const response = session.responses[index];
    return {
      questionId,
      chosenIndex: response?.choice?.chosenIndex ?? null,
      correct: response?.choice?.correct ?? false,
      flagged: response?.flagged ?? false,
      answeredAt: response?.choice?.answeredAt ?? session.startedAt,
    };
  });
}

export function listStudyDays(session: ActiveSession): DayNumber[] {
  return [...new Set(session.responses.flatMap(({ choice }) => (choice ? [choice.studyDay] : [])))];
}

/** Returns null while `session` is in progress. */
export function toFinishedSession(session: ActiveSession): Session | null {
  const { id, kind, mode, title, questionIds, startedAt, endedAt, state } = session;
  if (state === 'inProgress' || endedAt === null) return null;
  return {
    id,
    kind,
    mode,
    title,
    questionIds,
    startedAt,
    endedAt,
    state,
    timeLimitSec: session.timeLimitSec,
    outlineId: session.outlineId,
    correctCount: session.responses.filter(({ choice }) => choice?.correct).length,
    studyDays: listStudyDays(session),
  };
}
