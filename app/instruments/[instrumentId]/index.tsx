export { InstrumentDetailScreen as default } from '@/features/instruments';
