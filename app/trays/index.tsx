export { TrayListScreen as default } from '@/features/trays';
