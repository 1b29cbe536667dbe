import type { NativePurchase, StorePlatform } from '@/modules/store-billing/types';

import type { Entitlement, PurchaseStatus } from '../types';
import { isPlanProductId } from './productIds';

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const PLAY_OFFLINE_ACCESS_MS = 30 * MS_PER_DAY;
const APP_STORE_RENEWAL_MARGIN_MS = 3 * MS_PER_DAY;

function selectByState(purchases: NativePurchase[], state: NativePurchase['state']) {
  return purchases.filter(
    (purchase) => purchase.state === state && isPlanProductId(purchase.productId),
  );
}

/** Play reports no expiry date to the device, so its deadline counts from the verification. */
function getOfflineDeadline(purchase: NativePurchase, platform: StorePlatform, nowMs: number) {
  if (platform === 'android') return nowMs + PLAY_OFFLINE_ACCESS_MS;
  const { expirationDate = nowMs, gracePeriodExpirationDate = nowMs } = purchase;
  return Math.max(expirationDate, gracePeriodExpirationDate, nowMs) + APP_STORE_RENEWAL_MARGIN_MS;
}

export function hasActivePurchase(purchases: NativePurchase[]): boolean {
  return selectByState(purchases, 'purchased').length > 0;
}

/** Of several active purchases, the one with the latest offline deadline wins. */
export function deriveEntitlement(
  purchases: NativePurchase[],
  platform: StorePlatform,
  nowMs: number,
): Entitlement {
  const [latestPurchase] = selectByState(purchases, 'purchased')
    .map((purchase) => ({
      productId: purchase.productId,
      expiresAt: getOfflineDeadline(purchase, platform, nowMs),
    }))
    .sort((first, second) => second.expiresAt - first.expiresAt);
  return latestPurchase
    ? { ...latestPurchase, active: true, lastVerified: nowMs }
    : { productId: '', active: false, expiresAt: null, lastVerified: nowMs };
}

export function derivePurchaseStatus(purchases: NativePurchase[]): PurchaseStatus {
  if (hasActivePurchase(purchases)) return 'none';
  if (selectByState(purchases, 'pending').length > 0) return 'pending';
  return selectByState(purchases, 'suspended').length > 0 ? 'suspended' : 'none';
}

/**
 * Play accepts an acknowledgement only for a paid purchase. StoreKit redelivers an expired or
 * revoked transaction until it is finished. A product outside the plans is never finished,
 * because the app has not delivered it.
 */
export function selectPurchasesToFinish(
  purchases: NativePurchase[],
  platform: StorePlatform,
): NativePurchase[] {
  const inactivePurchases = platform === 'ios' ? selectByState(purchases, 'inactive') : [];
  return [...selectByState(purchases, 'purchased'), ...inactivePurchases].filter(
    (purchase) => !purchase.isFinished,
  );
}
