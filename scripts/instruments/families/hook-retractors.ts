import {
  createLoft,
  createRibbon,
  createTransversePattern,
  createTube,
  engraveShape,
  translateShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
} from '../modeling';
import {
  BLADE_FACE_VIEW,
  createLoopHandle,
  createRake,
  RETRACTOR_VIEW,
} from '../parts/hand-retractor';

/** Four short, sharp, curled prongs. */
function createVolkmann(): InstrumentModel {
  const forkX = 180;
  const rake = createRake({
    prongCount: 4,
    spacing: 6.8,
    forkLength: 24,
    rootRadius: 1.9,
    prongPath: [
      { x: 9, radius: 1.6 },
      { x: 16, z: -5, radius: 1.4 },
      { x: 14, z: -13.5, radius: 1 },
      { x: 6, z: -15, radius: 0.25 },
    ],
  });
  const handle = createLoopHandle({ length: 105, width: 28, rodRadius: 2.4 });
  const shaft = createTube({
    path: [
      { x: 95, radius: 3.2 },
      { x: forkX + 4, radius: 2.4 },
    ],
  });
  return {
    shape: uniteShapes([handle, shaft, translateShape(rake, { x: forkX })], 1),
    view: RETRACTOR_VIEW,
    wideDetail: { target: { x: 198, z: -6 }, width: 100, view: { tilt: 60, yaw: 25 } },
    closeDetail: { target: { x: 209, z: -6 }, width: 62, view: 'tip' },
  };
}

/** Long, thick, blunt prongs that form a wide, deep rake. */
function createIsrael(): InstrumentModel {
  const forkX = 185;
  const rake = createRake({
    prongCount: 5,
    spacing: 11,
    forkLength: 36,
    rootRadius: 2.7,
    prongPath: [
      { x: 10 },
      { x: 22, z: -6 },
      { x: 23, z: -28 },
      { x: 20, z: -42 },
      { x: 10, z: -46 },
    ],
  });
  const handle = createLoopHandle({ length: 120, width: 34, rodRadius: 3 });
  const shaft = createTube({
    path: [
      { x: 108, radius: 4 },
      { x: forkX + 6, radius: 3.4 },
    ],
  });
  return {
    shape: uniteShapes([handle, shaft, translateShape(rake, { x: forkX })], 1),
    view: RETRACTOR_VIEW,
    wideDetail: { target: { x: 212, z: -21 }, width: 190, view: { tilt: 60, yaw: 25 } },
    closeDetail: { target: { x: 229, z: -21 }, width: 130, view: 'tip' },
  };
}

/** One fine sharp hook on a slender handle. */
function createSkinHook(): InstrumentModel {
  const body = createLoft([
    { x: 0, width: 5, thickness: 3, roundness: 0.9 },
    { x: 12, width: 6.5, thickness: 3.4, roundness: 0.7 },
    { x: 80, width: 6.5, thickness: 3.4, roundness: 0.7 },
    { x: 96, width: 3, thickness: 3, roundness: 1 },
  ]);
  const pattern = createTransversePattern({ pitch: 2, depth: 0.3 });
  const handle = engraveShape(body, { pattern, startX: 48, endX: 80, across: 'y' });
  const hook = createTube({
    path: [
      { x: 93, radius: 1.5 },
      { x: 135, radius: 0.9 },
      { x: 153, radius: 0.65 },
      { x: 158, radius: 0.6 },
      { x: 160.6, z: -2.4, radius: 0.5 },
      { x: 158.6, z: -5.4, radius: 0.36 },
      { x: 155, z: -5, radius: 0.1 },
    ],
  });
  return {
    shape: uniteShapes([handle, hook], 0.4),
    view: RETRACTOR_VIEW,
    wideDetail: { target: 'tip', width: 32, view: 'side' },
    closeDetail: { target: 'tip', width: 20, view: 'tip' },
  };
}

/** A small, smooth, saddle-shaped blade on a long slender shaft. */
function createCushing(): InstrumentModel {
  const handle = createLoopHandle({ length: 95, width: 20, rodRadius: 1.8 });
  const shaft = createTube({
    path: [
      { x: 86, radius: 2.4 },
      { x: 205, radius: 1.4 },
    ],
  });
  const blade = createRibbon({
    widthAxis: 'y',
    endRadius: 4,
    path: [
      { x: 202, width: 3, thickness: 2.4 },
      { x: 209, width: 4, thickness: 1.6 },
      { x: 215, width: 11, thickness: 1, camber: 0.8 },
      { x: 221, z: -2, width: 14, camber: 2 },
      { x: 221.5, z: -10 },
      { x: 213, z: -13, camber: 1.5 },
    ],
  });
  return {
    shape: uniteShapes([handle, shaft, blade], 0.1),
    view: RETRACTOR_VIEW,
    wideDetail: { target: { x: 210, z: -6 }, width: 58, view: BLADE_FACE_VIEW },
    closeDetail: { target: { x: 216, z: -5 }, width: 38, view: 'tip' },
  };
}

export const instruments: InstrumentFamily = {
  volkmann: createVolkmann,
  israel: createIsrael,
  skinhook: createSkinHook,
  cushing: createCushing,
};
