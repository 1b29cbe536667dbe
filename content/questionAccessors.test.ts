import { listIds, QUESTION_IDS } from '@/tests/support/studyFixtures';

import {
  DOMAINS,
  findBankQuestion,
  findCard,
  findQuestion,
  getSubtopicQuestions,
  INSTRUMENTS,
  QUESTIONS,
} from '.';

const allIds = [...QUESTION_IDS, ...listIds(INSTRUMENTS)];

it('resolves bank questions and instruments by id', () => {
  expect(allIds.map((id) => findQuestion(id)?.id)).toEqual(allIds);
});

it('has distinct ids of at most 8 characters', () => {
  expect(new Set(allIds.filter((id) => id.length <= 8)).size).toBe(allIds.length);
});

it.each(['removed', 'constructor', undefined])('resolves nothing for the id %s', (id) => {
  expect(findQuestion(id)).toBeUndefined();
});

it('keeps instruments out of the bank', () => {
  expect(INSTRUMENTS.filter(({ id }) => findBankQuestion(id))).toEqual([]);
});

it.each(DOMAINS)('lists the questions of $id, 10 of them free', ({ id, subtopics }) => {
  const questions = getSubtopicQuestions([...subtopics, 'removed']);
  expect(listIds(questions).sort()).toEqual(
    listIds(QUESTIONS.filter(({ domainId }) => domainId === id)).sort(),
  );
  expect(questions.filter(({ free }) => free)).toHaveLength(10);
});

it('links a free question only to a free card', () => {
  const questions = QUESTIONS.filter(({ free, cardId }) => free && cardId);
  expect(listIds(questions.filter(({ cardId }) => !findCard(cardId)?.free))).toEqual([]);
});
