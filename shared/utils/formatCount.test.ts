import { formatCount } from './formatCount';

it.each([
  [0, '0 questions'],
  [1, '1 question'],
  [999, '999 questions'],
  [1_234_567, '1,234,567 questions'],
])('formats %i as "%s"', (count, text) => {
  expect(formatCount(count, 'question')).toBe(text);
});

it('takes an irregular plural', () => {
  expect(formatCount(2, 'quiz', 'quizzes')).toBe('2 quizzes');
});
