import { test } from '@playwright/test';

import { openApp, press } from '../support/browser';
import { answerQuestions } from '../support/browserSession';
import { captureScreen, scrollBy } from '../support/capture';

test('the end of the free sample', async ({ page }) => {
  await openApp(page, { url: '/domains/storage' });
  await press(page, 'Start 20 questions');
  await answerQuestions(page, 10);
  await captureScreen(page, 'question-last-free');
  await press(page, 'Next question');
  await captureScreen(page, 'paywall');
  await scrollBy(page, 4000);
  await captureScreen(page, 'paywall-end');
  await press(page, 'Close');
  await captureScreen(page, 'free-sample-results-offer');
  await press(page, 'See results out of 10');
  await press(page, 'Close');
  await press(page, 'Progress', 'tab');
  await captureScreen(page, 'progress-free');
});

test('a slow store', async ({ page }) => {
  await openApp(page, { url: '/paywall', scenario: 'slow' });
  await captureScreen(page, 'paywall-loading');
  await page.getByText('Store unavailable, try later').waitFor();
  await captureScreen(page, 'paywall-unavailable');
});

test('a pending purchase', async ({ page }) => {
  await openApp(page, { url: '/paywall', scenario: 'pending' });
  await press(page, 'Subscribe');
  await captureScreen(page, 'paywall-pending');
});

test('restoring and buying', async ({ page }) => {
  await openApp(page, { url: '/mock-exam' });
  await captureScreen(page, 'mock-setup-free');
  await page.goto('/settings');
  await press(page, 'Restore Purchases');
  await captureScreen(page, 'settings-no-purchases');
  await press(page, /^Get full access/);
  await press(page, 'Subscribe');
  await captureScreen(page, 'settings-purchased');
});
