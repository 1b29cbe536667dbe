import { expect, test, type Page } from '@playwright/test';

import { INSTRUMENTS } from '@/content/instruments';
import type { TrayDraft } from '@/features/trays/types';

import { openApp, press } from '../support/browser';
import { createItems, createTestTray } from '../support/trays';

const SHIFT_DELAY_MS = 300;

function openTray(page: Page, changes: Partial<TrayDraft>, textScale = 1) {
  return openApp(page, {
    url: '/trays/tray1',
    scenario: 'subscribed',
    settings: { textScale },
    collections: { myTrays: [createTestTray(changes)] },
  });
}

const getHandle = (page: Page, position: number) =>
  page.getByRole('button', { name: new RegExp(`^Reorder .*, position ${position} of`) });

async function getHandleCenter(page: Page, position: number) {
  const box = await getHandle(page, position).boundingBox();
  if (!box) throw new Error(`The handle at position ${position} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Leaves the mouse button down. */
async function startDrag(page: Page, position: number, targetY: number) {
  const { x, y } = await getHandleCenter(page, position);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, targetY, { steps: 30 });
}

async function dragRow(page: Page, fromPosition: number, toPosition: number) {
  await page.waitForTimeout(SHIFT_DELAY_MS);
  await startDrag(page, fromPosition, (await getHandleCenter(page, toPosition)).y);
  await page.mouse.up();
}

test('a dragged instrument keeps its new position after saving and reloading', async ({ page }) => {
  await openTray(page, {});
  await dragRow(page, 1, 3);
  await expect(getHandle(page, 3)).toHaveAccessibleName(/Kelly forceps/);

  await press(page, 'Save tray');
  await press(page, 'Save');
  await page.reload();

  await expect(getHandle(page, 3)).toHaveAccessibleName(/Kelly forceps/);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a drag on a handle moves the row and does not scroll the list', async ({ page }) => {
    await openTray(page, { items: createItems(30) });
    await page.waitForTimeout(SHIFT_DELAY_MS);
    const start = await getHandleCenter(page, 4);
    const end = await getHandleCenter(page, 2);
    const client = await page.context().newCDPSession(page);

    await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    for (let y = start.y; y >= end.y; y -= 5) {
      const touchPoints = [{ x: start.x, y }];
      await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }
    await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(getHandle(page, 2)).toHaveAccessibleName(
      `Reorder ${INSTRUMENTS[3]?.name}, position 2 of 30`,
    );
    await expect(page.getByText('Count sheet')).toBeInViewport();
  });
});

test('dragging the folds into order passes the check', async ({ page }) => {
  await openTray(page, { foldOrder: ['far', 'left', 'near', 'right'] });
  await press(page, 'Wrap this tray');
  await dragRow(page, 1, 4);
  await dragRow(page, 2, 1);
  await press(page, 'Place indicators');
  await press(page, 'Check');

  await expect(page.getByText('Check passed')).toBeVisible();
});

test('one drag crosses a 100-line tray, in each direction', async ({ page }) => {
  await openTray(page, { items: createItems(100) });
  const firstHandle = page.getByRole('button', { name: `Reorder ${INSTRUMENTS[0]?.name},` });

  await startDrag(page, 1, 800);
  await expect(page.getByText(/^Educational use only/)).toBeInViewport({ timeout: 60_000 });
  await page.mouse.up();
  await expect(firstHandle).toHaveAccessibleName(/position 100 of 100/);

  await page.waitForTimeout(SHIFT_DELAY_MS);
  await startDrag(page, 100, 150);
  await expect(page.getByText('Count sheet')).toBeInViewport({ timeout: 60_000 });
  await page.mouse.up();
  await expect(firstHandle).toHaveAccessibleName(/position 1 of 100/);
});

test('rows of different heights do not overlap at 200% text size', async ({ page }) => {
  await openTray(page, { items: createItems(12) }, 2);
  await page.waitForTimeout(SHIFT_DELAY_MS);

  const boxes = await page
    .getByRole('button', { name: /^Reorder/ })
    .evaluateAll((handles) => handles.map((handle) => handle.getBoundingClientRect().toJSON()));

  expect(new Set(boxes.map(({ height }) => height)).size).toBeGreaterThan(1);
  boxes.slice(1).forEach(({ top }, index) => {
    expect(Math.abs(top - boxes[index].bottom)).toBeLessThanOrEqual(1);
  });
});
