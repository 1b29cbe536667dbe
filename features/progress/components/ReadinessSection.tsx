import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';

import { CoverageMap, ReadinessCard } from '@/features/study-plan';
import { canUsePaidFeatures, useAccess } from '@/features/subscription';
import { ListCard } from '@/shared/components/ui';

export function ReadinessSection() {
  if (!canUsePaidFeatures(useAccess())) {
    return (
      <ListCard
        isLocked
        icon={Gauge}
        title="Are you ready?"
        subtitle="Expected mock score and coverage"
        onPress={() => router.push('/paywall')}
      />
    );
  }
  return (
    <>
      <ReadinessCard />
      <CoverageMap />
    </>
  );
}
