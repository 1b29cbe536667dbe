export const BILLING_SCENARIOS = [
  'free',
  'subscribed',
  'expired',
  'unavailable',
  'slow',
  'cancelled',
  'pending',
] as const;

export type BillingScenario = (typeof BILLING_SCENARIOS)[number];
