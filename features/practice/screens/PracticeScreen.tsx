import { getDomainAccuracies } from '@/features/history';
import { useStatistics } from '@/features/sessions';
import { TabScreen } from '@/shared/components/ui';

import { DomainCard } from '../components/DomainCard';

export function PracticeScreen() {
  const accuracies = getDomainAccuracies(useStatistics().records);
  return (
    <TabScreen title="Practice" subtitle="Seven domains, weighted like your mock exam">
      {accuracies.map((accuracy) => (
        <DomainCard key={accuracy.domain.id} {...accuracy} />
      ))}
    </TabScreen>
  );
}
