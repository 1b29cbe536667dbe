import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { ListSeparator } from './Layout';

/** Returns to the best result when `query` changes. Rows are recycled, not mounted again. */
export function SearchResultList<Item extends { id: string }>({
  query,
  ...listProps
}: FlashListProps<Item> & { query: string }) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  return (
    <FlashList
      ref={listRef}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ListSeparator}
      {...listProps}
    />
  );
}
