export { RetakeScreen as default } from '@/features/study-plan';
