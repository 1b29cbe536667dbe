import { z } from 'zod/v3';

import { OUTLINE_IDS } from '@/content/types';

/** The fields that a session has from its start. Times are epoch milliseconds. */
export const sessionBaseSchema = z.object({
  id: z.string(),
  kind: z.enum(['quick', 'domain', 'mock', 'review', 'visual', 'plan']),
  mode: z.enum(['study', 'test']),
  title: z.string(),
  questionIds: z.array(z.string()),
  startedAt: z.number(),
  timeLimitSec: z.number().optional(),
  outlineId: z.enum(OUTLINE_IDS).optional(),
});

export const sessionSchema = sessionBaseSchema.extend({
  state: z.enum(['submitted', 'expired']),
  endedAt: z.number(),
  correctCount: z.number(),
  /** The study days on which an answer was given, fixed when it was given. */
  studyDays: z.array(z.number()),
});

/** A finished session. */
export type Session = z.infer<typeof sessionSchema>;
export type SessionKind = Session['kind'];
export type SessionMode = Session['mode'];

export interface Answer {
  questionId: string;
  /** The index in the content file, or null for an unanswered question. */
  chosenIndex: number | null;
  correct: boolean;
  flagged: boolean;
  answeredAt: number;
}

export type AnswerTuple = [
  questionId: string,
  chosenIndex: number | null,
  correct: 0 | 1,
  flagged: 0 | 1,
  secondsFromStart: number,
];

/** The stored answers of one session, in question order. */
export type AnswerGroup = [sessionId: string, startedAt: number, answers: AnswerTuple[]];

export interface History {
  sessions: readonly Session[];
  answerGroups: readonly AnswerGroup[];
}

export const bookmarkSchema = z.object({ questionId: z.string(), createdAt: z.number() });
export type Bookmark = z.infer<typeof bookmarkSchema>;
