import { groupBy } from '@/shared/utils/groupBy';

import { createLookup } from './createLookup';
import { createInstrumentQuestion, findInstrument } from './instrumentQuestions';
import { QUESTIONS } from './questions';
import type { BankQuestion, Question } from './types';

const questionsBySubtopic = groupBy(QUESTIONS, ({ subtopic }) => subtopic);

export const findBankQuestion = createLookup(QUESTIONS);

/** Resolves the id of a bank question or of an instrument. */
export function findQuestion(id: string | undefined): Question | undefined {
  const instrument = findInstrument(id);
  return instrument ? createInstrumentQuestion(instrument) : findBankQuestion(id);
}

export function getSubtopicQuestions(subtopicIds: readonly string[]): BankQuestion[] {
  return subtopicIds.flatMap((subtopicId) => questionsBySubtopic.get(subtopicId) ?? []);
}
