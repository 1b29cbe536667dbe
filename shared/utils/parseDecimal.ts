/** A double represents every decimal of up to 15 digits without loss. */
export const MAX_DECIMAL_LENGTH = 15;

export const DECIMAL_ERROR_MESSAGES = {
  blank: 'Enter a number.',
  tooLong: `Use ${MAX_DECIMAL_LENGTH} characters or fewer.`,
  negative: 'Leave out the minus sign.',
  fraction: 'Enter a fraction as a decimal: 1/2 is 0.5.',
  ratio: 'Enter one number. For 1:128, use 1 part concentrate and 128 parts water.',
  ambiguousComma: 'That comma could mean two things. Leave it out, or use a dot for decimals.',
  misplacedSeparator: 'Use only one decimal point, as in 1000.5.',
  notNumeric: 'Use digits only, as in 4 or 0.5.',
};

export type DecimalError = keyof typeof DECIMAL_ERROR_MESSAGES;

const SINGLE_SEPARATOR_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/** Matches "3,785", which is either 3785 or 3.785, but not "0,125". */
const AMBIGUOUS_COMMA_PATTERN = /^(?!0+,)\d{1,3},\d{3}$/;

function classifyInvalidText(text: string): DecimalError {
  if (/^[-−–]\s*[\d.,]/.test(text)) return 'negative';
  if (/\d\s*\/|[¼-¾⅐-⅞]/.test(text)) return 'fraction';
  if (/\d\s*:/.test(text)) return 'ratio';
  return /^[.,]*\d[\d.,]*$/.test(text) ? 'misplacedSeparator' : 'notNumeric';
}

/**
 * Parses a non-negative decimal, independently of the locale. A dot is always the decimal point. A
 * comma is a decimal comma or a thousands separator, and is an error where it could be either.
 */
export function parseDecimal(text: string): { value: number } | { error: DecimalError } {
  const trimmedText = text.trim();
  if (trimmedText === '') return { error: 'blank' };
  if (trimmedText.length > MAX_DECIMAL_LENGTH) return { error: 'tooLong' };
  if (AMBIGUOUS_COMMA_PATTERN.test(trimmedText)) return { error: 'ambiguousComma' };
  if (SINGLE_SEPARATOR_PATTERN.test(trimmedText)) {
    return { value: Number(trimmedText.replace(',', '.')) };
  }
  if (GROUPED_PATTERN.test(trimmedText)) return { value: Number(trimmedText.replace(/,/g, '')) };
  return { error: classifyInvalidText(trimmedText) };
}
