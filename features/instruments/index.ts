export { InstrumentThumbnail } from './components/InstrumentThumbnail';
export { InstrumentComparisonScreen } from './screens/InstrumentComparisonScreen';
export { InstrumentDetailScreen } from './screens/InstrumentDetailScreen';
export { InstrumentListScreen } from './screens/InstrumentListScreen';
export { formatInstrumentSize } from './utils/instrumentLabels';
export { searchInstruments } from './utils/searchInstruments';
