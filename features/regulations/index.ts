export { CardDetails } from './components/CardDetails';
export { CardLibrary } from './components/CardLibrary';
export { getCardQuestions } from './utils/cardQuestions';
