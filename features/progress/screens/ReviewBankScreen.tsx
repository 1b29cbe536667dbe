import CircleCheck from 'lucide-react-native/icons/circle-check';

import { getReviewBank } from '@/features/history';
import { useStatistics } from '@/features/sessions';
import { EmptyState } from '@/shared/components/ui';

import { SavedQuestionsScreen } from '../components/SavedQuestionsScreen';
import { QUICK_QUIZ_ACTION } from '../quickQuizAction';

export function ReviewBankScreen() {
  const { records } = useStatistics();
  return (
    <SavedQuestionsScreen
      title="Missed questions"
      questions={getReviewBank(records)}
      getDetail={({ id }) =>
        records.get(id)?.remainingReviewCount === 1
          ? 'Get it right once more'
          : 'Get it right twice'
      }
      emptyState={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="Nothing to review"
          message="A question you miss waits here until you get it right twice."
          action={QUICK_QUIZ_ACTION}
        />
      }
    />
  );
}
