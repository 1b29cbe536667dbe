import type { DilutionInput } from '../types';
import { describeDilutionInput, formatRoundedVolume, getCalculationSteps } from './dilutionText';

const INPUT: DilutionInput = { volume: 4, volumeUnit: 'L', concentrateParts: 1, waterParts: 127 };

function getEquations(changes: Partial<DilutionInput>): string[] {
  return getCalculationSteps({ ...INPUT, ...changes }).map(({ equation }) => equation);
}

it.each([
  [0, '<0.1 mL'],
  [0.1, '0.1 mL'],
  [31, '31.0 mL'],
  [3968.8, '3,968.8 mL'],
])('formats a rounded volume of %d as "%s"', (volume, expectedText) => {
  expect(formatRoundedVolume(volume, 'mL')).toBe(expectedText);
});

it('repeats every digit of the input, without an exponent', () => {
  expect(describeDilutionInput({ ...INPUT, volume: 0.00000001, waterParts: 1000.5 })).toBe(
    '0.00000001 L at 1 part concentrate + 1,000.5 parts water',
  );
});

it('lists the arithmetic from unit conversion to rounding', () => {
  expect(getEquations({})).toEqual([
    '4 L × 1,000 = 4,000 mL',
    '1 + 127 = 128',
    '4,000 × 1 ÷ 128 = 31.25 mL',
    '4,000 − 31.25 = 3,968.75 mL',
    '31.3 mL and 3,968.8 mL',
  ]);
});

it('omits the conversion step for a volume in the result unit', () => {
  expect(getEquations({ volumeUnit: 'oz' })[0]).toBe('1 + 127 = 128');
});

it('marks a truncated quotient with an ellipsis', () => {
  expect(getEquations({ waterParts: 128 })).toContain('4,000 × 1 ÷ 129 = 31.007… mL');
});
