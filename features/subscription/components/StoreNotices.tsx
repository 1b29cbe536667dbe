import { Linking } from 'react-native';

import { Button, Notice } from '@/shared/components/ui';

import type { StoreProblem } from '../hooks/useStoreActions';
import { usePurchaseStatus } from '../stores/entitlementStore';
import { useBilling } from './BillingProvider';

export function StoreProblemNotice({ problem }: { problem: StoreProblem | null }) {
  if (problem === null) return null;
  if (problem === 'unavailable')
    return <Notice tone="error" message="Store unavailable, try later" />;
  return (
    <Notice
      isAnnounced
      tone="warning"
      title="No purchases found"
      message="Check that this phone uses the store account you paid with."
    />
  );
}

export function PurchaseStatusNotice() {
  const purchaseStatus = usePurchaseStatus();
  const { manageSubscriptionsUrl } = useBilling();
  if (purchaseStatus === 'none') return null;
  if (purchaseStatus === 'pending') {
    return (
      <Notice
        isAnnounced
        title="Waiting for payment approval"
        message="Full access starts as soon as the store confirms your payment."
      />
    );
  }
  return (
    <Notice
      isAnnounced
      tone="warning"
      title="Your subscription is on hold"
      message="Resume it or update your payment method in the store."
    >
      <Button
        variant="outlined"
        label="Open the store"
        onPress={() => void Linking.openURL(manageSubscriptionsUrl)}
      />
    </Notice>
  );
}
