import { DEFAULT_SETTINGS, type Settings } from '@/features/preferences/types';
import { serializeValue } from '@/shared/services/storage/envelope';

export interface StoredState {
  /** Changes to the settings of a learner who has finished onboarding. */
  settings?: Partial<Settings>;
  /** Collection values by storage key. */
  collections?: Record<string, unknown>;
}

/** Returns the storage entries, as key and text, from which the app loads `state`. */
export function createStorageEntries({ settings, collections }: StoredState): [string, string][] {
  const values = {
    settings: { ...DEFAULT_SETTINGS, onboarded: true, ...settings },
    ...collections,
  };
  return Object.entries(values).map(([key, value]) => [key, serializeValue(value)]);
}
