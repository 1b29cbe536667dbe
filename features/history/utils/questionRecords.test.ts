import fc from 'fast-check';

import { createAnswers, createRecords, PROPERTY_OPTIONS } from '@/tests/support/studyFixtures';

import { addAnswers, isInReviewBank } from './questionRecords';

const createOutcomeRecords = (outcomes: (boolean | null)[]) =>
  createRecords(...outcomes.map((outcome, index) => createAnswers(['id'], outcome, index)));

it.each([
  [[true], false],
  [[null], false],
  [[false, true], true],
  [[false, true, null], true],
  [[false, true, true], false],
  [[false, true, false, true], true],
])('after the outcomes %j, holds the question in the review bank: %s', (outcomes, isHeld) => {
  expect(isInReviewBank(createOutcomeRecords(outcomes), 'id')).toBe(isHeld);
});

it('holds a question exactly while one of its last two answers is wrong', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.boolean())), (outcomes) => {
      const lastOutcomes = outcomes.filter((outcome) => outcome !== null).slice(-2);
      expect(isInReviewBank(createOutcomeRecords(outcomes), 'id')).toBe(
        lastOutcomes.includes(false),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the first answer and ignores unanswered appearances', () => {
  expect(createOutcomeRecords([null, false, true, true, null]).get('id')).toMatchObject({
    answerCount: 3,
    correctCount: 2,
    isFirstAnswerCorrect: false,
    firstAnsweredAt: 1,
    lastAnsweredAt: 3,
  });
});

it('does not modify the records that it is given', () => {
  const records = createOutcomeRecords([true]);
  addAnswers(records, createAnswers(['id', 'other'], false));
  expect(records).toEqual(createOutcomeRecords([true]));
});
