import { z } from 'zod/v3';

import { sessionBaseSchema } from '@/features/history/types';

const responseSchema = z.object({
  flagged: z.boolean(),
  /** Null until an option is chosen. `chosenIndex` is the index in the content file. */
  choice: z
    .object({
      chosenIndex: z.number().int(),
      correct: z.boolean(),
      answeredAt: z.number(),
      studyDay: z.number(),
    })
    .nullable(),
});

export const activeSessionSchema = sessionBaseSchema
  .extend({
    /** A session that has ended stays here until the history holds it. */
    state: z.enum(['inProgress', 'submitted', 'expired']),
    endedAt: z.number().nullable(),
    /** Aligned with `questionIds`. */
    responses: z.array(responseSchema),
    currentIndex: z.number().int().min(0),
    /** Questions at the end of `questionIds` that need full access. */
    lockedCount: z.number().int().min(0),
    isFreeMockExam: z.boolean(),
  })
  .refine(
    ({ questionIds, responses, currentIndex }) =>
      responses.length === questionIds.length && currentIndex < questionIds.length,
    'responses and currentIndex must fit questionIds',
  );

export type QuestionResponse = z.infer<typeof responseSchema>;
export type ActiveSession = z.infer<typeof activeSessionSchema>;

export type SessionRequest = Pick<
  ActiveSession,
  'kind' | 'mode' | 'title' | 'questionIds' | 'timeLimitSec' | 'outlineId'
> &
  Partial<Pick<ActiveSession, 'lockedCount' | 'isFreeMockExam'>>;
