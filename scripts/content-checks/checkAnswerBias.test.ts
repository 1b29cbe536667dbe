import { checkAnswerBias } from './checkAnswerBias';
import { createContent, createQuestions } from './testFixtures';

const EQUAL_LENGTH_OPTIONS = ['aa', 'bb', 'cc', 'dd'];

/** Checks 100 questions, of which the first `count` have `correctOption` as their answer. */
function checkLengthBias(correctOption: string, count: number) {
  const questions = createQuestions(100, (index) => ({
    correctIndex: index % 4,
    options: EQUAL_LENGTH_OPTIONS.map((option, optionIndex) =>
      index < count && optionIndex === index % 4 ? correctOption : option,
    ),
  }));
  return checkAnswerBias(createContent({ questions }));
}

function checkIndexBias(countsByIndex: number[]) {
  const questions = countsByIndex.flatMap((count, correctIndex) =>
    createQuestions(count, () => ({ correctIndex, options: EQUAL_LENGTH_OPTIONS })),
  );
  return checkAnswerBias(createContent({ questions }));
}

it('counts a tied length as neither longest nor shortest', () => {
  expect(checkLengthBias('xx', 100)).toEqual([]);
});

it.each(['xxx', 'x'])('accepts the correct option "%s" at the length limit', (option) => {
  expect(checkLengthBias(option, 32)).toEqual([]);
});

it.each([
  ['longest', 'xxx'],
  ['shortest', 'x'],
])('reports the %s option above the limit', (label, option) => {
  expect(checkLengthBias(option, 33)).toEqual([
    `domain sterilization ${label} option correct: found 33.0%, expected 0 to 32%`,
  ]);
});

it('accepts correctIndex shares on the range bounds', () => {
  expect(checkIndexBias([20, 30, 25, 25])).toEqual([]);
});

it('reports correctIndex shares outside the range', () => {
  expect(checkIndexBias([19, 25, 25, 31])).toEqual([
    'domain sterilization correctIndex 0: found 19.0%, expected 20 to 30%',
    'domain sterilization correctIndex 3: found 31.0%, expected 20 to 30%',
  ]);
});

it('skips a domain with no questions', () => {
  expect(checkIndexBias([])).toEqual([]);
});
