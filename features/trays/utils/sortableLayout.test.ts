import { getAutoScrollVelocity, getDropIndex, getRowOffsets, moveItem } from './sortableLayout';

const IDS = ['a', 'b', 'c'];
const HEIGHTS = { a: 50, b: 200, c: 60 };
const VIEWPORT_HEIGHT = 500;

it.each([
  [0, 2, 'bca'],
  [2, 0, 'cab'],
  [0, -1, 'abc'],
  [3, 0, 'abc'],
])('moves index %i to %i', (fromIndex, toIndex, expectedOrder) => {
  expect(moveItem(IDS, fromIndex, toIndex).join('')).toBe(expectedOrder);
});

it('stacks rows of different heights', () => {
  expect(getRowOffsets(IDS, HEIGHTS)).toEqual([0, 50, 250, 310]);
});

it.each([
  [99, 0],
  [101, 1],
  [260, 2],
])('drops a row whose top is at %i at index %i', (draggedTop, expectedIndex) => {
  expect(getDropIndex(IDS, HEIGHTS, 'a', draggedTop)).toBe(expectedIndex);
});

it('scrolls toward the edge that the pointer approaches', () => {
  expect(getAutoScrollVelocity(490, 100, VIEWPORT_HEIGHT)).toBeGreaterThan(0);
  expect(getAutoScrollVelocity(10, -100, VIEWPORT_HEIGHT)).toBeLessThan(0);
});

it('does not scroll in the middle of the viewport', () => {
  expect(getAutoScrollVelocity(250, 100, VIEWPORT_HEIGHT)).toBe(0);
});

it('does not scroll while the pointer leaves an edge', () => {
  expect(getAutoScrollVelocity(480, -10, VIEWPORT_HEIGHT)).toBe(0);
});
