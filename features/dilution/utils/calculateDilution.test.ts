import fc from 'fast-check';

import { parseDecimal } from '@/shared/utils/parseDecimal';

import { VOLUME_UNITS, type VolumeUnit } from '../types';
import { calculateDilution, isWithinVolumeLimit } from './calculateDilution';

const PROPERTY_OPTIONS = { seed: 34, numRuns: 5000 };
const UNIT_FACTORS = { mL: 1n, L: 1000n, oz: 1n, gal: 128n };

/** The reference arithmetic uses integers scaled by 10^14, built from the text alone. */
const DECIMAL_COUNT = 14;
const SCALE = BigInt(`1${'0'.repeat(DECIMAL_COUNT)}`);

function parseScaledInteger(text: string): bigint {
  const [integerDigits, decimals = ''] = text.split('.');
  return BigInt(`${integerDigits}${decimals.padEnd(DECIMAL_COUNT, '0')}`);
}

function divideAndRound(dividend: bigint, divisor: bigint): number {
  const isRoundedUp = ((dividend * 10n) % divisor) * 2n >= divisor;
  const tenths = (dividend * 10n) / divisor + (isRoundedUp ? 1n : 0n);
  return Number(`${tenths / 10n}.${tenths % 10n}`);
}

function parseValue(text: string): number {
  const result = parseDecimal(text);
  if ('error' in result) throw new Error(`parseDecimal("${text}") returned ${result.error}`);
  return result.value;
}

function expectExactResult(volume: string, unit: VolumeUnit, concentrate: string, water: string) {
  const scaledVolume = parseScaledInteger(volume) * UNIT_FACTORS[unit];
  const divisor = (parseScaledInteger(concentrate) + parseScaledInteger(water)) * SCALE;
  const scaledConcentrate = scaledVolume * parseScaledInteger(concentrate);
  const scaledWater = (scaledVolume * divisor) / SCALE - scaledConcentrate;
  expect(
    calculateDilution({
      volume: parseValue(volume),
      volumeUnit: unit,
      concentrateParts: parseValue(concentrate),
      waterParts: parseValue(water),
    }),
  ).toEqual({
    concentrateVolume: divideAndRound(scaledConcentrate, divisor),
    waterVolume: divideAndRound(scaledWater, divisor),
    resultUnit: unit === 'mL' || unit === 'L' ? 'mL' : 'oz',
  });
}

it.each([
  [4, 'L', 1, 127, 31.3, 3968.8, 'mL'],
  [4, 'L', 1, 128, 31, 3969, 'mL'],
  [70, 'mL', 1, 199, 0.4, 69.7, 'mL'],
  [2.01, 'L', 1, 199, 10.1, 2000, 'mL'],
  [1, 'gal', 1, 9, 12.8, 115.2, 'oz'],
  [129, 'oz', 1, 128, 1, 128, 'oz'],
  [1, 'mL', 0.5, 128, 0, 1, 'mL'],
  [100, 'L', 1e-14, 1e-14, 50_000, 50_000, 'mL'],
] as const)(
  'divides %d %s at %d + %d into %d and %d %s',
  (
    volume,
    volumeUnit,
    concentrateParts,
    waterParts,
    concentrateVolume,
    waterVolume,
    resultUnit,
  ) => {
    expect(calculateDilution({ volume, volumeUnit, concentrateParts, waterParts })).toEqual({
      concentrateVolume,
      waterVolume,
      resultUnit,
    });
  },
);

it('equals exact arithmetic for positive decimals of up to 15 characters', () => {
  const decimalTexts = fc
    .tuple(fc.bigInt(1n, 999_999_999_999_999n), fc.integer({ min: 1, max: 15 }), fc.nat(15))
    .map(([digits, length, pointIndex]) => {
      const text = String(digits).padStart(length, '0').slice(-length);
      return `${text.slice(0, pointIndex)}.${text.slice(pointIndex)}`.slice(0, 15);
    })
    .filter((text) => /[1-9]/.test(text));
  const units = fc.constantFrom(...VOLUME_UNITS);
  fc.assert(
    fc.property(decimalTexts, units, decimalTexts, decimalTexts, expectExactResult),
    PROPERTY_OPTIONS,
  );
});

it('equals exact arithmetic at a rounding tie and one last digit to either side', () => {
  const property = fc.property(
    fc.bigInt(0n, 900n),
    fc.bigInt(1n, 999n),
    fc.bigInt(-1n, 1n),
    (tenths, waterParts, offset) => {
      const nanoliters = (tenths * 100_000n + 50_000n) * (waterParts + 1n);
      const digits = String(nanoliters * 1000n + offset).padStart(13, '0');
      const liters = `${digits.slice(0, -12)}.${digits.slice(-12)}`;
      expectExactResult(liters, 'L', '1', String(waterParts));
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([0, -1, NaN, Infinity])('throws a RangeError for waterParts of %d', (waterParts) => {
  const input = { volume: 1, volumeUnit: 'L', concentrateParts: 1, waterParts } as const;
  expect(() => calculateDilution(input)).toThrow(RangeError);
});

it.each([
  ['L', 100, 100.00000000001],
  ['mL', 100_000, 100_000.1],
  ['gal', 26.41, 26.42],
  ['oz', 3381.4, 3381.41],
] as const)('limits a volume in %s to %d', (volumeUnit, validVolume, invalidVolume) => {
  expect(isWithinVolumeLimit({ volume: validVolume, volumeUnit })).toBe(true);
  expect(isWithinVolumeLimit({ volume: invalidVolume, volumeUnit })).toBe(false);
});
