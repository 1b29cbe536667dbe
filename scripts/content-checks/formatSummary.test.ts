import { formatSummary } from './formatSummary';
import { createContent, createOutline, createQuestions } from './testFixtures';

it('lists the question count of each domain and outline section', () => {
  const outline = createOutline([
    { name: 'Steam', weightPct: 60, subtopics: ['steam'] },
    { name: 'Water', weightPct: 40, subtopics: ['water'] },
  ]);
  const summary = formatSummary(
    createContent({ outlines: [outline], questions: createQuestions(2) }),
  );
  expect(summary).toContain('Domains\n     2  Sterilization (100%)');
  expect(summary).toContain('CRCST\n     2  Steam (60%)\n     0  Water (40%)');
});
