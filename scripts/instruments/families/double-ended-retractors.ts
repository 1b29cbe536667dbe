import {
  createBox,
  createLoft,
  createRibbon,
  mirrorShape,
  createMirroredPair,
  rotateShape,
  translateShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';
import { BLADE_FACE_VIEW, createRake, RETRACTOR_VIEW } from '../parts/hand-retractor';

/** Right-angled blades of two depths on a fenestrated handle. */
function createArmyNavy(): InstrumentModel {
  const halfLength = 107;
  const createEnd = (depth: number) =>
    createRibbon({
      widthAxis: 'y',
      bendRadius: 6,
      endRadius: 7,
      path: [
        { x: 62, width: 11, thickness: 2.2 },
        { x: halfLength, width: 15 },
        { x: halfLength, z: 4 - depth, width: 16, thickness: 1.8 },
        { x: halfLength - 5, z: -depth },
      ],
    });
  const handleSide = createRibbon({
    widthAxis: 'y',
    path: [
      { x: -66, y: 2.8, width: 5.5, thickness: 2.2 },
      { x: -52, y: 2.8 },
      { x: -25, y: 8.5, width: 4.5 },
      { x: 25, y: 8.5 },
      { x: 52, y: 2.8, width: 5.5 },
      { x: 66, y: 2.8 },
    ],
  });
  const ends = [createEnd(43), mirrorShape(createEnd(26), 'x')];
  return {
    shape: uniteShapes([createMirroredPair(handleSide, 'y'), ...ends]),
    view: RETRACTOR_VIEW,
    wideDetail: { target: { x: 80, z: -19 }, width: 140, view: BLADE_FACE_VIEW },
    closeDetail: { target: { x: -94, z: -10 }, width: 75, view: { tilt: 68, yaw: -42 } },
  };
}

/** Wide saddle-shaped blades on a narrow solid handle. */
function createGoelet(): InstrumentModel {
  const createEnd = (width: number, depth: number) =>
    createRibbon({
      widthAxis: 'y',
      endRadius: width * 0.4,
      path: [
        { x: 0, width: 15, thickness: 2.4 },
        { x: 20 },
        { x: 50, width: 10 },
        { x: 68, width: 10 },
        { x: 80, width: width * 0.55, thickness: 2, camber: 0.5 },
        { x: 92, z: -depth * 0.15, width, thickness: 1.6, camber: 4 },
        { x: 93, z: -depth * 0.75, camber: 4.5 },
        { x: 80, z: -depth, camber: 3 },
      ],
    });
  const ends = [createEnd(38, 32), mirrorShape(createEnd(31, 26), 'x')];
  const center = createBox({ size: { x: 6, y: 15, z: 2.4 }, edgeRadius: 0.84 });
  return {
    shape: uniteShapes([...ends, center]),
    view: RETRACTOR_VIEW,
    wideDetail: { target: { x: 70, z: -14 }, width: 140, view: BLADE_FACE_VIEW },
    closeDetail: { target: { x: 82, z: -15 }, width: 92, view: 'tip' },
  };
}

/** A plain band whose two ends curl into half circles. */
function createParker(): InstrumentModel {
  const halfLength = 90;
  const smallDepth = 22;
  const largeDepth = 28;
  const shape = createRibbon({
    widthAxis: 'y',
    bendRadius: 14,
    startRadius: 9,
    endRadius: 10,
    path: [
      { x: 23 - halfLength, z: -smallDepth, width: 21, thickness: 1.8 },
      { x: -halfLength, z: -smallDepth },
      { x: -halfLength },
      { x: halfLength, width: 24 },
      { x: halfLength, z: -largeDepth },
      { x: halfLength - 28, z: -largeDepth },
    ],
  });
  return {
    shape,
    view: RETRACTOR_VIEW,
    wideDetail: { target: { x: 62, z: -14 }, width: 140, view: BLADE_FACE_VIEW },
    closeDetail: { target: { x: 66, z: -14 }, width: 75, view: { tilt: 80, yaw: 6 } },
  };
}

/** Flat central grip that tapers to a round neck at x = -`halfLength` and x = `halfLength`. */
function createSlenderHandle(halfLength: number, gripWidth: number): Shape {
  const neck = { width: 2.8, thickness: 2.6, roundness: 1 };
  const grip = { width: gripWidth, thickness: 2.8, roundness: 0.6 };
  return createLoft([
    { x: -halfLength, ...neck },
    { x: -36, ...neck, width: 3.4 },
    { x: -20, ...grip },
    { x: 20, ...grip },
    { x: 36, ...neck, width: 3.4 },
    { x: halfLength, ...neck },
  ]);
}

function createSmallBlade(endX: number, width: number, depth: number): Shape {
  return createRibbon({
    widthAxis: 'y',
    bendRadius: 2.4,
    endRadius: width / 2,
    path: [
      { x: endX - 20, width: 2.6, thickness: 2.4 },
      { x: endX, width: width * 0.8, thickness: 1.3 },
      { x: endX, z: 2 - depth, width, thickness: 1 },
      { x: endX - 1.8, z: -depth },
    ],
  });
}

/** A three-pronged rake and a flat blade that face opposite ways. */
function createSenn(): InstrumentModel {
  const rake = createRake({
    prongCount: 3,
    spacing: 3.4,
    forkLength: 12,
    rootRadius: 1,
    prongPath: [
      { x: 5, radius: 0.85 },
      { x: 8.5, z: -3.5, radius: 0.75 },
      { x: 7, z: -8, radius: 0.55 },
      { x: 3, z: -9, radius: 0.2 },
    ],
  });
  const blade = rotateShape(createSmallBlade(80, 6.5, 19), 'y', 180);
  return {
    shape: uniteShapes([createSlenderHandle(63, 8), translateShape(rake, { x: 60 }), blade]),
    view: RETRACTOR_VIEW,
    wideDetail: { target: { x: 69, z: -4 }, width: 52, view: { tilt: 52, yaw: 22 } },
    closeDetail: { target: { x: -74, z: 8 }, width: 46, view: { tilt: 62, yaw: 40 } },
  };
}

/** Two narrow flat blades that face opposite ways. */
function createRagnell(): InstrumentModel {
  const largeBlade = createSmallBlade(75, 5.5, 15);
  const smallBlade = rotateShape(createSmallBlade(75, 3.4, 9), 'y', 180);
  return {
    shape: uniteShapes([createSlenderHandle(58, 7), largeBlade, smallBlade]),
    view: RETRACTOR_VIEW,
    wideDetail: { target: { x: 66, z: -6.5 }, width: 52, view: BLADE_FACE_VIEW },
    closeDetail: { target: { x: -68, z: 5 }, width: 46, view: { tilt: 62, yaw: 40 } },
  };
}

export const instruments: InstrumentFamily = {
  armynavy: createArmyNavy,
  goelet: createGoelet,
  parker: createParker,
  senn: createSenn,
  ragnell: createRagnell,
};
