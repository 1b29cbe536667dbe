import { memoizeLast } from './memoizeLast';

it('computes again only when the identity of the argument changes', () => {
  const copyList = memoizeLast((list: number[]) => [...list]);
  const list = [1];
  const result = copyList(list);
  expect(copyList(list)).toBe(result);
  expect(copyList([1])).not.toBe(result);
});
