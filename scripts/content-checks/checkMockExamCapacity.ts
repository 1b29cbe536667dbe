import { allocateByLargestRemainder } from '@/shared/utils/allocateByLargestRemainder';

import type { Content } from './loadContent';
import { countQuestions, listOutlines } from './outlines';
import { checkMinimumCount } from './validators';

const EXAM_COUNT = 6;
const QUESTIONS_PER_EXAM = 150;

/** Checks that every section can fill `EXAM_COUNT` mock exams without repeating a question. */
export function checkMockExamCapacity(content: Content): string[] {
  return listOutlines(content).flatMap(({ id, sections }) => {
    if (sections.length === 0) return [];
    const weights = sections.map((section) => section.weightPct);
    const countsPerExam = allocateByLargestRemainder(weights, QUESTIONS_PER_EXAM);
    return sections.flatMap((section, index) =>
      checkMinimumCount(
        `outline ${id} section "${section.name}" questions for ${EXAM_COUNT} mock exams`,
        countQuestions(content.questions, section.subtopics),
        EXAM_COUNT * (countsPerExam[index] ?? 0),
      ),
    );
  });
}
