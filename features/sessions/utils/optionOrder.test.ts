import { groupBy } from '@/shared/utils/groupBy';

import { getOptionOrder } from './optionOrder';

it('gives the same order for the same session and question', () => {
  expect(getOptionOrder('session', 'question')).toEqual(getOptionOrder('session', 'question'));
});

it.each<[string, (id: string) => number[]]>([
  ['sessions', (id) => getOptionOrder(id, 'question')],
  ['questions', (id) => getOptionOrder('session', id)],
])('spreads all 24 orders over consecutive %s', (_description, getOrder) => {
  const orders = Array.from({ length: 2400 }, (_item, index) => getOrder(`id${index}`));
  const counts = [...groupBy(orders, String).values()].map(({ length }) => length);
  expect(counts).toHaveLength(24);
  expect(Math.min(...counts)).toBeGreaterThan(65);
});
