import {
  findBankQuestion,
  getOutline,
  getSubtopicQuestions,
  QUESTIONS,
  type Domain,
  type OutlineId,
  type Question,
} from '@/content';
import type { SessionMode } from '@/features/history/types';
import { canOpenItem, canReviewQuestion, type Access } from '@/features/subscription/utils/access';
import { createSeededRandom, shuffle } from '@/shared/utils/random';

import type { SessionRequest } from '../types';
import {
  selectByOutline,
  selectMissedFirst,
  selectUnseenFirst,
  type SelectionContext,
} from './selectQuestions';

export const QUICK_QUIZ_QUESTION_COUNT = 10;
export const REVIEW_QUESTION_COUNT = 20;
export const SECONDS_PER_MOCK_QUESTION = 72;
export const MOCK_QUESTION_COUNTS = { full: 150, short: 50 };

export interface RequestContext extends SelectionContext {
  access: Access;
}

export function createQuickQuizRequest(context: RequestContext): SessionRequest {
  const pool = QUESTIONS.filter((question) => canOpenItem(context.access, question));
  const questionIds = selectUnseenFirst(pool, QUICK_QUIZ_QUESTION_COUNT, context);
  return { kind: 'quick', mode: 'study', title: 'Quick Quiz', questionIds };
}

interface PracticeOptions {
  title: string;
  pool: readonly Question[];
  questionCount: number;
  mode: SessionMode;
}

/** The questions that the learner can open come first; locked ones fill the remaining count. */
export function createPracticeRequest(
  { title, pool, questionCount, mode }: PracticeOptions,
  context: RequestContext,
): SessionRequest {
  const isOpen = (question: Question) => canOpenItem(context.access, question);
  const openIds = selectUnseenFirst(pool.filter(isOpen), questionCount, context);
  const lockedPool = pool.filter((question) => !isOpen(question));
  const lockedIds = selectUnseenFirst(lockedPool, questionCount - openIds.length, context);
  return {
    kind: 'domain',
    mode,
    title,
    questionIds: [...openIds, ...lockedIds],
    lockedCount: lockedIds.length,
  };
}

/** Draws from the questions of `pool` that the learner may review, missed ones first. */
export function createReviewRequest(
  title: string,
  pool: readonly Question[],
  context: RequestContext,
): SessionRequest {
  const openPool = pool.filter((question) =>
    canReviewQuestion(context.access, question, context.seenQuestionIds),
  );
  const questionIds = selectMissedFirst(openPool, REVIEW_QUESTION_COUNT, context);
  return { kind: 'review', mode: 'study', title, questionIds };
}

export function createWeakAreaRequest(domain: Domain, context: RequestContext): SessionRequest {
  return createReviewRequest('Weak-Area Review', getSubtopicQuestions(domain.subtopics), context);
}

export interface MockExamForm {
  outlineId: OutlineId;
  questionCount: number;
}

/**
 * A blank free exam is not used up, yet its Results reveal every answer. Drawing the same paid
 * questions each time keeps repeated blank exams from opening the whole bank.
 */
function getFreeMockExamContext(context: SelectionContext): SelectionContext {
  const seenFreeIds = [...context.seenQuestionIds].filter((id) => findBankQuestion(id)?.free);
  return { ...context, seenQuestionIds: new Set(seenFreeIds), random: createSeededRandom('free') };
}

export function createMockExamRequest(
  { outlineId, questionCount }: MockExamForm,
  context: RequestContext,
): SessionRequest {
  const formName = questionCount === MOCK_QUESTION_COUNTS.full ? 'Mock Exam' : 'Short Mock Exam';
  const isFreeMockExam = !context.access.hasFullAccess;
  const selectionContext = isFreeMockExam ? getFreeMockExamContext(context) : context;
  const questionIds = selectByOutline(getOutline(outlineId), questionCount, selectionContext);
  return {
    kind: 'mock',
    mode: 'test',
    title: outlineId === 'domains' ? formName : `${outlineId.toUpperCase()} ${formName}`,
    questionIds: shuffle(questionIds, context.random),
    timeLimitSec: questionCount * SECONDS_PER_MOCK_QUESTION,
    outlineId,
    isFreeMockExam,
  };
}
