import { CARDS, TERMS } from '@/content';
import { shuffle, type RandomSource } from '@/shared/utils/random';

import type { SchedulerCards } from '../types';
import { listDueIds, type PlanDays } from './scheduler';

export const FLASHCARD_ROUND_SIZE = 20;

export interface Flashcard {
  id: string;
  /** Shown above the prompt on both sides. */
  topic: string;
  prompt: string;
  answerTitle?: string;
  answer: string;
}

export interface Deck {
  id: string;
  name: string;
  free: boolean;
  flashcards: readonly Flashcard[];
}

export const DECKS: readonly Deck[] = [
  {
    id: 'terms',
    name: 'Glossary terms',
    free: true,
    flashcards: TERMS.map(({ id, term, expansion, definition }) => ({
      id: `term:${id}`,
      topic: 'What does this mean?',
      prompt: term,
      answerTitle: expansion,
      answer: definition,
    })),
  },
  {
    id: 'parameters',
    name: 'Card parameters',
    free: false,
    flashcards: CARDS.flatMap(({ id, title, parameters }) =>
      parameters.map(({ label, value }) => ({
        id: `card:${id}:${label}`,
        topic: title,
        prompt: label,
        answer: value,
      })),
    ),
  },
];

export interface DeckQueue {
  dueFlashcards: Flashcard[];
  unseenFlashcards: Flashcard[];
}

export function getDeckQueue(
  { flashcards }: Deck,
  cards: SchedulerCards,
  days: PlanDays,
): DeckQueue {
  const flashcardsById = new Map(flashcards.map((flashcard) => [flashcard.id, flashcard]));
  return {
    dueFlashcards: listDueIds(cards, days).flatMap((id) => flashcardsById.get(id) ?? []),
    unseenFlashcards: flashcards.filter(({ id }) => !cards[id]),
  };
}

/** Due flashcards first, then unseen ones at random. */
export function selectRound(queue: DeckQueue, random: RandomSource): Flashcard[] {
  return [...queue.dueFlashcards, ...shuffle(queue.unseenFlashcards, random)].slice(
    0,
    FLASHCARD_ROUND_SIZE,
  );
}

/** Removes the first flashcard, or moves it to the end when it was not recalled. */
export function advanceRound(round: readonly Flashcard[], isRecalled: boolean): Flashcard[] {
  return isRecalled ? round.slice(1) : [...round.slice(1), ...round.slice(0, 1)];
}
