import { formatInteger } from '@/shared/utils/formatCount';

/** An exact non-negative rational number. It is not reduced. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

function getPowerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}

/**
 * Converts the shortest decimal that identifies `value`, not its binary expansion: 2.01 becomes
 * 201/100. For a decimal of up to 15 digits, that is the decimal that was typed.
 */
export function createFraction(value: number): Fraction {
  const [mantissa = '', exponent] = value.toExponential().split('e');
  const digits = mantissa.replace('.', '');
  const scale = Number(exponent) - (digits.length - 1);
  return {
    numerator: BigInt(digits) * getPowerOfTen(Math.max(scale, 0)),
    denominator: getPowerOfTen(Math.max(-scale, 0)),
  };
}

export function addFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator * right.denominator + right.numerator * left.denominator,
    denominator: left.denominator * right.denominator,
  };
}

export function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator * right.numerator,
    denominator: left.denominator * right.denominator,
  };
}

export function divideFractions(left: Fraction, { numerator, denominator }: Fraction): Fraction {
  return multiplyFractions(left, { numerator: denominator, denominator: numerator });
}

/** Rounds half up. */
export function roundToTenth({ numerator, denominator }: Fraction): number {
  const tenths = (numerator * 20n + denominator) / (denominator * 2n);
  return Number(`${tenths}e-1`);
}

/** Truncates after `maxDecimalCount` decimals, and marks dropped digits with an ellipsis. */
export function formatFraction({ numerator, denominator }: Fraction, maxDecimalCount = 30): string {
  const integerText = formatInteger(Number(numerator / denominator));
  const scaledRemainder = (numerator % denominator) * getPowerOfTen(maxDecimalCount);
  const decimals = String(scaledRemainder / denominator).padStart(maxDecimalCount, '0');
  if (scaledRemainder % denominator !== 0n) return `${integerText}.${decimals}…`;
  return scaledRemainder === 0n ? integerText : `${integerText}.${decimals.replace(/0+$/, '')}`;
}

/** Formats every digit of `value`, with thousands separators and without an exponent. */
export function formatDecimal(value: number): string {
  return formatFraction(createFraction(value));
}
