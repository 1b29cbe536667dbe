import { answersCollection, bookmarksCollection, sessionsCollection } from '@/features/history';
import { activeSessionCollection } from '@/features/sessions';
import { clearCollections } from '@/shared/services/storage';

/** Keeps the settings, the entitlement, and saved trays, products and presets. */
export function resetProgress(): void {
  clearCollections([
    activeSessionCollection,
    answersCollection,
    sessionsCollection,
    bookmarksCollection,
  ]);
}
