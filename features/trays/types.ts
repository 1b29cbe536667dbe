import { z } from 'zod/v3';

import { FOLD_SIDES, WRAP_METHODS } from '@/content/trays';
import { nameSchema } from '@/shared/utils/savedItems';

export const QUANTITY_RANGE = { min: 1, max: 99 };

export const CONTAINER_IDS = ['none', 'basket', 'perforated', 'case'] as const;
export const INTERNAL_POSITIONS = ['corner', 'center', 'handle'] as const;
export const EXTERNAL_POSITIONS = ['edge', 'closure', 'corner'] as const;

const trayDraftSchema = z.object({
  templateId: z.string().optional(),
  items: z.array(
    z.object({
      instrumentId: z.string(),
      qty: z.number().int().min(QUANTITY_RANGE.min).max(QUANTITY_RANGE.max),
    }),
  ),
  containerId: z.enum(CONTAINER_IDS),
  wrapMethod: z.enum(WRAP_METHODS),
  foldOrder: z
    .array(z.enum(FOLD_SIDES))
    .length(FOLD_SIDES.length)
    .refine((sides) => new Set(sides).size === sides.length, 'foldOrder repeats a side'),
  internalPosition: z.enum(INTERNAL_POSITIONS).nullable(),
  externalPosition: z.enum(EXTERNAL_POSITIONS).nullable(),
});

export const myTraySchema = trayDraftSchema.extend({
  id: z.string(),
  name: nameSchema,
  indicatorsPlaced: z.object({ internal: z.boolean(), external: z.boolean() }),
  /** The instruments alone, without `containerGrams`. */
  totalGrams: z.number().int().nonnegative(),
  containerGrams: z.number().int().nonnegative(),
  /** Epoch milliseconds. */
  updatedAt: z.number(),
});

/** The editable part of a tray. */
export type TrayDraft = z.infer<typeof trayDraftSchema>;
export type MyTray = z.infer<typeof myTraySchema>;
export type ContainerId = (typeof CONTAINER_IDS)[number];
export type InternalPosition = (typeof INTERNAL_POSITIONS)[number];
export type ExternalPosition = (typeof EXTERNAL_POSITIONS)[number];

export type BuilderStep = 'assemble' | 'wrap' | 'indicators';
