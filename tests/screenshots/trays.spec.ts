import { test } from '@playwright/test';

import { openApp, press } from '../support/browser';
import { captureScreen, scrollBy } from '../support/capture';
import { createItemsWeighing, createTestTray } from '../support/trays';

test('tray from a template', async ({ page }) => {
  await openApp(page, { url: '/trays', scenario: 'subscribed', settings: { units: 'us' } });
  await captureScreen(page, 'trays-list');
  await press(page, /^Basic laparotomy/);
  await captureScreen(page, 'trays-assemble');
  await scrollBy(page, 340);
  await captureScreen(page, 'trays-count-sheet');
  await press(page, /^Crile forceps/);
  await captureScreen(page, 'trays-line-options');
  await press(page, 'Remove from tray');
  await press(page, 'Add instruments');
  await captureScreen(page, 'trays-picker');
  await press(page, 'Done');
  await scrollBy(page, 20_000);
  await captureScreen(page, 'trays-container');
  await press(page, 'Wrap this tray');
  await captureScreen(page, 'trays-wrap-square');
  await press(page, 'Envelope fold', 'radio');
  await page.getByRole('button', { name: /^Reorder .*position 1/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'trays-wrap-envelope');
  await press(page, 'Place indicators');
  await captureScreen(page, 'trays-indicators');
  await press(page, 'On the tray’s handle', 'radio');
  await press(page, 'Across the closing fold', 'radio');
  await captureScreen(page, 'trays-indicators-placed');
  await press(page, 'Check');
  await captureScreen(page, 'trays-failed');
  await page.getByRole('img', { name: /^Fold 3/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'trays-failed-folds');
  await scrollBy(page, 20_000);
  await captureScreen(page, 'trays-advice');
  await press(page, 'Back');
  await captureScreen(page, 'trays-leave');
});

test('saved and blank trays', async ({ page }) => {
  const heavyItems = [...createItemsWeighing(12_000), { instrumentId: 'removed', qty: 1 }];
  const myTrays = [
    createTestTray({ wrapMethod: 'square', foldOrder: ['near', 'far', 'left', 'right'] }),
    { ...createTestTray({ items: heavyItems }, 'tray2'), name: 'Heavy set' },
  ];
  await openApp(page, { url: '/trays', scenario: 'subscribed', collections: { myTrays } });
  await captureScreen(page, 'trays-list-saved');
  await press(page, /^Heavy set/);
  await captureScreen(page, 'trays-overweight');
  await press(page, 'Back');
  await press(page, /^Clinic set/);
  await press(page, /Check$/, 'radio');
  await captureScreen(page, 'trays-indicators-square');
  await press(page, 'Check');
  await captureScreen(page, 'trays-passed');
  await press(page, 'Save changes');
  await captureScreen(page, 'trays-save');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await press(page, 'Start a blank tray');
  await captureScreen(page, 'trays-blank');
});
