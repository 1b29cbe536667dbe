export { MissedReviewScreen as default } from '@/features/sessions';
