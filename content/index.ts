export { findInstrument } from './instrumentQuestions';
export { INSTRUMENTS } from './instruments';
export * from './questionAccessors';
export { QUESTIONS } from './questions';
export * from './reference';
export * from './syllabus';
export * from './types';
