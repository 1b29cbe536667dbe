export { InstrumentComparisonScreen as default } from '@/features/instruments';
