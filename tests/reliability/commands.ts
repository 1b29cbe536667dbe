import fc from 'fast-check';

import { findQuestion, QUESTIONS } from '@/content';
import {
  createMockExamRequest,
  createPracticeRequest,
  createQuickQuizRequest,
  type RequestContext,
} from '@/features/sessions/utils/sessionRequests';
import { restartProcess, settleWrites, type AppProcess } from '@/tests/support/appProcess';
import { device } from '@/tests/support/device';
import { createContext, listIds, MS_PER_DAY, MS_PER_HOUR } from '@/tests/support/studyFixtures';

import {
  EMPTY_PROGRESS,
  readSnapshot,
  type LearnerModel,
  type ModelResponse,
  type ModelSession,
} from './learnerModel';

interface SystemUnderTest {
  app: AppProcess;
  hasStorageFault: boolean;
}

type CommandStep = (model: LearnerModel, system: SystemUnderTest) => void | Promise<void>;
type Command = fc.AsyncCommand<LearnerModel, SystemUnderTest>;

const FREE_QUESTIONS = QUESTIONS.filter(({ free }) => free);

const REQUEST_FACTORIES = {
  quick: createQuickQuizRequest,
  test: (context: RequestContext) =>
    createPracticeRequest(
      { title: 'Practice', pool: FREE_QUESTIONS, questionCount: 5, mode: 'test' },
      context,
    ),
  mock: (context: RequestContext) =>
    createMockExamRequest({ outlineId: 'domains', questionCount: 50 }, context),
};

function hasFullAccess({ current }: LearnerModel): boolean {
  return Date.now() < (current.account.accessExpiresAt ?? 0);
}

function assertInvariants(model: LearnerModel, app: AppProcess): void {
  expect(readSnapshot(app)).toEqual(model.current);
  expect(app.getAccess().hasFullAccess).toBe(hasFullAccess(model));
  const sessionIds = listIds(app.sessionsCollection.getValue());
  expect(app.answersCollection.getValue().map(([id]) => id)).toEqual(sessionIds);
  expect(sessionIds).not.toContain(app.activeSessionCollection.getValue()?.id);
  expect(app.questionScheduleCollection.getValue().lastSessionId).toBe(sessionIds.at(-1) ?? null);
}

function createCommand(label: string, step: CommandStep): Command {
  return {
    check: () => true,
    toString: () => label,
    async run(model, system) {
      await step(model, system);
      await settleWrites();
      if (!system.hasStorageFault) model.markStored();
      assertInvariants(model, system.app);
    },
  };
}

function finishSession(model: LearnerModel, session: ModelSession, state: 'submitted' | 'expired') {
  const { id, responses, isFreeMockExam } = session;
  const correctCount = responses.filter(
    ({ questionId, chosenIndex }) => chosenIndex === findQuestion(questionId)?.correctIndex,
  ).length;
  const hasAnswer = responses.some(({ chosenIndex }) => chosenIndex !== null);
  const { finishedSessions } = model.current.progress;
  model.update(
    {
      activeSession: null,
      finishedSessions: [...finishedSessions, { id, state, correctCount, responses }],
    },
    isFreeMockExam && hasAnswer ? { hasUsedFreeMockExam: true } : {},
  );
}

/** Returns the session that is still in progress. */
function expireIfDue(model: LearnerModel): ModelSession | null {
  const session = model.current.progress.activeSession;
  if (session && Date.now() >= (session.deadlineMs ?? Infinity)) {
    finishSession(model, session, 'expired');
  }
  return model.current.progress.activeSession;
}

function updateResponse(
  model: LearnerModel,
  index: number,
  getChanges: (response: ModelResponse, session: ModelSession) => Partial<ModelResponse>,
): void {
  const session = expireIfDue(model);
  if (!session) return;
  const responses = session.responses.map((response, responseIndex) =>
    responseIndex === index ? { ...response, ...getChanges(response, session) } : response,
  );
  model.update({ activeSession: { ...session, responses } });
}

const createStartCommand = (kind: keyof typeof REQUEST_FACTORIES) =>
  createCommand(`start(${kind})`, (model, { app }) => {
    const request = REQUEST_FACTORIES[kind](createContext([], app.getAccess(), `${Math.random()}`));
    if (model.current.progress.activeSession) {
      expect(() => app.startSession(request)).toThrow('still active');
      return;
    }
    app.startSession(request);
    model.update({
      activeSession: {
        id: app.activeSessionCollection.getValue()?.id ?? '',
        mode: kind === 'quick' ? 'study' : 'test',
        deadlineMs: kind === 'mock' ? Date.now() + MS_PER_HOUR : null,
        isFreeMockExam: kind === 'mock' && !hasFullAccess(model),
        responses: request.questionIds.map((questionId) => ({
          questionId,
          chosenIndex: null,
          flagged: false,
        })),
      },
    });
  });

const createAnswerCommand = ([index, chosenIndex]: [number, number]) =>
  createCommand(`answer(${index}, ${chosenIndex})`, (model, { app }) => {
    app.answerQuestion(index, chosenIndex);
    updateResponse(model, index, (response, { mode }) =>
      mode === 'study' && response.chosenIndex !== null ? {} : { chosenIndex },
    );
  });

const createFlagCommand = (index: number) =>
  createCommand(`flag(${index})`, (model, { app }) => {
    app.toggleFlag(index);
    updateResponse(model, index, ({ flagged }) => ({ flagged: !flagged }));
  });

const createBookmarkCommand = (questionId: string) =>
  createCommand(`bookmark(${questionId})`, (model, { app }) => {
    app.toggleBookmark(questionId);
    const { bookmarkIds } = model.current.progress;
    model.update({
      bookmarkIds: bookmarkIds.includes(questionId)
        ? bookmarkIds.filter((id) => id !== questionId)
        : [questionId, ...bookmarkIds],
    });
  });

const submitCommand = createCommand('submit', (model, { app }) => {
  app.submitSession();
  const session = expireIfDue(model);
  if (session) finishSession(model, session, 'submitted');
});

const discardCommand = createCommand('discard', (model, { app }) => {
  app.discardSession();
  model.update({ activeSession: null });
});

const tickCommand = createCommand('tick', (model, { app }) => {
  app.expireSessionIfDue();
  expireIfDue(model);
});

const createClockCommand = (offsetMs: number) =>
  createCommand(`changeClock(${offsetMs})`, () => jest.setSystemTime(Date.now() + offsetMs));

const resetCommand = createCommand('reset', (model, { app }) => {
  app.resetProgress();
  model.update(EMPTY_PROGRESS);
});

/** A negative `durationMs` is the store's report of an expired subscription. */
const createEntitlementCommand = (durationMs: number) =>
  createCommand(durationMs > 0 ? 'purchase' : 'expireAccess', (model, { app }) => {
    const expiresAt = Date.now() + durationMs;
    const entitlement = { productId: 'plan', active: true, expiresAt, lastVerified: Date.now() };
    void app.billingObserver.saveEntitlement(entitlement);
    model.update({}, { accessExpiresAt: expiresAt });
  });

const failWritesCommand = createCommand('failWrites', (_model, system) => {
  device.storage.isFailingWrites = true;
  system.hasStorageFault = true;
});

/** After `writeCount` more writes, no write settles, as if the process were terminated. */
const createStallCommand = (writeCount: number) =>
  createCommand(`stallAfter(${writeCount})`, (_model, system) => {
    device.storage.remainingWriteCount = Math.min(device.storage.remainingWriteCount, writeCount);
    system.hasStorageFault = true;
  });

const retryCommand = createCommand('retryWrites', (_model, system) => {
  device.storage.isFailingWrites = false;
  void system.app.flushWrites();
  system.hasStorageFault = device.storage.remainingWriteCount !== Infinity;
});

export const restartCommand = createCommand('restart', async (model, system) => {
  system.app = await restartProcess();
  system.hasStorageFault = false;
  const snapshot = readSnapshot(system.app);
  // Compared separately, because Reset progress runs ahead of a pending write of the entitlement.
  const { restorableSnapshots } = model;
  expect(restorableSnapshots.map(({ progress }) => progress)).toContainEqual(snapshot.progress);
  expect(restorableSnapshots.map(({ account }) => account)).toContainEqual(snapshot.account);
  model.markStored(snapshot);
});

const questionIndexArbitrary = fc.nat(4);
const clockOffsetArbitrary = fc.constantFrom(MS_PER_HOUR - 1, MS_PER_HOUR, MS_PER_DAY, -MS_PER_DAY);

const WEIGHTED_COMMANDS: [weight: number, fc.Arbitrary<Command>][] = [
  [6, fc.constantFrom('quick', 'test', 'mock').map(createStartCommand)],
  [9, fc.tuple(questionIndexArbitrary, fc.nat(3)).map(createAnswerCommand)],
  [2, questionIndexArbitrary.map(createFlagCommand)],
  [1, fc.constantFrom(...listIds(FREE_QUESTIONS).slice(0, 3)).map(createBookmarkCommand)],
  [4, fc.constant(submitCommand)],
  [1, fc.constant(discardCommand)],
  [1, fc.constant(tickCommand)],
  [3, clockOffsetArbitrary.map(createClockCommand)],
  [1, fc.constant(resetCommand)],
  [1, fc.constantFrom(MS_PER_DAY, -1).map(createEntitlementCommand)],
  [1, fc.constant(failWritesCommand)],
  [2, fc.nat(8).map(createStallCommand)],
  [2, fc.constant(retryCommand)],
  [3, fc.constant(restartCommand)],
];

export const commandArbitrary = fc.oneof(
  ...WEIGHTED_COMMANDS.map(([weight, arbitrary]) => ({ weight, arbitrary })),
);
