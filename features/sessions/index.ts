export { ContinueSessionCard } from './components/ContinueSessionCard';
export { QuestionListItem } from './components/QuestionListItem';
export { SessionExpiryWatcher } from './components/SessionExpiryWatcher';
export * from './hooks/useStatistics';
export { MissedReviewScreen } from './screens/MissedReviewScreen';
export { MockExamSetupScreen } from './screens/MockExamSetupScreen';
export { QuestionDetailScreen } from './screens/QuestionDetailScreen';
export { ResultsScreen } from './screens/ResultsScreen';
export { SessionScreen } from './screens/SessionScreen';
export { openSession } from './services/openSession';
export {
  activeSessionCollection,
  finishSessionEarly,
  recoverActiveSession,
} from './stores/activeSessionStore';
export type { ActiveSession, SessionRequest } from './types';
export * from './utils/selectQuestions';
export * from './utils/sessionRequests';
export { countResponses } from './utils/sessionSummary';
export type { Statistics } from './utils/statistics';
