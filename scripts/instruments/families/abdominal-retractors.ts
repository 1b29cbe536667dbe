import {
  createLoft,
  createPlate,
  createRibbon,
  createTube,
  createMirroredPair,
  rotateShape,
  translateShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';
import { BLADE_FACE_VIEW, createGripHandle, RETRACTOR_VIEW } from '../parts/hand-retractor';

/** A broad right-angled blade with a lip, on a grip handle. */
function createRichardson(): InstrumentModel {
  const bladeX = 238;
  const depth = 44;
  const shaft = createLoft([
    { x: 116, width: 9, thickness: 7, roundness: 1 },
    { x: 200, width: 7.5, thickness: 5, roundness: 1 },
    { x: 216, width: 11, thickness: 3, roundness: 1 },
    { x: 226, width: 14, thickness: 1.2, roundness: 1 },
  ]);
  const blade = createRibbon({
    widthAxis: 'y',
    bendRadius: 8,
    startRadius: 14,
    endRadius: 14,
    path: [
      { x: bladeX - 20, width: 36, thickness: 2 },
      { x: bladeX, width: 38, camber: 1.5 },
      { x: bladeX, z: 4 - depth, camber: 2.5 },
      { x: bladeX - 9, z: -depth, camber: 1.5 },
    ],
  });
  return {
    shape: uniteShapes([createGripHandle(), uniteShapes([shaft, blade], 1.5)]),
    view: RETRACTOR_VIEW,
    wideDetail: { target: { x: 215, z: -20 }, width: 165, view: BLADE_FACE_VIEW },
    closeDetail: { target: { x: 230, z: -21 }, width: 112, view: 'tip' },
  };
}

/** One flat band with a deep question-mark curve and a small hook at the handle end. */
function createDeaver(): InstrumentModel {
  const shape = createRibbon({
    widthAxis: 'y',
    startRadius: 9,
    endRadius: 15,
    path: [
      { x: 20, z: -20, width: 22, thickness: 2 },
      { x: 2, z: -20 },
      { x: -3, z: -2 },
      { x: 20, z: 3 },
      { x: 70, width: 24 },
      { x: 140, z: -6, width: 28 },
      { x: 175, z: 0, width: 34 },
      { x: 210, z: 26, width: 38 },
      { x: 265, z: 26 },
      { x: 300, z: -15 },
      { x: 300, z: -68 },
    ],
  });
  return {
    shape,
    view: RETRACTOR_VIEW,
    wideDetail: { target: { x: 215, z: -20 }, width: 270, view: { tilt: 80, yaw: 8 } },
    closeDetail: { target: { x: 272, z: -20 }, width: 195, view: 'end' },
  };
}

/** A straight flat strip without a handle. */
function createMalleable(): InstrumentModel {
  const width = 38;
  const strip = createRibbon({
    widthAxis: 'y',
    roundness: 1,
    startRadius: width / 2,
    endRadius: width / 2,
    path: [{ x: 0, width, thickness: 1.2, camber: -0.4 }, { x: 330 }],
  });
  return {
    shape: strip,
    view: RETRACTOR_VIEW,
    wideDetail: { target: 'tip', width: 140, view: 'overview' },
    closeDetail: { target: 'tip', width: 90, view: 'tip' },
  };
}

/** Heart-shaped plate with a thick rim; its lobes point to +x. */
function createHeartTip(): Shape {
  const rim = createTube({
    radius: 2.6,
    path: [
      { x: -14, y: 15.6, radius: 1 },
      { x: 2, y: 18, radius: 1.6 },
      { x: 22, y: 28, radius: 2.4 },
      { x: 40, y: 33, radius: 2.6 },
      { x: 51, y: 22 },
      { x: 49, y: 8 },
      { x: 44, y: 0 },
    ],
  });
  const halfOutline = [
    { x: -14, y: 15.6 },
    { x: 2, y: 19 },
    { x: 22, y: 27 },
    { x: 32, y: 30 },
    { x: 40, y: 30 },
    { x: 46, y: 26 },
    { x: 49.5, y: 17 },
    { x: 48, y: 8 },
  ];
  const mirroredOutline = halfOutline.map(({ x, y }) => ({ x, y: -y })).reverse();
  const plate = createPlate({
    thickness: 2,
    outline: [...halfOutline, { x: 44, y: 0 }, ...mirroredOutline],
  });
  return uniteShapes([plate, createMirroredPair(rim, 'y')], 0.6);
}

/** A long curved blade that ends in a heart-shaped tip. */
function createHarrington(): InstrumentModel {
  const bladeX = 305;
  const tipRootZ = -50;
  const blade = createRibbon({
    widthAxis: 'y',
    path: [
      { x: 116, width: 10, thickness: 6 },
      { x: 160, thickness: 4 },
      { x: 200, z: 2, width: 18, thickness: 2.6 },
      { x: 245, z: 12, width: 33, thickness: 2 },
      { x: bladeX, z: 6 },
      { x: bladeX, z: -28 },
      { x: bladeX, z: tipRootZ },
    ],
  });
  const tip = translateShape(rotateShape(createHeartTip(), 'y', 90), { x: bladeX, z: tipRootZ });
  return {
    shape: uniteShapes([createGripHandle(), blade, tip]),
    view: { tilt: 58, yaw: 32 },
    wideDetail: { target: { x: 292, z: -46 }, width: 280, view: { tilt: 76, yaw: 58 } },
    closeDetail: { target: { x: bladeX, z: -68 }, width: 125, view: { tilt: 62, yaw: -76 } },
  };
}

/** A wide, shallow, rounded blade that flares from a flat handle. */
function createDeLee(): InstrumentModel {
  const shape = createRibbon({
    widthAxis: 'y',
    startRadius: 9,
    endRadius: 24,
    path: [
      { x: 14, z: -22, width: 18, thickness: 3 },
      { x: 0, z: -16 },
      { x: 0, z: 0, width: 20 },
      { x: 25, width: 22 },
      { x: 80, width: 20 },
      { x: 140, width: 14 },
      { x: 172, width: 16, thickness: 2.4 },
      { x: 200, width: 52, thickness: 2, camber: 1 },
      { x: 232, z: -2, width: 70, camber: 4 },
      { x: 240, z: -32, camber: 6 },
      { x: 220, z: -52, camber: 5 },
    ],
  });
  return {
    shape,
    view: RETRACTOR_VIEW,
    wideDetail: { target: { x: 205, z: -24 }, width: 220, view: BLADE_FACE_VIEW },
    closeDetail: { target: { x: 220, z: -22 }, width: 145, view: 'tip' },
  };
}

export const instruments: InstrumentFamily = {
  richards: createRichardson,
  deaver: createDeaver,
  ribbon: createMalleable,
  harring: createHarrington,
  delee: createDeLee,
};
