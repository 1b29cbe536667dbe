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
import { answerQuestions, repeatOutcome } from '../support/session';

const UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

function isEntitlementActive(): boolean {
  return entitlementCollection.getValue().entitlement?.active ?? false;
}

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
