import { z } from 'zod/v3';

export const DAILY_LIMIT_RANGE = { min: 10, max: 150, step: 10 };

export const settingsSchema = z.object({
  targetExam: z.enum(['association', 'board', 'undecided']),
  examDate: z.string().date().nullable(),
  units: z.enum(['metric', 'us']),
  onboarded: z.boolean(),
  themeMode: z.enum(['system', 'light', 'dark']),
  /** Multiplies the system text size. */
  textScale: z.number().min(1).max(2),
  dayStartHour: z.number().int().min(0).max(23),
  dailyQuestionLimit: z.number().int().min(DAILY_LIMIT_RANGE.min).max(DAILY_LIMIT_RANGE.max),
});

export type Settings = z.infer<typeof settingsSchema>;
export type TargetExam = Settings['targetExam'];
export type Units = Settings['units'];

export const DEFAULT_SETTINGS: Settings = {
  targetExam: 'undecided',
  examDate: null,
  units: 'metric',
  onboarded: false,
  themeMode: 'system',
  textScale: 1,
  dayStartHour: 0,
  dailyQuestionLimit: 40,
};
