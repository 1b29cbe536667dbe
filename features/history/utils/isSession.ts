import { sessionSchema, type Session } from '../types';

const { kind, mode, state, outlineId } = sessionSchema.shape;
const KINDS = new Set<unknown>(kind.options);
const MODES = new Set<unknown>(mode.options);
const STATES = new Set<unknown>(state.options);
const OUTLINE_IDS = new Set<unknown>([undefined, ...outlineId.unwrap().options]);

function isArrayOf(value: unknown, itemType: 'string' | 'number'): boolean {
  return Array.isArray(value) && value.every((item) => typeof item === itemType);
}

/** Checks what `sessionSchema` does, many times faster, for the whole history at launch. */
export function isSession(value: unknown): value is Session {
  if (typeof value !== 'object' || value === null) return false;
  const session: Partial<Record<keyof Session, unknown>> = value;
  return (
    typeof session.id === 'string' &&
    KINDS.has(session.kind) &&
    MODES.has(session.mode) &&
    typeof session.title === 'string' &&
    isArrayOf(session.questionIds, 'string') &&
    typeof session.startedAt === 'number' &&
    (session.timeLimitSec === undefined || typeof session.timeLimitSec === 'number') &&
    OUTLINE_IDS.has(session.outlineId) &&
    STATES.has(session.state) &&
    typeof session.endedAt === 'number' &&
    typeof session.correctCount === 'number' &&
    isArrayOf(session.studyDays, 'number')
  );
}
