import { z } from 'zod/v3';

import { createCollection } from '@/shared/services/storage';

import type { Answer, AnswerGroup, History, Session } from '../types';
import { decodeAnswerGroup, isAnswerGroup } from '../utils/answerGroups';
import { appendSession, removeOldestHistory } from '../utils/historyUpdates';
import { isSession } from '../utils/isSession';

/** Both collections are in the order in which the sessions finished. */
export const sessionsCollection = createCollection<readonly Session[]>({
  key: 'sessions',
  displayName: 'session history',
  schema: z.custom<Session[]>((value) => Array.isArray(value) && value.every(isSession)),
  defaultValue: [],
});

export const answersCollection = createCollection<readonly AnswerGroup[]>({
  key: 'answers',
  displayName: 'past answers',
  schema: z.custom<AnswerGroup[]>((value) => Array.isArray(value) && value.every(isAnswerGroup)),
  defaultValue: [],
});

function getHistory(): History {
  return { sessions: sessionsCollection.getValue(), answerGroups: answersCollection.getValue() };
}

function saveHistory({ sessions, answerGroups }: History): void {
  if (answerGroups !== answersCollection.getValue()) void answersCollection.setValue(answerGroups);
  if (sessions !== sessionsCollection.getValue()) void sessionsCollection.setValue(sessions);
}

/** Idempotent. Returns false, having written nothing, when the history would exceed its limit. */
export function recordSession(session: Session, answers: readonly Answer[]): boolean {
  const history = appendSession(getHistory(), session, answers);
  const canStore =
    sessionsCollection.canStore(history.sessions) &&
    answersCollection.canStore(history.answerGroups);
  if (canStore) saveHistory(history);
  return canStore;
}

export function deleteOldestHistory(): void {
  saveHistory(removeOldestHistory(getHistory()));
}

export function useFinishedSession(sessionId: string | undefined): Session | undefined {
  return sessionsCollection.useSelector((sessions) => sessions.find(({ id }) => id === sessionId));
}

export function useSessionAnswers(sessionId: string): Answer[] {
  const group = answersCollection.useSelector((groups) =>
    groups.find((candidate) => candidate[0] === sessionId),
  );
  return group ? decodeAnswerGroup(group) : [];
}
