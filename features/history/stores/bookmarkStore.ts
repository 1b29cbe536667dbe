import { z } from 'zod/v3';

import { createCollection } from '@/shared/services/storage';

import { bookmarkSchema, type Bookmark } from '../types';

/** Newest first. */
export const bookmarksCollection = createCollection<readonly Bookmark[]>({
  key: 'bookmarks',
  displayName: 'bookmarks',
  schema: z.array(bookmarkSchema),
  defaultValue: [],
});

export function toggleBookmark(questionId: string): void {
  const bookmarks = bookmarksCollection.getValue();
  const otherBookmarks = bookmarks.filter((bookmark) => bookmark.questionId !== questionId);
  const wasBookmarked = otherBookmarks.length < bookmarks.length;
  void bookmarksCollection.setValue(
    wasBookmarked ? otherBookmarks : [{ questionId, createdAt: Date.now() }, ...bookmarks],
  );
}

export function useIsBookmarked(questionId: string): boolean {
  return bookmarksCollection.useSelector((bookmarks) =>
    bookmarks.some((bookmark) => bookmark.questionId === questionId),
  );
}
