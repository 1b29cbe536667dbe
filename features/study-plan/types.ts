import { z } from 'zod/v3';

import { OUTLINE_IDS } from '@/content/types';

/** The FSRS memory state of one question or flashcard. Days are study day numbers. */
const schedulerCardSchema = z.object({
  stability: z.number().min(0.001),
  difficulty: z.number().min(1).max(10),
  lastReviewDay: z.number(),
  dueDay: z.number(),
  /** `dueDay` at the start of `lastReviewDay`. Absent if the card was created on that day. */
  previousDueDay: z.number().optional(),
});

export const schedulerCardsSchema = z.record(schedulerCardSchema);

export const questionScheduleSchema = z.object({
  /** The latest session whose answers `cards` reflects. */
  lastSessionId: z.string().nullable(),
  cards: schedulerCardsSchema,
});

/** A section that a retaker's score report called weak. */
export const sectionMarkSchema = z.object({
  outlineId: z.enum(OUTLINE_IDS),
  sectionName: z.string(),
  markedAt: z.number(),
});

export type SchedulerCard = z.infer<typeof schedulerCardSchema>;
export type SchedulerCards = Readonly<Record<string, SchedulerCard>>;
export type QuestionSchedule = z.infer<typeof questionScheduleSchema>;
export type SectionMark = z.infer<typeof sectionMarkSchema>;
