import fc from 'fast-check';

import type { Answer } from '@/features/history/types';
import { encodeAnswerGroup } from '@/features/history/utils/answerGroups';
import {
  createAnswers,
  createRecords,
  createScoredAnswers,
  MS_PER_DAY,
  NOW_MS,
  PROPERTY_OPTIONS,
  QUESTION_IDS,
  TODAY,
} from '@/tests/support/studyFixtures';

import { getDailyPlan, type PlanInput } from './dailyPlan';
import { applyNewSessions } from './questionSchedule';

/** Each item of `sessions` holds the answers of one finished session. */
function createInput(sessions: Answer[][], changes: Partial<PlanInput> = {}): PlanInput {
  const groups = sessions.map((answers, index) => encodeAnswerGroup(`${index}`, NOW_MS, answers));
  return {
    records: createRecords(...sessions),
    cards: applyNewSessions({ lastSessionId: null, cards: {} }, groups, 0).cards,
    today: TODAY,
    examDay: null,
    dayStartHour: 0,
    dailyQuestionLimit: 40,
    ...changes,
  };
}

function createPastSession(answerCount: number, correctCount: number, daysAgo: number): Answer[] {
  const answeredAt = NOW_MS - daysAgo * MS_PER_DAY;
  return createScoredAnswers(QUESTION_IDS.slice(0, answerCount), correctCount, answeredAt);
}

it.each([
  ['no exam date', null, 20],
  ['an exam today', TODAY, 40],
  ['an exam tomorrow', TODAY + 1, 40],
  ['an exam in 40 days', TODAY + 40, Math.ceil(QUESTION_IDS.length / 40)],
  ['an exam in 3 years', TODAY + 1095, 10],
])('paces a new learner with %s', (_description, examDay, count) => {
  expect(getDailyPlan(createInput([], { examDay }))).toEqual({
    targetCount: count,
    doneCount: 0,
    reviewIds: [],
    unseenCount: count,
  });
});

it("reviews yesterday's misses and not its correct answers", () => {
  const { reviewIds } = getDailyPlan(createInput([createPastSession(10, 7, 1)]));
  expect(reviewIds).toEqual(QUESTION_IDS.slice(7, 10));
});

it('makes every review due on the day before the exam', () => {
  const input = createInput([createPastSession(10, 10, 1)], { examDay: TODAY + 1 });
  expect(getDailyPlan(input).reviewIds).toHaveLength(10);
});

it('stays within the maximum, with room for unseen questions, after 60 missed days', () => {
  const plan = getDailyPlan(createInput([createPastSession(300, 150, 60)]));
  expect([plan.targetCount, plan.reviewIds.length, plan.unseenCount]).toEqual([40, 20, 20]);
});

it('is empty when every question is seen and none is due', () => {
  const input = createInput([createPastSession(Infinity, Infinity, 1)]);
  expect(getDailyPlan(input).targetCount).toBe(0);
});

it('offers no removed question', () => {
  const input = createInput([createAnswers(['removed'], false, 0)]);
  const cards = { removed: { stability: 1, difficulty: 5, lastReviewDay: 0, dueDay: 1 } };
  expect(getDailyPlan({ ...input, cards }).reviewIds).toEqual([]);
});

it('counts nothing as done from answers dated after a clock that was set back', () => {
  expect(getDailyPlan(createInput([createPastSession(10, 5, -3)]))).toMatchObject({
    doneCount: 0,
    reviewIds: [],
  });
});

it('keeps the target when questions that were not due are repeated', () => {
  const sessions = [createPastSession(10, 10, 1)];
  expect(getDailyPlan(createInput([...sessions, createPastSession(10, 10, 0)]))).toMatchObject({
    targetCount: getDailyPlan(createInput(sessions)).targetCount,
    doneCount: 10,
  });
});

it('keeps a feasible, unchanged target through any answers of the day', () => {
  const learnerArbitrary = fc.record({
    seenCount: fc.constantFrom(0, 15, 60, QUESTION_IDS.length - 5),
    missedCount: fc.nat(15),
    daysAgo: fc.constantFrom(1, 2, 30),
    examDay: fc.constantFrom(null, TODAY, TODAY + 1, TODAY + 2, TODAY + 90),
    dailyQuestionLimit: fc.constantFrom(10, 40, 150),
    todaySessions: fc.array(fc.tuple(fc.nat(30), fc.nat(20), fc.boolean()), { maxLength: 3 }),
  });
  fc.assert(
    fc.property(learnerArbitrary, (learner) => {
      const { seenCount, missedCount, daysAgo, todaySessions, ...settings } = learner;
      const sessions = [createPastSession(seenCount, seenCount - missedCount, daysAgo)];
      let input = createInput(sessions, settings);
      const { targetCount } = getDailyPlan(input);
      expect(targetCount).toBeLessThanOrEqual(settings.dailyQuestionLimit);

      for (const [repeatCount, unseenCount, isCorrect] of todaySessions) {
        const ids = QUESTION_IDS.slice(
          Math.max(seenCount - repeatCount, 0),
          seenCount + unseenCount,
        );
        sessions.push(createAnswers(ids, isCorrect));
        const cardsInProgress = input.cards;
        input = createInput(sessions, settings);
        const plan = getDailyPlan(input);
        expect(getDailyPlan({ ...input, cards: cardsInProgress })).toEqual(plan);
        expect(plan.targetCount).toBe(targetCount);
        expect(plan.doneCount + plan.reviewIds.length + plan.unseenCount).toBe(targetCount);
        expect(plan.unseenCount).toBeLessThanOrEqual(QUESTION_IDS.length - input.records.size);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
