import { loadProcess, settleWrites } from '@/tests/support/appProcess';
import { device } from '@/tests/support/device';

const RETRY_DELAY_MS = 5000;
const { storage } = device;
const listWrittenKeys = () => storage.writeLog.map(({ key }) => key);

let queue: typeof import('./writeQueue');

beforeEach(() => {
  loadProcess();
  queue = jest.requireActual('./writeQueue');
});

it('keeps the order of writes when an earlier one is slower', async () => {
  storage.delayMs = 1000;
  void queue.enqueueWrite('first', 'old');
  storage.delayMs = 1;
  void queue.enqueueWrite('second', 'value');
  void queue.enqueueWrite('first', 'new');
  await jest.runAllTimersAsync();
  expect(listWrittenKeys()).toEqual(['first', 'second', 'first']);
  expect(storage.values.get('first')).toBe('new');
});

it('collapses consecutive waiting writes to one key and resolves them all', async () => {
  await Promise.all(['1', '2', '3', '4'].map((text) => queue.enqueueWrite('key', text)));
  expect(listWrittenKeys()).toEqual(['key', 'key']);
  expect(storage.values.get('key')).toBe('4');
});

it('reports a failed write and leaves its promise pending', async () => {
  const onStored = jest.fn();
  storage.isFailingWrites = true;
  void queue.enqueueWrite('key', 'value').then(onStored);
  await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS);
  expect(queue.useWriteStatus.getState().hasFailed).toBe(true);
  expect(onStored).not.toHaveBeenCalled();
});

it.each([
  ['after the retry delay', () => jest.advanceTimersByTimeAsync(RETRY_DELAY_MS)],
  ['on request', () => queue.flushWrites()],
])('retries failed writes in order %s', async (_description, triggerRetry) => {
  storage.isFailingWrites = true;
  ['first', 'second', 'third'].forEach((key) => void queue.enqueueWrite(key, 'value'));
  await settleWrites();
  storage.clearFaults();
  await triggerRetry();
  expect(listWrittenKeys()).toEqual(['first', 'second', 'third']);
  expect(queue.useWriteStatus.getState().hasFailed).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

describe('with a full database', () => {
  beforeEach(async () => {
    storage.values.set('large', 'x'.repeat(6 * 1024 * 1024 - 1));
    void queue.enqueueWrite('blocked', 'value');
    void queue.enqueueWrite('tiny', 'x');
    await settleWrites();
  });

  it('holds back the writes behind the one that does not fit', () => {
    expect(listWrittenKeys()).toEqual([]);
    expect(queue.useWriteStatus.getState().hasFailed).toBe(true);
  });

  it('runs a priority removal first, so that the waiting writes fit', async () => {
    queue.enqueuePriorityRemoval(['large']);
    await settleWrites();
    expect([...storage.values.keys()]).toEqual(['blocked', 'tiny']);
  });
});

it('lets no earlier write restore a removed key', async () => {
  storage.delayMs = 100;
  const promises = ['key', 'other', 'key'].map((key) => queue.enqueueWrite(key, 'value'));
  queue.enqueuePriorityRemoval(['key']);
  await jest.runAllTimersAsync();
  await Promise.all(promises);
  expect([...storage.values.keys()]).toEqual(['other']);
});

it('keeps a write that follows the removal of its key', async () => {
  void queue.enqueueWrite('key', 'old');
  queue.enqueuePriorityRemoval(['key']);
  await queue.enqueueWrite('key', 'new');
  expect(storage.values.get('key')).toBe('new');
});
