export { AboutExamsScreen as default } from '@/features/settings';
