export * from './components/ScoreBar';
export * from './stores/bookmarkStore';
export * from './stores/historyStore';
export * from './types';
export * from './utils/accuracy';
export * from './utils/questionRecords';
export * from './utils/score';
export * from './utils/streak';
