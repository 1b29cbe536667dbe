import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import {
  isWithinSizeLimit,
  MAX_VALUE_BYTES,
  parseValue,
  serializeValue,
  type Schema,
} from './envelope';
import { enqueueWrite } from './writeQueue';

/** The part of a collection that hydration and removal need, whatever its value type. */
export interface StoredCollection {
  key: string;
  /** Names the collection to the learner, as in "your saved trays". */
  displayName: string;
  /** Replaces the value in memory. Returns false, and loads the default, if `text` is unreadable. */
  loadText(text: string | null): boolean;
}

export interface Collection<Value> extends StoredCollection {
  getValue(): Value;
  /** Updates memory at once. The promise resolves when the value is stored. */
  setValue(value: Value): Promise<void>;
  canStore(value: Value): boolean;
  subscribe(listener: () => void): () => void;
  /** A hook. `selector` must return a primitive or a part of the value, not a new object. */
  useSelector<Selected>(selector: (value: Value) => Selected): Selected;
  useValue(): Value;
}

interface CollectionOptions<Value> {
  key: string;
  displayName: string;
  schema: Schema<Value>;
  defaultValue: Value;
}

/** Creates a zustand store that is kept under one AsyncStorage key. */
export function createCollection<Value>({
  key,
  displayName,
  schema,
  defaultValue,
}: CollectionOptions<Value>): Collection<Value> {
  const store = createStore(() => ({ value: defaultValue, isHydrated: false }));

  function useSelector<Selected>(selector: (value: Value) => Selected): Selected {
    return useStore(store, ({ value }) => selector(value));
  }

  return {
    key,
    displayName,
    useSelector,
    useValue: () => useSelector((value) => value),
    getValue: () => store.getState().value,
    subscribe: (listener) => store.subscribe(listener),
    canStore: (value) => isWithinSizeLimit(serializeValue(value)),

    loadText(text) {
      const parsed = text === null ? { value: defaultValue } : parseValue(text, schema);
      store.setState({ value: parsed ? parsed.value : defaultValue, isHydrated: true });
      return parsed !== null;
    },

    setValue(value) {
      if (!store.getState().isHydrated) {
        throw new Error(`Collection "${key}" was written before hydration`);
      }
      const text = serializeValue(value);
      if (!isWithinSizeLimit(text)) {
        throw new RangeError(`Value of collection "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
      }
      // Enqueued before listeners run, so that a write they cause is stored after this one.
      const storedPromise = enqueueWrite(key, text);
      store.setState({ value });
      return storedPromise;
    },
  };
}
