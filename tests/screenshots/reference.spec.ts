import { expect, test, type Page } from '@playwright/test';

import { openApp, press } from '../support/browser';
import { captureScreen, scrollBy } from '../support/capture';

async function getLetterIndexBox(page: Page) {
  const box = await page.getByRole('slider', { name: 'Jump to letter' }).boundingBox();
  if (!box) throw new Error('The letter index has no bounding box');
  return box;
}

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

  const { x, y, width, height } = await getLetterIndexBox(page);
  const tabBarBox = await page.getByRole('tablist').boundingBox();
  expect(y + height).toBeLessThan(tabBarBox?.y ?? 0);
  await page.mouse.move(x + width / 2, y + 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height * 0.54, { steps: 12 });
  await captureScreen(page, 'reference-glossary-drag');
  await page.mouse.up();
  await expect(page.getByRole('button', { name: /^Mayo scissors/ })).toBeInViewport();
  await scrollBy(page, 250);
  await captureScreen(page, 'reference-glossary-sticky');
  await page.mouse.click(x + width / 2, y + height - 2);
  await expect(page.getByRole('button', { name: /^Washer-disinfector/ })).toBeInViewport();
  await scrollBy(page, 6000);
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
