import {
  createCustomJawClamp,
  createJawModel,
  createBox,
  createLongitudinalPattern,
  createRibbon,
  createSerratedClamp,
  evaluateTriangleWave,
  getJawRoot,
  smoothMax,
  trimShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';
import { createProngs } from '../parts/prongs';

function createAllis(): InstrumentModel {
  const jawLength = 50;
  const toothPitch = 1.15;
  const toothHeight = 1.4;
  const createJaw = (isMating: boolean) =>
    createRibbon({
      widthAxis: 'z',
      path: [
        getJawRoot(),
        { x: 20, y: 2.2, width: 3.2, thickness: 2.3 },
        { x: jawLength - 22, y: 3.3, width: 2.7, thickness: 1.8 },
        { x: jawLength - 11, y: 4.2, width: 3.4, thickness: 1.5 },
        { x: jawLength - 4.5, y: 4.3, width: 5.2, thickness: 1.3 },
        { x: jawLength - 0.9, y: 3.5, width: 6, thickness: 1.2 },
        { x: jawLength - 0.5, y: 1.2, width: 6.1, thickness: 1 },
        { x: jawLength - 0.5, y: -0.6, thickness: 0.7 },
      ],
      modify: (distance, { fromEnd, across }) => {
        const notchDepth =
          toothHeight * evaluateTriangleWave(across / toothPitch + (isMating ? 0 : 0.5));
        return smoothMax(distance, (notchDepth - fromEnd) * 0.36, 0.04);
      },
    });
  const clamp = createCustomJawClamp({ length: 155, jawLength, createJaw });
  return createJawModel(clamp, {
    wideDetail: { width: 28, view: { tilt: 66, yaw: 24 } },
    closeDetail: { shape: clamp.createOpenShape(6), width: 24 },
  });
}

function createBabcock(): InstrumentModel {
  const jawLength = 54;
  const fenestration = { rimWidth: 1.35, nearEnd: 2, farEnd: 18.5 };
  const groove = { pitch: 0.55, depth: 0.28 };
  const jaw = createRibbon({
    widthAxis: 'z',
    path: [
      getJawRoot(),
      { x: 20, y: 2, width: 3.2, thickness: 2.4 },
      { x: jawLength - 26, y: 1.9, width: 2.7, thickness: 2 },
      { x: jawLength - 17, y: 1.4, width: 2.9, thickness: 1.7 },
      { x: jawLength - 13, y: 2, width: 4.2, thickness: 1.4 },
      { x: jawLength - 10.5, y: 5.6, width: 6.4, thickness: 1.2 },
      { x: jawLength - 5.5, y: 6.9, width: 8.4, thickness: 1.1 },
      { x: jawLength - 1.2, y: 5, width: 9.4 },
      { x: jawLength - 0.7, y: 1.8, width: 9.6, thickness: 1.5 },
      { x: jawLength - 0.9, y: 0, thickness: 2.1 },
    ],
    modify: (distance, { fromEnd, across, normal, halfWidth }) => {
      const lengthwise = Math.max(fenestration.nearEnd - fromEnd, fromEnd - fenestration.farEnd);
      const opening = smoothMax(
        Math.abs(across) - halfWidth + fenestration.rimWidth,
        lengthwise,
        1,
      );
      const grooves = (groove.depth * evaluateTriangleWave(normal / groove.pitch) - fromEnd) * 0.7;
      return smoothMax(smoothMax(distance, -opening, 0.45), grooves, 0.04);
    },
  });
  const clamp = createCustomJawClamp({ length: 160, jawLength, createJaw: () => jaw });
  return createJawModel(clamp, {
    wideDetail: { width: 34 },
    closeDetail: { shape: clamp.createOpenShape(5), width: 36 },
  });
}

const TOWEL_CLAMP = { length: 132, jawLength: 38 };

/** Each jaw curves into one sharp point that meets the other. */
function createBackhaus(): InstrumentModel {
  const { jawLength } = TOWEL_CLAMP;
  const jaw = createRibbon({
    widthAxis: 'z',
    roundness: 1,
    path: [
      getJawRoot(),
      { x: 16, y: 1.9, width: 3.4, thickness: 2.8 },
      { x: 21, y: 2.4, width: 3, thickness: 2.6 },
      { x: 24, y: 8.4, width: 2.7, thickness: 2.4 },
      { x: jawLength - 7, y: 10.4, width: 2.3, thickness: 2.1 },
      { x: jawLength - 1, y: 6.4, width: 1.6, thickness: 1.5 },
      { x: jawLength, y: -0.6, width: 0.2, thickness: 0.2 },
    ],
  });
  return createTowelClampModel(jaw);
}

/** Each jaw ends in a flat, serrated pad instead of a point. */
function createLorna(): InstrumentModel {
  const { jawLength } = TOWEL_CLAMP;
  const groove = { pitch: 1.1, depth: 0.55 };
  const arm = createRibbon({
    widthAxis: 'z',
    path: [
      getJawRoot(),
      { x: 15, y: 1.9, width: 3.4, thickness: 2.8 },
      { x: 19, y: 2.6, width: 3.2, thickness: 2.4 },
      { x: 22, y: 7.6, thickness: 2.2 },
      { x: jawLength - 9, y: 9, width: 3.6, thickness: 2 },
      { x: jawLength - 3.6, y: 6, width: 4.4 },
      { x: jawLength - 3, y: 1, width: 5.4, thickness: 2.6 },
    ],
  });
  const pad = createBox({
    size: { x: 5.6, y: 2.4, z: 6.6 },
    center: { x: jawLength - 2.8, y: 0.8 },
    edgeRadius: 0.7,
  });
  const jaw = trimShape(
    uniteShapes([arm, pad], 1.2),
    (x, y) => (groove.depth * evaluateTriangleWave(x / groove.pitch) - 0.2 - y) * 0.7,
  );
  return createTowelClampModel(jaw);
}

function createTowelClampModel(jaw: Shape): InstrumentModel {
  const clamp = createCustomJawClamp({ ...TOWEL_CLAMP, createJaw: () => jaw });
  return createJawModel(clamp, {
    openingDegrees: 11,
    wideDetail: { shape: clamp.createOpenShape(2), width: 60, view: 'top' },
    closeDetail: { shape: clamp.createOpenShape(13), width: 42, view: { tilt: 52, yaw: -40 } },
  });
}

/** Each jaw ends in three long, sharp prongs. */
function createLaheyTraction(): InstrumentModel {
  const jawLength = 48;
  const prongBase = { x: jawLength - 8, y: 5.4 };
  const arm = createRibbon({
    widthAxis: 'z',
    path: [
      getJawRoot(),
      { x: 20, y: 2.4, width: 3.4, thickness: 2.5 },
      { x: jawLength - 18, y: 4.2, width: 3.2, thickness: 2.1 },
      { x: jawLength - 12, y: 5.2, width: 5.6, thickness: 1.9 },
      { x: prongBase.x + 1, y: prongBase.y, width: 7.2, thickness: 1.9 },
    ],
  });
  const prongs = createProngs({ base: prongBase, tipX: jawLength, count: 3, spacing: 2.6 });
  const jaw = uniteShapes([arm, prongs], 0.1);
  const clamp = createCustomJawClamp({ length: 155, jawLength, createJaw: () => jaw });
  return createJawModel(clamp, {
    wideDetail: { width: 34, view: { tilt: 66, yaw: 24 } },
    closeDetail: { shape: clamp.createOpenShape(7), width: 34 },
  });
}

/** Long, thin, flexible blades with longitudinal serrations. */
function createDoyen(): InstrumentModel {
  const jawLength = 112;
  const tipRadius = 3.3;
  const tipCenterX = jawLength - tipRadius;
  const clamp = createSerratedClamp({
    length: 232,
    jawLength,
    gauge: 1.2,
    pattern: createLongitudinalPattern({ pitch: 1.3, depth: 0.5 }),
    jawStations: [
      { x: 12, y: 0.7, width: 6.6, thickness: 5.4, roundness: 0.7 },
      { x: 30, y: 0.3, width: 4.4, thickness: 7, roundness: 0.7 },
      { x: jawLength - 5, y: 0, width: 3.2, thickness: 6.6, roundness: 0.9 },
      { x: jawLength, y: 0, width: 3, thickness: 6.2, roundness: 1 },
    ],
    modifyJaw: (member) =>
      trimShape(member, (x, _y, z) =>
        Math.min(Math.hypot(x - tipCenterX, z) - tipRadius, x - tipCenterX),
      ),
    bends: [{ startX: 30, length: 80, degrees: 22 }],
  });
  return createJawModel(clamp, {
    openingDegrees: 9,
    wideDetail: { width: 66 },
    closeDetail: { width: 34 },
  });
}

export const instruments: InstrumentFamily = {
  allis: createAllis,
  babcock: createBabcock,
  backhaus: createBackhaus,
  lorna: createLorna,
  'lahey-t': createLaheyTraction,
  doyen: createDoyen,
};
