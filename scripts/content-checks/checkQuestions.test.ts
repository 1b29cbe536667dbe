import { checkQuestions } from './checkQuestions';
import type { Question } from './loadContent';
import { createCard, createContent, createQuestion } from './testFixtures';

const checkQuestion = (overrides: Partial<Question>) =>
  checkQuestions(createContent({ questions: [createQuestion(overrides)] }));
const checkOption = (option: string) =>
  checkQuestion({ options: [option, 'Exposure', 'Exhaust', 'Drying'] });

it.each<Partial<Question>>([{}, { cardId: undefined }, { termIds: [] }])(
  'accepts the links %p',
  (overrides) => {
    expect(checkQuestion(overrides)).toEqual([]);
  },
);

it.each<[Partial<Question>, string]>([
  [{ cardId: 'x' }, 'cardId: unknown id "x"'],
  [{ termIds: ['x'] }, 'termIds: unknown id "x"'],
  [{ termIds: ['bi', 'bi'] }, 'termIds: duplicate "bi"'],
  [{ sourceId: 'x' }, 'sourceId: unknown id "x"'],
  [{ cardId: undefined, termIds: [] }, 'links: expected a cardId'],
  [{ free: true }, 'links to locked card "gravity"'],
  [{ filePath: 'content/questions/x.json' }, 'expected content/questions/sterilization/steam.json'],
  [{ domainId: 'x', filePath: 'content/questions/x/steam.json' }, 'domainId: unknown id "x"'],
  [{ subtopic: 'x', filePath: 'content/questions/sterilization/x.json' }, 'is not in domain'],
])('reports %p', (overrides, expected) => {
  expect(checkQuestion(overrides)).toEqual([expect.stringContaining(expected)]);
});

it('accepts a free question that links to a free card', () => {
  const content = createContent({
    questions: [createQuestion({ free: true })],
    cards: [createCard({ free: true })],
  });
  expect(checkQuestions(content)).toEqual([]);
});

it('reports options that differ only in case and whitespace', () => {
  expect(checkOption('drying ')).toEqual(['question st-1 options: duplicate "drying"']);
});

it.each(['All of the above', 'none of these', 'True', 'Both A and B', 'A, B, and C', 'Option C'])(
  'bans the option "%s"',
  (option) => {
    expect(checkOption(option)).toEqual([`question st-1 options: banned option "${option}"`]);
  },
);

it.each(['Hepatitis B and C', 'A false positive', 'Answer a call', 'All of the loads'])(
  'accepts the option "%s"',
  (option) => {
    expect(checkOption(option)).toEqual([]);
  },
);
