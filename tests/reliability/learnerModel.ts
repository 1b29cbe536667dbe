import { decodeAnswerGroup } from '@/features/history/utils/answerGroups';
import type { AppProcess } from '@/tests/support/appProcess';

export interface ModelResponse {
  questionId: string;
  chosenIndex: number | null;
  flagged: boolean;
}

export interface ModelSession {
  id: string;
  mode: 'study' | 'test';
  deadlineMs: number | null;
  isFreeMockExam: boolean;
  responses: ModelResponse[];
}

interface FinishedModelSession {
  id: string;
  state: 'submitted' | 'expired';
  correctCount: number;
  responses: ModelResponse[];
}

/** What Reset progress removes. */
interface Progress {
  activeSession: ModelSession | null;
  finishedSessions: FinishedModelSession[];
  bookmarkIds: string[];
}

/** What Reset progress keeps. */
interface Account {
  accessExpiresAt: number | null;
  hasUsedFreeMockExam: boolean;
}

interface Snapshot {
  progress: Progress;
  account: Account;
}

export const EMPTY_PROGRESS: Progress = {
  activeSession: null,
  finishedSessions: [],
  bookmarkIds: [],
};

/** The expected state of the stores, written without the app's transitions. */
export class LearnerModel {
  current: Snapshot = {
    progress: EMPTY_PROGRESS,
    account: { accessExpiresAt: null, hasUsedFreeMockExam: false },
  };
  /** The states that a restart may find: the last one known to be stored and every later one. */
  restorableSnapshots = [this.current];

  update(progress: Partial<Progress>, account: Partial<Account> = {}): void {
    this.current = {
      progress: { ...this.current.progress, ...progress },
      account: { ...this.current.account, ...account },
    };
    this.restorableSnapshots.push(this.current);
  }

  markStored(snapshot = this.current): void {
    this.current = snapshot;
    this.restorableSnapshots = [snapshot];
  }
}

export function readSnapshot(app: AppProcess): Snapshot {
  const session = app.activeSessionCollection.getValue();
  const answerGroups = app.answersCollection.getValue();
  const { entitlement, hasUsedFreeMockExam } = app.entitlementCollection.getValue();
  return {
    account: { accessExpiresAt: entitlement?.expiresAt ?? null, hasUsedFreeMockExam },
    progress: {
      bookmarkIds: app.bookmarksCollection.getValue().map(({ questionId }) => questionId),
      activeSession: session && {
        id: session.id,
        mode: session.mode,
        deadlineMs: session.timeLimitSec ? session.startedAt + session.timeLimitSec * 1000 : null,
        isFreeMockExam: session.isFreeMockExam,
        responses: session.responses.map(({ choice, flagged }, index) => ({
          questionId: session.questionIds[index] ?? '',
          chosenIndex: choice?.chosenIndex ?? null,
          flagged,
        })),
      },
      finishedSessions: app.sessionsCollection.getValue().map(({ id, state, correctCount }) => ({
        id,
        state,
        correctCount,
        responses: answerGroups
          .filter(([sessionId]) => sessionId === id)
          .flatMap(decodeAnswerGroup)
          .map(({ questionId, chosenIndex, flagged }) => ({ questionId, chosenIndex, flagged })),
      })),
    },
  };
}
