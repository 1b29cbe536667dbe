import type { BillingObserver, Entitlement, PurchaseStatus } from '@/features/subscription/types';

import { createFakeBilling, type FakeBillingOptions } from '../billing.fake';

/** For adapter tests: connects the fake to an observer that records what it receives. */
export function connectFakeBilling(options: Omit<FakeBillingOptions, 'isOnline'>) {
  const network = { isOnline: true };
  const recorded = { entitlements: [] as Entitlement[], status: 'none' as PurchaseStatus };
  const observer: BillingObserver = {
    async saveEntitlement(entitlement) {
      recorded.entitlements.push(entitlement);
    },
    setPurchaseStatus(status) {
      recorded.status = status;
    },
  };
  const { billing, store } = createFakeBilling({
    ...options,
    isOnline: async () => network.isOnline,
  });
  const disconnect = billing.connect(observer);
  return { billing, store, network, observer, recorded, disconnect };
}
