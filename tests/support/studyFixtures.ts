import { Settings } from 'luxon';

import { findQuestion, QUESTIONS } from '@/content';
import type { Answer, Session } from '@/features/history/types';
import { addAnswers, type QuestionRecords } from '@/features/history/utils/questionRecords';
import type { ActiveSession, SessionRequest } from '@/features/sessions/types';
import type { RequestContext } from '@/features/sessions/utils/sessionRequests';
import { createSession, recordChoice } from '@/features/sessions/utils/sessionTransitions';
import type { Access } from '@/features/subscription/utils/access';
import { createSeededRandom } from '@/shared/utils/random';

export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** Noon UTC on `TODAY`. */
export const NOW_MS = Date.UTC(2027, 0, 15, 12);
export const TODAY = Math.floor(NOW_MS / MS_PER_DAY);

export const PROPERTY_OPTIONS = { seed: 20270115, numRuns: 100 };

export const FULL_ACCESS: Access = { hasFullAccess: true, hasUsedFreeMockExam: false };
export const FREE_ACCESS: Access = { hasFullAccess: false, hasUsedFreeMockExam: false };

beforeEach(() => setTimeZone('utc'));

export function setTimeZone(zone: string): void {
  Settings.defaultZone = zone;
}

export function listIds(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id);
}

export const QUESTION_IDS = listIds(QUESTIONS);

export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}`);
  return item;
}

export function getChosenIndex(questionId: string | undefined, isCorrect: boolean): number {
  return ((findQuestion(questionId)?.correctIndex ?? 0) + (isCorrect ? 0 : 1)) % 4;
}

/** A null `isCorrect` leaves the questions unanswered. */
export function createAnswers(
  questionIds: readonly string[],
  isCorrect: boolean | null,
  answeredAt = NOW_MS,
): Answer[] {
  return questionIds.map((questionId) => ({
    questionId,
    chosenIndex: isCorrect === null ? null : getChosenIndex(questionId, isCorrect),
    correct: isCorrect === true,
    flagged: false,
    answeredAt,
  }));
}

/** The first `correctCount` answers are correct and the rest are wrong. */
export function createScoredAnswers(
  questionIds: readonly string[],
  correctCount: number,
  answeredAt = NOW_MS,
): Answer[] {
  return [
    ...createAnswers(questionIds.slice(0, correctCount), true, answeredAt),
    ...createAnswers(questionIds.slice(correctCount), false, answeredAt),
  ];
}

export function createRecords(...answerLists: Answer[][]): QuestionRecords {
  return addAnswers(new Map(), answerLists.flat());
}

export function createContext(
  answers: Answer[] = [],
  access = FULL_ACCESS,
  seed = 'context',
): RequestContext {
  return {
    records: createRecords(answers),
    seenQuestionIds: new Set(answers.map(({ questionId }) => questionId)),
    access,
    random: createSeededRandom(seed),
  };
}

export const STUDY_REQUEST: SessionRequest = {
  kind: 'quick',
  mode: 'study',
  title: 'Quick Quiz',
  questionIds: QUESTION_IDS.slice(0, 4),
};

export const MOCK_REQUEST: SessionRequest = {
  kind: 'mock',
  mode: 'test',
  title: 'Mock Exam',
  questionIds: QUESTION_IDS.slice(0, 150),
  timeLimitSec: 10_800,
  outlineId: 'domains',
};

/** Starts at `NOW_MS`. `outcomes` is aligned with the questions, and null is unanswered. */
export function createActiveSession(
  request: SessionRequest,
  outcomes: readonly (boolean | null)[] = [],
): ActiveSession {
  return outcomes.reduce(
    (session, correct, index) =>
      correct === null
        ? session
        : recordChoice(session, index, {
            chosenIndex: getChosenIndex(request.questionIds[index], correct),
            correct,
            answeredAt: NOW_MS,
            studyDay: TODAY,
          }),
    createSession(request, 'active', NOW_MS),
  );
}

export function createFinishedSession(changes: Partial<Session> = {}): Session {
  return {
    ...STUDY_REQUEST,
    id: 'finished',
    startedAt: NOW_MS,
    endedAt: NOW_MS + MS_PER_HOUR,
    state: 'submitted',
    correctCount: 0,
    studyDays: [TODAY],
    ...changes,
  };
}
