import type { DilutionProduct } from '@/content/dilution';
import type { Units } from '@/features/preferences/types';
import type { Fact } from '@/shared/components/ui';

import type { Ratio } from '../types';
import { describeRatio } from './dilutionText';
import { convertFromCelsius, TEMPERATURE_SYMBOLS } from './temperature';

const UNKNOWN_VALUE_TEXT = 'See the label';

function formatRange(min: number | null, max: number | undefined, unit: string): string {
  if (min === null) return UNKNOWN_VALUE_TEXT;
  return max === undefined ? `${min} ${unit}` : `${min}–${max} ${unit}`;
}

/** Returns null for a ready-to-use product. */
export function getProductRatio({ concentrateParts, waterParts }: DilutionProduct): Ratio | null {
  return concentrateParts === null || waterParts === null ? null : { concentrateParts, waterParts };
}

export function describeProductRatio(product: DilutionProduct): string {
  const ratio = getProductRatio(product);
  return ratio ? describeRatio(ratio) : 'Ready to use';
}

export function formatContactTime(product: DilutionProduct | undefined): string {
  return formatRange(product?.contactMin ?? null, product?.contactMaxMin, 'min');
}

function formatTemperature({ temperatureC, temperatureMaxC }: DilutionProduct, units: Units) {
  return formatRange(
    temperatureC === null ? null : convertFromCelsius(temperatureC, units),
    temperatureMaxC === undefined ? undefined : convertFromCelsius(temperatureMaxC, units),
    TEMPERATURE_SYMBOLS[units],
  );
}

export function getUseConditions(product: DilutionProduct, units: Units): Fact[] {
  const { minimumConcentration, reuseDays, reuseMaxDays } = product;
  const reuseUnit = (reuseMaxDays ?? reuseDays) === 1 ? 'day' : 'days';
  return [
    { label: 'Contact time', value: formatContactTime(product) },
    { label: 'Temperature', value: formatTemperature(product, units) },
    { label: 'Minimum effective concentration', value: minimumConcentration || UNKNOWN_VALUE_TEXT },
    { label: 'Reuse life', value: formatRange(reuseDays, reuseMaxDays, reuseUnit) },
  ];
}
