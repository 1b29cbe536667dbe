import {
  bendShape,
  createBox,
  createCustomJawClamp,
  createJawModel,
  createRibbon,
  createSerratedClamp,
  createTransversePattern,
  evaluateTriangleWave,
  getJawRoot,
  mirrorShape,
  repeatShape,
  smoothMax,
  subtractShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
} from '../modeling';
import { createProngs } from '../parts/prongs';

/** Heavy curved jaws with oblique serrations and two blunt teeth that seat in notches. */
function createHeaneyClamp(): InstrumentModel {
  const jawLength = 52;
  const serration = { pitch: 1.5, depth: 0.5 };
  const createTeeth = (width: number) =>
    repeatShape(
      createBox({
        size: { x: 2.6, y: 3.4, z: width },
        center: { x: jawLength - 17 },
        edgeRadius: 0.9,
      }),
      { count: 2, step: { x: 10 } },
    );
  const clamp = createSerratedClamp({
    length: 210,
    jawLength,
    gauge: 1.5,
    tipWidth: 5,
    pattern: (along, across) =>
      serration.depth * evaluateTriangleWave((along + across * 0.8) / serration.pitch),
    patternFraction: 0.8,
    modifyJaw: (member, isMating) =>
      isMating
        ? subtractShape(member, createTeeth(10), 0.2)
        : uniteShapes([member, createTeeth(4.4)], 0.2),
    bends: [{ startX: 22, length: 28, degrees: 38 }],
  });
  return createJawModel(clamp, {
    wideDetail: { width: 48 },
    closeDetail: { width: 36, view: { tilt: 28, yaw: -20 } },
  });
}

const CERVICAL_GAUGE = 1.15;

/** Long, slender jaws that each end in one sharp hook. */
function createSchroederTenaculum(): InstrumentModel {
  const jawLength = 84;
  const jaw = createRibbon({
    widthAxis: 'z',
    roundness: 1,
    path: [
      getJawRoot(CERVICAL_GAUGE),
      { x: 22, y: 2.3, width: 3.8, thickness: 3.2 },
      { x: jawLength - 36, y: 2.8, width: 3.2, thickness: 2.8 },
      { x: jawLength - 16, y: 5.4, width: 2.7, thickness: 2.4 },
      { x: jawLength - 5, y: 6.8, width: 2.3, thickness: 2.1 },
      { x: jawLength - 0.4, y: 5, width: 1.7, thickness: 1.6 },
      { x: jawLength, y: -0.6, width: 0.2, thickness: 0.2 },
    ],
  });
  const clamp = createCustomJawClamp({
    length: 250,
    jawLength,
    gauge: CERVICAL_GAUGE,
    createJaw: () => jaw,
  });
  return createJawModel(clamp, {
    wideDetail: { shape: clamp.createOpenShape(2), width: 50, view: 'top' },
    closeDetail: { shape: clamp.createOpenShape(4), width: 36 },
  });
}

/** Two sharp teeth on each jaw, with a serrated face behind them. */
function createJacobs(): InstrumentModel {
  const jawLength = 70;
  const serration = { length: 17, pattern: createTransversePattern({ pitch: 1.3 }) };
  const prongBase = { x: jawLength - 6, y: 3.8 };
  const arm = createRibbon({
    widthAxis: 'z',
    roundness: 0.5,
    path: [
      getJawRoot(CERVICAL_GAUGE),
      { x: 22, y: 2.4, width: 4.2, thickness: 3.3 },
      { x: jawLength - 30, y: 3.2, width: 4.2, thickness: 3 },
      { x: jawLength - 18, y: 3.4, width: 6.2 },
      { x: prongBase.x + 1.5, y: 3.5, width: 6.6 },
    ],
    modify: (distance, { fromEnd, across, normal, halfThickness }) => {
      if (fromEnd > serration.length) return distance;
      const faceOffset = halfThickness - serration.pattern(fromEnd, across, false);
      return smoothMax(distance, (-normal - faceOffset) * 0.7, 0.05);
    },
  });
  const prongs = createProngs({
    base: prongBase,
    tipX: jawLength,
    count: 2,
    spacing: 4,
    radius: 1.25,
  });
  const jaw = uniteShapes([arm, prongs], 0.1);
  const clamp = createCustomJawClamp({
    length: 215,
    jawLength,
    gauge: CERVICAL_GAUGE,
    createJaw: () => jaw,
  });
  return createJawModel(clamp, {
    wideDetail: { width: 36, view: { tilt: 66, yaw: 24 } },
    closeDetail: { shape: clamp.createOpenShape(5), width: 32 },
  });
}

/** Long and slender, with an S-shaped double curve and narrow serrated tips. */
function createBozeman(): InstrumentModel {
  const jawLength = 92;
  const clamp = createSerratedClamp({
    length: 266,
    jawLength,
    gauge: 1.1,
    pattern: createTransversePattern({ pitch: 1.1 }),
    patternFraction: 0.32,
    jawStations: [
      { x: 12, y: 0.7, width: 6, thickness: 4.7, roundness: 0.75 },
      { x: jawLength - 34, y: 0.5, width: 4.4, thickness: 3.4, roundness: 0.9 },
      { x: jawLength - 12, y: 0.4, width: 4.2, thickness: 5, roundness: 1 },
      { x: jawLength, y: 0.2, width: 3.6, thickness: 4, roundness: 1 },
    ],
    bends: [{ startX: 22, length: 62, degrees: 36 }],
  });
  // `bendShape` only curves the +x side, so the shanks are curved while mirrored.
  const shankBend = { startX: 40, length: 70, degrees: -26 };
  const shape = mirrorShape(bendShape(mirrorShape(clamp.createOpenShape(6), 'x'), shankBend), 'x');
  return {
    shape,
    view: 'oblique',
    wideDetail: { shape: clamp.half, target: 'tip', width: 66, view: 'side' },
    closeDetail: { shape: clamp.createOpenShape(7), target: 'tip', width: 46, view: 'oblique' },
  };
}

export const instruments: InstrumentFamily = {
  'heaney-c': createHeaneyClamp,
  tenacul: createSchroederTenaculum,
  jacobs: createJacobs,
  bozeman: createBozeman,
};
