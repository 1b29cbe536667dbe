import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Linking } from 'react-native';

import { ListRow, RowGroup, Section } from '@/shared/components/ui';

import { useStoreActions } from '../hooks/useStoreActions';
import { entitlementCollection, useAccess } from '../stores/entitlementStore';
import { formatPlanName } from '../utils/planLabels';
import { PLAN_PERIODS, PRODUCT_IDS } from '../utils/productIds';
import { useBilling } from './BillingProvider';
import { PurchaseStatusNotice, StoreProblemNotice } from './StoreNotices';

function getPlanName(productId: string | undefined): string | undefined {
  const period = PLAN_PERIODS.find((candidate) => PRODUCT_IDS[candidate] === productId);
  return period && formatPlanName(period);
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
