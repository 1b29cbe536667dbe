/** Returns a number from 0 inclusive to 1 exclusive, as `Math.random` does. */
export type RandomSource = () => number;

const UINT32_RANGE = 2 ** 32;

/** A Weyl sequence through the MurmurHash3 finalizer, seeded with the FNV-1a hash of `seed`. */
export function createSeededRandom(seed: string): RandomSource {
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index += 1) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  }
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / UINT32_RANGE;
  };
}

/** Returns a shuffled copy of `items`. */
export function shuffle<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const shuffledItems = [...items];
  for (let index = shuffledItems.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(random() * (index + 1));
    const item = shuffledItems[index] as Item;
    shuffledItems[index] = shuffledItems[otherIndex] as Item;
    shuffledItems[otherIndex] = item;
  }
  return shuffledItems;
}

const ID_LENGTH = 8;

/** Returns a base-36 id of 8 characters. */
export function createId(random: RandomSource): string {
  return Array.from({ length: ID_LENGTH }, () => Math.floor(random() * 36).toString(36)).join('');
}
