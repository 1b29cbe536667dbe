import { createSampleHistory } from '@/dev/sampleHistory';
import type { ActiveSession } from '@/features/sessions/types';
import {
  getCollectionValues,
  restartProcess,
  settleWrites,
  startProcess,
  terminateProcess,
  type AppProcess,
} from '@/tests/support/appProcess';
import { device } from '@/tests/support/device';
import {
  createActiveSession,
  MOCK_REQUEST,
  MS_PER_HOUR,
  NOW_MS,
  STUDY_REQUEST,
} from '@/tests/support/studyFixtures';

const { storage } = device;
const history = createSampleHistory({ answerCount: 30, seed: 'termination', nowMs: NOW_MS });
const studySession = createActiveSession(STUDY_REQUEST, [true, false]);
const mockExam = createActiveSession(MOCK_REQUEST, [true, null, false]);
const freeMockExam = { ...mockExam, isFreeMockExam: true };

type Action = (app: AppProcess) => void;

const submitSession: Action = (app) => app.submitSession();

/** Sets the clock back afterwards, so that only the stored state can keep the exam expired. */
const expireSession: Action = (app) => {
  jest.setSystemTime(NOW_MS + 4 * MS_PER_HOUR);
  app.expireSessionIfDue();
  jest.setSystemTime(NOW_MS);
};

/** Runs `action` in a process that is terminated after `writeCount` writes. */
async function runUntilTermination(
  activeSession: ActiveSession,
  action: Action,
  writeCount: number,
) {
  storage.reset();
  const app = await startProcess({ collections: { ...history, activeSession } });
  const valuesBefore = getCollectionValues(app);
  storage.writeLog = [];
  storage.remainingWriteCount = writeCount;
  action(app);
  await terminateProcess();
  const writtenKeys = storage.writeLog.map(({ key }) => key);
  return { valuesBefore, valuesAfter: getCollectionValues(app), writtenKeys };
}

describe.each<[string, ActiveSession, Action]>([
  ['submitting a quiz', studySession, submitSession],
  ['finishing a quiz early', studySession, (app) => app.finishSessionEarly()],
  ['submitting a mock exam', mockExam, submitSession],
  ['the expiry of a mock exam', mockExam, expireSession],
  ['submitting the free mock exam', freeMockExam, submitSession],
  ['the expiry of the free mock exam', freeMockExam, expireSession],
])('%s', (_description, session, action) => {
  it('writes sessions and answers once each', async () => {
    const { writtenKeys } = await runUntilTermination(session, action, Infinity);
    expect(writtenKeys.filter((key) => key === 'sessions' || key === 'answers')).toHaveLength(2);
  });

  it('leaves the session in progress after termination before the first write', async () => {
    const { valuesBefore } = await runUntilTermination(session, action, 0);
    expect(getCollectionValues(await startProcess())).toEqual(valuesBefore);
  });

  it('completes once after termination at any write, also during the recovery', async () => {
    const { valuesAfter, writtenKeys } = await runUntilTermination(session, action, Infinity);
    expect(valuesAfter).toMatchObject({
      activeSession: null,
      entitlement: { hasUsedFreeMockExam: session.isFreeMockExam },
    });
    for (let writeCount = 1; writeCount <= writtenKeys.length; writeCount += 1) {
      for (const recoveryWriteCount of [1, 3]) {
        await runUntilTermination(session, action, writeCount);
        storage.remainingWriteCount = recoveryWriteCount;
        expect(getCollectionValues(await startProcess())).toEqual(valuesAfter);
        expect(getCollectionValues(await restartProcess())).toEqual(valuesAfter);
      }
    }
  });
});

describe('Reset progress', () => {
  const resetProgress: Action = (app) => app.resetProgress();

  it('is all or nothing', async () => {
    const { valuesBefore } = await runUntilTermination(studySession, resetProgress, 0);
    expect(getCollectionValues(await startProcess())).toEqual(valuesBefore);
    const { valuesAfter } = await runUntilTermination(studySession, resetProgress, 1);
    expect(valuesAfter).toMatchObject({ activeSession: null, sessions: [], answers: [] });
    expect(getCollectionValues(await startProcess())).toEqual(valuesAfter);
  });

  it.each([2, 3, 4])(
    'is not undone by the pending writes of a finish, with termination at write %i',
    async (writeCount) => {
      const submitAndReset: Action = (app) => {
        submitSession(app);
        resetProgress(app);
      };
      const { valuesAfter } = await runUntilTermination(studySession, submitAndReset, writeCount);
      expect(getCollectionValues(await startProcess())).toEqual(valuesAfter);
    },
  );

  it('keeps a session that starts before its removal is stored', async () => {
    const app = await startProcess({ collections: history });
    storage.isFailingWrites = true;
    app.resetProgress();
    app.resetProgress();
    app.startSession(STUDY_REQUEST);
    await settleWrites();
    storage.clearFaults();
    await app.flushWrites();
    expect(getCollectionValues(await restartProcess())).toEqual(getCollectionValues(app));
  });
});
