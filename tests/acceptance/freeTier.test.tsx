import { QUESTIONS } from '@/content';

import {
  confirmProgressReset,
  launchOnboardedApp,
  press,
  restartApp,
  screen,
} from '../support/app';
import {
  answerQuestions,
  getActiveSession,
  getQuestionAt,
  repeatOutcome,
  startMockExam,
  submitFromGrid,
} from '../support/session';

function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Full access' });
}

async function openEleventhQuestion(): Promise<void> {
  await launchOnboardedApp({ url: '/domains/sterilization' });
  await press('Start 20 questions');
  await answerQuestions(repeatOutcome('correct', 10));
  await press('Next question');
}

async function finishFreeMockExam(): Promise<void> {
  await launchOnboardedApp();
  await startMockExam();
  await answerQuestions(['wrong']);
  await submitFromGrid();
}

describe('the free tier', () => {
  it('acceptance check 10: the 11th question of a domain opens the Paywall', async () => {
    await openEleventhQuestion();

    expect(queryPaywall()).toBeOnTheScreen();
    expect(screen.queryByText(getQuestionAt(10).stem)).toBeNull();
  });

  it('returns to the 11th question after a purchase', async () => {
    await openEleventhQuestion();
    await press('Subscribe');

    expect(screen.getByText('11 of 20')).toBeOnTheScreen();
    expect(screen.getByText(getQuestionAt(10).stem)).toBeOnTheScreen();
  });

  it('offers results out of 10 when the Paywall is closed', async () => {
    await openEleventhQuestion();
    await press('Close');
    await press('See results out of 10');

    expect(screen.getByText('10 of 10 correct')).toBeOnTheScreen();
  });

  it('keeps the current question when a locked grid cell opens the Paywall', async () => {
    await launchOnboardedApp({ url: '/domains/storage' });
    await press('Test', 'radio');
    await press('Start 20 questions');
    await press('All questions');
    await press('Question 15, unanswered, locked');
    await press('Close');

    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });

  it('locks the mock exam once the free one is used', async () => {
    await finishFreeMockExam();
    await press('Close');
    await press(/^Mock Exam.*locked$/);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('does not restore the free mock exam on Reset progress', async () => {
    await finishFreeMockExam();
    await restartApp({ url: '/settings' });
    await confirmProgressReset();
    await restartApp({ url: '/mock-exam' });

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('keeps the paid questions of the free mock exam open for review', async () => {
    await launchOnboardedApp();
    await startMockExam();
    const { questionIds } = getActiveSession();
    const paidQuestion = QUESTIONS.find(({ id, free }) => !free && questionIds.includes(id));
    await submitFromGrid();
    await restartApp({ url: `/questions/${paidQuestion?.id}` });

    expect(screen.getByText(paidQuestion?.explanation ?? '')).toBeOnTheScreen();
  });

  it('locks the additional mock exam forms', async () => {
    await launchOnboardedApp({ url: '/mock-exam' });
    await press(/^Short form.*locked$/, 'radio');
    await press('Unlock this exam');

    expect(queryPaywall()).toBeOnTheScreen();
  });
});

describe('a deep link to a locked item', () => {
  const paidQuestionUrl = `/questions/${QUESTIONS.find(({ free }) => !free)?.id}`;
  const links = [
    { url: paidQuestionUrl, heading: 'Question' },
    { url: '/instruments', heading: 'Instrument ID' },
    { url: '/instruments/kelly', heading: 'Kelly forceps' },
    { url: '/instruments/kelly/crile', heading: 'Compare' },
    { url: '/retake', heading: 'Retaking the exam' },
    { url: '/flashcards/parameters', heading: '20 to go' },
  ];

  it.each(links)('shows the Paywall at $url, and the item after a purchase', async (link) => {
    await launchOnboardedApp({ url: link.url });
    expect(screen.queryByRole('heading', { name: link.heading })).toBeNull();

    await press('Subscribe');

    expect(screen.getByRole('heading', { name: link.heading })).toBeOnTheScreen();
  });
});
