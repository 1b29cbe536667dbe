import { createSampleHistory } from '@/dev/sampleHistory';
import {
  getCollectionValues,
  loadProcess,
  restartProcess,
  settleWrites,
  startProcess,
  terminateProcess,
} from '@/tests/support/appProcess';
import { device } from '@/tests/support/device';
import {
  createActiveSession,
  createFinishedSession,
  NOW_MS,
  QUESTION_IDS,
  STUDY_REQUEST,
} from '@/tests/support/studyFixtures';

const { storage } = device;
const history = createSampleHistory({ answerCount: 30, seed: 'hydration', nowMs: NOW_MS });

it('writes nothing on a first launch', async () => {
  await startProcess();
  expect(storage.writeLog).toEqual([]);
});

describe('with a stored history', () => {
  beforeEach(async () => {
    await startProcess({ collections: history });
    storage.writeLog = [];
  });

  it('refuses writes until slow reads end', async () => {
    storage.delayMs = 3000;
    const app = loadProcess();
    const startPromise = app.startApp();
    await jest.advanceTimersByTimeAsync(2999);
    expect(() => app.startSession(STUDY_REQUEST)).toThrow('before hydration');
    await jest.advanceTimersByTimeAsync(1);
    await startPromise;
    expect(getCollectionValues(app)).toMatchObject(history);
    expect(storage.writeLog).toEqual([]);
  });

  it('writes nothing after a failed read, and loads everything on a retry', async () => {
    storage.isFailingReads = true;
    const app = loadProcess();
    await expect(app.startApp()).rejects.toThrow('read failure');
    expect(() => app.toggleBookmark('id')).toThrow('before hydration');
    storage.clearFaults();
    await expect(app.startApp()).resolves.toEqual([]);
    expect(getCollectionValues(app)).toMatchObject(history);
    expect(storage.writeLog).toEqual([]);
  });

  describe.each([
    ['truncated JSON', '{"formatVersion":1,"data":[["a",1,[["q"'],
    ['a malformed tuple', '{"formatVersion":1,"data":[["a",1,[["q",0,true,0,0]]]]}'],
    ['a newer format', '{"formatVersion":2,"data":[]}'],
  ])('when answers holds %s', (_description, text) => {
    const listRecoveryTexts = () =>
      [...storage.values]
        .filter(([key]) => key.startsWith('recovery.answers.'))
        .map(([, value]) => value);

    beforeEach(() => void storage.values.set('answers', text));

    it('reports that collection once and loads the others', async () => {
      const app = loadProcess();
      expect(await app.startApp()).toEqual([app.answersCollection]);
      expect(getCollectionValues(app)).toMatchObject({ sessions: history.sessions, answers: [] });
      await terminateProcess();
      expect(await loadProcess().startApp()).toEqual([]);
    });

    it.each([0, 1, 2, 3])('keeps its text after termination at write %i', async (writeCount) => {
      storage.remainingWriteCount = writeCount;
      const app = await startProcess();
      app.startSession(STUDY_REQUEST);
      app.submitSession();
      await restartProcess();
      expect(listRecoveryTexts()).toEqual([text]);
    });

    it('does not replace it while the copy cannot be written', async () => {
      storage.values.set('filler', 'x'.repeat(6 * 1024 * 1024));
      const app = await startProcess();
      app.startSession(STUDY_REQUEST);
      app.submitSession();
      await settleWrites();
      expect(storage.values.get('answers')).toBe(text);
    });
  });
});

describe('after content was removed', () => {
  it('opens a finished session with its score', async () => {
    const sessions = [createFinishedSession({ questionIds: ['removed'], correctCount: 1 })];
    const answers = [['finished', NOW_MS, [['removed', 0, 1, 0, 5]]]];
    const app = await startProcess({ collections: { sessions, answers } });
    expect(getCollectionValues(app)).toMatchObject({ sessions, answers });
  });

  it('skips the question in the session in progress', async () => {
    const keptIds = QUESTION_IDS.slice(0, 2);
    const request = { ...STUDY_REQUEST, questionIds: ['removed', ...keptIds] };
    const session = { ...createActiveSession(request, [false, true]), currentIndex: 2 };
    const app = await startProcess({ collections: { activeSession: session } });
    expect(app.activeSessionCollection.getValue()).toMatchObject({
      questionIds: keptIds,
      responses: session.responses.slice(1),
      currentIndex: 1,
    });
  });

  it('drops a session in progress that has no question left', async () => {
    const activeSession = createActiveSession({ ...STUDY_REQUEST, questionIds: ['removed'] });
    const app = await startProcess({ collections: { activeSession } });
    expect(app.activeSessionCollection.getValue()).toBeNull();
  });
});
