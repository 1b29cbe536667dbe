import { findBankQuestion, type BankQuestion } from '@/content';
import { bookmarksCollection } from '@/features/history';
import { useValueWhileFocused } from '@/shared/hooks/useValueWhileFocused';

export function useBookmarkedQuestions(): BankQuestion[] {
  const bookmarks = useValueWhileFocused(bookmarksCollection);
  return bookmarks.flatMap(({ questionId }) => findBankQuestion(questionId) ?? []);
}
