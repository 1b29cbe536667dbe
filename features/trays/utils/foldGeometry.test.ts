import { FOLD_SIDES, WRAP_METHODS } from '@/content/trays';

import { foldWrap, getExtent, PACK_HALF_SIZE, SIDE_NORMALS } from './foldGeometry';

it.each(WRAP_METHODS)('keeps every layer of a closed %s pack inside the pack', (method) => {
  const { outline, flaps } = foldWrap(method, FOLD_SIDES);
  const points = [...outline, ...flaps.flatMap(({ body, cuff }) => [...body, ...cuff])];
  expect(getExtent(points, SIDE_NORMALS.left)).toBeCloseTo(PACK_HALF_SIZE.width);
  expect(getExtent(points, SIDE_NORMALS.right)).toBeCloseTo(PACK_HALF_SIZE.width);
  expect(getExtent(points, SIDE_NORMALS.near)).toBeCloseTo(PACK_HALF_SIZE.height);
  expect(getExtent(points, SIDE_NORMALS.far)).toBeCloseTo(PACK_HALF_SIZE.height);
});

it.each(WRAP_METHODS)('carries the near flap of the %s fold past the center', (method) => {
  const [flap] = foldWrap(method, ['near']).flaps;
  expect(getExtent(flap?.body ?? [], SIDE_NORMALS.far)).toBeGreaterThan(0);
});
