import { createSeededRandom, shuffle } from '@/shared/utils/random';

export const OPTION_LETTERS = ['A', 'B', 'C', 'D'];

/** Content indexes in display order. Derived from the ids, so it survives a restart unstored. */
export function getOptionOrder(sessionId: string, questionId: string): number[] {
  return shuffle([0, 1, 2, 3], createSeededRandom(`${sessionId}:${questionId}`));
}
