import { expect, test, type Page } from '@playwright/test';

import terms from '@/content/terms.json';
import { createAlphabeticalList, sortTerms } from '@/features/glossary/utils/alphabeticalList';

import { openApp, press } from '../support/browser';

const { rows, letters, headingIndices } = createAlphabeticalList(sortTerms(terms));

async function getLetterIndexBox(page: Page) {
  const box = await page.getByRole('slider', { name: 'Jump to letter' }).boundingBox();
  if (!box) throw new Error('The letter index has no bounding box');
  return box;
}

async function moveToLetter(page: Page, letter: string, steps = 1): Promise<void> {
  const { x, y, width, height } = await getLetterIndexBox(page);
  const fraction = (letters.indexOf(letter) + 0.5) / letters.length;
  await page.mouse.move(x + width / 2, y + height * fraction, { steps });
}

async function expectFirstTermInViewport(page: Page, letter: string): Promise<void> {
  const name = rows[(headingIndices[letters.indexOf(letter)] ?? 0) + 1]?.term?.term;
  await expect(page.getByText(String(name), { exact: true })).toBeInViewport();
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test.describe(`letter index at ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport });

    test.beforeEach(async ({ page }) => {
      await openApp(page, { url: '/reference' });
      await press(page, 'Glossary', 'radio');
    });

    test('ends above the tab bar', async ({ page }) => {
      const { y, height } = await getLetterIndexBox(page);
      const tabBarBox = await page.getByRole('tablist').boundingBox();
      expect(y + height).toBeLessThan(tabBarBox?.y ?? 0);
    });

    test('jumps to every tapped letter', async ({ page }) => {
      for (const letter of ['S', 'C', ...[...letters].reverse()]) {
        await moveToLetter(page, letter);
        await page.mouse.down();
        await page.mouse.up();
        await expectFirstTermInViewport(page, letter);
      }
    });

    test('ends a fast drag at the letter under the pointer', async ({ page }) => {
      await moveToLetter(page, 'A');
      await page.mouse.down();
      for (const letter of ['M', 'T', 'D']) {
        await moveToLetter(page, letter, 12);
        await expectFirstTermInViewport(page, letter);
      }
    });
  });
}
