import ChartColumn from 'lucide-react-native/icons/chart-column';

import { EmptyState } from '@/shared/components/ui';

import { QUICK_QUIZ_ACTION } from '../quickQuizAction';

export function FirstQuizPrompt() {
  return (
    <EmptyState
      icon={ChartColumn}
      title="Take your first quiz"
      message="Your accuracy, mock exam scores and history will show up here."
      action={QUICK_QUIZ_ACTION}
    />
  );
}
