import { z } from 'zod/v3';

import { showDialog, showToast } from '@/shared/components/ui';
import { MAX_SAVED_ITEM_COUNT, upsertItem } from '@/shared/utils/savedItems';

import { createCollection, type Collection } from './storage';

interface SavedItem {
  id: string;
  name: string;
}

interface SavedItemStore<Item> {
  collection: Collection<readonly Item[]>;
  /** Adds or replaces `item` and tells the learner. Returns false when the list is full. */
  saveItem(item: Item): boolean;
  /** Asks first, then deletes `item` and calls `onDeleted`. */
  confirmDeleteItem(item: Item, onDeleted?: () => void): void;
}

interface SavedItemStoreOptions<Item> {
  key: string;
  /** A plural noun, such as "trays". */
  displayName: string;
  itemSchema: z.ZodType<Item, z.ZodTypeDef, unknown>;
}

/** A list of items that the learner names and saves. Reset progress keeps it. */
export function createSavedItemStore<Item extends SavedItem>({
  key,
  displayName,
  itemSchema,
}: SavedItemStoreOptions<Item>): SavedItemStore<Item> {
  const collection = createCollection<readonly Item[]>({
    key,
    displayName: `saved ${displayName}`,
    schema: z.array(itemSchema),
    defaultValue: [],
  });

  function saveItem(item: Item): boolean {
    const items = upsertItem(collection.getValue(), item);
    if (items === null) {
      showToast(`You can keep ${MAX_SAVED_ITEM_COUNT} ${displayName}. Delete one first.`, 'error');
      return false;
    }
    void collection.setValue(items).then(() => showToast('Saved'));
    return true;
  }

  function confirmDeleteItem(item: Item, onDeleted?: () => void): void {
    const deleteItem = () => {
      void collection.setValue(collection.getValue().filter(({ id }) => id !== item.id));
      onDeleted?.();
    };
    showDialog({
      title: `Delete “${item.name}”?`,
      message: 'This can’t be undone.',
      actions: [{ label: 'Delete', tone: 'error', onPress: deleteItem }],
    });
  }

  return { collection, saveItem, confirmDeleteItem };
}
