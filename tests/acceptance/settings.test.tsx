import { settingsCollection } from '@/features/preferences';

import {
  confirmProgressReset,
  launchOnboardedApp,
  press,
  restartApp,
  screen,
} from '../support/app';
import { getActiveSession } from '../support/session';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 1, 6, 12) }));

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

  await confirmProgressReset();
  await press('Back');

  expect(screen.queryByText('Continue session')).toBeNull();
});

it('explains the practice target in About the exams', async () => {
  await launchOnboardedApp({ url: '/settings' });
  await press('About the exams');

  expect(screen.getByText(/Neither certifying body publishes/)).toBeOnTheScreen();
});
