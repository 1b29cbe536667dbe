import { createStorageEntries, type StoredState } from '@/dev/storedValues';

import { device } from './device';

/** Puts `state` on the device without an entry in its write log. */
export function seedStorage(state: StoredState): void {
  for (const [key, text] of createStorageEntries(state)) device.storage.values.set(key, text);
}
