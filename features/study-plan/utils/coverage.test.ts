import { QUESTIONS } from '@/content';
import { createRecords, createScoredAnswers, getItemAt } from '@/tests/support/studyFixtures';

import { getSubtopicCoverage } from './coverage';

it.each([
  [0, 0, 'unseen'],
  [6, 10, 'weak'],
  [7, 10, 'strong'],
])('rates %i correct of %i as %s', (correctCount, answerCount, status) => {
  const { id, subtopic } = getItemAt(QUESTIONS, 0);
  const records = createRecords(createScoredAnswers(Array(answerCount).fill(id), correctCount));
  expect(getSubtopicCoverage(records, subtopic).status).toBe(status);
});
