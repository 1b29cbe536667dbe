export { QuestionDetailScreen as default } from '@/features/sessions';
