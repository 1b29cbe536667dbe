import { test } from '@playwright/test';

import { QUESTIONS } from '@/content';
import { createSampleHistory } from '@/dev/sampleHistory';
import { createSession } from '@/features/sessions/utils/sessionTransitions';
import { getLocalIsoDate } from '@/shared/utils/calendar';

import { openApp, press, type OpenOptions } from '../support/browser';
import { answerQuestions, chooseOption } from '../support/browserSession';
import { captureScreen, scrollBy } from '../support/capture';

const MS_PER_DAY = 86_400_000;

const LEARNER: OpenOptions = {
  scenario: 'subscribed',
  settings: { targetExam: 'association', examDate: getLocalIsoDate(Date.now() + 23 * MS_PER_DAY) },
  collections: createSampleHistory({
    answerCount: 890,
    seed: 'screenshots',
    nowMs: Date.now(),
    dayCount: 6,
    mockInterval: 7,
  }),
};

test('first launch', async ({ page }) => {
  await openApp(page, { settings: { onboarded: false } });
  await captureScreen(page, 'onboarding');
  await press(page, /^Exam date/);
  await captureScreen(page, 'onboarding-date');
  await press(page, 'Cancel');
  await press(page, 'Start studying');
  await captureScreen(page, 'home-new');
  await press(page, 'Practice', 'tab');
  await captureScreen(page, 'practice-new');
  await press(page, /^Sterilization Process/);
  await captureScreen(page, 'domain-setup-free');
  await press(page, 'Back');
  await press(page, 'Tools', 'tab');
  await captureScreen(page, 'tools-locked');
  await press(page, 'Progress', 'tab');
  await captureScreen(page, 'progress-empty');
  await press(page, /^Bookmarks/);
  await captureScreen(page, 'bookmarks-empty');
  await press(page, 'Back');
  await press(page, /^Missed questions/);
  await captureScreen(page, 'missed-questions-empty');
});

test('study session', async ({ page }) => {
  await openApp(page, LEARNER);
  await press(page, 'Practice', 'tab');
  await captureScreen(page, 'practice');
  await press(page, /^Sterilization Process/);
  await captureScreen(page, 'domain-setup');
  await press(page, /^Start 20/);
  await answerQuestions(page, 3);
  await captureScreen(page, 'question-correct');
  await press(page, 'Next question');
  await captureScreen(page, 'question');
  await press(page, 'Bookmark');
  await chooseOption(page, 'wrong');
  await captureScreen(page, 'question-wrong');
  await press(page, 'Explain every option');
  await captureScreen(page, 'question-rationales');
  await press(page, 'Text size and theme');
  await captureScreen(page, 'question-display');
  await press(page, 'Done');
  await press(page, 'Close');
  await captureScreen(page, 'question-leave');
  await press(page, 'Save and leave');
  await press(page, 'Home', 'tab');
  await captureScreen(page, 'home');
  await press(page, /^Quick Quiz/);
  await captureScreen(page, 'resume-or-discard');
  await press(page, 'Cancel');
  await press(page, 'Progress', 'tab');
  await press(page, /^Bookmarks/);
  await captureScreen(page, 'bookmarks');
  await press(page, /Sterilization Process$/);
  await captureScreen(page, 'question-detail');
});

test('mock exam', async ({ page }) => {
  await openApp(page, LEARNER);
  await press(page, /^Mock Exam/);
  await captureScreen(page, 'mock-setup');
  await scrollBy(page, 2000);
  await captureScreen(page, 'mock-setup-end');
  await press(page, 'Start exam');
  await answerQuestions(page, 14);
  await press(page, 'Flag for review');
  await captureScreen(page, 'mock-question');
  await press(page, 'Next question');
  await press(page, 'All questions');
  await captureScreen(page, 'mock-grid');
  await press(page, 'Question 30, unanswered');
  await press(page, 'All questions');
  await captureScreen(page, 'mock-grid-scrolled');
  await press(page, 'Review and submit');
  await captureScreen(page, 'mock-summary');
  await press(page, 'Submit');
  await captureScreen(page, 'results-fail');
  await press(page, /^Review \d+ missed/);
  await captureScreen(page, 'results-review');
});

test('a picture question', async ({ page }) => {
  const questionIds = QUESTIONS.filter(({ imageRef }) => imageRef).map(({ id }) => id);
  const request = { kind: 'domain', mode: 'study', title: 'Pictures', questionIds } as const;
  const activeSession = createSession(request, 'pictures', Date.now());
  await openApp(page, { url: '/session', collections: { activeSession } });
  await captureScreen(page, 'question-picture');
});

test('a short mock exam on a current outline', async ({ page }) => {
  await openApp(page, { url: '/mock-exam', scenario: 'subscribed' });
  await press(page, /^CSPDT/, 'radio');
  await press(page, /^Short form/, 'radio');
  await press(page, 'Start exam');
  await answerQuestions(page, 9);
  await press(page, 'All questions');
  await press(page, 'Review and submit');
  await press(page, 'Submit');
  await captureScreen(page, 'results-outline');
  await press(page, 'Close');
  await press(page, 'Progress', 'tab');
  await scrollBy(page, 8000);
  await captureScreen(page, 'progress-one-mock');
});

test('progress', async ({ page }) => {
  await openApp(page, { ...LEARNER, url: '/progress' });
  await captureScreen(page, 'progress');
  await scrollBy(page, 1100);
  await captureScreen(page, 'progress-charts');
  await scrollBy(page, 4000);
  await captureScreen(page, 'progress-end');
  await press(page, /^Missed questions/);
  await captureScreen(page, 'missed-questions');
  await press(page, 'Back');
  await press(page, 'See all sessions');
  await captureScreen(page, 'history');
  await page
    .getByRole('button', { name: /^Mock Exam/ })
    .first()
    .click();
  await captureScreen(page, 'results-pass');
  await scrollBy(page, 600);
  await captureScreen(page, 'results-missed-list');
});

test('settings', async ({ page }) => {
  await openApp(page, { ...LEARNER, url: '/settings' });
  await captureScreen(page, 'settings');
  await scrollBy(page, 700);
  await captureScreen(page, 'settings-middle');
  await scrollBy(page, 6000);
  await captureScreen(page, 'settings-end');
  await press(page, /^Reset progress/);
  await captureScreen(page, 'settings-reset');
  await press(page, 'Cancel');
  for (const title of ['About the exams', 'Privacy', 'Terms of Use']) {
    await press(page, title);
    await captureScreen(page, title.toLowerCase().replaceAll(' ', '-'));
    await press(page, 'Back');
  }
});
