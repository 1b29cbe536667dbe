import { test } from '@playwright/test';

import { openApp, press } from '../support/browser';
import { chooseOption } from '../support/browserSession';
import { captureScreen, scrollBy } from '../support/capture';

test('instrument list and details', async ({ page }) => {
  await openApp(page, { url: '/tools', scenario: 'subscribed' });
  await captureScreen(page, 'tools');
  await press(page, /^Instrument ID/);
  await captureScreen(page, 'instruments');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'instruments-no-results');
  await page.getByRole('searchbox').fill('kelly');
  await press(page, /^Kelly forceps/);
  await captureScreen(page, 'instrument');
  await press(page, /Enlarge picture$/);
  await press(page, 'Zoom in');
  await captureScreen(page, 'instrument-zoom');
  await press(page, 'Close');
  await scrollBy(page, 4000);
  await captureScreen(page, 'instrument-end');
  await press(page, 'Compare with Crile forceps');
  await captureScreen(page, 'instrument-comparison');
});

test('visual quiz', async ({ page }) => {
  await openApp(page, { url: '/instruments', scenario: 'subscribed' });
  await press(page, 'Hemostats', 'radio');
  await press(page, 'Quiz: Hemostats');
  await captureScreen(page, 'visual-quiz');
  await chooseOption(page, 'wrong');
  await captureScreen(page, 'visual-quiz-wrong');
  await press(page, 'Close');
  await press(page, 'Finish with 1 answer');
  await captureScreen(page, 'visual-quiz-results');
});
