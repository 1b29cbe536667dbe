import { fireEvent } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { settingsCollection } from '@/features/preferences';

import {
  advanceTime,
  launchApp,
  launchOnboardedApp,
  press,
  TAB_ROLE,
  restartApp,
  screen,
} from '../support/app';
import { answerQuestions, chooseOption, getActiveSession, repeatOutcome } from '../support/session';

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
    await press('Close');
    await press('Finish with 10 answers');
    await restartApp({ scenario: 'subscribed' });
    await press('Weak-Area Review, Patient Care Equipment · 90%');

    expect(getActiveSession().questionIds[0]).toBe(missedId);
  });
});

describe('Settings', () => {
  it('keeps each setting after a restart', async () => {
    await launchOnboardedApp({ url: '/settings', settings: { examDate: '2027-03-01' } });
    await press(/^CSPDT/, 'radio');
    await press('Remove exam date');
    await press(/^US/, 'radio');
    await press('Dark', 'radio');
    await press('Increase text size');
    await press('Increase day start hour');
    await press('Decrease daily maximum');
    await restartApp();

    expect(settingsCollection.getValue()).toEqual({
      onboarded: true,
      targetExam: 'board',
      examDate: null,
      units: 'us',
      themeMode: 'dark',
      textScale: 1.2,
      dayStartHour: 1,
      dailyQuestionLimit: 30,
    });
  });

  it('resets progress only after a confirmation', async () => {
    await launchOnboardedApp();
    await press(/^Quick Quiz/);
    await restartApp({ url: '/settings' });
    await press(/^Reset progress/);
    await press('Cancel');
    expect(getActiveSession()).toBeDefined();

    await press(/^Reset progress/);
    await press('Delete my progress');
    await press('Back');

    expect(screen.queryByText('Continue session')).toBeNull();
  });

  it('explains the practice target in About the exams', async () => {
    await launchOnboardedApp({ url: '/settings' });
    await press('About the exams');

    expect(screen.getByText(/Neither certifying body publishes/)).toBeOnTheScreen();
  });
});
