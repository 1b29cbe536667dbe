import Star from 'lucide-react-native/icons/star';

import { createQuickQuizRequest, openSession } from '@/features/sessions';
import { EmptyState } from '@/shared/components/ui';

import { SavedQuestionsScreen } from '../components/SavedQuestionsScreen';
import { useBookmarkedQuestions } from '../hooks/useBookmarkedQuestions';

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
          action={{
            label: 'Start a Quick Quiz',
            onPress: () => openSession(createQuickQuizRequest),
          }}
        />
      }
    />
  );
}
