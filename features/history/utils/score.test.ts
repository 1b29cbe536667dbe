import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/studyFixtures';

import { getScorePercent, isPassingScore } from './score';

it.each([
  [105, 150, 70, true],
  [104, 150, 69, false],
  [104, 149, 69, false],
  [16, 23, 69, false],
  [87, 150, 58, false],
  [29, 100, 29, false],
  [0, 0, 0, false],
])('shows %i of %i as %i percent, passing: %s', (correctCount, questionCount, percent, isPass) => {
  expect(getScorePercent({ correctCount, questionCount })).toBe(percent);
  expect(isPassingScore({ correctCount, questionCount })).toBe(isPass);
});

it('shows 70% or more exactly when the score passes', () => {
  fc.assert(
    fc.property(fc.nat(150), fc.nat(64), (correctCount, wrongCount) => {
      const score = { correctCount, questionCount: correctCount + wrongCount };
      expect(getScorePercent(score) >= 70).toBe(isPassingScore(score));
    }),
    PROPERTY_OPTIONS,
  );
});
