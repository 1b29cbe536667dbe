export { ResultsScreen as default } from '@/features/sessions';
