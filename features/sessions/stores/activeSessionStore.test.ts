import { restartProcess, startProcess, type AppProcess } from '@/tests/support/appProcess';
import {
  getChosenIndex,
  MOCK_REQUEST,
  MS_PER_DAY,
  MS_PER_HOUR,
  NOW_MS,
  setTimeZone,
  STUDY_REQUEST,
  TODAY,
} from '@/tests/support/studyFixtures';

const DEADLINE_MS = NOW_MS + 3 * MS_PER_HOUR;
let app: AppProcess;

const getSession = () => app.activeSessionCollection.getValue();
const getFinishedSessions = () => app.sessionsCollection.getValue();

function answerAt(index: number, isCorrect: boolean): void {
  app.answerQuestion(index, getChosenIndex(getSession()?.questionIds[index], isCorrect));
}

function saveEntitlement(expiresAt: number): void {
  const entitlement = { productId: 'plan', active: true, expiresAt, lastVerified: NOW_MS };
  void app.billingObserver.saveEntitlement(entitlement);
}

beforeEach(async () => {
  app = await startProcess();
});

it('refuses a second session', () => {
  app.startSession(STUDY_REQUEST);
  expect(() => app.startSession(MOCK_REQUEST)).toThrow('still active');
});

it('resumes at the same question with its answers and flags', async () => {
  app.startSession(MOCK_REQUEST);
  answerAt(0, true);
  app.toggleFlag(1);
  app.goToQuestion(7);
  const session = getSession();
  app = await restartProcess();
  expect(getSession()).toEqual({ ...session, currentIndex: 7 });
});

it('keeps the current index within the session', () => {
  app.startSession(STUDY_REQUEST);
  app.goToQuestion(99);
  expect(getSession()?.currentIndex).toBe(3);
});

it('discards a session with its answers', async () => {
  app.startSession(STUDY_REQUEST);
  answerAt(0, true);
  app.discardSession();
  app = await restartProcess();
  expect([getSession(), app.answersCollection.getValue()]).toEqual([null, []]);
});

it('records one session for a double submit', () => {
  app.startSession(MOCK_REQUEST);
  answerAt(0, true);
  answerAt(1, false);
  app.submitSession();
  app.submitSession();
  expect(getFinishedSessions()).toMatchObject([{ state: 'submitted', correctCount: 1 }]);
});

it.each<[string, () => void]>([
  ['a tick', () => app.expireSessionIfDue()],
  ['an answer', () => answerAt(0, true)],
  ['a submit', () => app.submitSession()],
])('expires a mock exam at its deadline on %s', (_description, action) => {
  app.startSession(MOCK_REQUEST);
  jest.setSystemTime(DEADLINE_MS + MS_PER_DAY);
  action();
  expect(getFinishedSessions()).toMatchObject([
    { state: 'expired', endedAt: DEADLINE_MS, correctCount: 0, studyDays: [] },
  ]);
});

it('fixes the study day of an answer when it is given', () => {
  app.updateSettings({ dayStartHour: 13 });
  app.startSession(STUDY_REQUEST);
  answerAt(0, true);
  setTimeZone('Pacific/Kiritimati');
  app.updateSettings({ dayStartHour: 0 });
  answerAt(1, true);
  app.submitSession();
  expect(getFinishedSessions()[0]?.studyDays).toEqual([TODAY - 1, TODAY + 1]);
});

describe('the free mock exam', () => {
  beforeEach(() => app.startSession({ ...MOCK_REQUEST, isFreeMockExam: true }));

  it('is used once submitted with an answer', () => {
    answerAt(0, false);
    expect(app.getAccess().hasUsedFreeMockExam).toBe(false);
    app.submitSession();
    expect(app.getAccess().hasUsedFreeMockExam).toBe(true);
  });

  it('is not used when submitted with no answer', () => {
    app.submitSession();
    expect(app.getAccess().hasUsedFreeMockExam).toBe(false);
  });

  it('is not used when discarded', () => {
    answerAt(0, true);
    app.discardSession();
    expect(app.getAccess().hasUsedFreeMockExam).toBe(false);
  });
});

describe('a session with locked questions', () => {
  beforeEach(() => app.startSession({ ...STUDY_REQUEST, lockedCount: 2 }));

  it('stays locked without full access', () => {
    saveEntitlement(NOW_MS);
    app.unlockSessionIfEntitled();
    expect(getSession()?.lockedCount).toBe(2);
  });

  it('can be finished in full when purchased access ends during it', () => {
    saveEntitlement(NOW_MS + MS_PER_HOUR);
    app.unlockSessionIfEntitled();
    jest.setSystemTime(NOW_MS + MS_PER_DAY);
    answerAt(3, true);
    app.submitSession();
    expect(getFinishedSessions()).toMatchObject([
      { questionIds: STUDY_REQUEST.questionIds, correctCount: 1 },
    ]);
  });
});
