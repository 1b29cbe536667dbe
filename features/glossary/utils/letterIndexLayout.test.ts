import { getLabelInterval, getLetterIndexAt } from './letterIndexLayout';

it.each([
  [-40, 0],
  [9.9, 0],
  [10, 1],
  [255, 25],
  [900, 25],
])('maps offset %d to letter %d', (offsetY, expected) => {
  expect(getLetterIndexAt(offsetY, { height: 260, letterCount: 26 })).toBe(expected);
});

it('selects the first letter before the control is measured', () => {
  expect(getLetterIndexAt(0, { height: 0, letterCount: 26 })).toBe(0);
});

it.each([
  [0, 1],
  [500, 1],
  [260, 2],
  [130, 3],
])('at height %d has a label interval of %d', (height, expected) => {
  expect(getLabelInterval({ height, letterCount: 26 })).toBe(expected);
});
