import type { NativePurchase, StorePlatform } from '@/modules/store-billing/types';

import type { BillingObserver, Entitlement, PurchaseStatus } from '../types';
import {
  deriveEntitlement,
  derivePurchaseStatus,
  selectPurchasesToFinish,
} from '../utils/purchases';
import type { StoreClient } from './createStoreClient';

export interface Reconciliation {
  entitlement: Entitlement;
  status: PurchaseStatus;
}

interface ReconcilerOptions {
  client: StoreClient;
  platform: StorePlatform;
  requireObserver: () => BillingObserver;
}

export function createReconciler({ client, platform, requireObserver }: ReconcilerOptions) {
  let requestCount = 0;
  let latestApplied: { requestIndex: number; reconciliation: Promise<Reconciliation> } | undefined;
  let isAwaitingApproval = false;
  const finishingPurchaseIds = new Set<string>();

  async function finishPurchase({ purchaseId }: NativePurchase): Promise<void> {
    if (finishingPurchaseIds.has(purchaseId)) return;
    finishingPurchaseIds.add(purchaseId);
    try {
      await client.finishPurchase(purchaseId);
    } catch {
      // The store still lists the purchase as unfinished, so the next reconciliation retries.
    } finally {
      finishingPurchaseIds.delete(purchaseId);
    }
  }

  async function applyPurchases(purchases: NativePurchase[]): Promise<Reconciliation> {
    const observer = requireObserver();
    const entitlement = deriveEntitlement(purchases, platform, Date.now());
    if (entitlement.active) isAwaitingApproval = false;
    const status = isAwaitingApproval ? 'pending' : derivePurchaseStatus(purchases);
    observer.setPurchaseStatus(status);
    await observer.saveEntitlement(entitlement);
    for (const purchase of selectPurchasesToFinish(purchases, platform)) {
      void finishPurchase(purchase);
    }
    return { entitlement, status };
  }

  return {
    /**
     * Derives and saves the entitlement, and only then finishes purchases. Queries the store
     * unless `knownPurchases` is given. A result requested before the latest applied one is
     * discarded, and its caller receives the latest.
     */
    async reconcilePurchases(knownPurchases?: NativePurchase[]): Promise<Reconciliation> {
      const requestIndex = requestCount++;
      const purchases = knownPurchases ?? (await client.queryPurchases());
      if (!latestApplied || requestIndex > latestApplied.requestIndex) {
        latestApplied = { requestIndex, reconciliation: applyPurchases(purchases) };
      }
      return latestApplied.reconciliation;
    },

    /** StoreKit does not list a purchase that awaits approval, so that state is held in memory. */
    setAwaitingApproval(value: boolean): void {
      isAwaitingApproval = value;
    },
  };
}
