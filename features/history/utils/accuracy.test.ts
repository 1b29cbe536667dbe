import { findDomain, getSubtopicQuestions, INSTRUMENTS, type DomainId } from '@/content';
import {
  createAnswers,
  createRecords,
  createScoredAnswers,
  listIds,
  QUESTION_IDS,
} from '@/tests/support/studyFixtures';

import type { Answer } from '../types';
import {
  countAnswersUntilWeakArea,
  findWeakArea,
  getDomainAccuracies,
  getReviewBank,
} from './accuracy';

function answerDomain(domainId: DomainId, correctCount: number, answerCount: number): Answer[] {
  const ids = listIds(getSubtopicQuestions(findDomain(domainId)?.subtopics ?? []));
  return createScoredAnswers(ids.slice(0, answerCount), correctCount);
}

const getAccuracies = (...answerLists: Answer[][]) =>
  getDomainAccuracies(createRecords(...answerLists));

it('counts every answer to a repeated question', () => {
  const accuracies = getAccuracies(answerDomain('storage', 1, 4), answerDomain('storage', 2, 4));
  expect(accuracies.find(({ domain }) => domain.id === 'storage')?.score).toEqual({
    correctCount: 3,
    questionCount: 8,
  });
});

it.each([
  ['unanswered questions', createAnswers(QUESTION_IDS, null)],
  ['visual quiz answers', createAnswers(listIds(INSTRUMENTS), false)],
  ['removed questions', createAnswers(['removed'], false)],
])('keeps %s out of accuracy and the review bank', (_description, answers) => {
  expect(getAccuracies(answers)).toEqual(getAccuracies());
  expect(getReviewBank(createRecords(answers))).toEqual([]);
});

it('lists missed questions in the review bank', () => {
  const records = createRecords(createScoredAnswers(QUESTION_IDS.slice(0, 5), 3));
  expect(listIds(getReviewBank(records))).toEqual(QUESTION_IDS.slice(3, 5));
});

it('finds the lowest accuracy among domains with at least 10 answers', () => {
  const accuracies = getAccuracies(
    answerDomain('packaging', 0, 9),
    answerDomain('sterilization', 7, 10),
    answerDomain('storage', 16, 23),
  );
  expect(findWeakArea(accuracies)?.domain.id).toBe('storage');
});

it('gives a tie to the heavier domain', () => {
  const accuracies = getAccuracies(
    answerDomain('storage', 5, 10),
    answerDomain('packaging', 6, 12),
  );
  expect(findWeakArea([...accuracies].reverse())?.domain.id).toBe('packaging');
});

it('counts the answers missing for a weak area', () => {
  const accuracies = getAccuracies(answerDomain('storage', 0, 7), answerDomain('packaging', 0, 5));
  expect(findWeakArea(accuracies)).toBeUndefined();
  expect(countAnswersUntilWeakArea(accuracies)).toBe(3);
});
