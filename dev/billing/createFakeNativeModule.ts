import { PRODUCT_IDS } from '@/features/subscription/utils/productIds';
import type {
  NativePurchase,
  NativeResult,
  StoreBillingEvent,
  StoreBillingModule,
  StorePlatform,
} from '@/modules/store-billing/types';

import type { FakeAccount, FakePurchase } from './createFakeAccount';
import type { BillingScenario } from './scenarios';

export interface FakeStoreState {
  scenario: BillingScenario;
  responseDelayMs: number;
  paymentSheetDelayMs: number;
  openedSheetCount: number;
  acknowledgementCount: number;
}

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const SLOW_RESPONSE_DELAY_MS = 9000;

const CATALOG = [
  { productId: PRODUCT_IDS.monthly, displayPrice: '$9.99', periodMs: 30 * MS_PER_DAY },
  { productId: PRODUCT_IDS.quarterly, displayPrice: '$19.99', periodMs: 90 * MS_PER_DAY },
  { productId: PRODUCT_IDS.yearly, displayPrice: '$39.99', periodMs: 365 * MS_PER_DAY },
];

const RESULT_CODES = {
  ios: { ok: 'ok', cancelled: 'userCancelled', unavailable: 'error' },
  android: { ok: 0, cancelled: 1, unavailable: 2 },
} as const;

/** Uses no timer for 0 ms, so that tests with fake timers need not advance them. */
async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

export function createFakeNativeModule(
  platform: StorePlatform,
  state: FakeStoreState,
  account: FakeAccount,
) {
  const listeners = new Set<{ eventName: StoreBillingEvent; listener: () => void }>();
  const queriedProductIds = new Set<string>();

  function emitEvent(eventName: StoreBillingEvent): void {
    for (const entry of listeners) {
      if (entry.eventName === eventName) entry.listener();
    }
  }

  function createResult(kind: 'ok' | 'cancelled' | 'unavailable'): NativeResult {
    return { code: RESULT_CODES[platform][kind], debugMessage: `scenario ${state.scenario}` };
  }

  /** StoreKit lists only paid subscriptions. Each one is reported as just renewed. */
  function listPurchases(purchase: FakePurchase | null): NativePurchase[] {
    if (!purchase) return [];
    if (platform === 'android') return [purchase];
    const product = CATALOG.find(({ productId }) => productId === purchase.productId);
    if (!product || purchase.state !== 'purchased') return [];
    return [{ ...purchase, expirationDate: Date.now() + product.periodMs }];
  }

  /** Computes the payload before the delay, so that a delayed response can be stale. */
  async function sendResponse<Payload>(createPayload: () => Promise<Payload>) {
    if (state.scenario === 'unavailable') return createResult('unavailable');
    const delayMs = state.scenario === 'slow' ? SLOW_RESPONSE_DELAY_MS : state.responseDelayMs;
    const payload = await createPayload();
    await waitForDelay(delayMs);
    return { ...createResult('ok'), ...payload };
  }

  const nativeModule: StoreBillingModule = {
    queryProducts: (productIds) =>
      sendResponse(async () => {
        const products = CATALOG.filter(({ productId }) => productIds.includes(productId));
        products.forEach(({ productId }) => queriedProductIds.add(productId));
        return {
          products: products.map(({ productId, displayPrice }) => ({ productId, displayPrice })),
        };
      }),

    queryPurchases: () =>
      sendResponse(async () => ({ purchases: listPurchases(await account.getPurchase()) })),

    finishPurchase: (purchaseId) =>
      sendResponse(async () => {
        await account.updatePurchase((purchase) =>
          purchase?.purchaseId === purchaseId ? { ...purchase, isFinished: true } : purchase,
        );
        state.acknowledgementCount += 1;
        return {};
      }),

    async launchPurchase(productId) {
      if (state.scenario === 'unavailable' || !queriedProductIds.has(productId)) {
        return createResult('unavailable');
      }
      state.openedSheetCount += 1;
      await waitForDelay(state.paymentSheetDelayMs);
      if (state.scenario === 'cancelled') return createResult('cancelled');

      const purchase: FakePurchase = {
        purchaseId: `${Date.now()}-${state.openedSheetCount}`,
        productId,
        state: state.scenario === 'pending' ? 'pending' : 'purchased',
        isFinished: false,
      };
      await account.updatePurchase(() => purchase);
      return platform === 'ios' && purchase.state === 'pending'
        ? { code: 'pending', debugMessage: '' }
        : { ...createResult('ok'), purchases: listPurchases(purchase) };
    },

    async syncPurchases() {
      if (platform === 'android') throw new Error('syncPurchases is not defined on Android');
      if (state.scenario === 'unavailable') return createResult('unavailable');
      await waitForDelay(state.paymentSheetDelayMs);
      return createResult(state.scenario === 'cancelled' ? 'cancelled' : 'ok');
    },

    addListener(eventName, listener) {
      const entry = { eventName, listener };
      listeners.add(entry);
      return { remove: () => void listeners.delete(entry) };
    },
  };

  return { nativeModule, emitEvent };
}
