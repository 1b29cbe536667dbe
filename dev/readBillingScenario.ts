import { Platform } from 'react-native';

import { BILLING_SCENARIOS, type BillingScenario } from './billing.fake';

const STORAGE_KEY = 'dev.billingScenario';

/** The `billing` query parameter, which the browser remembers until the next one. */
function readBrowserScenario(): string | null {
  const scenario = new URLSearchParams(window.location.search).get('billing');
  if (scenario) window.localStorage.setItem(STORAGE_KEY, scenario);
  return window.localStorage.getItem(STORAGE_KEY);
}

export function readBillingScenario(): BillingScenario {
  const browserScenario = Platform.OS === 'web' ? readBrowserScenario() : null;
  const name = browserScenario ?? process.env.EXPO_PUBLIC_BILLING ?? 'free';
  const scenario = BILLING_SCENARIOS.find((candidate) => candidate === name);
  if (!scenario) {
    throw new Error(`Billing scenario "${name}" is not one of ${BILLING_SCENARIOS.join(', ')}`);
  }
  return scenario;
}
