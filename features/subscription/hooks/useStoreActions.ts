import { useState } from 'react';

import { showToast } from '@/shared/components/ui';

import { useBilling } from '../components/BillingProvider';
import { PurchasePending } from '../services/billingErrors';

export type StoreProblem = 'unavailable' | 'noPurchases';
type StoreAction = 'purchase' | 'restore';

/** Runs a purchase or a restore, one at a time, and reports what to tell the learner. */
export function useStoreActions() {
  const billing = useBilling();
  const [runningAction, setRunningAction] = useState<StoreAction | null>(null);
  const [problem, setProblem] = useState<StoreProblem | null>(null);

  async function runAction(action: StoreAction, callStore: () => Promise<void>) {
    if (runningAction) return;
    setRunningAction(action);
    setProblem(null);
    try {
      await callStore();
    } catch (error) {
      // A pending purchase has its own notice, driven by the purchase status.
      if (!(error instanceof PurchasePending)) setProblem('unavailable');
    } finally {
      setRunningAction(null);
    }
  }

  const purchasePlan = (productId: string) =>
    runAction('purchase', async () => {
      const entitlement = await billing.purchase(productId);
      if (entitlement.active) showToast('Full access is on');
    });

  const restorePurchases = () =>
    runAction('restore', async () => {
      const entitlements = await billing.restore();
      if (entitlements.length > 0) showToast('Purchases restored');
      else setProblem('noPurchases');
    });

  return { runningAction, problem, purchasePlan, restorePurchases };
}
