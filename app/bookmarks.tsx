export { BookmarksScreen as default } from '@/features/progress';
