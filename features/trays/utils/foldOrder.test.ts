import { FOLD_SIDES, WRAP_METHODS, type FoldSide } from '@/content/trays';
import { createSeededRandom } from '@/shared/utils/random';

import { findMisorderedSteps, shuffleFolds } from './foldOrder';

function getPermutations(sides: readonly FoldSide[]): FoldSide[][] {
  if (sides.length === 0) return [[]];
  return sides.flatMap((side) =>
    getPermutations(sides.filter((other) => other !== side)).map((rest) => [side, ...rest]),
  );
}

it.each([
  ['envelope', ['near left right far', 'near right left far']],
  ['square', ['near far left right', 'near far right left']],
] as const)('accepts exactly two of the 24 orders for the %s fold', (method, expectedOrders) => {
  const acceptedOrders = getPermutations(FOLD_SIDES)
    .filter((order) => findMisorderedSteps(method, order).length === 0)
    .map((order) => order.join(' '));
  expect(acceptedOrders).toEqual(expectedOrders);
});

it.each(WRAP_METHODS)('shuffles the %s fold into the 22 incorrect orders only', (method) => {
  const random = createSeededRandom('folds');
  const orders = Array.from({ length: 500 }, () => shuffleFolds(method, random));
  expect(orders.filter((order) => findMisorderedSteps(method, order).length === 0)).toEqual([]);
  expect(new Set(orders.map(String)).size).toBe(22);
});
