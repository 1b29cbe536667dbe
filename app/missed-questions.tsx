export { ReviewBankScreen as default } from '@/features/progress';
