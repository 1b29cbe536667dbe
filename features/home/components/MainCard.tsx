import Play from 'lucide-react-native/icons/play';

import { createQuickQuizRequest, openSession } from '@/features/sessions';
import { useDailyPlan, type DailyPlan } from '@/features/study-plan';
import { canUsePaidFeatures, useAccess } from '@/features/subscription';
import {
  AdaptiveRow,
  AppText,
  Button,
  Caption,
  Card,
  Column,
  ProgressRing,
} from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';
import { formatCount } from '@/shared/utils/formatCount';

import { ExamCountdown } from './ExamCountdown';

function QuickQuizButton() {
  return (
    <Button
      variant="inverse"
      icon={Play}
      label="Start a Quick Quiz"
      onPress={() => openSession(createQuickQuizRequest)}
    />
  );
}

function describePlan({ targetCount, doneCount, reviewIds, unseenCount }: DailyPlan): string {
  if (targetCount === 0) return 'Nothing is due today. You’re all caught up.';
  if (doneCount === targetCount) return 'Today’s plan is done. Nice work.';
  const parts = [
    reviewIds.length > 0 && formatCount(reviewIds.length, 'review'),
    unseenCount > 0 && formatCount(unseenCount, 'new question'),
  ];
  return `${parts.filter(Boolean).join(' and ')} to go`;
}

function PlanRing({ doneCount, targetCount }: DailyPlan) {
  return (
    <ProgressRing
      size={100}
      color="onPrimaryVariant"
      fraction={doneCount / targetCount}
      accessibilityLabel={`${doneCount} of ${targetCount} questions done today`}
    >
      <AppText
        variant={targetCount < 100 ? 'title' : 'subtitle'}
        weight="semibold"
        color="onPrimary"
        maxScale={1}
      >
        {doneCount}/{targetCount}
      </AppText>
      <Caption color="onPrimary" maxScale={1}>
        today
      </Caption>
    </ProgressRing>
  );
}

function DailyPlanCard() {
  const { plan, openPlan } = useDailyPlan();
  const { isLargeText } = useTheme();
  return (
    <Card isPrimary>
      <AdaptiveRow>
        <Column grow={!isLargeText}>
          <ExamCountdown />
        </Column>
        {plan.targetCount > 0 && <PlanRing {...plan} />}
      </AdaptiveRow>
      {plan.doneCount < plan.targetCount ? (
        <Button
          variant="inverse"
          icon={Play}
          label={plan.doneCount === 0 ? 'Start today’s plan' : 'Finish today’s plan'}
          onPress={openPlan}
        />
      ) : (
        <QuickQuizButton />
      )}
      <Caption color="onPrimary" align="center">
        {describePlan(plan)}
      </Caption>
    </Card>
  );
}

export function MainCard() {
  if (canUsePaidFeatures(useAccess())) return <DailyPlanCard />;
  return (
    <Card isPrimary>
      <ExamCountdown />
      <QuickQuizButton />
    </Card>
  );
}
