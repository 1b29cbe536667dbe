import {
  bendShape,
  createCrossHatchPattern,
  createCup,
  createEllipsoid,
  createLathe,
  createRibbon,
  createTube,
  engraveShape,
  hollowShape,
  paintShape,
  smoothMax,
  trimShape,
  uniteShapes,
  type DetailView,
  type InstrumentFamily,
  type InstrumentModel,
} from '../modeling';
import { createHollowHandle, cutHexagonalFlats } from '../parts/rod-handle';

const BLADE_DETAILS = {
  wideDetail: { target: 'tip', width: 66, view: 'overview' },
  closeDetail: { target: 'tip', width: 46, view: 'tip' },
} satisfies Record<string, DetailView>;

/** The flat blade widens to a straight, beveled edge. */
function createKey(): InstrumentModel {
  const length = 190;
  const handle = createLathe({
    profile: [
      { x: 0, radius: 6.8, cornerRadius: 4 },
      { x: 98, radius: 6.8, cornerRadius: 12 },
      { x: 114, radius: 3.4 },
    ],
  });
  const blade = createRibbon({
    widthAxis: 'y',
    endRadius: 2,
    path: [
      { x: 110, width: 7, thickness: 7 },
      { x: 140, width: 6, thickness: 5.6 },
      { x: 158, width: 6.4, thickness: 4.4 },
      { x: 172, z: 1.6, width: 12.4, thickness: 3 },
      { x: 182, z: 0.8, width: 13, thickness: 2.6 },
      { x: length, z: -2.6, thickness: 2.4 },
    ],
    modify: (distance, { fromEnd, normal, halfThickness }) =>
      smoothMax(distance, normal + halfThickness - 0.2 - fromEnd * 0.4, 0.05),
  });
  return {
    shape: uniteShapes([cutHexagonalFlats(handle, 11.8), blade], 0.6),
    ...BLADE_DETAILS,
    closeDetail: { target: 'tip', width: 46, view: { tilt: 76, yaw: -10 } },
  };
}

/** A rounded, flat-faced paddle ends a long shaft with a two-handed knurled grip. */
function createCobb(): InstrumentModel {
  const length = 280;
  const handle = createLathe({
    profile: [
      { x: 0, radius: 9.5, cornerRadius: 4 },
      { x: 135, radius: 9.5, cornerRadius: 8 },
      { x: 150, radius: 4.4 },
    ],
  });
  const grip = engraveShape(handle, {
    pattern: createCrossHatchPattern({ pitch: 3, depth: 0.4 }),
    startX: 10,
    endX: 126,
    across: 'around',
  });
  const shaft = createTube({
    path: [
      { x: 148, radius: 4.4 },
      { x: length - 26, radius: 2.8 },
    ],
  });
  const paddle = createEllipsoid({ size: { x: 29, y: 19, z: 7 }, center: { x: length - 14.5 } });
  const blade = trimShape(
    uniteShapes([shaft, paddle], 3),
    (x, _y, z) => (z - Math.max(length - 22 - x, 0) ** 2 * 0.02) * 0.6,
  );
  return {
    shape: uniteShapes(
      [
        hollowShape(grip, 1.6),
        paintShape(bendShape(blade, { startX: length - 22, length: 22, degrees: 10 }), 'satin'),
      ],
      0.6,
    ),
    ...BLADE_DETAILS,
  };
}

/** A small, deep, closed cup ends a rigid tapered shaft. */
function createBrun(): InstrumentModel {
  const length = 180;
  const cup = { length: 11, width: 8, depth: 4.4, wall: 0.6 };
  const shaft = createTube({
    path: [
      { x: 98, radius: 3.8 },
      { x: length - cup.length - 1, radius: 1.7 },
    ],
  });
  return {
    shape: uniteShapes(
      [
        createHollowHandle({ length: 100, radius: 11.5 }),
        shaft,
        createCup({ ...cup, center: { x: length - cup.length / 2, z: 1.6 } }),
      ],
      0.8,
    ),
    wideDetail: { target: 'tip', width: 42, view: 'overview' },
    closeDetail: { target: 'tip', width: 24, view: 'tip' },
  };
}

export const instruments: InstrumentFamily = { key: createKey, cobb: createCobb, brun: createBrun };
