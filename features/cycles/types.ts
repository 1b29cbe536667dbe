import { z } from 'zod/v3';

import { CYCLE_TYPES, LOAD_TYPES } from '@/content/cycles';
import { nameSchema } from '@/shared/utils/savedItems';

export const cycleInputSchema = z.object({
  cycleType: z.enum(CYCLE_TYPES),
  loadType: z.enum(LOAD_TYPES),
  tempC: z.union([z.literal(121), z.literal(132), z.literal(135)]),
  /** Affects only unwrapped loads. */
  isPorous: z.boolean().default(false),
  hasImplant: z.boolean().default(false),
});

export const presetSchema = cycleInputSchema.extend({ id: z.string(), name: nameSchema });

export type CycleInput = z.infer<typeof cycleInputSchema>;
export type Preset = z.infer<typeof presetSchema>;
