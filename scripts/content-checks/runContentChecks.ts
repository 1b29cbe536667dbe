import { checkAnswerBias } from './checkAnswerBias';
import { checkCards } from './checkCards';
import { checkCounts } from './checkCounts';
import { checkDuplicateStems } from './checkDuplicateStems';
import { checkImages } from './checkImages';
import { checkInstruments } from './checkInstruments';
import { checkMockExamCapacity } from './checkMockExamCapacity';
import { checkOutlines } from './checkOutlines';
import { checkQuestions } from './checkQuestions';
import { checkTerms } from './checkTerms';
import { checkUniqueIds } from './checkUniqueIds';
import type { Content } from './loadContent';

/** A pure function that returns one message per failure. */
type ContentCheck = (content: Content) => string[];

/**
 * To check another content file, add its schema to `schemas.ts`, read it in `loadContent.ts`,
 * give it a default in `testFixtures.ts` and list its check here.
 */
const CONTENT_CHECKS: ContentCheck[] = [
  checkUniqueIds,
  checkOutlines,
  checkQuestions,
  checkDuplicateStems,
  checkAnswerBias,
  checkCounts,
  checkMockExamCapacity,
  checkCards,
  checkTerms,
  checkInstruments,
  checkImages,
];

export function runContentChecks(content: Content): string[] {
  return CONTENT_CHECKS.flatMap((check) => check(content));
}
