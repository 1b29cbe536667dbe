import { answersCollection } from '@/features/history';
import { settingsCollection } from '@/features/preferences';
import { createCollection } from '@/shared/services/storage';
import type { DayNumber } from '@/shared/utils/calendar';

import {
  questionScheduleSchema,
  schedulerCardsSchema,
  type QuestionSchedule,
  type SchedulerCards,
} from '../types';
import { applyNewSessions } from '../utils/questionSchedule';
import { reviewCard } from '../utils/scheduler';

export const questionScheduleCollection = createCollection<QuestionSchedule>({
  key: 'questionSchedule',
  displayName: 'review schedule',
  schema: questionScheduleSchema,
  defaultValue: { lastSessionId: null, cards: {} },
});

export const flashcardScheduleCollection = createCollection<SchedulerCards>({
  key: 'flashcardSchedule',
  displayName: 'flashcard progress',
  schema: schedulerCardsSchema,
  defaultValue: {},
});

function updateQuestionSchedule(): void {
  const schedule = questionScheduleCollection.getValue();
  const { dayStartHour } = settingsCollection.getValue();
  const nextSchedule = applyNewSessions(schedule, answersCollection.getValue(), dayStartHour);
  if (nextSchedule !== schedule) void questionScheduleCollection.setValue(nextSchedule);
}

/** Brings the schedule up to date now and whenever a session ends. Returns the unsubscriber. */
export function subscribeScheduleToHistory(): () => void {
  updateQuestionSchedule();
  return answersCollection.subscribe(updateQuestionSchedule);
}

export function rateFlashcard(flashcardId: string, isRecalled: boolean, today: DayNumber): void {
  const cards = flashcardScheduleCollection.getValue();
  const card = reviewCard(cards[flashcardId], isRecalled, today);
  void flashcardScheduleCollection.setValue({ ...cards, [flashcardId]: card });
}
