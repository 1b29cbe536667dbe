import type {
  NativeProduct,
  NativePurchase,
  NativeResult,
  StoreBillingModule,
} from '@/modules/store-billing/types';

import { hasActivePurchase } from '../utils/purchases';
import { classifyResultCode } from '../utils/resultCodes';
import { StoreUnavailable, UserCancelled } from './billingErrors';

export const STORE_TIMEOUT_MS = 8000;

export type StoreClient = ReturnType<typeof createStoreClient>;

export function createResultError(operation: string, { code, debugMessage }: NativeResult): Error {
  const message = `${operation} returned code ${code}: ${debugMessage}`;
  return classifyResultCode(code) === 'cancelled'
    ? new UserCancelled(message)
    : new StoreUnavailable(message);
}

/** Converts an exception from a native call, and a result other than OK, to a billing error. */
async function requireOk<Result extends NativeResult>(
  operation: string,
  request: Promise<Result>,
): Promise<Result> {
  const result = await request.catch((error: unknown) => {
    throw new StoreUnavailable(`${operation} rejected: ${String(error)}`);
  });
  if (classifyResultCode(result.code) !== 'ok') throw createResultError(operation, result);
  return result;
}

async function awaitWithTimeout<Value>(operation: string, request: Promise<Value>): Promise<Value> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new StoreUnavailable(`${operation} timed out after ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([request, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Adds the network check, the timeout and error conversion to the native module's requests. */
export function createStoreClient(
  nativeModule: StoreBillingModule,
  isOnline: () => Promise<boolean>,
) {
  async function requireNetwork(): Promise<void> {
    const isDeviceOnline = await isOnline().catch(() => false);
    if (!isDeviceOnline) throw new StoreUnavailable('The device is offline');
  }

  async function requestProducts(productIds: string[]): Promise<NativeProduct[]> {
    await requireNetwork();
    const { products = [] } = await requireOk(
      'queryProducts',
      nativeModule.queryProducts(productIds),
    );
    if (products.length === 0) {
      throw new StoreUnavailable(`queryProducts returned none of ${productIds.join(', ')}`);
    }
    return products;
  }

  async function requestPurchases(): Promise<NativePurchase[]> {
    await requireNetwork();
    const { purchases = [] } = await requireOk('queryPurchases', nativeModule.queryPurchases());
    // If the connection dropped during the query, the store answered from a possibly empty cache.
    if (!hasActivePurchase(purchases)) await requireNetwork();
    return purchases;
  }

  return {
    queryProducts: (productIds: string[]) =>
      awaitWithTimeout('queryProducts', requestProducts(productIds)),

    queryPurchases: () => awaitWithTimeout('queryPurchases', requestPurchases()),

    async finishPurchase(purchaseId: string): Promise<void> {
      const request = requireOk('finishPurchase', nativeModule.finishPurchase(purchaseId));
      await awaitWithTimeout('finishPurchase', request);
    },

    /** The sync itself has no timeout, because it waits for the user's credentials. */
    async syncPurchases(): Promise<void> {
      await awaitWithTimeout('isOnline', requireNetwork());
      await requireOk('syncPurchases', nativeModule.syncPurchases());
    },
  };
}
