import { getOutline, getSubtopicQuestions } from '@/content';
import type { Answer } from '@/features/history/types';
import {
  createAnswers,
  createRecords,
  createScoredAnswers,
  getItemAt,
  listIds,
  NOW_MS,
} from '@/tests/support/studyFixtures';

import { getMarkStatus, getSectionPriority, type PriorityInput } from './sectionPriority';

const outline = getOutline('crcst');
const section = getItemAt(outline.sections, 1);
const ids = listIds(getSubtopicQuestions(section.subtopics)).slice(0, 20);
const mark = { outlineId: outline.id, sectionName: section.name, markedAt: NOW_MS };

function createInput(answers: Answer[], marks = [mark]): PriorityInput {
  return { outline, records: createRecords(answers), marks };
}

it.each([
  ['no answer', [], 'favored'],
  ['19 correct answers', createAnswers(ids.slice(1), true), 'favored'],
  ['13 of 20 correct', createScoredAnswers(ids, 13), 'favored'],
  ['14 of 20 correct', createScoredAnswers(ids, 14), 'cleared'],
  ['answers from before the mark', createAnswers(ids, true, NOW_MS - 1), 'favored'],
  ['corrected repeats', [...createAnswers(ids, false), ...createAnswers(ids, true)], 'favored'],
])("rates a retaker's mark after %s", (_description, answers, status) => {
  expect(getMarkStatus(section, createInput(answers))).toBe(status);
});

it('ignores a mark on a section of the same name in another outline', () => {
  expect(getMarkStatus(section, createInput([], [{ ...mark, outlineId: 'cspdt' }]))).toBe(
    'unmarked',
  );
});

it.each([
  [13, 2],
  [14, 1],
])('with %i of 20 correct, multiplies a marked priority by %i', (correctCount, multiplier) => {
  const answers = createScoredAnswers(ids, correctCount);
  expect(getSectionPriority(section, createInput(answers))).toBeCloseTo(
    multiplier * getSectionPriority(section, createInput(answers, [])),
  );
});
