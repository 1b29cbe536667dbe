import { findBankQuestion, getOutline, getSubtopicQuestions, OUTLINES } from '@/content';
import { createSeededRandom } from '@/shared/utils/random';
import {
  createAnswers,
  createRecords,
  getItemAt,
  listIds,
  QUESTION_IDS,
} from '@/tests/support/studyFixtures';

import { createPlanRequest, selectUnseenQuestions } from './planRequest';
import type { PriorityInput } from './sectionPriority';

const outline = getOutline('domains');
const newLearner: PriorityInput = { outline, records: createRecords(), marks: [] };
const lightSection = getItemAt(outline.sections, 6);
const lightSectionIds = listIds(getSubtopicQuestions(lightSection.subtopics));

function countDraws(sectionIds: string[], changes: Partial<PriorityInput> = {}): number {
  const random = createSeededRandom('draws');
  return Array.from({ length: 30 }, () =>
    selectUnseenQuestions(20, { ...newLearner, ...changes }, random),
  )
    .flat()
    .filter((id) => sectionIds.includes(id)).length;
}

it('puts due reviews before the unseen questions that remain', () => {
  const reviewIds = QUESTION_IDS.slice(5, 8);
  const records = createRecords(createAnswers(QUESTION_IDS.slice(5), false));
  const plan = { targetCount: 13, doneCount: 0, reviewIds, unseenCount: 10 };
  const random = createSeededRandom('plan');
  const { questionIds } = createPlanRequest(plan, { ...newLearner, records }, random);
  expect(questionIds.slice(0, 3)).toEqual(reviewIds);
  expect(questionIds.slice(3).sort()).toEqual(QUESTION_IDS.slice(0, 5).sort());
});

it.each(OUTLINES)('opens every subtopic of $id within two draws per subtopic', (examOutline) => {
  const subtopics = examOutline.sections.flatMap((section) => section.subtopics);
  const input = { ...newLearner, outline: examOutline };
  const ids = selectUnseenQuestions(2 * subtopics.length, input, createSeededRandom('coverage'));
  expect(new Set(ids.map((id) => findBankQuestion(id)?.subtopic))).toEqual(new Set(subtopics));
});

it('draws more from a heavy section', () => {
  const heavyIds = listIds(getSubtopicQuestions(getItemAt(outline.sections, 0).subtopics));
  expect(countDraws(heavyIds)).toBeGreaterThan(1.4 * countDraws(lightSectionIds));
});

it('draws more from a weak section', () => {
  const countDrawsAfter = (isCorrect: boolean) =>
    countDraws(lightSectionIds, {
      records: createRecords(createAnswers(lightSectionIds.slice(0, 15), isCorrect)),
    });
  expect(countDrawsAfter(false)).toBeGreaterThan(2 * countDrawsAfter(true));
});

it('draws more from a section that a retaker marked', () => {
  const marks = [{ outlineId: outline.id, sectionName: lightSection.name, markedAt: 0 }];
  expect(countDraws(lightSectionIds, { marks })).toBeGreaterThan(1.3 * countDraws(lightSectionIds));
});
