import { checkCounts } from './checkCounts';
import { CARD_BODIES } from './schemas';
import {
  createCard,
  createContent,
  createInstrument,
  createQuestions,
  createTerm,
} from './testFixtures';

it('accepts content that meets every minimum exactly', () => {
  const content = createContent({
    questions: createQuestions(1400, (index) => ({
      isScenario: index < 700,
      free: index < 10,
      imageRef: index < 40 ? 'pouch' : undefined,
    })),
    cards: CARD_BODIES.flatMap((body) =>
      Array.from({ length: 15 }, (_item, index) => createCard({ body, free: index < 3 })),
    ),
    terms: Array.from({ length: 300 }, () => createTerm()),
    instruments: Array.from({ length: 120 }, () => createInstrument()),
  });
  expect(checkCounts(content)).toEqual([]);
});

it.each([
  'questions: found 1, expected at least 1400',
  'scenario questions: found 0, expected at least 1',
  'image questions: found 0, expected at least 40',
  'subtopic steam questions: found 1, expected at least 15',
  'domain sterilization free questions: found 0, expected 10',
  'cards: found 1, expected at least 60',
  'group safety cards: found 0, expected at least 12',
  'group standards free cards: found 0, expected 3',
  'terms: found 1, expected at least 300',
  'instruments: found 0, expected at least 120',
])('reports "%s"', (expected) => {
  expect(checkCounts(createContent())).toContain(expected);
});

it('reports too many free questions', () => {
  const questions = createQuestions(11, () => ({ free: true }));
  expect(checkCounts(createContent({ questions }))).toContain(
    'domain sterilization free questions: found 11, expected 10',
  );
});
