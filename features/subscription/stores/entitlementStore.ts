import { useMemo } from 'react';
import { z } from 'zod/v3';
import { create } from 'zustand';

import { useClock } from '@/shared/hooks/useClock';
import { createCollection } from '@/shared/services/storage';

import type { BillingObserver, Entitlement, PurchaseStatus } from '../types';
import { isEntitled, type Access } from '../utils/access';

interface EntitlementRecord {
  entitlement: Entitlement | null;
  hasUsedFreeMockExam: boolean;
}

export const entitlementCollection = createCollection<EntitlementRecord>({
  key: 'entitlement',
  displayName: 'subscription status',
  schema: z.object({
    entitlement: z
      .object({
        productId: z.string(),
        active: z.boolean(),
        expiresAt: z.number().nullable(),
        lastVerified: z.number(),
      })
      .nullable(),
    hasUsedFreeMockExam: z.boolean(),
  }),
  defaultValue: { entitlement: null, hasUsedFreeMockExam: false },
});

export const usePurchaseStatus = create<PurchaseStatus>(() => 'none');

export const billingObserver: BillingObserver = {
  saveEntitlement: (entitlement) =>
    entitlementCollection.setValue({ ...entitlementCollection.getValue(), entitlement }),
  setPurchaseStatus: (status) => usePurchaseStatus.setState(status, true),
};

export function markFreeMockExamUsed(): void {
  const record = entitlementCollection.getValue();
  void entitlementCollection.setValue({ ...record, hasUsedFreeMockExam: true });
}

export function getAccess(): Access {
  const { entitlement, hasUsedFreeMockExam } = entitlementCollection.getValue();
  return { hasFullAccess: isEntitled(entitlement, Date.now()), hasUsedFreeMockExam };
}

export function useAccess(): Access {
  const { entitlement, hasUsedFreeMockExam } = entitlementCollection.useValue();
  const hasFullAccess = useClock(({ nowMs }) => isEntitled(entitlement, nowMs));
  return useMemo(
    () => ({ hasFullAccess, hasUsedFreeMockExam }),
    [hasFullAccess, hasUsedFreeMockExam],
  );
}
