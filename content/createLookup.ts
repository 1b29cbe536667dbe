/** Returns a function that finds an item by id, or undefined for an id that was removed. */
export function createLookup<Item extends { id: string }>(
  items: readonly Item[],
): (id: string | undefined) => Item | undefined {
  const itemsById = new Map<string | undefined, Item>(items.map((item) => [item.id, item]));
  return (id) => itemsById.get(id);
}
