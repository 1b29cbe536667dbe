import { groupBy } from './groupBy';
import { createId, createSeededRandom, shuffle } from './random';

const drawValues = (seed: string) => Array.from({ length: 1000 }, createSeededRandom(seed));

it('repeats a sequence only for the same seed', () => {
  expect(drawValues('a')).toEqual(drawValues('a'));
  expect(drawValues('a')).not.toEqual(drawValues('b'));
});

it('draws from 0 inclusive to 1 exclusive', () => {
  expect(drawValues('range').every((value) => value >= 0 && value < 1)).toBe(true);
});

it('shuffles a copy into every permutation about equally often', () => {
  const random = createSeededRandom('shuffle');
  const items = Object.freeze([1, 2, 3]);
  const orders = Array.from({ length: 6000 }, () => shuffle(items, random));
  const counts = [...groupBy(orders, String).values()].map(({ length }) => length);
  expect(counts).toHaveLength(6);
  expect(Math.min(...counts)).toBeGreaterThan(920);
});

it.each([
  [0, '00000000'],
  [0.999999, 'zzzzzzzz'],
])('creates an id of 8 characters from the draw %d', (value, id) => {
  expect(createId(() => value)).toBe(id);
});
