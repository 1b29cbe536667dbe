export { clearCollections, hydrateCollections } from './collectionLifecycle';
export { createCollection, type Collection, type StoredCollection } from './createCollection';
export { flushWrites, useWriteStatus } from './writeQueue';
