import { createContext, useContext, useEffect, type PropsWithChildren } from 'react';

import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';

import { billingObserver } from '../stores/entitlementStore';
import type { Billing } from '../types';

const BillingContext = createContext<Billing | null>(null);

/** Mount after hydration. Verification runs in the background and never delays a screen. */
export function BillingProvider({ billing, children }: PropsWithChildren<{ billing: Billing }>) {
  useEffect(() => billing.connect(billingObserver), [billing]);
  useForegroundEffect(() => {
    // A failed verification leaves the entitlement unchanged, and the next foreground repeats it.
    billing.verify().catch(() => {});
  });
  return <BillingContext value={billing}>{children}</BillingContext>;
}

export function useBilling(): Billing {
  const billing = useContext(BillingContext);
  if (!billing) throw new Error('useBilling requires a BillingProvider');
  return billing;
}
