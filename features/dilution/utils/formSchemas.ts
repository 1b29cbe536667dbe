import { z } from 'zod/v3';

import type { DilutionProduct } from '@/content/dilution';
import type { Units } from '@/features/preferences/types';
import { DECIMAL_ERROR_MESSAGES, parseDecimal } from '@/shared/utils/parseDecimal';
import { nameSchema } from '@/shared/utils/savedItems';

import {
  VOLUME_UNITS,
  type DilutionInput,
  type Ratio,
  type Volume,
  type VolumeUnit,
} from '../types';
import { isWithinVolumeLimit, OUNCES_PER_GALLON } from './calculateDilution';
import {
  amountSchema,
  contactMinSchema,
  minimumConcentrationSchema,
  reuseDaysSchema,
  safetyNotesSchema,
  temperatureCSchema,
} from './productSchema';
import { convertToCelsius } from './temperature';

/** Only the fields of the selected `mode` are validated. */
export type RatioValues = {
  mode: 'parts' | 'ouncesPerGallon';
  concentrateParts: string;
  waterParts: string;
  ouncesPerGallon: string;
};

export type CalculatorValues = {
  ratio: RatioValues;
  target: { volume: string; volumeUnit: VolumeUnit };
};

export type ProductValues = {
  name: string;
  isReadyToUse: boolean;
  ratio: RatioValues;
  contactMin: string;
  isHLD: boolean;
  temperature: string;
  minimumConcentration: string;
  reuseDays: string;
  safetyNotes: string;
};

export type ProductFields = Omit<DilutionProduct, 'id'>;

function parseDecimalField(text: string, context: z.RefinementCtx): number {
  const result = parseDecimal(text);
  if ('value' in result) return result.value;
  context.addIssue({ code: 'custom', message: DECIMAL_ERROR_MESSAGES[result.error], fatal: true });
  return z.NEVER;
}

const amountFieldSchema = z.string().transform(parseDecimalField).pipe(amountSchema);

/** Blank text becomes null. */
function createOptionalFieldSchema(valueSchema: z.ZodType<number>) {
  return z
    .string()
    .transform((text, context) => (text.trim() === '' ? null : parseDecimalField(text, context)))
    .pipe(valueSchema.nullable());
}

export const ratioFieldsSchema = z
  .discriminatedUnion('mode', [
    z.object({
      mode: z.literal('parts'),
      concentrateParts: amountFieldSchema,
      waterParts: amountFieldSchema,
    }),
    z.object({ mode: z.literal('ouncesPerGallon'), ouncesPerGallon: amountFieldSchema }),
  ])
  .transform((fields): Ratio =>
    fields.mode === 'parts'
      ? { concentrateParts: fields.concentrateParts, waterParts: fields.waterParts }
      : { concentrateParts: fields.ouncesPerGallon, waterParts: OUNCES_PER_GALLON },
  );

const targetFieldsSchema = z
  .object({ volume: amountFieldSchema, volumeUnit: z.enum(VOLUME_UNITS) })
  .pipe(
    z.custom<Volume>().refine(isWithinVolumeLimit, {
      path: ['volume'],
      message: 'Enter 100 L (26.41 gal) or less.',
    }),
  );

/** A `productRatio` replaces the ratio fields, which are then hidden and not validated. */
export function createCalculatorSchema(productRatio: Ratio | null) {
  return z
    .object({
      ratio: productRatio ? z.unknown().transform(() => productRatio) : ratioFieldsSchema,
      target: targetFieldsSchema,
    })
    .transform(({ ratio, target }): DilutionInput => ({ ...ratio, ...target }));
}

type ProductKind = Pick<ProductValues, 'isReadyToUse' | 'isHLD'>;

/** Whether temperature, minimum effective concentration and reuse life apply. */
export function hasUseConditions({ isReadyToUse, isHLD }: ProductKind): boolean {
  return isReadyToUse || isHLD;
}

/** A field that `kind` hides is not validated and is saved as empty. */
export function createProductFormSchema(kind: ProductKind, units: Units) {
  const hiddenFieldSchema = z.unknown().transform(() => null);
  const applyIfVisible = <Schema>(schema: Schema) =>
    hasUseConditions(kind) ? schema : hiddenFieldSchema;
  const temperatureSchema = z
    .number()
    .transform((temperature) => convertToCelsius(temperature, units))
    .pipe(temperatureCSchema);

  return z
    .object({
      name: nameSchema,
      ratio: kind.isReadyToUse ? hiddenFieldSchema : ratioFieldsSchema,
      contactMin: createOptionalFieldSchema(contactMinSchema),
      isHLD: z.boolean(),
      temperature: applyIfVisible(createOptionalFieldSchema(temperatureSchema)),
      minimumConcentration: applyIfVisible(minimumConcentrationSchema),
      reuseDays: applyIfVisible(createOptionalFieldSchema(reuseDaysSchema)),
      safetyNotes: safetyNotesSchema,
    })
    .transform(({ ratio, temperature, minimumConcentration, ...fields }): ProductFields => ({
      ...fields,
      concentrateParts: ratio?.concentrateParts ?? null,
      waterParts: ratio?.waterParts ?? null,
      temperatureC: temperature,
      minimumConcentration: minimumConcentration ?? '',
    }));
}
