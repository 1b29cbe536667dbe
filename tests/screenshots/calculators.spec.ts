import { test, type Page } from '@playwright/test';

import { openApp, press } from '../support/browser';
import { captureScreen, scrollBy } from '../support/capture';

function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label }).last().fill(text);
}

test('cycle calculator', async ({ page }) => {
  await openApp(page, { scenario: 'subscribed', url: '/cycle-calculator' });
  await page.getByRole('radio', { name: 'Gravity' }).waitFor();
  await captureScreen(page, 'cycle');
  await scrollBy(page, 480);
  await captureScreen(page, 'cycle-middle');
  await press(page, 'Save as preset');
  await captureScreen(page, 'cycle-preset-name');
  await fillField(page, 'Name', 'Sterilizer 2, ortho trays');
  await press(page, 'Save');
  await press(page, /^Sterilizer 2/);
  await press(page, 'Load has an implant', 'switch');
  await scrollBy(page, 4000);
  await captureScreen(page, 'cycle-presets');
  await press(page, '121 °C', 'radio');
  await captureScreen(page, 'cycle-not-standard');
  await press(page, 'Gravity', 'radio');
  await captureScreen(page, 'cycle-gravity');
  await press(page, 'Unwrapped', 'radio');
  await press(page, '132 °C', 'radio');
  await captureScreen(page, 'cycle-unwrapped');
});

test('dilution calculator', async ({ page }) => {
  await openApp(page, { scenario: 'subscribed', url: '/dilution' });
  await fillField(page, 'Water parts', '127');
  await fillField(page, 'Volume to make', '4');
  await captureScreen(page, 'dilution');
  await scrollBy(page, 500);
  await captureScreen(page, 'dilution-middle');
  await scrollBy(page, 4000);
  await captureScreen(page, 'dilution-steps');
  await fillField(page, 'Water parts', '1:128');
  await fillField(page, 'Volume to make', '3,785');
  await captureScreen(page, 'dilution-errors');
  await fillField(page, 'Volume to make', '100');
  await press(page, /^Choose a product/);
  await captureScreen(page, 'dilution-products');
  await press(page, /^Bleach for heavy/);
  await captureScreen(page, 'dilution-product');
  await press(page, /^Change product/);
  await press(page, /^Glutaraldehyde, 2% or more/);
  await captureScreen(page, 'dilution-ready-to-use');
  await press(page, /^Safety/);
  await captureScreen(page, 'dilution-safety');
  await scrollBy(page, 4000);
  await captureScreen(page, 'dilution-safety-end');
  await press(page, 'The 16 SDS sections');
  await captureScreen(page, 'dilution-sds');
});

test('product form', async ({ page }) => {
  await openApp(page, { scenario: 'subscribed', url: '/dilution' });
  await press(page, 'Save as product');
  await captureScreen(page, 'product-new');
  await press(page, 'High-level disinfectant', 'switch');
  await fillField(page, 'Contact time', '2.5');
  await press(page, 'Save product');
  await captureScreen(page, 'product-errors');
  await fillField(page, 'Product name', 'Sink 1 enzymatic');
  await fillField(page, 'Contact time', '2');
  await press(page, 'Back');
  await captureScreen(page, 'product-unsaved');
  await press(page, 'Keep editing');
  await press(page, 'Save product');
  await captureScreen(page, 'product-saved');
  await press(page, 'Edit product');
  await press(page, 'Delete product');
  await captureScreen(page, 'product-delete');
});
