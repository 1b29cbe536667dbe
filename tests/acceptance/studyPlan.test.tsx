import { QUESTIONS } from '@/content';
import { createSampleHistory } from '@/dev/sampleHistory';
import { sessionsCollection } from '@/features/history';
import { sectionMarksCollection } from '@/features/study-plan';

import { launchOnboardedApp, press, restartApp, screen, type LaunchOptions } from '../support/app';
import {
  answerQuestions,
  getActiveSession,
  getQuestionAt,
  repeatOutcome,
} from '../support/session';

const MS_PER_DAY = 86_400_000;
const SUBSCRIBER_OPTIONS: LaunchOptions = { scenario: 'subscribed' };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 1, 6, 12) }));

function launchProgressTab(answerCount: number, options = SUBSCRIBER_OPTIONS) {
  const collections = createSampleHistory({ answerCount, seed: 'plan', nowMs: Date.now() });
  return launchOnboardedApp({ url: '/progress', collections, ...options });
}

describe('the daily plan', () => {
  beforeEach(async () => {
    await launchOnboardedApp({ ...SUBSCRIBER_OPTIONS, settings: { dailyQuestionLimit: 10 } });
    await press('Start today’s plan');
  });

  it('starts with one tap, within the daily maximum', () => {
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('counts answers on Home and resumes with one tap', async () => {
    await answerQuestions(repeatOutcome('correct', 3));
    await restartApp(SUBSCRIBER_OPTIONS);
    expect(screen.getByLabelText('3 of 10 questions done today')).toBeOnTheScreen();

    await press('Finish today’s plan');

    expect(screen.getByText('3 of 10')).toBeOnTheScreen();
  });

  it('starts a new plan on a later day and keeps the answers of the unfinished plan', async () => {
    await answerQuestions(repeatOutcome('correct', 3));
    jest.setSystemTime(Date.now() + MS_PER_DAY);
    await restartApp(SUBSCRIBER_OPTIONS);
    await press('Start today’s plan');

    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
    expect(sessionsCollection.getValue()).toMatchObject([{ kind: 'plan', correctCount: 3 }]);
  });

  it('says when it is done', async () => {
    await answerQuestions(repeatOutcome('correct', 10));
    await press('See results');
    await press('Close');

    expect(screen.getByText(/^Today’s plan is done/)).toBeOnTheScreen();
  });

  it('opens the next day with the question that was missed', async () => {
    const missedId = getQuestionAt().id;
    await answerQuestions(['wrong', ...repeatOutcome('correct', 9)]);
    await press('See results');
    jest.setSystemTime(Date.now() + MS_PER_DAY);
    await restartApp(SUBSCRIBER_OPTIONS);
    await press('Start today’s plan');

    expect(getActiveSession().questionIds[0]).toBe(missedId);
  });
});

it('starts a Quick Quiz from the main card for a free learner', async () => {
  await launchOnboardedApp();
  await press('Start a Quick Quiz');

  expect(getActiveSession().kind).toBe('quick');
});

describe('readiness', () => {
  it('says how many more answers it needs', async () => {
    await launchProgressTab(20);

    expect(screen.getByText(/^Answer 40 more new questions/)).toBeOnTheScreen();
  });

  it('shows a range', async () => {
    await launchProgressTab(400);

    expect(screen.getByText(/^\d+–\d+%$/)).toBeOnTheScreen();
  });

  it('dates its evidence once every question has been seen', async () => {
    await launchProgressTab(QUESTIONS.length);

    expect(screen.getByText(/latest evidence is from February \d, 2027/)).toBeOnTheScreen();
  });

  it('is locked for a free learner', async () => {
    await launchProgressTab(400, { scenario: 'free' });
    await press(/^Are you ready.*locked$/);

    expect(screen).toHavePathname('/paywall');
  });
});

it('starts practice from a subtopic of the coverage map', async () => {
  await launchProgressTab(20);
  await press(/^Sterilization Process coverage/);
  await press(/^Practice Steam cycles/);

  expect(getQuestionAt()).toMatchObject({ subtopic: 'steam-cycles' });
});

it('keeps the marks of a retaker after a restart', async () => {
  await launchOnboardedApp({ ...SUBSCRIBER_OPTIONS, settings: { targetExam: 'board' } });
  await press(/^Retaking the exam/);
  await press('Life Science', 'switch');
  await restartApp(SUBSCRIBER_OPTIONS);

  expect(sectionMarksCollection.getValue()).toMatchObject([{ sectionName: 'Life Science' }]);
});

describe('glossary flashcards for a free learner', () => {
  beforeEach(async () => {
    await launchOnboardedApp();
    await press(/^Flashcards/);
    await press(/^Glossary terms/);
    await press('Reveal');
  });

  it('removes a card from the round on Got it', async () => {
    await press('Got it');

    expect(screen.getByText('19 to go')).toBeOnTheScreen();
  });

  it('keeps a card in the round on Again', async () => {
    await press('Again');

    expect(screen.getByText('20 to go')).toBeOnTheScreen();
  });

  it('makes a missed card due the next day', async () => {
    await press('Again');
    jest.setSystemTime(Date.now() + MS_PER_DAY);
    await restartApp({ url: '/flashcards' });

    expect(screen.getByRole('button', { name: /^Glossary terms, 1 due/ })).toBeOnTheScreen();
  });

  it('ends the round after 20 cards', async () => {
    await press('Got it');
    for (let cardCount = 1; cardCount < 20; cardCount += 1) {
      await press('Reveal');
      await press('Got it');
    }

    expect(screen.getByText('Round complete')).toBeOnTheScreen();
  });
});
