import fc from 'fast-check';

import { getOutline, getSubtopicQuestions, INSTRUMENTS } from '@/content';
import type { Answer } from '@/features/history/types';
import { createSeededRandom, shuffle } from '@/shared/utils/random';
import {
  createAnswers,
  createRecords,
  createScoredAnswers,
  getItemAt,
  listIds,
  NOW_MS,
  PROPERTY_OPTIONS,
  QUESTION_IDS,
} from '@/tests/support/studyFixtures';

import { getReadiness, type ReadinessRange } from './readiness';

const outline = getOutline('crcst');
const ids = shuffle(QUESTION_IDS, createSeededRandom('readiness'));

function getRange(...answerLists: Answer[][]): ReadinessRange {
  const readiness = getReadiness(createRecords(...answerLists), outline);
  if (readiness.status !== 'ready') throw new Error(`Readiness has status ${readiness.status}`);
  return readiness;
}

it('says how many first attempts at bank questions are missing', () => {
  const answers = createAnswers([...ids.slice(0, 45), ...listIds(INSTRUMENTS)], true);
  expect(getReadiness(createRecords(answers, answers), outline)).toEqual({
    status: 'needsAnswers',
    missingCount: 15,
  });
});

it('surrounds the accuracy with at most 14 points after 300 first attempts', () => {
  const { lowPercent, highPercent } = getRange(createScoredAnswers(ids.slice(0, 300), 225));
  expect(lowPercent).toBeLessThan(75);
  expect(highPercent).toBeGreaterThan(75);
  expect(highPercent - lowPercent).toBeLessThanOrEqual(14);
});

it('stays within 0 to 100, and is not changed by repeats', () => {
  fc.assert(
    fc.property(fc.integer({ min: 60, max: 400 }), fc.nat(400), (answerCount, correctCount) => {
      const answeredIds = ids.slice(0, answerCount);
      const answers = createScoredAnswers(answeredIds, correctCount);
      const range = getRange(answers);
      expect(range.lowPercent).toBeGreaterThanOrEqual(0);
      expect(range.highPercent).toBeLessThanOrEqual(100);
      expect(getRange(answers, createAnswers(answeredIds.reverse(), true, NOW_MS + 1))).toEqual(
        range,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('uses only the latest 300 first attempts', () => {
  const latestAnswers = createScoredAnswers(ids.slice(0, 300), 250);
  expect(getRange(createAnswers(ids.slice(300, 400), false), latestAnswers)).toEqual(
    getRange(latestAnswers),
  );
});

it('weights sections by the outline, not by their number of answers', () => {
  const lightIds = listIds(getSubtopicQuestions(getItemAt(outline.sections, 5).subtopics));
  const otherIds = ids.filter((id) => !lightIds.includes(id));
  const { lowPercent } = getRange(
    createAnswers(lightIds.slice(0, 40), false),
    createAnswers(otherIds.slice(0, 120), true),
  );
  expect(lowPercent).toBeGreaterThan(80);
});

it('dates its latest evidence when no unseen question is left', () => {
  expect(getRange(createAnswers(ids, true), createAnswers(ids, true, NOW_MS + 1))).toMatchObject({
    hasUnseenQuestions: false,
    latestEvidenceAt: NOW_MS,
  });
});
