import { z } from 'zod/v3';

export const MAX_NAME_LENGTH = 60;

/** The limit for each kind: trays, products and presets. */
export const MAX_SAVED_ITEM_COUNT = 200;

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

const VISIBLE_CHARACTER = /[^\s\u200b-\u200f\u2060]/;

export const nameSchema = z
  .string()
  .trim()
  .regex(VISIBLE_CHARACTER, 'Enter a name.')
  .refine(
    (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );

/** Replaces the item with the same id, or adds it first. Returns null when the list is full. */
export function upsertItem<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] | null {
  if (items.some(({ id }) => id === item.id)) {
    return items.map((other) => (other.id === item.id ? item : other));
  }
  return items.length < MAX_SAVED_ITEM_COUNT ? [item, ...items] : null;
}
