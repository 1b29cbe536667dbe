import { checkMockExamCapacity } from './checkMockExamCapacity';
import { createContent, createOutline, createQuestions } from './testFixtures';

it('accepts exactly enough questions for six exams', () => {
  expect(checkMockExamCapacity(createContent({ questions: createQuestions(900) }))).toEqual([]);
});

it('reports a domain that is one question short', () => {
  expect(checkMockExamCapacity(createContent({ questions: createQuestions(899) }))).toEqual([
    'outline domains section "Sterilization" questions for 6 mock exams: found 899, expected at least 900',
  ]);
});

it('requires six times the rounded allocation of an outline section', () => {
  const outline = createOutline([
    { name: 'Steam', weightPct: 95, subtopics: ['steam'] },
    { name: 'Water', weightPct: 5, subtopics: ['water'] },
  ]);
  const content = createContent({ outlines: [outline], questions: createQuestions(900) });
  expect(checkMockExamCapacity(content)).toEqual([
    'outline crcst section "Water" questions for 6 mock exams: found 0, expected at least 42',
  ]);
});

it('does not throw when no domain was loaded', () => {
  expect(checkMockExamCapacity(createContent({ domains: [] }))).toEqual([]);
});
