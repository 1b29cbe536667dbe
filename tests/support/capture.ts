import { expect, test, type Page } from '@playwright/test';

import { findLayoutProblems } from './layoutProblems';

const SETTLE_DELAY_MS = 600;

/** Saves `screenshots/<project>/<name>.png` once animations have settled, and checks its layout. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
  expect.soft(await page.evaluate(findLayoutProblems), `Layout of ${name}`).toEqual([]);
}

/** Scrolls the content under the middle of the viewport. */
export async function scrollBy(page: Page, distance: number): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}
