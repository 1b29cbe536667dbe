import { subtractShape, uniteShapes } from './booleans';
import { createLoft } from './loft';
import { createLathe, createPlate } from './outlines';
import { createTransversePattern } from './patterns';
import { createBox, createLoop, createSphere } from './primitives';
import { paintShape, type Shape } from './shape';
import { createRibbon, createTube } from './sweeps';
import { bendShape, rotateShape } from './transforms';
import { sampleVolume } from './volume';

const rod = createTube({ radius: 1, path: [{ x: 0 }, { x: 40 }] });

describe('sampleVolume', () => {
  const square = [
    { x: 0, y: 0 },
    { x: 20, y: 0 },
    { x: 20, y: 20 },
    { x: 0, y: 20 },
  ];
  const cases: [string, Shape, number][] = [
    ['sphere', createSphere({ radius: 5 }), (4 / 3) * Math.PI * 125],
    ['box', createBox({ size: { x: 20, y: 10, z: 1.3 }, edgeRadius: 0 }), 260],
    ['torus', createLoop({ length: 20, width: 20, wireWidth: 4 }), Math.PI * 4 * Math.PI * 20],
    [
      'hollow tube',
      createTube({ radius: 3, wall: 1, path: [{ x: 0 }, { x: 40 }] }),
      Math.PI * 5 * 40,
    ],
    ['plate', createPlate({ outline: square, thickness: 2, edgeRadius: 0 }), 800],
    [
      'lathed cone',
      createLathe({
        profile: [
          { x: 0, radius: 6 },
          { x: 20, radius: 0 },
        ],
        cornerRadius: 0,
      }),
      Math.PI * 240,
    ],
  ];

  test.each(cases)(
    'is within 3 percent of the analytic volume of a %s',
    (_name, shape, expected) => {
      expect(Math.abs(sampleVolume(shape, 0.5).volume / expected - 1)).toBeLessThan(0.03);
    },
  );
});

describe('sweeps', () => {
  test('bendRadius joins straight runs with a circular arc', () => {
    const tube = createTube({ radius: 1, bendRadius: 10, path: [{ x: -30 }, { x: 0 }, { y: 30 }] });
    expect(tube.measureDistance(0, 0, 0)).toBeCloseTo(10 * Math.SQRT2 - 10 - 1, 2);
  });

  test('a ribbon inherits its section and lays its width along widthAxis', () => {
    const ribbon = createRibbon({ widthAxis: 'y', path: [{ width: 10, thickness: 2 }, { x: 30 }] });
    expect(ribbon.measureDistance(25, 8, 0)).toBeCloseTo(3);
    expect(ribbon.measureDistance(25, 0, 8)).toBeCloseTo(7);
  });

  test('a ribbon rejects a widthAxis that is parallel to its path', () => {
    const path = [{ width: 10, thickness: 2 }, { x: 30 }];
    expect(() => createRibbon({ widthAxis: 'x', path })).toThrow('widthAxis');
  });

  test('a loft rejects stations that do not ascend', () => {
    const section = { width: 2, thickness: 2 };
    expect(() =>
      createLoft([
        { x: 5, ...section },
        { x: 1, ...section },
      ]),
    ).toThrow('ascending');
  });
});

describe('transforms', () => {
  test('rotation about z turns +x to +y', () => {
    expect(rotateShape(rod, 'z', 90).measureDistance(0, 35, 0)).toBeCloseTo(-1);
  });

  test('a 90 degree bend preserves arc length and extends the bounds', () => {
    const arcLength = 5 * Math.PI;
    const bent = bendShape(rod, { startX: 10, length: arcLength, degrees: 90 });
    const tipZ = 10 + (30 - arcLength) + 1;
    expect(bent.measureDistance(20, 0, tipZ)).toBeCloseTo(0);
    expect(bent.bounds.max.z).toBeGreaterThanOrEqual(tipZ);
  });
});

describe('booleans', () => {
  const sphere = createSphere({ radius: 3, center: { x: 40 } });

  test('a union reports the material of the nearest part', () => {
    const union = uniteShapes([rod, paintShape(sphere, 'gold')]);
    expect([union.getMaterial(5, 1, 0), union.getMaterial(43, 0, 0)]).toEqual(['steel', 'gold']);
  });

  test('culling never overestimates the distance of a union', () => {
    const union = uniteShapes([rod, sphere]);
    for (let x = -20; x <= 60; x += 2) {
      const exact = Math.min(rod.measureDistance(x, 6, 4), sphere.measureDistance(x, 6, 4));
      expect(union.measureDistance(x, 6, 4)).toBeLessThanOrEqual(exact + 1e-9);
    }
  });

  test('subtraction removes the interior of the cutter', () => {
    expect(subtractShape(rod, sphere).measureDistance(39, 0, 0)).toBeGreaterThan(0);
  });
});

test('transverse serrations of mating jaws are complementary', () => {
  const pattern = createTransversePattern({ pitch: 1, depth: 0.5 });
  expect(pattern(0.3, 0, false) + pattern(0.3, 0, true)).toBeCloseTo(0.5);
});
