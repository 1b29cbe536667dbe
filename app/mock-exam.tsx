export { MockExamSetupScreen as default } from '@/features/sessions';
