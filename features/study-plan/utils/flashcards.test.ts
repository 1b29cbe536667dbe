import { createSeededRandom } from '@/shared/utils/random';
import { getItemAt, listIds, TODAY } from '@/tests/support/studyFixtures';

import { advanceRound, DECKS, getDeckQueue, selectRound } from './flashcards';
import { reviewCard } from './scheduler';

const deck = getItemAt(DECKS, 0);
const missedFlashcard = getItemAt(deck.flashcards, 0);
const knownFlashcard = getItemAt(deck.flashcards, 1);
const cards = {
  [missedFlashcard.id]: reviewCard(undefined, false, TODAY - 1),
  [knownFlashcard.id]: reviewCard(undefined, true, TODAY - 1),
  'term:removed': reviewCard(undefined, false, TODAY - 1),
};

it('makes only the glossary deck free', () => {
  expect(listIds(DECKS.filter(({ free }) => free))).toEqual(['terms']);
});

it('gives every flashcard its own id', () => {
  const ids = DECKS.flatMap(({ flashcards }) => listIds(flashcards));
  expect(new Set(ids).size).toBe(ids.length);
});

it('queues due and unseen flashcards, without removed ones', () => {
  expect(getDeckQueue(deck, cards, { today: TODAY, examDay: null })).toEqual({
    dueFlashcards: [missedFlashcard],
    unseenFlashcards: deck.flashcards.slice(2),
  });
});

it('starts a round of 20 with the flashcards that are due before the exam', () => {
  const queue = getDeckQueue(deck, cards, { today: TODAY, examDay: TODAY + 1 });
  const round = selectRound(queue, createSeededRandom('round'));
  expect(round.slice(0, 2)).toEqual([missedFlashcard, knownFlashcard]);
  expect(new Set(round).size).toBe(20);
});

it('removes a recalled flashcard from the round', () => {
  expect(advanceRound([knownFlashcard, missedFlashcard], true)).toEqual([missedFlashcard]);
});

it('moves a flashcard that was not recalled to the end', () => {
  expect(advanceRound([missedFlashcard, knownFlashcard], false)).toEqual([
    knownFlashcard,
    missedFlashcard,
  ]);
});
