import { presetStore } from '@/features/cycles';
import { productStore } from '@/features/dilution';
import { answersCollection, bookmarksCollection, sessionsCollection } from '@/features/history';
import { settingsCollection } from '@/features/preferences';
import { activeSessionCollection, recoverActiveSession } from '@/features/sessions';
import {
  flashcardScheduleCollection,
  questionScheduleCollection,
  sectionMarksCollection,
} from '@/features/study-plan';
import { entitlementCollection } from '@/features/subscription';
import { trayStore } from '@/features/trays';
import { refreshClock } from '@/shared/hooks/useClock';
import { hydrateCollections, type StoredCollection } from '@/shared/services/storage';

export const COLLECTIONS: readonly StoredCollection[] = [
  settingsCollection,
  entitlementCollection,
  activeSessionCollection,
  sessionsCollection,
  answersCollection,
  bookmarksCollection,
  questionScheduleCollection,
  flashcardScheduleCollection,
  sectionMarksCollection,
  presetStore.collection,
  productStore.collection,
  trayStore.collection,
];

/** Loads the stored records and completes interrupted work. Returns the unreadable collections. */
export async function startApp(): Promise<StoredCollection[]> {
  const unreadableCollections = await hydrateCollections(COLLECTIONS, Date.now());
  refreshClock();
  recoverActiveSession();
  return unreadableCollections;
}
