import { nameSchema, upsertItem } from './savedItems';

const fullList = Array.from({ length: 200 }, (_item, index) => ({ id: `${index}`, name: 'Old' }));

it.each(['a', '手術セット', '𠮷'.repeat(60)])('accepts and trims the name %s', (name) => {
  expect(nameSchema.parse(`  ${name} `)).toBe(name);
});

it.each(['', '   ', 'a'.repeat(61)])('rejects the name "%s"', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});

it('adds the 200th item first', () => {
  const item = { id: 'new', name: 'New' };
  expect(upsertItem(fullList.slice(1), item)).toEqual([item, ...fullList.slice(1)]);
});

it('refuses a 201st item', () => {
  expect(upsertItem(fullList, { id: 'new', name: 'New' })).toBeNull();
});

it('replaces an item at its index in a full list', () => {
  const items = upsertItem(fullList, { id: '5', name: 'New' });
  expect(items).toHaveLength(200);
  expect(items?.[5]?.name).toBe('New');
});
