import { z } from 'zod/v3';

export const OPTION_COUNT = 4;
export const CARD_BODIES = ['standards', 'safety', 'device', 'infection'] as const;

const INSTRUMENT_CATEGORIES = [
  'hemostats',
  'graspers',
  'thumbForceps',
  'scissors',
  'needleHolders',
  'scalpels',
  'handRetractors',
  'selfRetractors',
  'suction',
  'orthopedic',
  'spine',
  'gynecologic',
  'vascular',
  'ent',
  'laparoscopic',
  'general',
] as const;

const textSchema = z.string().regex(/\S/, 'Expected a non-blank string');
const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id');
const shortIdSchema = idSchema.max(8);
const weightedSubtopicFields = {
  name: textSchema,
  weightPct: z.number().int().positive(),
  subtopics: z.array(idSchema).min(1),
};

export const subtopicSchema = z.strictObject({ id: idSchema, name: textSchema });

export const domainSchema = z.strictObject({
  id: idSchema,
  shortName: textSchema,
  ...weightedSubtopicFields,
});

export const outlineSchema = z.strictObject({
  id: idSchema,
  name: textSchema,
  sections: z.array(z.strictObject(weightedSubtopicFields)).min(1),
});

export const sourceSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  publisher: textSchema,
});

export const questionSchema = z
  .strictObject({
    id: shortIdSchema,
    domainId: idSchema,
    subtopic: idSchema,
    stem: textSchema,
    options: z.array(textSchema).length(OPTION_COUNT),
    correctIndex: z.number().int().min(0).lt(OPTION_COUNT),
    explanation: textSchema,
    optionRationales: z.array(textSchema).length(OPTION_COUNT),
    isScenario: z.boolean(),
    free: z.boolean(),
    cardId: idSchema.optional(),
    termIds: z.array(idSchema).max(3),
    sourceId: idSchema,
    imageRef: textSchema.optional(),
    imageDescription: textSchema.optional(),
  })
  .refine(
    (question) => (question.imageRef === undefined) === (question.imageDescription === undefined),
    'imageRef and imageDescription must be set together',
  );

export const cardSchema = z.strictObject({
  id: idSchema,
  body: z.enum(CARD_BODIES),
  title: textSchema,
  points: z.array(textSchema).min(3).max(6),
  parameters: z.array(z.strictObject({ label: textSchema, value: textSchema })),
  examTip: textSchema,
  free: z.boolean(),
  sourceId: idSchema,
});

export const termSchema = z.strictObject({
  id: idSchema,
  term: textSchema,
  expansion: z.string(),
  definition: textSchema,
  examContext: textSchema,
  aliases: z.array(textSchema),
});

export const instrumentSchema = z.strictObject({
  id: shortIdSchema,
  name: textSchema,
  aliases: z.array(textSchema),
  category: z.enum(INSTRUMENT_CATEGORIES),
  use: textSchema,
  lengthMm: z.number().positive(),
  weightGrams: z.number().positive(),
  notes: z.string(),
  distinguishingFeatures: z.array(textSchema).min(1),
  inspectionPoints: z.array(textSchema).min(1),
  similarInstrumentIds: z.array(shortIdSchema).min(1),
  imageRef: textSchema,
});
