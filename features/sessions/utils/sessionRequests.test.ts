import { DOMAINS, findQuestion, getSubtopicQuestions, type Question } from '@/content';
import type { Answer } from '@/features/history/types';
import {
  createAnswers,
  createContext,
  FREE_ACCESS,
  FULL_ACCESS,
  getItemAt,
  listIds,
} from '@/tests/support/studyFixtures';

import {
  createMockExamRequest,
  createPracticeRequest,
  createQuickQuizRequest,
  createWeakAreaRequest,
} from './sessionRequests';

const domain = getItemAt(DOMAINS, 0);
const domainPool = getSubtopicQuestions(domain.subtopics);
const freePool = domainPool.filter(({ free }) => free);
const paidPool = domainPool.filter(({ free }) => !free);
const isFree = (id: string) => findQuestion(id)?.free;

function drawQuickQuizzes(quizCount: number, access = FULL_ACCESS): string[] {
  const answers: Answer[] = [];
  for (let index = 0; index < quizCount; index += 1) {
    const { questionIds } = createQuickQuizRequest(createContext(answers, access));
    answers.push(...createAnswers(questionIds, false));
  }
  return [...new Set(answers.map(({ questionId }) => questionId))];
}

function requestPractice(pool: Question[], questionCount: number, context = createContext()) {
  return createPracticeRequest({ title: 'Practice', pool, questionCount, mode: 'study' }, context);
}

it('repeats nothing in ten Quick Quizzes', () => {
  expect(drawQuickQuizzes(10)).toHaveLength(100);
});

it("draws a free learner's Quick Quizzes from the 70 free questions", () => {
  expect(drawQuickQuizzes(10, FREE_ACCESS).map(isFree)).toEqual(Array(70).fill(true));
});

it('lowers the count to the size of the pool', () => {
  const { questionIds, lockedCount } = requestPractice(paidPool.slice(0, 7), 50);
  expect([questionIds.length, lockedCount]).toEqual([7, 0]);
});

it("puts a free learner's 10 free questions first, even when seen, and locks the rest", () => {
  const context = createContext(createAnswers(listIds(freePool), true), FREE_ACCESS);
  const { questionIds, lockedCount } = requestPractice(domainPool, 15, context);
  expect(questionIds.map(isFree)).toEqual([...Array(10).fill(true), ...Array(5).fill(false)]);
  expect(lockedCount).toBe(5);
});

it.each([
  [0, 5],
  [2, 3],
  [8, 0],
])('of 5 questions from a filter with %i free ones, locks %i', (freeCount, lockedCount) => {
  const pool = [...paidPool, ...freePool.slice(0, freeCount)];
  const request = requestPractice(pool, 5, createContext([], FREE_ACCESS));
  expect([request.questionIds.length, request.lockedCount]).toEqual([5, lockedCount]);
});

it("draws a free learner's Weak-Area Review from free and seen questions, missed first", () => {
  const missedIds = listIds(paidPool.slice(0, 3));
  const context = createContext(createAnswers(missedIds, false), FREE_ACCESS);
  const { questionIds } = createWeakAreaRequest(domain, context);
  expect(new Set(questionIds.slice(0, 3))).toEqual(new Set(missedIds));
  expect(new Set(questionIds.slice(3))).toEqual(new Set(listIds(freePool)));
});

it('gives a free learner a full mock exam of 3 hours', () => {
  const form = { outlineId: 'domains', questionCount: 150 } as const;
  const request = createMockExamRequest(form, createContext([], FREE_ACCESS));
  expect(new Set(request.questionIds).size).toBe(150);
  expect(request).toMatchObject({ mode: 'test', timeLimitSec: 10_800, isFreeMockExam: true });
});

it('reveals few new questions to a free learner who repeats blank mock exams', () => {
  const form = { outlineId: 'domains', questionCount: 150 } as const;
  const seenIds = new Set<string>();
  for (let examCount = 0; examCount < 10; examCount += 1) {
    const context = createContext(createAnswers([...seenIds], false), FREE_ACCESS);
    createMockExamRequest(form, context).questionIds.forEach((id) => seenIds.add(id));
  }
  expect(seenIds.size).toBeLessThan(175);
});

it('gives the short form 50 questions and 60 minutes', () => {
  const request = createMockExamRequest({ outlineId: 'cspdt', questionCount: 50 }, createContext());
  expect(request.questionIds).toHaveLength(50);
  expect(request).toMatchObject({ outlineId: 'cspdt', timeLimitSec: 3600, isFreeMockExam: false });
});
