export { SessionHistoryScreen as default } from '@/features/progress';
