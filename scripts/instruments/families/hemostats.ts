import {
  createCrossHatchPattern,
  createJawModel,
  createLongitudinalPattern,
  createSerratedClamp,
  createTransversePattern,
  type InstrumentFamily,
  type InstrumentModel,
  type SurfacePattern,
} from '../modeling';

/** Kelly and Crile share every dimension except the serrated part of the jaw. */
function createCurvedHemostat(patternFraction: number): InstrumentModel {
  return createJawModel(
    createSerratedClamp({
      length: 140,
      jawLength: 46,
      bends: [{ startX: 15, length: 31, degrees: 30 }],
      pattern: createTransversePattern(),
      patternFraction,
    }),
  );
}

function createKocher(): InstrumentModel {
  const clamp = createSerratedClamp({
    length: 160,
    jawLength: 50,
    gauge: 1.1,
    tipWidth: 3.4,
    pattern: createTransversePattern({ pitch: 1 }),
    hasTeeth: true,
  });
  return createJawModel(clamp, { closeDetail: { width: 20 } });
}

/** Short, fine jaws that are serrated over their full length. */
function createMosquito(): InstrumentModel {
  return createJawModel(
    createSerratedClamp({
      length: 122,
      jawLength: 32,
      gauge: 0.76,
      tipWidth: 1.2,
      bends: [{ startX: 13, length: 19, degrees: 30 }],
      pattern: createTransversePattern({ pitch: 0.8, depth: 0.3 }),
    }),
  );
}

const HEAVY_JAW_LENGTH = 68;

/** Rochester-Pean and Rochester-Carmalt share every dimension except the jaw pattern. */
function createHeavyHemostat(pattern: SurfacePattern): InstrumentModel {
  const clamp = createSerratedClamp({
    length: 197,
    jawLength: HEAVY_JAW_LENGTH,
    gauge: 1.4,
    tipWidth: 4.4,
    bends: [{ startX: 24, length: 44, degrees: 30 }],
    pattern,
  });
  return createJawModel(clamp, { wideDetail: { width: 64 }, closeDetail: { width: 28 } });
}

/** Longitudinal grooves that are crossed by transverse grooves at the tip. */
function createCarmaltPattern(): SurfacePattern {
  const crossHatchStart = HEAVY_JAW_LENGTH - 21;
  const longitudinal = createLongitudinalPattern({ pitch: 1.2, depth: 0.55 });
  const crossHatch = createCrossHatchPattern({ pitch: 1.7, depth: 0.55 });
  return (along, across, isMating) =>
    (along < crossHatchStart ? longitudinal : crossHatch)(along, across, isMating);
}

/** Mixter and Lahey share every dimension except the direction of the serrations. */
function createRightAngleHemostat(pattern: SurfacePattern): InstrumentModel {
  const clamp = createSerratedClamp({
    length: 198,
    jawLength: 52,
    gauge: 1.1,
    tipWidth: 2.8,
    bends: [{ startX: 33, length: 12, degrees: 82 }],
    pattern,
  });
  const model = createJawModel(clamp, {
    wideDetail: { width: 46 },
    closeDetail: { width: 34, view: { tilt: 62, yaw: -24 } },
  });
  return { ...model, view: 'oblique' };
}

/** Long, slender shanks with short curved jaws that are serrated on the distal half. */
function createSchnidt(): InstrumentModel {
  return createJawModel(
    createSerratedClamp({
      length: 192,
      jawLength: 42,
      gauge: 0.95,
      tipWidth: 1.9,
      bends: [{ startX: 18, length: 24, degrees: 42 }],
      pattern: createTransversePattern(),
      patternFraction: 0.55,
    }),
  );
}

export const instruments: InstrumentFamily = {
  kelly: () => createCurvedHemostat(0.5),
  crile: () => createCurvedHemostat(1),
  kocher: createKocher,
  mosquito: createMosquito,
  pean: () => createHeavyHemostat(createTransversePattern({ pitch: 1.3 })),
  carmalt: () => createHeavyHemostat(createCarmaltPattern()),
  mixter: () => createRightAngleHemostat(createTransversePattern()),
  lahey: () => createRightAngleHemostat(createLongitudinalPattern()),
  tonsil: createSchnidt,
};
