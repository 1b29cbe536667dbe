export { CardScreen } from './screens/CardScreen';
export { ReferenceScreen } from './screens/ReferenceScreen';
