export { BookmarksScreen } from './screens/BookmarksScreen';
export { ProgressScreen } from './screens/ProgressScreen';
export { ReviewBankScreen } from './screens/ReviewBankScreen';
export { SessionHistoryScreen } from './screens/SessionHistoryScreen';
