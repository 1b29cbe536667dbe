import type { Answer, AnswerGroup, AnswerTuple } from '../types';

export function encodeAnswerGroup(
  sessionId: string,
  startedAt: number,
  answers: readonly Answer[],
): AnswerGroup {
  const tuples = answers.map((answer): AnswerTuple => [
    answer.questionId,
    answer.chosenIndex,
    answer.correct ? 1 : 0,
    answer.flagged ? 1 : 0,
    Math.round((answer.answeredAt - startedAt) / 1000),
  ]);
  return [sessionId, startedAt, tuples];
}

export function decodeAnswerGroup([, startedAt, tuples]: AnswerGroup): Answer[] {
  // Indexed access: destructuring runs the iterator protocol for each of up to 75,000 tuples.
  return tuples.map((tuple) => ({
    questionId: tuple[0],
    chosenIndex: tuple[1],
    correct: tuple[2] === 1,
    flagged: tuple[3] === 1,
    answeredAt: startedAt + tuple[4] * 1000,
  }));
}

function isAnswerTuple(value: unknown): value is AnswerTuple {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'string' &&
    (value[1] === null || typeof value[1] === 'number') &&
    (value[2] === 0 || value[2] === 1) &&
    (value[3] === 0 || value[3] === 1) &&
    typeof value[4] === 'number'
  );
}

/** A plain type guard, because a zod tuple schema is many times slower on a long history. */
export function isAnswerGroup(value: unknown): value is AnswerGroup {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'string' &&
    typeof value[1] === 'number' &&
    Array.isArray(value[2]) &&
    value[2].every(isAnswerTuple)
  );
}
