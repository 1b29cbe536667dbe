export { InstrumentListScreen as default } from '@/features/instruments';
