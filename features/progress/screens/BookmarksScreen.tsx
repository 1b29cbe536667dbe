import Star from 'lucide-react-native/icons/star';

import { EmptyState } from '@/shared/components/ui';

import { SavedQuestionsScreen } from '../components/SavedQuestionsScreen';
import { useBookmarkedQuestions } from '../hooks/useBookmarkedQuestions';
import { QUICK_QUIZ_ACTION } from '../quickQuizAction';

export function BookmarksScreen() {
  return (
    <SavedQuestionsScreen
      title="Bookmarks"
      questions={useBookmarkedQuestions()}
      emptyState={
        <EmptyState
          icon={Star}
          tone="warning"
          title="No bookmarks yet"
          message="Tap the star on any question to keep it here."
          action={QUICK_QUIZ_ACTION}
        />
      }
    />
  );
}
