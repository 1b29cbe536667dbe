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

/** Removes the oldest quarter of the sessions, with their answers. */
export function removeOldestHistory({ sessions, answerGroups }: History): History {
  const removedCount = Math.ceil(Math.max(sessions.length, answerGroups.length) / 4);
  return {
    sessions: sessions.slice(removedCount),
    answerGroups: answerGroups.slice(removedCount),
  };
}
