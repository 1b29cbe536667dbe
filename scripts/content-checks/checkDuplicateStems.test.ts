import { checkDuplicateStems } from './checkDuplicateStems';
import type { Question } from './loadContent';
import { createContent, createQuestions } from './testFixtures';

const checkPair = (first: Partial<Question>, second: Partial<Question>) =>
  checkDuplicateStems(
    createContent({ questions: createQuestions(2, (index) => (index === 0 ? first : second)) }),
  );

it('ignores case, punctuation and word order', () => {
  expect(
    checkPair({ stem: 'After cooling, what is FIRST?' }, { stem: 'What is first after cooling?' }),
  ).toEqual(['questions st-0 and st-1: near-duplicate stems, similarity 1.00']);
});

it('reports a similarity equal to the threshold', () => {
  expect(checkPair({ stem: 'a b c d' }, { stem: 'a b c d e' })).toHaveLength(1);
});

it('accepts a similarity below the threshold', () => {
  expect(checkPair({ stem: 'a b c' }, { stem: 'a b c d' })).toEqual([]);
});

it('accepts one stem with different images', () => {
  expect(checkPair({ imageRef: 'kelly' }, { imageRef: 'crile' })).toEqual([]);
});

it('reports one stem with the same image', () => {
  expect(checkPair({ imageRef: 'kelly' }, { imageRef: 'kelly' })).toHaveLength(1);
});
