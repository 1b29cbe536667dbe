import { createStoreBilling } from '@/features/subscription/services/createStoreBilling';
import { isOnline as isDeviceOnline } from '@/features/subscription/services/isOnline';
import type { Billing } from '@/features/subscription/types';
import { PRODUCT_IDS } from '@/features/subscription/utils/productIds';
import type { StoreBillingModule, StorePlatform } from '@/modules/store-billing/types';

import { createFakeAccount } from './billing/createFakeAccount';
import { createFakeNativeModule, type FakeStoreState } from './billing/createFakeNativeModule';
import type { BillingScenario } from './billing/scenarios';

export { BILLING_SCENARIOS, type BillingScenario } from './billing/scenarios';

export interface FakeBillingOptions {
  scenario?: BillingScenario;
  /** Delays each store response; subject to the adapter's timeout. */
  responseDelayMs?: number;
  /** Time spent in the payment sheet or the sign-in prompt; exempt from the timeout. */
  paymentSheetDelayMs?: number;
  platform?: StorePlatform;
  isOnline?: () => Promise<boolean>;
}

export interface FakeStore {
  readonly nativeModule: StoreBillingModule;
  readonly openedSheetCount: number;
  readonly acknowledgementCount: number;
  setScenario(scenario: BillingScenario): void;
  setResponseDelay(delayMs: number): void;
  setPaymentSheetDelay(delayMs: number): void;
  /** Emits `onPurchasesChanged`. */
  approvePendingPurchase(): Promise<void>;
  /** Emits `onPurchasesChanged` on iOS only; Play reports a refund at the next `verify`. */
  refund(): Promise<void>;
  /** Emits no event, as in both stores. */
  expire(): Promise<void>;
  /** Puts the subscription on hold. Emits no event. */
  suspend(): Promise<void>;
  resumeActivity(): void;
}

/** The production adapter over a fake native module. */
export function createFakeBilling({
  scenario = 'free',
  responseDelayMs = 0,
  paymentSheetDelayMs = 0,
  platform = 'ios',
  isOnline = isDeviceOnline,
}: FakeBillingOptions = {}): { billing: Billing; store: FakeStore } {
  const state: FakeStoreState = {
    scenario,
    responseDelayMs,
    paymentSheetDelayMs,
    openedSheetCount: 0,
    acknowledgementCount: 0,
  };
  const account = createFakeAccount();
  const { nativeModule, emitEvent } = createFakeNativeModule(platform, state, account);

  const store: FakeStore = {
    nativeModule,
    get openedSheetCount() {
      return state.openedSheetCount;
    },
    get acknowledgementCount() {
      return state.acknowledgementCount;
    },
    setScenario(newScenario) {
      state.scenario = newScenario;
      if (newScenario === 'expired') void store.expire();
      if (newScenario === 'subscribed') {
        account.seedPurchase({
          purchaseId: 'seeded',
          productId: PRODUCT_IDS.yearly,
          state: 'purchased',
          isFinished: true,
        });
      }
    },
    setResponseDelay(delayMs) {
      state.responseDelayMs = delayMs;
    },
    setPaymentSheetDelay(delayMs) {
      state.paymentSheetDelayMs = delayMs;
    },
    async approvePendingPurchase() {
      await account.updatePurchase((purchase) =>
        purchase?.state === 'pending' ? { ...purchase, state: 'purchased' } : purchase,
      );
      emitEvent('onPurchasesChanged');
    },
    async refund() {
      await account.updatePurchase(() => null);
      if (platform === 'ios') emitEvent('onPurchasesChanged');
    },
    expire: () => account.updatePurchase(() => null),
    suspend: () =>
      account.updatePurchase((purchase) => purchase && { ...purchase, state: 'suspended' }),
    resumeActivity: () => emitEvent('onActivityResumed'),
  };
  store.setScenario(scenario);

  return { billing: createStoreBilling({ nativeModule, platform, isOnline }), store };
}
