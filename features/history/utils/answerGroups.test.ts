import fc from 'fast-check';

import { NOW_MS, PROPERTY_OPTIONS } from '@/tests/support/studyFixtures';

import { decodeAnswerGroup, encodeAnswerGroup, isAnswerGroup } from './answerGroups';

it('restores answers from JSON, including those given after the clock was set back', () => {
  const answerArbitrary = fc.record({
    questionId: fc.string(),
    chosenIndex: fc.option(fc.nat(3)),
    correct: fc.boolean(),
    flagged: fc.boolean(),
    answeredAt: fc.integer({ min: -1e6, max: 1e6 }).map((seconds) => NOW_MS + seconds * 1000),
  });
  fc.assert(
    fc.property(fc.array(answerArbitrary), (answers) => {
      const group: unknown = JSON.parse(JSON.stringify(encodeAnswerGroup('id', NOW_MS, answers)));
      expect(isAnswerGroup(group) && decodeAnswerGroup(group)).toEqual(answers);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  [null],
  [['id', 0]],
  [['id', '0', []]],
  [['id', 0, [null]]],
  [['id', 0, [[1, 0, 0, 0, 0]]]],
  [['id', 0, [['q', '0', 0, 0, 0]]]],
  [['id', 0, [['q', 0, 2, 0, 0]]]],
  [['id', 0, [['q', 0, 0, false, 0]]]],
  [['id', 0, [['q', 0, 0, 0]]]],
])('rejects %j', (value) => {
  expect(isAnswerGroup(value)).toBe(false);
});
