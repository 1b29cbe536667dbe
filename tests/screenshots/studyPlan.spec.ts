import { test } from '@playwright/test';

import { QUESTIONS } from '@/content';
import { createSampleHistory } from '@/dev/sampleHistory';
import { getLocalIsoDate } from '@/shared/utils/calendar';

import { openApp, press } from '../support/browser';
import { answerQuestions } from '../support/browserSession';
import { captureScreen } from '../support/capture';

test('a first daily plan', async ({ page }) => {
  await openApp(page, { scenario: 'subscribed', settings: { dailyQuestionLimit: 10 } });
  await captureScreen(page, 'home-plan-no-date');
  await press(page, 'Start today’s plan');
  await answerQuestions(page, 10);
  await press(page, 'See results');
  await press(page, 'Close');
  await captureScreen(page, 'home-plan-done');
  await press(page, 'Progress', 'tab');
  await captureScreen(page, 'readiness-needs-answers');
  await press(page, /^Patient Care Equipment coverage/);
  await page.getByRole('button', { name: /^Practice Equipment tracking/ }).hover();
  await captureScreen(page, 'coverage');
});

test('the exam day', async ({ page }) => {
  await openApp(page, {
    scenario: 'subscribed',
    settings: { targetExam: 'board', examDate: getLocalIsoDate(Date.now()) },
    collections: createSampleHistory({
      answerCount: QUESTIONS.length,
      seed: 'all seen',
      nowMs: Date.now(),
    }),
  });
  await captureScreen(page, 'home-exam-day');
  await press(page, 'Progress', 'tab');
  await captureScreen(page, 'readiness-all-seen');
});

test('a retaker', async ({ page }) => {
  await openApp(page, {
    scenario: 'subscribed',
    settings: { targetExam: 'board', examDate: '2026-11-10' },
  });
  await captureScreen(page, 'home-exam-passed');
  await press(page, /^Retaking the exam/);
  await press(page, 'Life Science', 'switch');
  await captureScreen(page, 'retake');
});

test('flashcards', async ({ page }) => {
  await openApp(page, { url: '/flashcards' });
  await captureScreen(page, 'flashcard-decks');
  await press(page, /^Glossary terms/);
  await captureScreen(page, 'flashcard-front');
  for (let cardCount = 0; cardCount < 20; cardCount += 1) {
    await press(page, 'Reveal');
    if (cardCount === 5) await captureScreen(page, 'flashcard-back');
    await press(page, 'Got it');
  }
  await captureScreen(page, 'flashcard-round-complete');
});
