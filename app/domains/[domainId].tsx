export { DomainSetupScreen as default } from '@/features/practice';
