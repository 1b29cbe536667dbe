import { groupBy } from './groupBy';

it('keeps keys and items in the order of first appearance', () => {
  expect([...groupBy([3, 2, 1, 4], (value) => value % 2)]).toEqual([
    [1, [3, 1]],
    [0, [2, 4]],
  ]);
});
