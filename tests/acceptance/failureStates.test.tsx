import { createSampleHistory } from '@/dev/sampleHistory';
import * as greeting from '@/features/home/utils/greeting';

import {
  advanceTime,
  launchOnboardedApp,
  press,
  TAB_ROLE,
  restartApp,
  screen,
} from '../support/app';
import { device } from '../support/device';
import { createFullHistory } from '../support/fullHistory';
import { chooseOption, finishSessionEarly, getActiveSession } from '../support/session';

afterEach(() => jest.restoreAllMocks());

describe('a failed read', () => {
  beforeEach(async () => {
    device.storage.isFailingReads = true;
    await launchOnboardedApp();
  });

  it('shows a retry screen and writes nothing', () => {
    expect(screen.getByText('Couldn’t open your study data')).toBeOnTheScreen();
    expect(device.storage.writeLog).toEqual([]);
  });

  it('opens the app on retry', async () => {
    device.storage.clearFaults();
    await press('Try again');

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeOnTheScreen();
  });
});

it('reports a corrupt collection and loads the others', async () => {
  device.storage.values.set('bookmarks', '{"formatVersion":1,"da');
  const collections = createSampleHistory({ answerCount: 20, seed: 'two', nowMs: Date.now() });
  await launchOnboardedApp({ url: '/progress', collections });
  expect(screen.getByText(/couldn’t read your bookmarks/)).toBeOnTheScreen();

  await press('Continue');

  expect(screen.getByText('20 answers · 2 finished sessions')).toBeOnTheScreen();
});

describe('a failed write', () => {
  beforeEach(async () => {
    await launchOnboardedApp();
    await press(/^Quick Quiz/);
    device.storage.isFailingWrites = true;
    await chooseOption('correct');
    device.storage.clearFaults();
  });

  it('is shown until Retry succeeds', async () => {
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();

    await press('Retry');

    expect(screen.queryByText(/^Couldn’t save/)).toBeNull();
  });

  it('is retried without a tap', async () => {
    await advanceTime(5000);
    await restartApp();

    expect(getActiveSession().responses[0]?.choice?.correct).toBe(true);
  });
});

it('offers to delete the oldest history when it is full, and finishes the session', async () => {
  await launchOnboardedApp({ collections: createFullHistory() });
  await press(/^Quick Quiz/);
  await chooseOption('correct');
  await finishSessionEarly(1);
  await press('Delete oldest history and finish');

  expect(screen.getByText('1 of 1 correct')).toBeOnTheScreen();
});

it.each(['/no-such-page', '/results/missing', '/domains/missing', '/instruments/missing'])(
  'leads from the not-found screen at %s to Home',
  async (url) => {
    await launchOnboardedApp({ url });
    await press('Go to Home');

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
  },
);

it('leads to Home from a session link when no session is in progress', async () => {
  await launchOnboardedApp({ url: '/session' });

  expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
});

it('recovers from a rendering error through the error boundary', async () => {
  // React logs the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getGreeting = jest.spyOn(greeting, 'getGreeting').mockImplementation(() => {
    throw new Error('Injected rendering error');
  });
  await launchOnboardedApp();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  getGreeting.mockRestore();
  consoleError.mockRestore();
  await press('Try again');

  expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeOnTheScreen();
});
