import { FREE_ACCESS, FULL_ACCESS, NOW_MS } from '@/tests/support/studyFixtures';

import {
  canOpenItem,
  canReviewQuestion,
  canStartMockExam,
  canUsePaidFeatures,
  isEntitled,
} from './access';

const paidQuestion = { id: 'paid', free: false };

it.each([
  [true, null, true],
  [true, NOW_MS + 1, true],
  [true, NOW_MS, false],
  [false, null, false],
  [false, NOW_MS + 1, false],
])('with active %s and expiresAt %s, is entitled: %s', (active, expiresAt, expected) => {
  const entitlement = { productId: 'plan', active, expiresAt, lastVerified: 0 };
  expect(isEntitled(entitlement, NOW_MS)).toBe(expected);
});

it('is not entitled with no purchase', () => {
  expect(isEntitled(null, NOW_MS)).toBe(false);
});

it('opens only free items without full access', () => {
  expect(canOpenItem(FREE_ACCESS, { free: true })).toBe(true);
  expect(canOpenItem(FREE_ACCESS, paidQuestion)).toBe(false);
  expect(canOpenItem(FULL_ACCESS, paidQuestion)).toBe(true);
});

it('keeps a paid question open for review once it was seen', () => {
  expect(canReviewQuestion(FREE_ACCESS, paidQuestion, new Set())).toBe(false);
  expect(canReviewQuestion(FREE_ACCESS, paidQuestion, new Set(['paid']))).toBe(true);
});

it('allows one mock exam without full access', () => {
  expect(canStartMockExam(FREE_ACCESS)).toBe(true);
  expect(canStartMockExam({ ...FREE_ACCESS, hasUsedFreeMockExam: true })).toBe(false);
  expect(canStartMockExam({ ...FULL_ACCESS, hasUsedFreeMockExam: true })).toBe(true);
});

it('reserves paid features for full access', () => {
  expect([FREE_ACCESS, FULL_ACCESS].map(canUsePaidFeatures)).toEqual([false, true]);
});
