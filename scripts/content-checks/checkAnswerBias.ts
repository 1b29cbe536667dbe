import type { Content, Question } from './loadContent';
import { OPTION_COUNT } from './schemas';

type PercentRange = { min: number; max: number };

const LENGTH_RANGE: PercentRange = { min: 0, max: 32 };
const INDEX_RANGE: PercentRange = { min: 20, max: 30 };

/** Checks that neither an option's length nor its index predicts the answer within a domain. */
export function checkAnswerBias({ domains, questions }: Content): string[] {
  return domains.flatMap((domain) => {
    const domainQuestions = questions.filter((question) => question.domainId === domain.id);
    if (domainQuestions.length === 0) return [];

    const checkShare = (
      label: string,
      predicate: (question: Question) => boolean,
      { min, max }: PercentRange,
    ) => {
      const percent = (100 * domainQuestions.filter(predicate).length) / domainQuestions.length;
      return percent >= min && percent <= max
        ? []
        : [
            `domain ${domain.id} ${label}: found ${percent.toFixed(1)}%, expected ${min} to ${max}%`,
          ];
    };

    return [
      ...checkShare('longest option correct', isCorrectOptionLongest, LENGTH_RANGE),
      ...checkShare('shortest option correct', isCorrectOptionShortest, LENGTH_RANGE),
      ...Array.from({ length: OPTION_COUNT }, (_item, index) =>
        checkShare(
          `correctIndex ${index}`,
          (question) => question.correctIndex === index,
          INDEX_RANGE,
        ),
      ).flat(),
    ];
  });
}

function isCorrectOptionLongest(question: Question): boolean {
  return getLengthDifferences(question).every((difference) => difference > 0);
}

function isCorrectOptionShortest(question: Question): boolean {
  return getLengthDifferences(question).every((difference) => difference < 0);
}

/** Returns the correct option's length minus each distractor's length. */
function getLengthDifferences({ options, correctIndex }: Question): number[] {
  const correctLength = options[correctIndex]?.length ?? 0;
  return options
    .filter((_item, index) => index !== correctIndex)
    .map((option) => correctLength - option.length);
}
