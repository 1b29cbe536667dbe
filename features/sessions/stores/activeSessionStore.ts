import { findQuestion } from '@/content';
import { deleteOldestHistory, recordSession } from '@/features/history';
import { settingsCollection } from '@/features/preferences';
import { getAccess, markFreeMockExamUsed } from '@/features/subscription';
import { createCollection } from '@/shared/services/storage';
import { getStudyDay } from '@/shared/utils/calendar';
import { clamp } from '@/shared/utils/clamp';
import { createId } from '@/shared/utils/random';

import { activeSessionSchema, type ActiveSession, type SessionRequest } from '../types';
import { countResponses, listAnswers, toFinishedSession } from '../utils/sessionSummary';
import {
  createSession,
  endBySubmitting,
  endEarly,
  endIfExpired,
  filterQuestions,
  recordChoice,
  toggleResponseFlag,
} from '../utils/sessionTransitions';

export const activeSessionCollection = createCollection<ActiveSession | null>({
  key: 'activeSession',
  displayName: 'session in progress',
  schema: activeSessionSchema.nullable(),
  defaultValue: null,
});

/**
 * Moves an ended session into the history. The ended session is stored first and cleared last, so
 * a launch after termination at any write repeats these idempotent steps. When the history is
 * full, the session stays until `deleteOldestHistoryAndFinish`.
 */
function archiveEndedSession(): void {
  const session = activeSessionCollection.getValue();
  const finishedSession = session && toFinishedSession(session);
  if (!session || !finishedSession) return;
  if (session.isFreeMockExam && countResponses(session).answeredCount > 0) markFreeMockExamUsed();
  if (!recordSession(finishedSession, listAnswers(session))) return;
  void activeSessionCollection.setValue(null);
}

/** Applies `transition` to the session in progress, unless its time has run out first. */
function updateSession(
  transition: (session: ActiveSession, nowMs: number) => ActiveSession | null,
): void {
  const session = activeSessionCollection.getValue();
  if (session?.state !== 'inProgress') return;
  const nowMs = Date.now();
  const timedSession = endIfExpired(session, nowMs);
  const nextSession = timedSession === session ? transition(session, nowMs) : timedSession;
  if (nextSession === session) return;
  void activeSessionCollection.setValue(nextSession);
  archiveEndedSession();
}

export function startSession(request: SessionRequest): void {
  const currentSession = activeSessionCollection.getValue();
  if (currentSession) throw new Error(`Session ${currentSession.id} is still active`);
  void activeSessionCollection.setValue(createSession(request, createId(Math.random), Date.now()));
}

/** `chosenIndex` is the option's index in the content file. */
export function answerQuestion(index: number, chosenIndex: number): void {
  updateSession((session, nowMs) =>
    recordChoice(session, index, {
      chosenIndex,
      correct: chosenIndex === findQuestion(session.questionIds[index])?.correctIndex,
      answeredAt: nowMs,
      studyDay: getStudyDay(nowMs, settingsCollection.getValue().dayStartHour),
    }),
  );
}

export function toggleFlag(index: number): void {
  updateSession((session) => toggleResponseFlag(session, index));
}

export function goToQuestion(index: number): void {
  updateSession((session) => ({
    ...session,
    currentIndex: clamp(index, 0, session.questionIds.length - 1),
  }));
}

/** Permanent, so that the session can be finished even if access ends again. */
export function unlockSessionIfEntitled(): void {
  updateSession((session) =>
    session.lockedCount > 0 && getAccess().hasFullAccess ? { ...session, lockedCount: 0 } : session,
  );
}

export function submitSession(): void {
  updateSession(endBySubmitting);
}

export function finishSessionEarly(): void {
  updateSession(endEarly);
}

export function expireSessionIfDue(): void {
  updateSession((session) => session);
}

export function discardSession(): void {
  void activeSessionCollection.setValue(null);
}

export function deleteOldestHistoryAndFinish(): void {
  deleteOldestHistory();
  archiveEndedSession();
}

/** Call once after hydration: completes an interrupted finish and skips removed questions. */
export function recoverActiveSession(): void {
  archiveEndedSession();
  const session = activeSessionCollection.getValue();
  if (session?.state !== 'inProgress') return;
  const recoveredSession = filterQuestions(session, (index) =>
    Boolean(findQuestion(session.questionIds[index])),
  );
  if (recoveredSession !== session) void activeSessionCollection.setValue(recoveredSession);
}
