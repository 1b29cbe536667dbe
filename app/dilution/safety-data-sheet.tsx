export { SdsReferenceScreen as default } from '@/features/dilution';
