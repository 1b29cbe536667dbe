import { z } from 'zod/v3';

import { device } from '@/tests/support/device';

import { createCollection } from './createCollection';
import { MAX_VALUE_BYTES, serializeValue } from './envelope';

function createTextCollection(key = 'text') {
  return createCollection({ key, displayName: key, schema: z.string(), defaultValue: 'default' });
}

it('refuses a write before hydration', () => {
  expect(() => createTextCollection().setValue('value')).toThrow('before hydration');
});

it('updates memory before storage', async () => {
  const collection = createTextCollection();
  collection.loadText(null);
  const storedPromise = collection.setValue('value');
  expect(collection.getValue()).toBe('value');
  expect(device.storage.values.size).toBe(0);
  await storedPromise;
  expect(device.storage.values.get('text')).toBe(serializeValue('value'));
});

it('refuses an oversized value and keeps the current one', () => {
  const collection = createTextCollection();
  collection.loadText(serializeValue('current'));
  const oversizedValue = 'x'.repeat(MAX_VALUE_BYTES);
  expect(collection.canStore(oversizedValue)).toBe(false);
  expect(() => collection.setValue(oversizedValue)).toThrow(RangeError);
  expect(collection.getValue()).toBe('current');
});

it("stores a listener's write after the write that caused it", async () => {
  const source = createTextCollection('source');
  const derived = createTextCollection('derived');
  [source, derived].forEach((collection) => collection.loadText(null));
  await new Promise((resolve) => {
    source.subscribe(() => resolve(derived.setValue('value')));
    void source.setValue('value');
  });
  expect(device.storage.writeLog.map(({ key }) => key)).toEqual(['source', 'derived']);
});
