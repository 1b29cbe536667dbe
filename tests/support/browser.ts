import { expect, test, type Page } from '@playwright/test';

import type { BillingScenario } from '@/dev/billing/scenarios';
import { createStorageEntries, type StoredState } from '@/dev/storedValues';

/** Longer than the double-tap interval. */
const PRESS_INTERVAL_MS = 320;

type Role = Parameters<Page['getByRole']>[0];

export interface OpenOptions extends StoredState {
  url?: string;
  scenario?: BillingScenario;
}

/** Opens the preview past onboarding. The state is stored once, so a reload keeps later changes. */
export async function openApp(page: Page, options: OpenOptions = {}): Promise<void> {
  const textScale = test.info().project.name === 'small' ? 2 : 1;
  const entries = [
    ...createStorageEntries({ ...options, settings: { textScale, ...options.settings } }),
    ['dev.billingScenario', options.scenario ?? 'free'],
  ];
  await page.addInitScript((storageEntries) => {
    if (localStorage.getItem('dev.billingScenario')) return;
    storageEntries.forEach(([key = '', text = '']) => localStorage.setItem(key, text));
  }, entries);
  await page.goto(options.url ?? '/');
  await expect(page.getByRole('heading').first()).toBeVisible();
}

/** A string `name` must match exactly. Of several matches, the topmost layer's is pressed. */
export async function press(page: Page, name: string | RegExp, role: Role = 'button') {
  await page.getByRole(role, { name, exact: true }).last().click();
  await page.waitForTimeout(PRESS_INTERVAL_MS);
}
