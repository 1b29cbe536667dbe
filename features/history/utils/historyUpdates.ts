import type { Answer, History, Session } from '../types';
import { encodeAnswerGroup } from './answerGroups';

/** Idempotent: a part of the history that already holds the session is returned unchanged. */
export function appendSession(
  { sessions, answerGroups }: History,
  session: Session,
  answers: readonly Answer[],
): History {
  const hasSession = sessions.some(({ id }) => id === session.id);
  const hasAnswers = answerGroups.some((group) => group[0] === session.id);
  return {
    sessions: hasSession ? sessions : [...sessions, session],
    answerGroups: hasAnswers
      ? answerGroups
      : [...answerGroups, encodeAnswerGroup(session.id, session.startedAt, answers)],
  };
}

/**
 * Removes the oldest quarter of the sessions, with their answers. Counts from the newest, where the
 * two lists stay aligned after an interrupted removal or the loss of one to corruption.
 */
export function removeOldestHistory({ sessions, answerGroups }: History): History {
  const keptCount = Math.floor((Math.max(sessions.length, answerGroups.length) * 3) / 4);
  return {
    sessions: sessions.slice(Math.max(sessions.length - keptCount, 0)),
    answerGroups: answerGroups.slice(Math.max(answerGroups.length - keptCount, 0)),
  };
}
