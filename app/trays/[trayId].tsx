export { SavedTrayScreen as default } from '@/features/trays';
