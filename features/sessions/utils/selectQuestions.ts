import { getSubtopicQuestions, type Outline } from '@/content';
import { isInReviewBank, type QuestionRecords } from '@/features/history/utils/questionRecords';
import { allocateByLargestRemainder } from '@/shared/utils/allocateByLargestRemainder';
import { shuffle, type RandomSource } from '@/shared/utils/random';

export interface SelectionContext {
  records: QuestionRecords;
  seenQuestionIds: ReadonlySet<string>;
  random: RandomSource;
}

type Pool = readonly { id: string }[];

/** Returns up to `count` ids at random, unseen questions before seen ones. */
export function selectUnseenFirst(pool: Pool, count: number, context: SelectionContext): string[] {
  const ids = shuffle(pool, context.random).map(({ id }) => id);
  const isSeen = (id: string) => context.seenQuestionIds.has(id);
  return [...ids.filter((id) => !isSeen(id)), ...ids.filter(isSeen)].slice(0, count);
}

/** Returns up to `count` ids: those in the review bank, then unseen ones, then the rest. */
export function selectMissedFirst(pool: Pool, count: number, context: SelectionContext): string[] {
  const ids = selectUnseenFirst(pool, pool.length, context);
  const isMissed = (id: string) => isInReviewBank(context.records, id);
  return [...ids.filter(isMissed), ...ids.filter((id) => !isMissed(id))].slice(0, count);
}

/** Returns the number of questions for each section of `outline`. */
export function allocateQuestions({ sections }: Outline, questionCount: number): number[] {
  return allocateByLargestRemainder(
    sections.map(({ weightPct }) => weightPct),
    questionCount,
  );
}

export function selectByOutline(
  outline: Outline,
  questionCount: number,
  context: SelectionContext,
): string[] {
  const sectionCounts = allocateQuestions(outline, questionCount);
  const ids = outline.sections.flatMap(({ subtopics }, index) =>
    selectUnseenFirst(getSubtopicQuestions(subtopics), sectionCounts[index] ?? 0, context),
  );
  return shuffle(ids, context.random);
}
