import { useEffect, useState } from 'react';

import { useBilling } from '../components/BillingProvider';
import type { Plan } from '../types';

type PlansState = { status: 'loading' | 'failed' } | { status: 'loaded'; plans: Plan[] };

export function usePlans(): { plansState: PlansState; reloadPlans: () => void } {
  const billing = useBilling();
  const [plansState, setPlansState] = useState<PlansState>({ status: 'loading' });
  const isLoading = plansState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getPlans().then(
      (plans) => setPlansState({ status: 'loaded', plans }),
      () => setPlansState({ status: 'failed' }),
    );
  }, [billing, isLoading]);

  return { plansState, reloadPlans: () => setPlansState({ status: 'loading' }) };
}
