export { DilutionScreen as default } from '@/features/dilution';
