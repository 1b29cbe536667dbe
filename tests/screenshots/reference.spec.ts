import { test } from '@playwright/test';

import { openApp, press } from '../support/browser';
import { captureScreen, scrollBy } from '../support/capture';

test('reference cards', async ({ page }) => {
  await openApp(page, { url: '/reference' });
  await captureScreen(page, 'reference-cards-free');
  await press(page, 'Safety', 'radio');
  await captureScreen(page, 'reference-cards-filtered');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'reference-cards-empty');
  await page.getByRole('searchbox').fill('steam');
  await captureScreen(page, 'reference-cards-search');
  await press(page, /^How steam sterilizes/);
  await captureScreen(page, 'reference-card');
  await scrollBy(page, 6000);
  await captureScreen(page, 'reference-card-end');
});

test('reference glossary', async ({ page }) => {
  await openApp(page, { url: '/reference' });
  await press(page, 'Glossary', 'radio');
  await captureScreen(page, 'reference-glossary');

  await page.getByRole('slider', { name: 'Jump to letter' }).hover();
  await page.mouse.down();
  await captureScreen(page, 'reference-glossary-drag');
  await page.mouse.up();
  await scrollBy(page, 250);
  await captureScreen(page, 'reference-glossary-sticky');
  await scrollBy(page, 60_000);
  await captureScreen(page, 'reference-glossary-end');

  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'reference-glossary-empty');
  await page.getByRole('searchbox').fill('steam');
  await captureScreen(page, 'reference-glossary-results');
  await page.getByRole('searchbox').fill('hld');
  await captureScreen(page, 'reference-glossary-hld');
  await press(page, /^HLD/);
  await captureScreen(page, 'reference-term');
});
