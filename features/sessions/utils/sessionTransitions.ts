import type { ActiveSession, QuestionResponse, SessionRequest } from '../types';
import { getDeadlineMs } from './timer';

type Choice = NonNullable<QuestionResponse['choice']>;

export function createSession(request: SessionRequest, id: string, nowMs: number): ActiveSession {
  return {
    lockedCount: 0,
    isFreeMockExam: false,
    ...request,
    id,
    startedAt: nowMs,
    endedAt: null,
    state: 'inProgress',
    responses: request.questionIds.map(() => ({ flagged: false, choice: null })),
    currentIndex: 0,
  };
}

export function getUnlockedCount(session: ActiveSession): number {
  return session.questionIds.length - session.lockedCount;
}

function updateResponse(
  session: ActiveSession,
  index: number,
  changes: Partial<QuestionResponse>,
): ActiveSession {
  const responses = session.responses.map((response, responseIndex) =>
    responseIndex === index ? { ...response, ...changes } : response,
  );
  return { ...session, responses };
}

/** Returns `session` itself for a locked question, a repeated choice or a final study answer. */
export function recordChoice(session: ActiveSession, index: number, choice: Choice): ActiveSession {
  const previousChoice = session.responses[index]?.choice;
  const isFinal = session.mode === 'study' && previousChoice;
  const isRepeated = previousChoice?.chosenIndex === choice.chosenIndex;
  if (isFinal || isRepeated || index >= getUnlockedCount(session)) return session;
  return updateResponse(session, index, { choice });
}

export function toggleResponseFlag(session: ActiveSession, index: number): ActiveSession {
  return updateResponse(session, index, { flagged: !session.responses[index]?.flagged });
}

/** Keeps the current question, or the next one that remains. Returns null if none remains. */
export function filterQuestions(
  session: ActiveSession,
  isKept: (index: number) => boolean,
): ActiveSession | null {
  const keptIndexes = session.questionIds.map((_id, index) => index).filter(isKept);
  if (keptIndexes.length === 0) return null;
  if (keptIndexes.length === session.questionIds.length) return session;
  const precedingCount = keptIndexes.filter((index) => index < session.currentIndex).length;
  return {
    ...session,
    questionIds: session.questionIds.filter((_id, index) => isKept(index)),
    responses: session.responses.filter((_response, index) => isKept(index)),
    currentIndex: Math.min(precedingCount, keptIndexes.length - 1),
    lockedCount: keptIndexes.filter((index) => index >= getUnlockedCount(session)).length,
  };
}

/** Ends the session without its locked questions. */
export function endBySubmitting(session: ActiveSession, nowMs: number): ActiveSession | null {
  const unlockedSession = filterQuestions(session, (index) => index < getUnlockedCount(session));
  const endedAt = Math.max(nowMs, session.startedAt);
  return unlockedSession && { ...unlockedSession, state: 'submitted', endedAt };
}

/** Ends the session without its unanswered questions. A mock exam cannot end this way. */
export function endEarly(session: ActiveSession, nowMs: number): ActiveSession | null {
  if (session.kind === 'mock') return session;
  const answeredSession = filterQuestions(session, (index) =>
    Boolean(session.responses[index]?.choice),
  );
  return answeredSession && endBySubmitting(answeredSession, nowMs);
}

/** Returns `session` itself until its deadline. */
export function endIfExpired(session: ActiveSession, nowMs: number): ActiveSession {
  const deadlineMs = getDeadlineMs(session);
  if (session.state !== 'inProgress' || deadlineMs === null || nowMs < deadlineMs) return session;
  return { ...session, state: 'expired', endedAt: deadlineMs };
}
