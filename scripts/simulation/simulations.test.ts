import { DOMAINS } from '@/content';

import { simulatePlan } from './simulatePlan';
import { simulateReadiness } from './simulateReadiness';

const SUBTOPIC_COUNT = DOMAINS.flatMap(({ subtopics }) => subtopics).length;

describe('the readiness range of 1,002 simulated learners', () => {
  let result: ReturnType<typeof simulateReadiness>;
  beforeAll(() => {
    result = simulateReadiness('test', 334);
  });

  it('contains the next mock score at least 80% of the time', () => {
    expect(result.containedPercent).toBeGreaterThanOrEqual(80);
  });

  it('has a median width of at most 14 points', () => {
    expect(result.medianWidth).toBeLessThanOrEqual(14);
  });
});

describe.each([10, 40, 150])(
  'a 30-day learner with a daily maximum of %i',
  (dailyQuestionLimit) => {
    const options = { seed: 'test', dailyQuestionLimit, missedDayIndexes: [8, 9, 10, 11, 12] };

    it('sees every subtopic before the exam', () => {
      expect(simulatePlan(options).seenSubtopicCount).toBe(SUBTOPIC_COUNT);
    });

    it('never exceeds the maximum', () => {
      expect(simulatePlan(options).maxDailyCount).toBeLessThanOrEqual(dailyQuestionLimit);
    });
  },
);
