import { QUESTIONS } from '@/content';
import { entitlementCollection } from '@/features/subscription';

import {
  advanceTime,
  launchOnboardedApp,
  press,
  restartApp,
  returnToForeground,
  screen,
} from '../support/app';
import { device } from '../support/device';
import {
  answerQuestions,
  getActiveSession,
  getQuestionAt,
  repeatOutcome,
  startMockExam,
  submitFromGrid,
} from '../support/session';

const UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Full access' });
}

function isEntitlementActive(): boolean {
  return entitlementCollection.getValue().entitlement?.active ?? false;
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
    await press(/^Reset progress/);
    await press('Delete my progress');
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

describe('the Paywall', () => {
  it('shows the price and period of each plan', async () => {
    await launchOnboardedApp({ url: '/paywall' });

    for (const name of [/\d every month/, /\d every 3 months/, /\d every year/]) {
      expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
    }
  });

  it.each(['Terms of Use', 'Privacy'])('opens %s in the app', async (title) => {
    await launchOnboardedApp({ url: '/paywall' });
    await press(title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('buys the selected plan and returns to the screen that opened it', async () => {
    await launchOnboardedApp({ url: '/settings' });
    await press(/^Get full access/);
    await press(/every 3 months/, 'radio');
    await press('Subscribe');

    expect(screen).toHavePathname('/settings');
    expect(screen.getByText('Three-month plan')).toBeOnTheScreen();
  });

  it('unlocks after 40 s in the payment sheet, with no error meanwhile', async () => {
    await launchOnboardedApp({ url: '/instruments', paymentSheetDelayMs: 40_000 });
    await press('Subscribe');
    await advanceTime(39_000);
    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();

    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Instrument ID' })).toBeOnTheScreen();
  });

  it('never opens the payment sheet after a product reply at 9 s', async () => {
    const store = await launchOnboardedApp({ url: '/paywall' });
    store.setResponseDelay(9000);
    await press('Subscribe');
    await advanceTime(20_000);

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(store.openedSheetCount).toBe(0);
  });

  it.each(['unavailable', 'slow'] as const)('reports a store that is %s', async (scenario) => {
    await launchOnboardedApp({ url: '/paywall', scenario });
    await advanceTime(8000);

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('loads the plans on retry', async () => {
    const store = await launchOnboardedApp({ url: '/paywall', scenario: 'unavailable' });
    store.setScenario('free');
    await press('Try again');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('reports a refused purchase and grants nothing', async () => {
    await launchOnboardedApp({ url: '/paywall', scenario: 'cancelled' });
    await press('Subscribe');

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(isEntitlementActive()).toBe(false);
  });

  it('shows a pending purchase, then unlocks when it is approved', async () => {
    const store = await launchOnboardedApp({ url: '/instruments', scenario: 'pending' });
    await press('Subscribe');
    expect(screen.getByText('Waiting for payment approval')).toBeOnTheScreen();

    void store.approvePendingPurchase();
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Instrument ID' })).toBeOnTheScreen();
  });
});

describe('Restore Purchases', () => {
  it('acceptance check 11: offline, it says Store unavailable and the app stays usable', async () => {
    device.isOnline = false;
    await launchOnboardedApp();
    await press('Settings');
    await press('Restore Purchases');
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();

    await press('Back');
    await press(/^Quick Quiz/);

    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('reports a slow store after 8 s', async () => {
    await launchOnboardedApp({ url: '/settings', scenario: 'slow' });
    await press('Restore Purchases');
    await advanceTime(20_000);

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('says so when there is no purchase', async () => {
    await launchOnboardedApp({ url: '/settings' });
    await press('Restore Purchases');

    expect(screen.getByText('No purchases found')).toBeOnTheScreen();
  });

  it('restores a subscription', async () => {
    const store = await launchOnboardedApp({ url: '/settings' });
    store.setScenario('subscribed');
    await press('Restore Purchases');

    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });
});

describe('verification', () => {
  it('does not delay the first screen', async () => {
    await launchOnboardedApp({ scenario: 'slow' });

    expect(screen.getByRole('button', { name: /^Quick Quiz/ })).toBeOnTheScreen();
  });

  it('updates lastVerified at launch', async () => {
    await launchOnboardedApp({ scenario: 'subscribed' });
    const relaunchMs = Date.now() + 60_000;
    jest.setSystemTime(relaunchMs);
    await restartApp({ scenario: 'subscribed' });

    const { entitlement } = entitlementCollection.getValue();
    expect(entitlement?.lastVerified).toBeGreaterThanOrEqual(relaunchMs);
  });

  it('keeps access for a subscriber who is offline', async () => {
    await launchOnboardedApp({ scenario: 'subscribed' });
    device.isOnline = false;
    await restartApp({ url: '/instruments' });

    expect(screen.getByRole('heading', { name: 'Instrument ID' })).toBeOnTheScreen();
  });

  it('returns to the free tier after a refund', async () => {
    const store = await launchOnboardedApp({ url: '/settings', scenario: 'subscribed' });
    void store.refund();
    await returnToForeground();

    expect(screen.getByRole('button', { name: /^Get full access/ })).toBeOnTheScreen();
  });

  it('lets a session be finished after expiry, and keeps its record', async () => {
    await launchOnboardedApp({ url: '/domains/storage', scenario: 'subscribed' });
    await press('Start 20 questions');
    await restartApp({ url: '/session', scenario: 'expired' });
    expect(isEntitlementActive()).toBe(false);

    await answerQuestions(repeatOutcome('correct', 20));
    await press('See results');

    expect(screen.getByText('20 of 20 correct')).toBeOnTheScreen();
  });
});
