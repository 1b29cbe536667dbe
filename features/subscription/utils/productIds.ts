import type { Plan } from '../types';

/** Identical in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<Plan['period'], string> = {
  monthly: 'traywise.full_access.monthly',
  quarterly: 'traywise.full_access.quarterly',
  yearly: 'traywise.full_access.yearly',
};

export const PLAN_PERIODS: readonly Plan['period'][] = ['monthly', 'quarterly', 'yearly'];

export function isPlanProductId(productId: string): boolean {
  return Object.values(PRODUCT_IDS).includes(productId);
}
