import { INSTRUMENTS } from '@/content';
import { createAnswers, createContext, listIds } from '@/tests/support/studyFixtures';

import { createVisualQuizRequest, listInstruments } from './visualQuiz';

const instrumentIds = listIds(INSTRUMENTS);

it('asks about 10 distinct instruments with instant feedback', () => {
  const request = createVisualQuizRequest(null, createContext());
  expect(request).toMatchObject({ kind: 'visual', mode: 'study' });
  expect(new Set(request.questionIds).size).toBe(10);
});

it('brings missed instruments back, then unseen ones', () => {
  const answers = [
    ...createAnswers(instrumentIds.slice(0, 4), false),
    ...createAnswers(instrumentIds.slice(10), true),
  ];
  const { questionIds } = createVisualQuizRequest(null, createContext(answers));
  expect(new Set(questionIds)).toEqual(new Set(instrumentIds.slice(0, 10)));
});

it.each([...new Set(INSTRUMENTS.map(({ category }) => category))])(
  'stays within the category %s',
  (category) => {
    const categoryIds = listIds(listInstruments(category));
    const { questionIds } = createVisualQuizRequest(category, createContext());
    expect(questionIds).toHaveLength(Math.min(categoryIds.length, 10));
    expect(categoryIds).toEqual(expect.arrayContaining(questionIds));
  },
);
