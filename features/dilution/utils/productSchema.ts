import { z } from 'zod/v3';

import { countCharacters, MAX_NAME_LENGTH, nameSchema } from '@/shared/utils/savedItems';

const MAX_SAFETY_NOTES_LENGTH = 1000;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

function createCountSchema(unit: string, max: number) {
  const message = `Enter whole ${unit} from 1 to ${max}.`;
  return z.number().int(message).min(1, message).max(max, message);
}

export const amountSchema = z.number().positive('Enter a number greater than 0.');
export const contactMinSchema = createCountSchema('minutes', 1440);
export const reuseDaysSchema = createCountSchema('days', 365);

const TEMPERATURE_MESSAGE = 'Enter 0 to 100 °C (32 to 212 °F).';
export const temperatureCSchema = z
  .number()
  .min(0, TEMPERATURE_MESSAGE)
  .max(100, TEMPERATURE_MESSAGE);

export const minimumConcentrationSchema = createTextSchema(MAX_NAME_LENGTH);
export const safetyNotesSchema = createTextSchema(MAX_SAFETY_NOTES_LENGTH);

export const productSchema = z
  .object({
    id: z.string(),
    name: nameSchema,
    concentrateParts: amountSchema.nullable(),
    waterParts: amountSchema.nullable(),
    contactMin: contactMinSchema.nullable(),
    isHLD: z.boolean(),
    temperatureC: temperatureCSchema.nullable().default(null),
    minimumConcentration: minimumConcentrationSchema.default(''),
    reuseDays: reuseDaysSchema.nullable().default(null),
    safetyNotes: safetyNotesSchema,
  })
  .refine(
    ({ concentrateParts, waterParts }) => (concentrateParts === null) === (waterParts === null),
    'concentrateParts and waterParts must both be null or both be numbers',
  );
