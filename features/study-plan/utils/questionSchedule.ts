import { findBankQuestion } from '@/content';
import type { AnswerGroup } from '@/features/history/types';
import { decodeAnswerGroup } from '@/features/history/utils/answerGroups';
import { getStudyDay } from '@/shared/utils/calendar';

import type { QuestionSchedule } from '../types';
import { reviewCard } from './scheduler';

/** Applies the sessions after `lastSessionId`. Returns `schedule` itself when there are none. */
export function applyNewSessions(
  schedule: QuestionSchedule,
  answerGroups: readonly AnswerGroup[],
  dayStartHour: number,
): QuestionSchedule {
  const appliedCount = answerGroups.findIndex((group) => group[0] === schedule.lastSessionId) + 1;
  const newGroups = answerGroups.slice(appliedCount);
  const lastGroup = newGroups[newGroups.length - 1];
  if (!lastGroup) return schedule;

  const cards = { ...schedule.cards };
  for (const group of newGroups) {
    const answers = decodeAnswerGroup(group).filter(
      ({ questionId, chosenIndex }) => chosenIndex !== null && findBankQuestion(questionId),
    );
    if (answers.length === 0) continue;
    const day = getStudyDay(Math.max(...answers.map(({ answeredAt }) => answeredAt)), dayStartHour);
    for (const { questionId, correct } of answers) {
      cards[questionId] = reviewCard(cards[questionId], correct, day);
    }
  }
  return { lastSessionId: lastGroup[0], cards };
}
