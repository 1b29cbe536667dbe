import type { DilutionInput, Ratio, ResultUnit } from '../types';
import { calculateDilution, calculateExactDilution, UNIT_CONVERSIONS } from './calculateDilution';
import { formatDecimal, formatFraction, type Fraction } from './fraction';

const STEP_DECIMAL_COUNT = 3;

interface CalculationStep {
  title: string;
  equation: string;
}

/** Formats a volume that is already rounded to one decimal. */
export function formatRoundedVolume(volume: number, unit: ResultUnit): string {
  if (volume === 0) return `<0.1 ${unit}`;
  return `${formatDecimal(volume)}${Number.isInteger(volume) ? '.0' : ''} ${unit}`;
}

function formatParts(partCount: number): string {
  return `${formatDecimal(partCount)} ${partCount === 1 ? 'part' : 'parts'}`;
}

export function describeRatio({ concentrateParts, waterParts }: Ratio): string {
  return `${formatParts(concentrateParts)} concentrate + ${formatParts(waterParts)} water`;
}

export function describeDilutionInput(input: DilutionInput): string {
  return `${formatDecimal(input.volume)} ${input.volumeUnit} at ${describeRatio(input)}`;
}

export function getCalculationSteps(input: DilutionInput): CalculationStep[] {
  const { resultUnit, factor } = UNIT_CONVERSIONS[input.volumeUnit];
  const exactResult = calculateExactDilution(input);
  const roundedResult = calculateDilution(input);
  const formatStepValue = (value: Fraction) => formatFraction(value, STEP_DECIMAL_COUNT);
  const totalVolume = formatFraction(exactResult.totalVolume);
  const totalParts = formatFraction(exactResult.totalParts);
  const concentrateParts = formatDecimal(input.concentrateParts);
  const concentrateVolume = formatStepValue(exactResult.concentrateVolume);

  const conversionStep = {
    title: `Convert to ${resultUnit === 'oz' ? 'fluid ounces' : 'milliliters'}`,
    equation: `${formatDecimal(input.volume)} ${input.volumeUnit} × ${formatDecimal(factor)} = ${totalVolume} ${resultUnit}`,
  };
  return [
    ...(factor === 1 ? [] : [conversionStep]),
    {
      title: 'Add the parts',
      equation: `${concentrateParts} + ${formatDecimal(input.waterParts)} = ${totalParts}`,
    },
    {
      title: 'Find the concentrate’s share',
      equation: `${totalVolume} × ${concentrateParts} ÷ ${totalParts} = ${concentrateVolume} ${resultUnit}`,
    },
    {
      title: 'The rest is water',
      equation: `${totalVolume} − ${concentrateVolume} = ${formatStepValue(exactResult.waterVolume)} ${resultUnit}`,
    },
    {
      title: 'Round each to one decimal',
      equation: [roundedResult.concentrateVolume, roundedResult.waterVolume]
        .map((volume) => formatRoundedVolume(volume, resultUnit))
        .join(' and '),
    },
  ];
}
