import {
  createEllipsoid,
  createRibbon,
  createSphere,
  createTube,
  hollowShape,
  mirrorShape,
  createMirroredPair,
  rotateShape,
  scaleShape,
  translateShape,
  trimShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';
import { createThumbscrew } from '../parts/thumbscrew';

/** Lower duckbill blade: a half shell from x = 0 that opens to +z. */
function createDuckbillBlade(): Shape {
  const body = createTube({
    path: [
      { x: -16, radius: 24 },
      { x: 4, radius: 20 },
      { x: 26, radius: 13.5 },
      { x: 58, radius: 17 },
      { x: 78, radius: 18 },
      { x: 90, radius: 18 },
    ],
  });
  const shell = hollowShape(scaleShape(body, { x: 1, y: 1, z: 0.72 }), 1.1);
  return trimShape(shell, (x, _y, z) => Math.max(-x, z), 0.6);
}

/** U-shaped yoke and handle, built along -x from the blade pivots at x = 0. */
function createGravesHandle(): Shape {
  const fork = createRibbon({
    widthAxis: 'z',
    path: [
      { x: 3, y: 21.5, width: 6, thickness: 2.4 },
      { x: -22, y: 22.5 },
      { x: -38, y: 13, width: 4, thickness: 4 },
      { x: -42, y: 0, width: 3, thickness: 6 },
    ],
  });
  const slide = createRibbon({
    widthAxis: 'y',
    endRadius: 5,
    path: [{ x: -40, width: 12, thickness: 2.4 }, { x: -78 }],
  });
  const handle = createRibbon({
    widthAxis: 'y',
    endRadius: 10,
    path: [
      { x: -25, z: -8, width: 20, thickness: 2 },
      { x: -36, z: -2.5 },
      { x: -60, z: -2.5, width: 22 },
      { x: -86, z: -2.5, width: 25 },
      { x: -100, z: -10 },
    ],
  });
  const screw = createThumbscrew({ length: 11, rodRadius: 2, knobRadius: 7 });
  const pivot = createSphere({ radius: 2.8, center: { y: 22.5 } });
  return uniteShapes([
    createMirroredPair(uniteShapes([fork, pivot]), 'y'),
    slide,
    handle,
    translateShape(rotateShape(screw, 'y', 90), { x: -60, z: 6 }),
  ]);
}

/** Two hinged duckbill blades with a thumb lever and a locking screw. */
function createGraves(): InstrumentModel {
  const pivot = { x: 2, z: 12 };
  const lowerBlade = createDuckbillBlade();
  const upperBlade = translateShape(rotateShape(mirrorShape(lowerBlade, 'z'), 'y', -11), {
    z: pivot.z - 3,
  });
  const lever = createRibbon({
    widthAxis: 'y',
    endRadius: 7,
    path: [
      { x: 4, y: -18, z: 16, width: 5, thickness: 3 },
      { x: -12, y: -21, z: 13, width: 7 },
      { x: -27, y: -21, z: -4, width: 9, thickness: 2.4 },
      { x: -36, y: -21, z: -20, width: 15 },
      { x: -50, y: -21, z: -29, width: 16 },
    ],
  });
  const lockingScrew = createThumbscrew({ length: 36, rodRadius: 1.6, knobRadius: 6, knobX: 10 });
  return {
    shape: uniteShapes([
      lowerBlade,
      upperBlade,
      translateShape(rotateShape(createGravesHandle(), 'y', -68), pivot),
      lever,
      translateShape(rotateShape(lockingScrew, 'y', 22), { x: -38, y: -21, z: 7 }),
    ]),
    view: { tilt: 74, yaw: -8 },
    wideDetail: { target: { x: 42, z: 10 }, width: 175, view: { tilt: 62, yaw: -22 } },
    closeDetail: { target: { x: -16, z: -12 }, width: 130, view: { tilt: 76, yaw: -8 } },
  };
}

/** One trough-shaped blade and a channelled handle that carries a ball weight. */
function createAuvard(): InstrumentModel {
  const weight = { size: { x: 72, y: 60, z: 60 }, center: { x: 66, z: -14 } };
  const trough = createRibbon({
    widthAxis: 'y',
    startRadius: 10,
    endRadius: 20,
    path: [
      { x: 0, width: 22, thickness: 3, camber: 7 },
      { x: 90, width: 22 },
      { x: 150, width: 26, camber: 8 },
      { x: 196, width: 40, thickness: 2.4, camber: 10 },
      { x: 224, z: -6, width: 42 },
      { x: 219, z: -42, width: 42, camber: 9 },
      { x: 210, z: -84, width: 45, camber: 6 },
    ],
  });
  // The cut follows the parabolic camber of the trough, which continues through the weight.
  const ball = trimShape(createEllipsoid(weight), (_x, y, z) => (z - 0.058 * y * y) * 0.45, 1.5);
  return {
    shape: uniteShapes([trough, ball], 2),
    view: { tilt: 56, yaw: 26 },
    wideDetail: { target: { x: 160, z: -32 }, width: 340, view: { tilt: 74, yaw: -48 } },
    closeDetail: { target: weight.center, width: 135, view: { tilt: 42, yaw: 40 } },
  };
}

export const instruments: InstrumentFamily = {
  graves: createGraves,
  auvard: createAuvard,
};
