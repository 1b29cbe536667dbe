export { CoverageMap } from './components/CoverageMap';
export { ReadinessCard } from './components/ReadinessCard';
export { useDailyPlan } from './hooks/useDailyPlan';
export { FlashcardDecksScreen } from './screens/FlashcardDecksScreen';
export { FlashcardRoundScreen } from './screens/FlashcardRoundScreen';
export { RetakeScreen } from './screens/RetakeScreen';
export {
  flashcardScheduleCollection,
  questionScheduleCollection,
  subscribeScheduleToHistory,
} from './stores/scheduleStore';
export { sectionMarksCollection } from './stores/sectionMarkStore';
export type { DailyPlan } from './utils/dailyPlan';
