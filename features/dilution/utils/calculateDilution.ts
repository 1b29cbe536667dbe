import type { DilutionInput, DilutionResult, ResultUnit, Volume, VolumeUnit } from '../types';
import {
  addFractions,
  createFraction,
  divideFractions,
  multiplyFractions,
  roundToTenth,
  type Fraction,
} from './fraction';

export const OUNCES_PER_GALLON = 128;

export const UNIT_CONVERSIONS: Record<VolumeUnit, { resultUnit: ResultUnit; factor: number }> = {
  mL: { resultUnit: 'mL', factor: 1 },
  L: { resultUnit: 'mL', factor: 1000 },
  oz: { resultUnit: 'oz', factor: 1 },
  gal: { resultUnit: 'oz', factor: OUNCES_PER_GALLON },
};

/** The US fluid ounce is exactly 29.5735295625 mL. */
const MILLILITERS_PER_UNIT: Record<ResultUnit, number> = { mL: 1, oz: 29.5735295625 };
const MAX_MILLILITERS = 100_000n;

/** Volumes are in the result unit. */
interface ExactDilution {
  totalVolume: Fraction;
  totalParts: Fraction;
  concentrateVolume: Fraction;
  waterVolume: Fraction;
}

function convertToResultUnit({ volume, volumeUnit }: Volume): Fraction {
  const { factor } = UNIT_CONVERSIONS[volumeUnit];
  return multiplyFractions(createFraction(volume), createFraction(factor));
}

/** Applies the 100 L limit after exact conversion. */
export function isWithinVolumeLimit(volume: Volume): boolean {
  const { resultUnit } = UNIT_CONVERSIONS[volume.volumeUnit];
  const { numerator, denominator } = multiplyFractions(
    convertToResultUnit(volume),
    createFraction(MILLILITERS_PER_UNIT[resultUnit]),
  );
  return numerator <= MAX_MILLILITERS * denominator;
}

/** @throws RangeError if the volume or a part count is not a finite number greater than 0. */
export function calculateExactDilution(input: DilutionInput): ExactDilution {
  for (const key of ['volume', 'concentrateParts', 'waterParts'] as const) {
    if (!Number.isFinite(input[key]) || input[key] <= 0) {
      throw new RangeError(`${key} must be a finite number greater than 0, received ${input[key]}`);
    }
  }
  const concentrateParts = createFraction(input.concentrateParts);
  const waterParts = createFraction(input.waterParts);
  const totalParts = addFractions(concentrateParts, waterParts);
  const totalVolume = convertToResultUnit(input);
  const partVolume = divideFractions(totalVolume, totalParts);
  return {
    totalVolume,
    totalParts,
    concentrateVolume: multiplyFractions(partVolume, concentrateParts),
    waterVolume: multiplyFractions(partVolume, waterParts),
  };
}

/** Rounds each volume half up to one decimal, independently, so their sum can be 0.1 too high. */
export function calculateDilution(input: DilutionInput): DilutionResult {
  const { concentrateVolume, waterVolume } = calculateExactDilution(input);
  return {
    concentrateVolume: roundToTenth(concentrateVolume),
    waterVolume: roundToTenth(waterVolume),
    resultUnit: UNIT_CONVERSIONS[input.volumeUnit].resultUnit,
  };
}
