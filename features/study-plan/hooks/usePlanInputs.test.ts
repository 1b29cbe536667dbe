import { renderHook } from '@testing-library/react-native';

import { settingsCollection, updateSettings } from '@/features/preferences';
import { useClock } from '@/shared/hooks/useClock';
import { NOW_MS, TODAY } from '@/tests/support/studyFixtures';

import { usePlanDays } from './usePlanInputs';

// The barrel loads screens, and usePlanDays needs none of it.
jest.mock('@/features/sessions', () => ({}));

it.each([
  [null, null],
  ['2027-01-14', null],
  ['2027-01-15', TODAY],
  ['2027-01-16', TODAY + 1],
])('on 2027-01-15, plans for the exam date %s with examDay %s', (examDate, examDay) => {
  useClock.setState({ nowMs: NOW_MS });
  settingsCollection.loadText(null);
  updateSettings({ examDate });
  expect(renderHook(usePlanDays).result.current).toEqual({ today: TODAY, examDay });
});
