import {
  bendShape,
  createCylinder,
  createRetractorFrame,
  createRibbon,
  createScrew,
  createTube,
  createMirroredPair,
  repeatShape,
  rotateShape,
  translateShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Point,
  type Shape,
} from '../modeling';
import { createThumbscrew } from '../parts/thumbscrew';

function createProngRow(prongCount: number, center: Point): Shape {
  const prongSpacing = 5.6;
  const prong = createTube({
    path: [
      { radius: 1.1 },
      { y: -0.8, z: -4, radius: 1.05 },
      { y: -1.5, z: -10, radius: 0.95 },
      { y: -0.3, z: -15, radius: 0.85 },
      { y: 3, z: -16.6, radius: 0.7 },
      { y: 5.4, z: -15.6, radius: 0.5 },
    ],
  });
  const halfLength = ((prongCount - 1) * prongSpacing) / 2;
  const bar = createTube({ radius: 1.45, path: [{ x: -10 }, { x: halfLength }] });
  const prongs = repeatShape(prong, {
    count: prongCount,
    step: { x: prongSpacing },
    isCentered: true,
  });
  return translateShape(uniteShapes([bar, prongs], 0.4), center);
}

/** Straight arms with three prongs facing four. */
function createWeitlaner(): InstrumentModel {
  const shape = createRetractorFrame({
    armPath: [
      { x: 8, y: 5, thickness: 4.8 },
      { x: 17, y: 14.5, width: 4, thickness: 4.2 },
      { x: 30, y: 15.5, width: 3.6, thickness: 3.7 },
      { x: 48, y: 14, width: 3.2, thickness: 3.2 },
      { x: 62, y: 15.2, width: 3, thickness: 3 },
      { x: 72, y: 15.3, width: 2.7, thickness: 2.7 },
    ],
    createWorkingEnd: (isMating) => createProngRow(isMating ? 4 : 3, { x: 78.6, y: 15.3 }),
  });
  return {
    shape,
    view: { tilt: 30, yaw: 0 },
    wideDetail: { target: { x: 77, z: -8.5 }, width: 84, view: { tilt: 68, yaw: -50 } },
    closeDetail: { target: { x: -22, y: -14 }, width: 72, view: 'top' },
  };
}

/** Bowed arms that each end in one point, turned outward. */
function createGelpi(): InstrumentModel {
  const point = createTube({
    path: [
      { x: 78, y: 20, radius: 1.6 },
      { x: 92, y: 16.5, radius: 1.55 },
      { x: 103, y: 13, z: -3, radius: 1.45 },
      { x: 106, y: 12, z: -14, radius: 1.25 },
      { x: 106.5, y: 14, z: -20, radius: 1 },
      { x: 107, y: 23, z: -22, radius: 0.15 },
    ],
  });
  const shape = createRetractorFrame({
    armPath: [
      { x: 8, y: 4, thickness: 4.8 },
      { x: 22, y: 14, width: 4, thickness: 4.2 },
      { x: 44, y: 23, width: 3.6, thickness: 3.7 },
      { x: 66, y: 23, width: 3.2, thickness: 3.2 },
      { x: 80, y: 19.5, width: 3, thickness: 3 },
    ],
    createWorkingEnd: () => point,
  });
  return {
    shape,
    view: { tilt: 30, yaw: 0 },
    wideDetail: { target: { x: 100, z: -10 }, width: 90, view: { tilt: 72, yaw: -62 } },
    closeDetail: { target: { x: -22, y: -14 }, width: 72, view: 'top' },
  };
}

/** Long arms that angle downward, with four prongs facing four. */
function createCerebellar(): InstrumentModel {
  const elbow = { x: 58, y: 15.3 };
  const distalArm = uniteShapes([
    createTube({
      path: [
        { x: elbow.x - 8, y: elbow.y, radius: 1.75 },
        { x: 122, y: elbow.y, radius: 1.45 },
      ],
    }),
    createProngRow(4, { x: 130, y: elbow.y }),
  ]);
  const shape = createRetractorFrame({
    armPath: [
      { x: 8, y: 5, thickness: 4.8 },
      { x: 17, y: 14.5, width: 4.2, thickness: 4.2 },
      { x: 30, y: elbow.y, width: 3.9, thickness: 3.9 },
      { ...elbow, width: 3.5, thickness: 3.5 },
    ],
    createWorkingEnd: () => bendShape(distalArm, { startX: elbow.x, length: 22, degrees: -35 }),
  });
  return {
    shape,
    view: { tilt: 44, yaw: 0 },
    wideDetail: { target: { x: 45, z: -24 }, width: 180, view: { tilt: 80, yaw: 0 } },
    closeDetail: { target: { x: 113, z: -41 }, width: 70, view: { tilt: 60, yaw: -58 } },
  };
}

/** A small V-shaped frame without rings, spread by a thumbscrew. */
function createAlm(): InstrumentModel {
  const screwX = 24;
  const arm = createRibbon({
    widthAxis: 'z',
    path: [
      { x: 0, y: 1.5, width: 4, thickness: 3 },
      { x: 14, y: 6 },
      { x: 34, y: 10, width: 3.6, thickness: 2.6 },
      { x: 52, y: 11.5, width: 2.6, thickness: 2.2 },
      { x: 66, y: 11.5, width: 2, thickness: 1.8 },
    ],
  });
  const prong = createTube({
    path: [
      { radius: 0.7 },
      { y: -0.6, z: -4, radius: 0.6 },
      { z: -7, radius: 0.45 },
      { y: 3, z: -7.5, radius: 0.12 },
    ],
  });
  const prongs = repeatShape(translateShape(prong, { x: 56, y: 11.5 }), {
    count: 4,
    step: { x: 3 },
  });
  const boss = createCylinder({
    from: { x: screwX, y: 5.6 },
    to: { x: screwX, y: 10.2 },
    radius: 3,
  });
  const hub = createCylinder({ from: { z: -2.3 }, to: { z: 2.3 }, radius: 4, edgeRadius: 0.6 });
  const thumbscrew = createThumbscrew({ length: 32, rodRadius: 1.5, knobRadius: 6.5 });
  return {
    shape: uniteShapes([
      createMirroredPair(uniteShapes([arm, prongs, boss], 0.5), 'y'),
      hub,
      createScrew({ radius: 2, height: 6 }),
      translateShape(rotateShape(thumbscrew, 'z', 90), { x: screwX, y: -19 }),
    ]),
    view: { tilt: 36, yaw: 0 },
    wideDetail: { target: { x: 60, z: -3 }, width: 56, view: { tilt: 68, yaw: -50 } },
    closeDetail: { target: { x: 20, y: -5 }, width: 64, view: 'top' },
  };
}

export const instruments: InstrumentFamily = {
  weitlan: createWeitlaner,
  gelpi: createGelpi,
  cerebell: createCerebellar,
  alm: createAlm,
};
