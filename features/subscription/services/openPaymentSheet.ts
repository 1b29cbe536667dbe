import type {
  PurchasesResult,
  StoreBillingModule,
  StorePlatform,
} from '@/modules/store-billing/types';

import { STORE_TIMEOUT_MS } from './createStoreClient';

interface PaymentSheetOptions {
  nativeModule: StoreBillingModule;
  platform: StorePlatform;
  productId: string;
  /** Called when the store's result arrives after the callback was reported as lost. */
  onLateResult: () => void;
}

/**
 * Waits without a timeout while the sheet is open. Android can lose the purchase callback, so
 * `STORE_TIMEOUT_MS` after the app's activity resumes without a result, resolves with null.
 */
export async function openPaymentSheet({
  nativeModule,
  platform,
  productId,
  onLateResult,
}: PaymentSheetOptions): Promise<PurchasesResult | null> {
  const request = nativeModule
    .launchPurchase(productId)
    .catch((error: unknown): PurchasesResult => ({ code: 'error', debugMessage: String(error) }));
  if (platform === 'ios') return request;

  let timer: ReturnType<typeof setTimeout> | undefined;
  let subscription: { remove(): void } | undefined;
  const callbackTimeout = new Promise<null>((resolve) => {
    subscription = nativeModule.addListener('onActivityResumed', () => {
      clearTimeout(timer);
      timer = setTimeout(() => resolve(null), STORE_TIMEOUT_MS);
    });
  });
  const result = await Promise.race([request, callbackTimeout]);
  clearTimeout(timer);
  subscription?.remove();
  if (result === null) void request.then(onLateResult);
  return result;
}
