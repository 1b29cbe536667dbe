export { EditProductScreen as default } from '@/features/dilution';
