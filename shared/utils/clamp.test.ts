import { clamp } from './clamp';

it('limits a value to an inclusive range', () => {
  expect([-1, 0, 3, 5, 6].map((value) => clamp(value, 0, 5))).toEqual([0, 0, 3, 5, 5]);
});
