import { useClock } from '@/shared/hooks/useClock';
import { createCollection } from '@/shared/services/storage';
import { getStudyDay, type DayNumber } from '@/shared/utils/calendar';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../types';

export const settingsCollection = createCollection<Settings>({
  key: 'settings',
  displayName: 'settings',
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
});

export function updateSettings(changes: Partial<Settings>): void {
  void settingsCollection.setValue({ ...settingsCollection.getValue(), ...changes });
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return settingsCollection.useSelector((settings) => settings[key]);
}

export function useStudyDay(): DayNumber {
  const dayStartHour = useSetting('dayStartHour');
  return useClock(({ nowMs }) => getStudyDay(nowMs, dayStartHour));
}
