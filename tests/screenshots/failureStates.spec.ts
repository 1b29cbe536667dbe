import { test } from '@playwright/test';

import { openApp, press } from '../support/browser';
import { chooseOption } from '../support/browserSession';
import { captureScreen } from '../support/capture';
import { createFullHistory } from '../support/fullHistory';

test('an unknown link', async ({ page }) => {
  await openApp(page, { url: '/no-such-page' });
  await captureScreen(page, 'not-found');
});

test('a corrupt collection', async ({ page }) => {
  await openApp(page, { collections: { bookmarks: 'corrupt' } });
  await captureScreen(page, 'unreadable-data');
});

test('a failed read', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = (key) => {
      if (key.startsWith('dev.')) return null;
      throw new Error(`Injected read failure for key ${key}`);
    };
  });
  await openApp(page);
  await captureScreen(page, 'read-failed');
});

test('a failed write', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = (key) => {
      throw new Error(`Injected write failure for key ${key}`);
    };
  });
  await press(page, /^Quick Quiz/);
  await captureScreen(page, 'write-failed');
});

test('a rendering error', async ({ page }) => {
  // Home reads the hour for its greeting.
  await page.addInitScript(() => {
    // eslint-disable-next-line no-extend-native -- The fault exists only in this test's page.
    Date.prototype.getHours = () => {
      throw new Error('Injected rendering error');
    };
  });
  await openApp(page);
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'error-boundary');
});

test('a full history', async ({ page }) => {
  await openApp(page, { collections: createFullHistory() });
  await press(page, /^Quick Quiz/);
  await chooseOption(page, 'correct');
  await press(page, 'Close');
  await press(page, 'Finish with 1 answer');
  await captureScreen(page, 'history-full');
});

test('a mock exam that runs out of time', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { url: '/mock-exam' });
  await press(page, 'Start exam');
  await page.clock.setSystemTime(Date.now() + (3 * 60 - 4) * 60_000);
  await press(page, 'All questions');
  await press(page, 'Flagged 0', 'radio');
  await captureScreen(page, 'mock-last-minutes');
  await press(page, 'Close All questions');
  await press(page, 'Close');
  await captureScreen(page, 'mock-leave');
  await press(page, 'Save and leave');
  await page.clock.setSystemTime(Date.now() + 3 * 60 * 60_000);
  await page.getByText('Time is up').waitFor();
  await captureScreen(page, 'mock-expired');
});
