import { createSampleHistory } from '@/dev/sampleHistory';
import { MAX_VALUE_BYTES } from '@/shared/services/storage/envelope';
import {
  restartProcess,
  settleWrites,
  startProcess,
  type AppProcess,
} from '@/tests/support/appProcess';
import { device } from '@/tests/support/device';
import { createFullHistory } from '@/tests/support/fullHistory';
import {
  createActiveSession,
  listIds,
  MOCK_REQUEST,
  NOW_MS,
  STUDY_REQUEST,
} from '@/tests/support/studyFixtures';

const { storage } = device;
const listWrittenKeys = () => storage.writeLog.map(({ key }) => key);
const listAnswerGroupIds = (app: AppProcess) => app.answersCollection.getValue().map(([id]) => id);

describe('with 50,000 answers in 5,000 sessions', () => {
  const history = createSampleHistory({ answerCount: 50_000, seed: 'large', nowMs: NOW_MS });

  it('stores one more session and reads everything back', async () => {
    const activeSession = createActiveSession(MOCK_REQUEST, [true]);
    (await startProcess({ collections: { ...history, activeSession } })).submitSession();
    const app = await restartProcess();
    expect(app.sessionsCollection.getValue()).toHaveLength(5001);
    expect(app.answersCollection.getValue().flatMap((group) => group[2])).toHaveLength(50_150);
    expect(Math.max(...storage.writeLog.map(({ byteCount }) => byteCount))).toBeLessThan(1_500_000);
  });

  it('writes only activeSession, in at most 32 KB, for each tap of a mock exam', async () => {
    const app = await startProcess({ collections: history });
    app.startSession(MOCK_REQUEST);
    await settleWrites();
    storage.writeLog = [];
    for (let index = 0; index < 150; index += 1) {
      app.goToQuestion(index);
      await settleWrites();
      app.toggleFlag(index);
      await settleWrites();
      app.answerQuestion(index, 0);
      await settleWrites();
    }
    expect(listWrittenKeys()).toEqual(Array(450).fill('activeSession'));
    expect(Math.max(...storage.writeLog.map(({ byteCount }) => byteCount))).toBeLessThan(32_000);
  });
});

describe('with a history at the size limit', () => {
  const history = createFullHistory();
  const activeSession = {
    ...createActiveSession(MOCK_REQUEST, [true, false]),
    isFreeMockExam: true,
  };
  const expectedIds = [...listIds(history.sessions).slice(1), activeSession.id];
  let app: AppProcess;

  beforeEach(async () => {
    app = await startProcess({ collections: { ...history, activeSession } });
    storage.writeLog = [];
    app.submitSession();
    await settleWrites();
  });

  it('starts no history write and keeps the ended session across a restart', async () => {
    app = await restartProcess();
    expect(listWrittenKeys()).not.toContain('answers');
    expect(listWrittenKeys()).not.toContain('sessions');
    expect(app.activeSessionCollection.getValue()).toMatchObject({
      state: 'submitted',
      responses: activeSession.responses,
    });
  });

  it('accepts no further answer in the ended session', () => {
    app.answerQuestion(2, 0);
    expect(app.activeSessionCollection.getValue()?.responses).toEqual(activeSession.responses);
  });

  it('counts the submitted free mock exam as used even if it is then discarded', async () => {
    app.discardSession();
    expect((await restartProcess()).getAccess().hasUsedFreeMockExam).toBe(true);
  });

  it('finishes the session once the oldest history is deleted', async () => {
    app.deleteOldestHistoryAndFinish();
    app = await restartProcess();
    expect(app.activeSessionCollection.getValue()).toBeNull();
    expect(listIds(app.sessionsCollection.getValue())).toEqual(expectedIds);
    expect(storage.writeLog.every(({ byteCount }) => byteCount <= MAX_VALUE_BYTES)).toBe(true);
  });

  it.each([0, 1, 2, 3, 4, 5, 6])(
    'keeps the answers of every kept session when that deletion is terminated at write %i',
    async (writeCount) => {
      storage.remainingWriteCount = writeCount;
      app.deleteOldestHistoryAndFinish();
      app = await restartProcess();
      if (app.activeSessionCollection.getValue()) app.deleteOldestHistoryAndFinish();
      expect(listIds(app.sessionsCollection.getValue())).toEqual(expectedIds);
      expect(listAnswerGroupIds(app)).toEqual(expectedIds);
    },
  );
});

describe('with a full database', () => {
  let app: AppProcess;

  beforeEach(async () => {
    const history = createSampleHistory({ answerCount: 100, seed: 'full', nowMs: NOW_MS });
    const activeSession = createActiveSession(STUDY_REQUEST, [true]);
    app = await startProcess({ collections: { ...history, activeSession } });
    const usedByteCount = Buffer.byteLength([...storage.values.values()].join(''));
    storage.values.set('filler', 'x'.repeat(6 * 1024 * 1024 - usedByteCount - 20));
    app.submitSession();
    app.updateSettings({ examDate: '2027-03-01' });
    await settleWrites();
  });

  it('reports the failure, and finishes the session at a launch with free space', async () => {
    expect(app.useWriteStatus.getState().hasFailed).toBe(true);
    storage.values.delete('filler');
    app = await restartProcess();
    expect(listAnswerGroupIds(app)).toHaveLength(11);
    expect(listIds(app.sessionsCollection.getValue())).toEqual(listAnswerGroupIds(app));
  });

  it('frees space with Reset progress and stores the waiting settings', async () => {
    app.resetProgress();
    app = await restartProcess();
    expect(app.sessionsCollection.getValue()).toEqual([]);
    expect(app.settingsCollection.getValue().examDate).toBe('2027-03-01');
  });
});
