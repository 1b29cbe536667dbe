export { NewProductScreen as default } from '@/features/dilution';
