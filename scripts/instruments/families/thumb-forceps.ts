import {
  createDeBakeyPattern,
  createEllipsoid,
  createLoop,
  createTransversePattern,
  evaluateTriangleWave,
  rotateShape,
  subtractShape,
  translateShape,
  trimShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';
import {
  createOpenForcepsModel,
  createStandardLimb,
  EMPTY_GRIP,
  TIP_CENTER_Y,
} from '../parts/forceps-limbs';

/** Attaches `head`, modeled at the origin with its gripping face toward +z, at `centerX`. */
function attachHead(limb: Shape, head: Shape, centerX: number): Shape {
  return uniteShapes(
    [limb, translateShape(rotateShape(head, 'x', 90), { x: centerX, y: TIP_CENTER_Y })],
    0.6,
  );
}

/** Narrow jaws with lengthwise rows of fine teeth. */
function createDeBakey(): InstrumentModel {
  return createOpenForcepsModel({
    ...createStandardLimb({ length: 192, gripWidth: 9.6, neckWidth: 3, tipWidth: 2.2 }),
    tip: { pattern: createDeBakeyPattern(), length: 20 },
    wideDetail: { width: 24 },
  });
}

/** Blunt tips with transverse serrations and no teeth. */
function createDressingForceps(): InstrumentModel {
  return createOpenForcepsModel({
    ...createStandardLimb({ length: 150, gripWidth: 10, neckWidth: 4.6, tipWidth: 3 }),
    tip: { pattern: createTransversePattern(), length: 17 },
    wideDetail: { width: 24 },
  });
}

/** Round, cupped tips with serrations radiating around the rim. */
function createRussian(): InstrumentModel {
  const rim = { faceZ: 0.9, grooveCount: 18, grooveDepth: 0.55 };
  const blank = createEllipsoid({ size: { x: 10.5, y: 7.6, z: 4.4 }, center: { z: 0.7 } });
  const serrated = trimShape(
    blank,
    (x, y, z) => {
      const phase = (Math.atan2(y, x * 0.75) / (2 * Math.PI)) * rim.grooveCount;
      return (z - rim.faceZ + rim.grooveDepth * evaluateTriangleWave(phase)) * 0.5;
    },
    0.04,
  );
  const recess = createEllipsoid({ size: { x: 6.4, y: 3.9, z: 3 }, center: { z: rim.faceZ } });
  const head = subtractShape(serrated, recess);
  return createOpenForcepsModel({
    ...createStandardLimb({
      length: 143.6,
      gripWidth: 11,
      neckWidth: 4.8,
      tipWidth: 4,
      gauge: 1.1,
    }),
    modifyLimb: (limb) => attachHead(limb, head, 147),
    closeDetail: { width: 22, view: { tilt: 36, yaw: -36 } },
  });
}

/** Each tip is an open oval loop with a serrated face. */
function createSingley(): InstrumentModel {
  const measureGrooveDepth = createTransversePattern({ pitch: 0.8, depth: 0.35 });
  const loop = createLoop({
    length: 11.5,
    width: 5.6,
    wireWidth: 1.7,
    thickness: 1.7,
    roundness: 0.5,
  });
  const head = trimShape(
    loop,
    (x, y, z) => (z - 0.8 + measureGrooveDepth(x, y, false)) * 0.7,
    0.04,
  );
  return createOpenForcepsModel({
    ...createStandardLimb({ length: 217, gripWidth: 10.5, neckWidth: 3.8, tipWidth: 2.6 }),
    modifyLimb: (limb) => attachHead(limb, head, 222.4),
    closeDetail: { width: 26 },
  });
}

/** Two opposite bends offset the jaws from the handle. */
function createBayonet(): InstrumentModel {
  const offsetDegrees = 48;
  const model = createOpenForcepsModel({
    path: [
      { x: 0, y: 0.65, width: 7, thickness: 1.4 },
      { x: 12, y: 0.65, width: 7.4 },
      { x: 28, y: 1.2, width: 8, thickness: 1.1 },
      { x: 55, y: 3.2, width: 9.4, thickness: 1.8 },
      { x: 88, y: 4.4, thickness: 2.2 },
      { x: 102, y: 4.4, width: 6 },
      { x: 126, y: 4.2, width: 5 },
      { x: 165, y: 3.4, width: 3, thickness: 1.8 },
      { x: 196, y: 2.8, width: 2.1, thickness: 1.4 },
    ],
    grip: { startX: 52, endX: 90 },
    tip: { pattern: createTransversePattern({ pitch: 0.8 }), length: 14 },
    bends: [
      { startX: 98, length: 7, degrees: offsetDegrees },
      { startX: 119, length: 7, degrees: -offsetDegrees },
    ],
    wideDetail: { width: 24 },
  });
  return { ...model, view: { tilt: 56, yaw: 0 } };
}

/** Smooth, flat limbs that taper to needle points. */
function createJeweler(): InstrumentModel {
  return createOpenForcepsModel({
    path: [
      { x: 0, y: 0.5, width: 5.5, thickness: 1.1 },
      { x: 10, y: 0.5, width: 6.2 },
      { x: 24, y: 1, width: 7.6, thickness: 0.9 },
      { x: 48, y: 2.4, width: 10, thickness: 1.4 },
      { x: 68, y: 3.1, width: 10, thickness: 1.7 },
      { x: 84, y: 2.8, width: 5, thickness: 1.5 },
      { x: 98, y: 2.2, width: 1.8, thickness: 0.9 },
      { x: 110, y: 1.7, width: 0.2, thickness: 0.2 },
    ],
    grip: EMPTY_GRIP,
    wideDetail: { width: 24 },
  });
}

export const instruments: InstrumentFamily = {
  debakey: createDeBakey,
  dressing: createDressingForceps,
  russian: createRussian,
  singley: createSingley,
  bayonet: createBayonet,
  jeweler: createJeweler,
};
