import type { DilutionProduct } from '@/content/dilution';
import type { Units } from '@/features/preferences/types';
import { MAX_DECIMAL_LENGTH } from '@/shared/utils/parseDecimal';

import type { Ratio } from '../types';
import { OUNCES_PER_GALLON } from './calculateDilution';
import type { CalculatorValues, ProductValues, RatioValues } from './formSchemas';
import { formatDecimal } from './fraction';
import { getProductRatio } from './productFacts';
import { convertFromCelsius } from './temperature';

/** Returns text that `parseDecimal` parses back to `value`, or empty text for no value. */
export function formatFieldValue(value: number | null | undefined): string {
  if (value === null || value === undefined) return '';
  const text = formatDecimal(value).replace(/,/g, '');
  return text.length > MAX_DECIMAL_LENGTH ? text.replace(/^0/, '') : text;
}

export function createRatioValues(ratio: Ratio | null): RatioValues {
  return {
    mode: 'parts',
    concentrateParts: formatFieldValue(ratio?.concentrateParts ?? 1),
    waterParts: formatFieldValue(ratio?.waterParts),
    ouncesPerGallon: ratio ? formatOuncesPerGallon(ratio) : '',
  };
}

/** Returns '' for a ratio that has no short exact form, such as 1 + 127, rather than rounding it. */
function formatOuncesPerGallon({ concentrateParts, waterParts }: Ratio): string {
  const ounces = (concentrateParts * OUNCES_PER_GALLON) / waterParts;
  return Number(ounces.toFixed(4)) === ounces ? formatFieldValue(ounces) : '';
}

export function createCalculatorValues(units: Units): CalculatorValues {
  return {
    ratio: createRatioValues({ concentrateParts: 1, waterParts: OUNCES_PER_GALLON }),
    target: { volume: '1', volumeUnit: units === 'us' ? 'gal' : 'L' },
  };
}

export function createProductValues(
  product: DilutionProduct | undefined,
  units: Units,
): ProductValues {
  const temperatureC = product?.temperatureC ?? null;
  return {
    name: product?.name ?? '',
    isReadyToUse: product?.concentrateParts === null,
    ratio: createRatioValues(product ? getProductRatio(product) : null),
    contactMin: formatFieldValue(product?.contactMin),
    isHLD: product?.isHLD ?? false,
    temperature: temperatureC === null ? '' : String(convertFromCelsius(temperatureC, units)),
    minimumConcentration: product?.minimumConcentration ?? '',
    reuseDays: formatFieldValue(product?.reuseDays),
    safetyNotes: product?.safetyNotes ?? '',
  };
}
