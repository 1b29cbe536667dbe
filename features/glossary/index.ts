export { Glossary } from './components/Glossary';
export { TermScreen } from './screens/TermScreen';
