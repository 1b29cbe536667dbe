export { TermsOfUseScreen as default } from '@/features/settings';
