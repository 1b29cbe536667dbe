export { CardScreen as default } from '@/features/reference';
