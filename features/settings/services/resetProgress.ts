import { answersCollection, bookmarksCollection, sessionsCollection } from '@/features/history';
import { activeSessionCollection } from '@/features/sessions';
import {
  flashcardScheduleCollection,
  questionScheduleCollection,
  sectionMarksCollection,
} from '@/features/study-plan';
import { clearCollections } from '@/shared/services/storage';

/** Keeps the settings, the entitlement, and saved trays, products and presets. */
export function resetProgress(): void {
  clearCollections([
    activeSessionCollection,
    answersCollection,
    sessionsCollection,
    bookmarksCollection,
    questionScheduleCollection,
    flashcardScheduleCollection,
    sectionMarksCollection,
  ]);
}
