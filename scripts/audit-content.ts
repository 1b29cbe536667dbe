/**
 * Prints a blind audit sheet or, with `--answers`, scores one. Both runs take the same options.
 * The answers file holds pairs such as `12B`, separated by white space.
 */
import { copyFileSync, mkdirSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { findQuestion, INSTRUMENTS, QUESTIONS, type Question } from '@/content';
import { OPTION_LETTERS } from '@/features/sessions/utils/optionOrder';
import { createSeededRandom, shuffle } from '@/shared/utils/random';

const { values: options } = parseArgs({
  options: {
    /** `stems` shows stems and options, `options` hides the stems, `instruments` is the quiz. */
    view: { type: 'string', default: 'stems' },
    seed: { type: 'string', default: 'audit' },
    /** A regular expression that selects ids, such as `^(de|pk)-`. */
    ids: { type: 'string', default: '' },
    sample: { type: 'string' },
    /** Receives each image under its item number. */
    'image-directory': { type: 'string' },
    answers: { type: 'string' },
  },
});

function selectQuestions(): Question[] {
  const items = options.view === 'instruments' ? INSTRUMENTS : QUESTIONS;
  const ids = items.map(({ id }) => id).filter((id) => new RegExp(options.ids).test(id));
  return shuffle(ids, createSeededRandom(options.seed))
    .slice(0, Number(options.sample ?? ids.length))
    .flatMap((id) => findQuestion(id) ?? []);
}

function getOptionOrder({ id }: Question): number[] {
  return shuffle([0, 1, 2, 3], createSeededRandom(`${options.seed}:${id}`));
}

function copyImage({ imageRef, instrumentId }: Question, itemNumber: number): string {
  const outputDirectory = options['image-directory'];
  if (!imageRef || !outputDirectory) return '';
  mkdirSync(outputDirectory, { recursive: true });
  const assetPath = `assets/${instrumentId ? 'instruments' : 'questions'}/${imageRef}.webp`;
  copyFileSync(assetPath, `${outputDirectory}/${itemNumber}.webp`);
  return `[image ${itemNumber}] `;
}

function printSheet(questions: Question[]): void {
  questions.forEach((question, index) => {
    const stem = options.view === 'options' ? '' : copyImage(question, index + 1) + question.stem;
    const choices = getOptionOrder(question).map(
      (optionIndex, position) => `${OPTION_LETTERS[position]}) ${question.options[optionIndex]}`,
    );
    console.log(`${index + 1}. ${stem} ${choices.join(' ')}`);
  });
}

function printScore(questions: Question[], answersPath: string): void {
  const pairs = [...readFileSync(answersPath, 'utf8').matchAll(/(\d+)([A-D])/g)];
  const lettersByNumber = new Map(pairs.map((pair) => [Number(pair[1]), pair[2]]));
  const missingCount = questions.filter((_item, index) => !lettersByNumber.has(index + 1)).length;
  if (missingCount > 0) throw new Error(`${answersPath} lacks answers to ${missingCount} items`);

  const outcomes = questions.map((question, index) => {
    const correctLetter = OPTION_LETTERS[getOptionOrder(question).indexOf(question.correctIndex)];
    return {
      label: `${index + 1}=${question.id}`,
      isMatch: lettersByNumber.get(index + 1) === correctLetter,
    };
  });
  const listLabels = (isMatch: boolean) =>
    outcomes.filter((outcome) => outcome.isMatch === isMatch).map(({ label }) => label);
  const matchCount = listLabels(true).length;
  console.log(`Matched the key: ${listLabels(true).join(' ')}`);
  console.log(`Differed: ${listLabels(false).join(' ')}`);
  console.log(
    `${matchCount} of ${outcomes.length} (${((100 * matchCount) / outcomes.length).toFixed(1)}%)`,
  );
}

if (options.answers) printScore(selectQuestions(), options.answers);
else printSheet(selectQuestions());
