import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Linking } from 'react-native';

import { ListRow, RowGroup, Section } from '@/shared/components/ui';

import { useStoreActions } from '../hooks/useStoreActions';
import { entitlementCollection, useAccess } from '../stores/entitlementStore';
import type { Plan } from '../types';
import { PLAN_LABELS } from '../utils/planLabels';
import { PRODUCT_IDS } from '../utils/productIds';
import { useBilling } from './BillingProvider';
import { PurchaseStatusNotice, StoreProblemNotice } from './StoreNotices';

function getPlanName(productId: string | undefined): string | undefined {
  const periods = Object.keys(PRODUCT_IDS) as Plan['period'][];
  const period = periods.find((candidate) => PRODUCT_IDS[candidate] === productId);
  return period && `${PLAN_LABELS[period].name} plan`;
}

export function SubscriptionSection() {
  const { hasFullAccess } = useAccess();
  const { entitlement } = entitlementCollection.useValue();
  const { manageSubscriptionsUrl } = useBilling();
  const { runningAction, problem, restorePurchases } = useStoreActions();
  return (
    <Section title="Subscription">
      <RowGroup>
        {hasFullAccess ? (
          <ListRow
            icon={BadgeCheck}
            tone="success"
            title="Full access"
            subtitle={getPlanName(entitlement?.productId)}
          />
        ) : (
          <ListRow
            icon={LockOpen}
            title="Get full access"
            subtitle="You’re on the free sample"
            onPress={() => router.push('/paywall')}
          />
        )}
        <ListRow
          icon={RefreshCw}
          title="Restore Purchases"
          subtitle={runningAction ? 'Checking with the store…' : undefined}
          onPress={restorePurchases}
        />
        <ListRow
          icon={ExternalLink}
          title="Manage subscription"
          subtitle="Change or cancel in the store"
          onPress={() => void Linking.openURL(manageSubscriptionsUrl)}
        />
      </RowGroup>
      <StoreProblemNotice problem={hasFullAccess && problem === 'noPurchases' ? null : problem} />
      <PurchaseStatusNotice />
    </Section>
  );
}
