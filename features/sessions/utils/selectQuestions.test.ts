import fc from 'fast-check';

import { getOutline, getSubtopicQuestions, OUTLINES, QUESTIONS, type OutlineId } from '@/content';
import {
  createAnswers,
  createContext,
  FULL_ACCESS,
  listIds,
  PROPERTY_OPTIONS,
  QUESTION_IDS,
} from '@/tests/support/studyFixtures';

import {
  allocateQuestions,
  selectByOutline,
  selectMissedFirst,
  selectUnseenFirst,
} from './selectQuestions';

const pool = QUESTIONS.slice(0, 20);

it('draws distinct questions, and a seen one only when no unseen one is left', () => {
  fc.assert(
    fc.property(fc.subarray(listIds(pool)), fc.nat(25), fc.string(), (seenIds, count, seed) => {
      const context = createContext(createAnswers(seenIds, true), FULL_ACCESS, seed);
      const ids = selectUnseenFirst(pool, count, context);
      expect(ids).toHaveLength(Math.min(count, pool.length));
      expect(new Set(ids).size).toBe(ids.length);
      expect(ids.filter((id) => !seenIds.includes(id))).toHaveLength(
        Math.min(count, pool.length - seenIds.length),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('draws at random', () => {
  const context = createContext();
  expect(selectUnseenFirst(pool, 10, context)).not.toEqual(selectUnseenFirst(pool, 10, context));
});

it('orders a review as missed, unseen, then correct', () => {
  const answers = [
    ...createAnswers(QUESTION_IDS.slice(0, 1), true),
    ...createAnswers(QUESTION_IDS.slice(2, 3), false),
  ];
  expect(selectMissedFirst(pool.slice(0, 3), 3, createContext(answers))).toEqual(
    QUESTION_IDS.slice(0, 3).reverse(),
  );
});

it.each<[OutlineId, number, number[]]>([
  ['domains', 150, [30, 30, 30, 15, 15, 15, 15]],
  ['domains', 50, [10, 10, 10, 5, 5, 5, 5]],
  ['crcst', 150, [22, 32, 32, 32, 13, 7, 12]],
  ['crcst', 50, [7, 11, 11, 11, 4, 2, 4]],
  ['cspdt', 150, [20, 13, 29, 24, 27, 16, 9, 12]],
  ['cspdt', 50, [7, 4, 10, 8, 9, 5, 3, 4]],
])('allocates %s over %i questions as %j', (outlineId, questionCount, sectionCounts) => {
  expect(allocateQuestions(getOutline(outlineId), questionCount)).toEqual(sectionCounts);
});

it.each(OUTLINES)('fills each section of $id, unseen questions first', (outline) => {
  const firstIds = selectByOutline(outline, 150, createContext());
  const secondIds = selectByOutline(outline, 150, createContext(createAnswers(firstIds, null)));
  allocateQuestions(outline, 150).forEach((count, index) => {
    const sectionIds = listIds(getSubtopicQuestions(outline.sections[index]?.subtopics ?? []));
    const drawnIds = sectionIds.filter((id) => secondIds.includes(id));
    expect(drawnIds).toHaveLength(count);
    expect(drawnIds.filter((id) => !firstIds.includes(id))).toHaveLength(
      Math.min(count, sectionIds.length - count),
    );
  });
});
