import { fireEvent } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import {
  advanceTime,
  launchApp,
  launchOnboardedApp,
  press,
  restartApp,
  screen,
  TAB_ROLE,
} from '../support/app';
import {
  answerQuestions,
  chooseOption,
  finishSessionEarly,
  getActiveSession,
  repeatOutcome,
} from '../support/session';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 1, 6, 23, 30) }));

async function pickDate(date: Date): Promise<void> {
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date);
  await advanceTime(0);
  if (Platform.OS === 'ios') await press('Set date');
}

describe('onboarding', () => {
  it('saves the exam and its date, and leads to Home', async () => {
    await launchApp();
    await press(/^CRCST/, 'radio');
    await press(/^Exam date/);
    await pickDate(new Date(2027, 2, 1, 23, 30));
    await press('Start studying');

    expect(screen.getByText('CRCST · Mar 1')).toBeOnTheScreen();
    expect(screen.getByText('23 days')).toBeOnTheScreen();
  });

  it('is not shown again once skipped', async () => {
    await launchApp();
    await press('Skip');
    await restartApp();

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
  });
});

describe('Home', () => {
  it('reads Today on the exam day', async () => {
    await launchOnboardedApp({ settings: { examDate: '2027-02-06' } });

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  it('offers a new date after the exam', async () => {
    await launchOnboardedApp({ settings: { examDate: '2027-02-05' } });
    await press('Set a new date');
    await pickDate(new Date(2027, 1, 7));

    expect(screen.getByText('1 day')).toBeOnTheScreen();
  });

  it('starts the streak with the first answer', async () => {
    await launchOnboardedApp();
    await press('Start a Quick Quiz');
    await chooseOption('wrong');
    await restartApp();

    expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();
  });

  it('says how many answers Weak-Area Review needs', async () => {
    await launchOnboardedApp({ url: '/domains/equipment' });
    await press('Start 20 questions');
    await answerQuestions(repeatOutcome('wrong', 3));
    await restartApp();

    expect(screen.getByText('Needs 7 more answers in one domain')).toBeOnTheScreen();
  });

  it('reviews the weakest domain, missed questions first', async () => {
    await launchOnboardedApp({ url: '/domains/equipment', scenario: 'subscribed' });
    await press('Start 20 questions');
    const [missedId] = getActiveSession().questionIds;
    await answerQuestions(['wrong', ...repeatOutcome('correct', 9)]);
    await finishSessionEarly(10);
    await restartApp({ scenario: 'subscribed' });
    await press('Weak-Area Review, Patient Care Equipment · 90%');

    expect(getActiveSession().questionIds[0]).toBe(missedId);
  });
});
