import fc from 'fast-check';

import { formatInteger } from './formatCount';
import { DECIMAL_ERROR_MESSAGES, parseDecimal } from './parseDecimal';

const PROPERTY_OPTIONS = { seed: 27, numRuns: 2000 };

const integerArbitrary = fc.integer({ min: 0, max: 999_999 });
const decimalsArbitrary = fc.stringMatching(/^\d{1,6}$/);

it.each([
  ['4', 4],
  [' 4 ', 4],
  ['4.', 4],
  ['.5', 0.5],
  ['0', 0],
  ['1,5', 1.5],
  ['0,125', 0.125],
  ['1234,567', 1234.567],
  ['1.000', 1],
  ['1,000.5', 1000.5],
  ['1,000,000', 1_000_000],
  ['123456789012345', 123_456_789_012_345],
])('parses "%s" as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

it.each([
  ['', 'blank'],
  ['  ', 'blank'],
  ['1234567890123456', 'tooLong'],
  ['4abc', 'notNumeric'],
  ['0x10', 'notNumeric'],
  ['1e3', 'notNumeric'],
  ['Infinity', 'notNumeric'],
  ['1 000', 'notNumeric'],
  ['.', 'notNumeric'],
  ['-1', 'negative'],
  ['1.2.3', 'misplacedSeparator'],
  ['1.000,5', 'misplacedSeparator'],
  ['1,5.2', 'misplacedSeparator'],
  ['0,125.5', 'misplacedSeparator'],
  ['1,000', 'ambiguousComma'],
  ['3,785', 'ambiguousComma'],
  ['1/2', 'fraction'],
  ['½', 'fraction'],
  ['1:128', 'ratio'],
])('rejects "%s" as %s', (text, error) => {
  expect(parseDecimal(text)).toEqual({ error });
});

it('suggests the input to use instead of a fraction or a ratio', () => {
  expect(DECIMAL_ERROR_MESSAGES.fraction).toContain('0.5');
  expect(DECIMAL_ERROR_MESSAGES.ratio).toContain('128 parts water');
});

it('parses a dot as the decimal point, with or without thousands separators', () => {
  const property = fc.property(integerArbitrary, decimalsArbitrary, (integer, decimals) => {
    const expected = { value: Number(`${integer}.${decimals}`) };
    expect(parseDecimal(` ${integer}.${decimals} `)).toEqual(expected);
    expect(parseDecimal(`${formatInteger(integer)}.${decimals}`)).toEqual(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('parses a decimal comma unless it is also a valid thousands separator', () => {
  const integers = fc.oneof(fc.integer({ min: 0, max: 1100 }), integerArbitrary);
  const property = fc.property(integers, decimalsArbitrary, (integer, decimals) => {
    const isAmbiguous = integer >= 1 && integer <= 999 && decimals.length === 3;
    expect(parseDecimal(`${integer},${decimals}`)).toEqual(
      isAmbiguous ? { error: 'ambiguousComma' } : { value: Number(`${integer}.${decimals}`) },
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('returns a value only for digits and separators, and only a finite non-negative one', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0123456789.,.,-+e/: ') }),
  );
  const property = fc.property(texts, (text) => {
    const result = parseDecimal(text);
    if ('error' in result) return result.error in DECIMAL_ERROR_MESSAGES;
    return /^[\d.,]+$/.test(text.trim()) && Number.isFinite(result.value) && result.value >= 0;
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
