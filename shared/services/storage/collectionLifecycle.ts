import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StoredCollection } from './createCollection';
import { enqueuePriorityRemoval, enqueueWrite } from './writeQueue';

/**
 * Loads every collection and returns those that were unreadable. Their text is copied to
 * `recovery.<key>.<nowMs>` before it is removed. Rejects, having written nothing, if a read fails.
 */
export async function hydrateCollections(
  collections: readonly StoredCollection[],
  nowMs: number,
): Promise<StoredCollection[]> {
  const texts = await Promise.all(collections.map(({ key }) => AsyncStorage.getItem(key)));
  const unreadableCollections: StoredCollection[] = [];
  collections.forEach((collection, index) => {
    const text = texts[index] ?? null;
    if (collection.loadText(text)) return;
    void enqueueWrite(`recovery.${collection.key}.${nowMs}`, text);
    void enqueueWrite(collection.key, null);
    unreadableCollections.push(collection);
  });
  return unreadableCollections;
}

/** Removes the keys in one write and returns the collections to their defaults. */
export function clearCollections(collections: readonly StoredCollection[]): void {
  enqueuePriorityRemoval(collections.map(({ key }) => key));
  collections.forEach((collection) => collection.loadText(null));
}
