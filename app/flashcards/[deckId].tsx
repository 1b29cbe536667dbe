export { FlashcardRoundScreen as default } from '@/features/study-plan';
