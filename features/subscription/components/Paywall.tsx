import { router } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button, Caption, Card, RadioCardGroup, Row, Screen } from '@/shared/components/ui';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';
import { useTheme } from '@/shared/theme';

import { usePlans } from '../hooks/usePlans';
import { useStoreActions } from '../hooks/useStoreActions';
import { usePurchaseStatus } from '../stores/entitlementStore';
import type { Plan } from '../types';
import { formatPlanName, formatPlanPrice } from '../utils/planLabels';
import { BenefitsCard } from './BenefitsCard';
import { PurchaseStatusNotice, StoreProblemNotice } from './StoreNotices';

function PlansLoadingCard() {
  const { colors } = useTheme();
  return (
    <Card>
      <ActivityIndicator color={colors.primary} />
      <Caption align="center">Getting prices from the store…</Caption>
    </Card>
  );
}

export function Paywall({ onClose }: { onClose?: () => void }) {
  const { plansState, reloadPlans } = usePlans();
  const { runningAction, problem, purchasePlan, restorePurchases } = useStoreActions();
  const canPurchase = usePurchaseStatus() === 'none';
  const [selectedPeriod, setSelectedPeriod] = useState<Plan['period']>('monthly');
  const plans = plansState.status === 'loaded' ? plansState.plans : [];
  const selectedPlan = plans.find(({ period }) => period === selectedPeriod) ?? plans[0];
  const hasFailed = plansState.status === 'failed';
  useAndroidBack(onClose);

  const { isLargeText } = useTheme();
  const notices = (
    <>
      <StoreProblemNotice problem={hasFailed ? 'unavailable' : problem} />
      <PurchaseStatusNotice />
    </>
  );
  // Large notices would fill the footer, so they lead the content, which scrolls back to them.
  const scrollKey = isLargeText ? `${problem}:${canPurchase}` : undefined;

  const footer = (
    <>
      {!isLargeText && notices}
      {hasFailed && <Button label="Try again" onPress={reloadPlans} />}
      {selectedPlan && canPurchase && (
        <>
          <Button
            label="Subscribe"
            isLoading={runningAction === 'purchase'}
            onPress={() => purchasePlan(selectedPlan.productId)}
          />
          <Caption align="center" maxScale={1.2}>
            Renews at {formatPlanPrice(selectedPlan)} until you cancel.
          </Caption>
        </>
      )}
      <Button
        variant="text"
        label="Restore Purchases"
        isLoading={runningAction === 'restore'}
        onPress={restorePurchases}
      />
    </>
  );

  return (
    <Screen
      title="Full access"
      backIcon="close"
      onBack={onClose}
      footer={footer}
      scrollKey={scrollKey}
    >
      {isLargeText && notices}
      <BenefitsCard />
      {plansState.status === 'loading' && <PlansLoadingCard />}
      {selectedPlan && (
        <RadioCardGroup
          label="Plan"
          value={selectedPlan.period}
          onChange={setSelectedPeriod}
          choices={plans.map((plan) => ({
            value: plan.period,
            label: formatPlanPrice(plan),
            description: formatPlanName(plan.period),
          }))}
        />
      )}
      <Caption>
        The free sample needs no plan. A plan renews automatically unless you cancel it in your
        store account at least 24 hours before it ends.
      </Caption>
      <Row wrap justify="center">
        <Button variant="text" label="Terms of Use" onPress={() => router.push('/terms-of-use')} />
        <Button variant="text" label="Privacy" onPress={() => router.push('/privacy')} />
      </Row>
    </Screen>
  );
}
