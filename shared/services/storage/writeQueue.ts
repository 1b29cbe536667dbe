import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const RETRY_DELAY_MS = 5000;

interface Write {
  /** Null for a removal of several keys. */
  key: string | null;
  execute: () => Promise<void>;
  storedListeners: (() => void)[];
}

/**
 * One queue serves every key, and a failed write blocks those behind it. Storage therefore always
 * holds a state that the app really had, wherever the process is terminated.
 */
let pendingWrites: Write[] = [];
let writeInFlight: Write | null = null;
let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

export const useWriteStatus = create(() => ({ hasFailed: false }));

/** Executes the pending writes. After a failure it runs again in `RETRY_DELAY_MS`. */
export async function flushWrites(): Promise<void> {
  if (writeInFlight) return;
  clearTimeout(retryTimeoutId);
  while (pendingWrites[0]) {
    const write = pendingWrites[0];
    writeInFlight = write;
    try {
      await write.execute();
    } catch {
      useWriteStatus.setState({ hasFailed: true });
      retryTimeoutId = setTimeout(flushWrites, RETRY_DELAY_MS);
      return;
    } finally {
      writeInFlight = null;
    }
    pendingWrites = pendingWrites.filter((other) => other !== write);
    write.storedListeners.forEach((notify) => notify());
  }
  useWriteStatus.setState({ hasFailed: false });
}

/**
 * Resolves once `text`, or a later value of `key`, is stored, and never rejects. A null `text`
 * removes the key. Consecutive writes to one key collapse into the last.
 */
export function enqueueWrite(key: string, text: string | null): Promise<void> {
  const execute = () =>
    text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text);
  return new Promise((resolve) => {
    const lastWrite = pendingWrites[pendingWrites.length - 1];
    if (lastWrite?.key === key && lastWrite !== writeInFlight) {
      lastWrite.execute = execute;
      lastWrite.storedListeners.push(resolve);
    } else {
      pendingWrites.push({ key, execute, storedListeners: [resolve] });
    }
    void flushWrites();
  });
}

/**
 * Removes `keys` ahead of the queue and in place of their pending writes, so that the removal can
 * free the space for which an earlier write is waiting.
 */
export function enqueuePriorityRemoval(keys: readonly string[]): void {
  const isSuperseded = ({ key }: Write) => key !== null && keys.includes(key);
  const removal: Write = {
    key: null,
    execute: () => AsyncStorage.multiRemove(keys),
    storedListeners: pendingWrites.filter(isSuperseded).flatMap((write) => write.storedListeners),
  };
  pendingWrites = [removal, ...pendingWrites.filter((write) => !isSuperseded(write))];
  void flushWrites();
}
