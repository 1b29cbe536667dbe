import type {
  NativePurchase,
  PurchasesResult,
  StoreBillingModule,
  StorePlatform,
} from '@/modules/store-billing/types';

import type { Billing, BillingObserver, Entitlement, Plan } from '../types';
import { PLAN_PERIODS, PRODUCT_IDS } from '../utils/productIds';
import { derivePurchaseStatus, hasActivePurchase } from '../utils/purchases';
import { classifyResultCode } from '../utils/resultCodes';
import { PurchasePending, StoreUnavailable } from './billingErrors';
import { createReconciler, type Reconciliation } from './createReconciler';
import { createResultError, createStoreClient } from './createStoreClient';
import { openPaymentSheet } from './openPaymentSheet';

interface StoreBillingOptions {
  nativeModule: StoreBillingModule;
  platform: StorePlatform;
  isOnline: () => Promise<boolean>;
}

const MANAGE_SUBSCRIPTIONS_URLS: Record<StorePlatform, string> = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

function hasOwnedPurchase(purchases: NativePurchase[]): boolean {
  return hasActivePurchase(purchases) || derivePurchaseStatus(purchases) !== 'none';
}

function requireNotPending({ entitlement, status }: Reconciliation): Entitlement {
  if (status === 'pending') throw new PurchasePending('The purchase awaits payment approval');
  return entitlement;
}

export function createStoreBilling({
  nativeModule,
  platform,
  isOnline,
}: StoreBillingOptions): Billing {
  let observer: BillingObserver | undefined;
  let isInteractionInProgress = false;
  const client = createStoreClient(nativeModule, isOnline);
  const { reconcilePurchases, setAwaitingApproval } = createReconciler({
    client,
    platform,
    requireObserver,
  });

  function requireObserver(): BillingObserver {
    if (!observer) throw new Error('No BillingObserver is registered; call connect first');
    return observer;
  }

  /** A failure changes nothing, and the next launch or foreground `verify` retries. */
  function reconcileInBackground(): void {
    reconcilePurchases().catch(() => undefined);
  }

  /** Allows one payment sheet or sign-in prompt at a time, and none whose result cannot be saved. */
  async function runInteraction<Value>(interaction: () => Promise<Value>): Promise<Value> {
    requireObserver();
    if (isInteractionInProgress) {
      throw new StoreUnavailable('Another purchase or restore is in progress');
    }
    isInteractionInProgress = true;
    try {
      return await interaction();
    } finally {
      isInteractionInProgress = false;
    }
  }

  async function handleSheetResult(result: PurchasesResult): Promise<Entitlement> {
    const resultKind = classifyResultCode(result.code);
    if (resultKind === 'cancelled') throw createResultError('launchPurchase', result);
    if (resultKind === 'pending') {
      setAwaitingApproval(true);
      requireObserver().setPurchaseStatus('pending');
      throw new PurchasePending('launchPurchase returned code pending');
    }

    // An expired transaction in the result proves no access, so the owned query decides.
    const purchases = (result.purchases ?? []).filter(
      ({ expirationDate = Infinity }) => expirationDate > Date.now(),
    );
    if (resultKind === 'ok' && hasOwnedPurchase(purchases)) {
      return requireNotPending(await reconcilePurchases(purchases));
    }

    // The user may have been charged despite the error, or may own the product already.
    const reconciliation = await reconcilePurchases();
    if (!reconciliation.entitlement.active && reconciliation.status === 'none') {
      throw createResultError('launchPurchase', result);
    }
    return requireNotPending(reconciliation);
  }

  async function purchaseProduct(productId: string): Promise<Entitlement> {
    // The native module can sell only a product that it has queried.
    const [, purchases] = await Promise.all([
      client.queryProducts([productId]),
      client.queryPurchases(),
    ]);
    // Play would charge for a second plan beside an active, pending or suspended one.
    if (hasOwnedPurchase(purchases)) return requireNotPending(await reconcilePurchases());

    const result = await openPaymentSheet({
      nativeModule,
      platform,
      productId,
      onLateResult: reconcileInBackground,
    });
    return result ? handleSheetResult(result) : requireNotPending(await reconcilePurchases());
  }

  async function restorePurchases(): Promise<Entitlement[]> {
    if (platform === 'ios') await client.syncPurchases();
    // StoreKit never reports a declined approval, so Restore clears the pending status.
    setAwaitingApproval(false);
    const { entitlement } = await reconcilePurchases();
    return entitlement.active ? [entitlement] : [];
  }

  async function getPlans(): Promise<Plan[]> {
    const products = await client.queryProducts(Object.values(PRODUCT_IDS));
    return PLAN_PERIODS.flatMap((period) => {
      const product = products.find(({ productId }) => productId === PRODUCT_IDS[period]);
      return product ? [{ ...product, period }] : [];
    });
  }

  function connect(newObserver: BillingObserver): () => void {
    observer = newObserver;
    const subscription = nativeModule.addListener('onPurchasesChanged', reconcileInBackground);
    return () => {
      subscription.remove();
      if (observer === newObserver) observer = undefined;
    };
  }

  return {
    manageSubscriptionsUrl: MANAGE_SUBSCRIPTIONS_URLS[platform],
    connect,
    getPlans,
    purchase: (productId) => runInteraction(() => purchaseProduct(productId)),
    restore: () => runInteraction(restorePurchases),
    verify: async () => (await reconcilePurchases()).entitlement,
  };
}
