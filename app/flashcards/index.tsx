export { FlashcardDecksScreen as default } from '@/features/study-plan';
