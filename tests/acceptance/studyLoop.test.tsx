import { DOMAINS, findBankQuestion } from '@/content';

import { launchApp, launchOnboardedApp, press, pressTab, restartApp, screen } from '../support/app';
import {
  answerQuestions,
  getActiveSession,
  getQuestionAt,
  MOCK_EXAM_DURATION_MS,
  repeatOutcome,
  startMockExam,
  submitFromGrid,
} from '../support/session';

it('acceptance check 1: a fresh install shows an empty Progress tab with no chart', async () => {
  await launchApp();
  await press('Skip');
  await pressTab('Progress');

  expect(screen.getByText('Take your first quiz')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/chart/i)).toBeNull();
});

it('acceptance check 2: a mock exam has 150 questions by weight and starts at 3:00:00', async () => {
  await launchOnboardedApp({ scenario: 'subscribed' });
  await startMockExam();
  expect(screen.getByText('3:00:00')).toBeOnTheScreen();

  await press('All questions');

  const questions = [...new Set(getActiveSession().questionIds)].map(findBankQuestion);
  const domainCounts = DOMAINS.map(
    ({ id }) => questions.filter((question) => question?.domainId === id).length,
  );
  expect(domainCounts).toEqual([30, 30, 30, 15, 15, 15, 15]);
  expect(screen.getByRole('radio', { name: 'All 150' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Question 150, unanswered' })).toBeOnTheScreen();
});

it('acceptance check 3: 105 of 150 correct is 70% and a pass', async () => {
  await launchOnboardedApp({ scenario: 'subscribed' });
  await startMockExam();
  await answerQuestions(repeatOutcome('correct', 105));
  await submitFromGrid();

  expect(screen.getByText('105 of 150 correct')).toBeOnTheScreen();
  expect(screen.getByText('70%')).toBeOnTheScreen();
  expect(screen.getByText('Pass')).toBeOnTheScreen();
});

it('acceptance check 4: a mock exam reopened 3 hours later is expired and scored', async () => {
  await launchOnboardedApp({ scenario: 'subscribed' });
  await startMockExam();
  await answerQuestions(['correct', 'correct', 'wrong']);

  jest.setSystemTime(Date.now() + MOCK_EXAM_DURATION_MS);
  await restartApp({ scenario: 'subscribed' });
  await press('See results');

  expect(screen.getByText('Time ran out')).toBeOnTheScreen();
  expect(screen.getByText('2 of 150 correct')).toBeOnTheScreen();
});

it('acceptance check 12: a bookmark is listed after a restart', async () => {
  await launchOnboardedApp();
  await press(/^Quick Quiz/);
  const { stem } = getQuestionAt();
  await press('Bookmark');

  await restartApp();
  await pressTab('Progress');
  await press(/^Bookmarks/);

  expect(screen.getByText(stem)).toBeOnTheScreen();
});
