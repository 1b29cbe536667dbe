import ChartColumn from 'lucide-react-native/icons/chart-column';

import { createQuickQuizRequest, openSession } from '@/features/sessions';
import { EmptyState } from '@/shared/components/ui';

export function FirstQuizPrompt() {
  return (
    <EmptyState
      icon={ChartColumn}
      title="Take your first quiz"
      message="Your accuracy, mock exam scores and history will show up here."
      action={{ label: 'Start a Quick Quiz', onPress: () => openSession(createQuickQuizRequest) }}
    />
  );
}
