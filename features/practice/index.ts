export { DomainSetupScreen } from './screens/DomainSetupScreen';
export { PracticeScreen } from './screens/PracticeScreen';
