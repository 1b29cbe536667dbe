import {
  createCrossHatchPattern,
  createTooth,
  createTransversePattern,
  evaluateTriangleWave,
  createMirroredPair,
  modifyDistance,
  repeatShape,
  uniteShapes,
  type DetailView,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
  type ThumbForcepsOptions,
} from '../modeling';
import {
  createOpenForcepsModel,
  createStandardLimb,
  createTipTeethModifier,
  EMPTY_GRIP,
  TIP_CENTER_Y,
} from '../parts/forceps-limbs';

const TEETH_VIEW: DetailView['view'] = { tilt: 66, yaw: -68 };
const INNER_FACE_VIEW: DetailView['view'] = { tilt: 86, yaw: -32 };
const ADSON_TIP = { x: 120, y: 2.2 };

/** Wide grip that narrows abruptly into a fine tip. */
function createAdsonModel(
  tipWidth: number,
  modifyLimb: ThumbForcepsOptions['modifyLimb'],
): InstrumentModel {
  return createOpenForcepsModel({
    path: [
      { x: 0, y: 0.55, width: 6.4, thickness: 1.2 },
      { x: 10, y: 0.55, width: 7 },
      { x: 25, y: 1.1, width: 8.4, thickness: 1 },
      { x: 50, y: 3, width: 11.6, thickness: 1.4 },
      { x: 72, y: 4.2, width: 12.8, thickness: 1.7 },
      { x: 88, y: 4.2, width: 12 },
      { x: 95, y: 3.8, width: 4.4, thickness: 1.6 },
      { x: 104, y: 3, width: 2.6, thickness: 1.4 },
      { x: 112, y: ADSON_TIP.y, width: tipWidth + 0.2, thickness: 1.1 },
      { ...ADSON_TIP, width: tipWidth, thickness: 1 },
    ],
    grip: { startX: 54, endX: 86 },
    modifyLimb,
    wideDetail: { width: 14, view: INNER_FACE_VIEW },
    closeDetail: { width: 10, view: TEETH_VIEW },
  });
}

/** Fine 1x2 teeth at the very tip. */
function createAdson(): InstrumentModel {
  return createAdsonModel(
    1.5,
    createTipTeethModifier({
      tipX: ADSON_TIP.x,
      centerY: ADSON_TIP.y,
      toothCount: 2,
      toothRadius: 0.44,
      toothHeight: 1.6,
    }),
  );
}

/** Two rows of seven fine teeth run along each tip. */
function createAdsonBrown(): InstrumentModel {
  const toothPitch = 0.85;
  const rowOffset = 0.55;
  return createAdsonModel(2, (limb, isMating) => {
    const x = ADSON_TIP.x - 0.7 - (isMating ? toothPitch / 2 : 0);
    const tooth = createTooth({
      base: { x, y: ADSON_TIP.y - 0.2, z: rowOffset },
      apex: { x, y: ADSON_TIP.y - 1.25, z: rowOffset },
      baseRadius: 0.42,
      apexRadius: 0.06,
    });
    return uniteShapes(
      [limb, createMirroredPair(repeatShape(tooth, { count: 7, step: { x: -toothPitch } }), 'z')],
      0.08,
    );
  });
}

/** Evenly tapered limbs with 1x2 teeth and smooth inner faces. */
function createTissueForceps(): InstrumentModel {
  const length = 150;
  return createOpenForcepsModel({
    ...createStandardLimb({ length, gripWidth: 10, neckWidth: 4.6, tipWidth: 2.7 }),
    modifyLimb: createTipTeethModifier({
      tipX: length,
      centerY: TIP_CENTER_Y,
      toothCount: 2,
      toothRadius: 0.72,
      toothHeight: 2.5,
    }),
    wideDetail: { width: 22, view: INNER_FACE_VIEW },
    closeDetail: { width: 14, view: TEETH_VIEW },
  });
}

/** Heavy limbs with 1x2 teeth and transverse serrations behind them. */
function createBonney(): InstrumentModel {
  const length = 178;
  return createOpenForcepsModel({
    ...createStandardLimb({ length, gripWidth: 13, neckWidth: 7.5, tipWidth: 4, gauge: 1.45 }),
    tip: { pattern: createTransversePattern({ pitch: 1.1 }), length: 15 },
    modifyLimb: createTipTeethModifier({
      tipX: length,
      centerY: TIP_CENTER_Y,
      toothCount: 2,
      toothRadius: 1.05,
      toothHeight: 2.9,
    }),
    wideDetail: { width: 22, view: INNER_FACE_VIEW },
    closeDetail: { width: 17, view: TEETH_VIEW },
  });
}

const WAFFLE_GRIP = { startX: 76, endX: 128, innerY: 4.3, pitch: 3.25, depth: 0.9 };

function engraveWaffleGrip(limb: Shape): Shape {
  const { startX, endX, innerY, pitch, depth } = WAFFLE_GRIP;
  return modifyDistance(limb, (distance, x, y, z) => {
    if (x < startX || x > endX || y < innerY) return distance;
    const wave = Math.max(
      evaluateTriangleWave((x - startX) / pitch),
      evaluateTriangleWave(z / pitch),
    );
    return (distance + depth * Math.max(wave - 0.45, 0)) * 0.8;
  });
}

/** Very broad waffle-textured grip; 2x3 teeth ahead of a cross-hatched platform. */
function createFerrisSmith(): InstrumentModel {
  const length = 178;
  const addTeeth = createTipTeethModifier({
    tipX: length,
    centerY: TIP_CENTER_Y,
    toothCount: 3,
    toothRadius: 0.78,
    toothHeight: 2.7,
  });
  return createOpenForcepsModel({
    path: [
      { x: 0, y: 0.75, width: 11, thickness: 1.6 },
      { x: 14, y: 0.75, width: 11.5 },
      { x: 34, y: 1.4, width: 12.5, thickness: 1.3 },
      { x: 60, y: 3.4, width: 15, thickness: 1.7 },
      { x: 78, y: 4.6, width: 20, thickness: 2.4 },
      { x: 110, y: 4.8, width: 21 },
      { x: 130, y: 4.8, width: 20 },
      { x: 143, y: 4.3, width: 8.5, thickness: 2.7 },
      { x: 162, y: 3.5, width: 5.2, thickness: 2.4 },
      { x: length, y: TIP_CENTER_Y, width: 4.6, thickness: 2 },
    ],
    grip: EMPTY_GRIP,
    tip: { pattern: createCrossHatchPattern({ pitch: 1.3 }), length: 14 },
    modifyLimb: (limb, isMating) => addTeeth(engraveWaffleGrip(limb), isMating),
    wideDetail: { width: 22, view: INNER_FACE_VIEW },
    closeDetail: { width: 17, view: TEETH_VIEW },
  });
}

export const instruments: InstrumentFamily = {
  adson: createAdson,
  adsonbr: createAdsonBrown,
  tissue: createTissueForceps,
  bonney: createBonney,
  ferris: createFerrisSmith,
};
