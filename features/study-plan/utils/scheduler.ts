import { fsrs, Rating } from 'ts-fsrs';

import type { DayNumber } from '@/shared/utils/calendar';

import type { SchedulerCard, SchedulerCards } from '../types';

const algorithm = fsrs({ enable_short_term: false, enable_fuzz: false });

/** An item that is right at first sight was already known, so it returns later. */
function getRating(card: SchedulerCard | undefined, isCorrect: boolean): Rating {
  if (!isCorrect) return Rating.Again;
  return card ? Rating.Good : Rating.Easy;
}

export function reviewCard(
  card: SchedulerCard | undefined,
  isCorrect: boolean,
  day: DayNumber,
): SchedulerCard {
  // ts-fsrs throws on a negative interval, which a clock that was set back would produce.
  const elapsedDays = Math.max(day - (card?.lastReviewDay ?? day), 0);
  const { stability, difficulty } = algorithm.next_state(
    card ?? null,
    elapsedDays,
    getRating(card, isCorrect),
  );
  const dueDay = day + algorithm.next_interval(stability, elapsedDays);
  const previousDueDay = card?.lastReviewDay === day ? card.previousDueDay : card?.dueDay;
  return { stability, difficulty, lastReviewDay: day, dueDay, previousDueDay };
}

/** Clamped when read, so that a change of exam date applies to every card at once. */
export function getDueDay(card: SchedulerCard, examDay: DayNumber | null): DayNumber {
  if (examDay === null || card.lastReviewDay >= examDay) return card.dueDay;
  const latestDueDay = Math.max(examDay - 1, card.lastReviewDay + 1);
  return Math.min(card.dueDay, latestDueDay);
}

export interface PlanDays {
  today: DayNumber;
  /** Null when there is no exam date or it has passed. */
  examDay: DayNumber | null;
}

/** Gives the cards reviewed on `today` the due days that they had when it started. */
export function getCardsAtDayStart(cards: SchedulerCards, today: DayNumber): SchedulerCards {
  const dayStartCards = { ...cards };
  Object.entries(cards).forEach(([id, card]) => {
    if (card.lastReviewDay !== today || card.previousDueDay === undefined) return;
    dayStartCards[id] = { ...card, lastReviewDay: today - 1, dueDay: card.previousDueDay };
  });
  return dayStartCards;
}

/** Returns the ids that are due, the most likely to be forgotten first. */
export function listDueIds(cards: SchedulerCards, { today, examDay }: PlanDays): string[] {
  return Object.entries(cards)
    .filter(([, card]) => getDueDay(card, examDay) <= today)
    .map(([id, card]) => ({ id, decay: (today - card.lastReviewDay) / card.stability }))
    .sort((first, second) => second.decay - first.decay)
    .map(({ id }) => id);
}
