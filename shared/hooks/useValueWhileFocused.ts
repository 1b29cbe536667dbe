import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Collection } from '@/shared/services/storage';

/** Follows `collection` only while the screen is focused, so a covered screen costs a tap nothing. */
export function useValueWhileFocused<Value>(collection: Collection<Value>): Value {
  const [value, setValue] = useState(collection.getValue);
  useFocusEffect(
    useCallback(() => {
      setValue(collection.getValue());
      return collection.subscribe(() => setValue(collection.getValue()));
    }, [collection]),
  );
  return value;
}
