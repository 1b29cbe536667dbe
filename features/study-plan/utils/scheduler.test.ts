import fc from 'fast-check';

import { PROPERTY_OPTIONS, TODAY } from '@/tests/support/studyFixtures';

import { schedulerCardsSchema } from '../types';
import { getDueDay, listDueIds, reviewCard } from './scheduler';

const knownCard = reviewCard(undefined, true, TODAY);
const missedCard = reviewCard(undefined, false, TODAY);

it('brings a missed item back tomorrow and a known one later', () => {
  expect(missedCard.dueDay).toBe(TODAY + 1);
  expect(knownCard.dueDay).toBeGreaterThan(TODAY + 3);
});

it('lengthens the interval after a correct review', () => {
  const { dueDay } = reviewCard(knownCard, true, knownCard.dueDay);
  expect(dueDay - knownCard.dueDay).toBeGreaterThan(knownCard.dueDay - TODAY);
});

it('does not lengthen the interval for a repeat on the same day', () => {
  expect(reviewCard(knownCard, true, TODAY).dueDay).toBe(knownCard.dueDay);
});

it('gives a storable card, due on a later day, for any reviews and clock changes', () => {
  const reviewArbitrary = fc.tuple(fc.boolean(), fc.integer({ min: -400, max: 400 }));
  fc.assert(
    fc.property(fc.array(reviewArbitrary, { maxLength: 60, size: 'max' }), (reviews) => {
      let card = missedCard;
      for (const [isCorrect, dayOffset] of reviews) {
        card = reviewCard(card, isCorrect, TODAY + dayOffset);
        schedulerCardsSchema.parse({ id: card });
        expect(card.dueDay).toBeGreaterThan(TODAY + dayOffset);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives a storable card after 200 misses in a row', () => {
  let card = missedCard;
  for (let index = 0; index < 200; index += 1) card = reviewCard(card, false, TODAY);
  expect(schedulerCardsSchema.safeParse({ id: card }).success).toBe(true);
});

it.each([
  ['no exam', null, knownCard.dueDay],
  ['a distant exam', TODAY + 400, knownCard.dueDay],
  ['an exam in 3 days', TODAY + 3, TODAY + 2],
  ['an exam tomorrow', TODAY + 1, TODAY + 1],
  ['an exam today', TODAY, knownCard.dueDay],
])('limits the due day for %s', (_description, examDay, dueDay) => {
  expect(getDueDay(knownCard, examDay)).toBe(dueDay);
});

it('lists due items, the most likely to be forgotten first', () => {
  const today = knownCard.dueDay;
  const cards = { known: knownCard, missed: missedCard, fresh: reviewCard(undefined, true, today) };
  expect(listDueIds(cards, { today, examDay: null })).toEqual(['missed', 'known']);
});
