import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';

import {
  countAnswersUntilWeakArea,
  findWeakArea,
  getDomainAccuracies,
  getScorePercent,
} from '@/features/history';
import { createWeakAreaRequest, openSession, useStatistics } from '@/features/sessions';
import { ListCard } from '@/shared/components/ui';
import { formatCount } from '@/shared/utils/formatCount';

export function WeakAreaCard() {
  const accuracies = getDomainAccuracies(useStatistics().records);
  const weakArea = findWeakArea(accuracies);
  const cardProps = { icon: Target, tone: 'warning', title: 'Weak-Area Review' } as const;
  if (!weakArea) {
    const answerCount = formatCount(countAnswersUntilWeakArea(accuracies), 'more answer');
    return (
      <ListCard
        {...cardProps}
        subtitle={`Needs ${answerCount} in one domain`}
        onPress={() => router.navigate('/practice')}
      />
    );
  }
  return (
    <ListCard
      {...cardProps}
      subtitle={`${weakArea.domain.shortName} · ${getScorePercent(weakArea.score)}%`}
      onPress={() => openSession((context) => createWeakAreaRequest(weakArea.domain, context))}
    />
  );
}
