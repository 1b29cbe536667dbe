export { NewTrayScreen as default } from '@/features/trays';
