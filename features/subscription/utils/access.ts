import type { Entitlement } from '../types';

/** Every decision on what a learner may open is made in this module. */
export interface Access {
  hasFullAccess: boolean;
  hasUsedFreeMockExam: boolean;
}

export function isEntitled(entitlement: Entitlement | null, nowMs: number): boolean {
  if (!entitlement?.active) return false;
  return entitlement.expiresAt === null || nowMs < entitlement.expiresAt;
}

/** Decides for a regulation card or a question. */
export function canOpenItem(access: Access, item: { free: boolean }): boolean {
  return access.hasFullAccess || item.free;
}

/** A question that the learner has already been given stays open. */
export function canReviewQuestion(
  access: Access,
  question: { id: string; free: boolean },
  seenQuestionIds: ReadonlySet<string>,
): boolean {
  return canOpenItem(access, question) || seenQuestionIds.has(question.id);
}

export function canStartMockExam(access: Access): boolean {
  return access.hasFullAccess || !access.hasUsedFreeMockExam;
}

/** Decides for the tools, the study plan, readiness and the additional mock exam forms. */
export function canUsePaidFeatures(access: Access): boolean {
  return access.hasFullAccess;
}
