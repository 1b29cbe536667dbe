import {
  createBox,
  createDeBakeyPattern,
  createJawModel,
  createLoft,
  createRibbon,
  createSerratedClamp,
  createTransversePattern,
  engraveShape,
  paintShape,
  rotateShape,
  trimShape,
  uniteShapes,
  type Bend,
  type Hinge,
  type InstrumentFamily,
  type InstrumentModel,
} from '../modeling';

const DEBAKEY_PATTERN = createDeBakeyPattern({ pitch: 0.9, depth: 0.7, rowSpacing: 1.7 });

function createAtraumaticClamp(length: number, jawLength: number, bends: readonly Bend[]): Hinge {
  return createSerratedClamp({
    length,
    jawLength,
    gauge: 1.15,
    tipWidth: 3.4,
    pattern: DEBAKEY_PATTERN,
    patternFraction: 0.85,
    bends,
  });
}

/** Two angles form a trough-shaped jaw that isolates part of a vessel wall. */
function createSatinsky(): InstrumentModel {
  const clamp = createAtraumaticClamp(250, 92, [
    { startX: 28, length: 6, degrees: -42 },
    { startX: 47, length: 5, degrees: 42 },
    { startX: 75, length: 5, degrees: 55 },
  ]);
  const model = createJawModel(clamp, {
    openingDegrees: 6,
    wideDetail: { width: 80 },
    closeDetail: { shape: clamp.half, width: 26, view: 'side' },
  });
  return { ...model, view: 'oblique' };
}

/** Long jaws in one continuous curve. */
function createDeBakeyAortic(): InstrumentModel {
  const clamp = createAtraumaticClamp(272, 104, [{ startX: 32, length: 72, degrees: 52 }]);
  const model = createJawModel(clamp, {
    openingDegrees: 6,
    wideDetail: { width: 98 },
    closeDetail: { shape: clamp.half, target: { x: 88, z: 25 }, width: 28, view: 'side' },
  });
  return { ...model, view: 'oblique' };
}

/** The jaws carry soft, replaceable inserts. */
function createFogarty(): InstrumentModel {
  const jawLength = 84;
  const insert = { length: 61, height: 2.8, width: 5 };
  const insertStartX = jawLength - insert.length;
  const pad = createBox({
    size: { x: insert.length, y: insert.height, z: insert.width },
    center: { x: jawLength - insert.length / 2, y: insert.height / 2 },
    edgeRadius: 1.1,
  });
  const clamp = createSerratedClamp({
    length: 236,
    jawLength,
    gauge: 1.2,
    pattern: () => 0.1,
    jawStations: [
      { x: 12, y: 1, width: 6.6, thickness: 5.2, roundness: 0.6 },
      { x: insertStartX, y: 3, width: 5.4, thickness: 4.8, roundness: 0.6 },
      { x: insertStartX + 5, y: 3.9, width: 3.2, thickness: 4.6, roundness: 0.6 },
      { x: jawLength, y: 3.6, width: 2.4, thickness: 4.2, roundness: 0.9 },
    ],
    modifyJaw: (member) => uniteShapes([member, paintShape(pad, 'black')]),
    bends: [{ startX: 14, length: 8, degrees: 25 }],
  });
  return createJawModel(clamp, {
    openingDegrees: 7,
    wideDetail: { shape: clamp.createOpenShape(6), width: 84, view: 'top' },
    closeDetail: { width: 50 },
  });
}

/** A small cross-action spring without rings: squeezing the body opens the jaws. */
function createBulldog(): InstrumentModel {
  const length = 80;
  const crossingX = 42;
  const jawStartX = 50;
  const body = createRibbon({
    widthAxis: 'z',
    path: [
      { x: 0.4, y: 0.3, width: 6, thickness: 0.9 },
      { x: 0.4, y: -3.4 },
      { x: 7, y: -5.4 },
      { x: 18, y: -6, width: 7, thickness: 1.3 },
      { x: 33, y: -6.4, thickness: 1.8 },
      { x: crossingX - 4, y: -4, width: 5.6 },
      { x: crossingX + 3, y: 2.4, width: 4.8 },
      { x: jawStartX - 1, y: 2, width: 4.2, thickness: 2.2 },
      { x: jawStartX + 3, y: 1.5, width: 3.8 },
    ],
  });
  const grip = engraveShape(body, {
    pattern: createTransversePattern({ pitch: 1.4, depth: 0.3 }),
    startX: 18,
    endX: 34,
  });
  const lappedBody = trimShape(grip, (x, _y, z) =>
    Math.min(0.1 - z, 5.5 - Math.abs(x - crossingX - 1)),
  );
  const blank = createLoft([
    { x: jawStartX, y: 1, width: 4, thickness: 4 },
    { x: length, y: 0.4, width: 3, thickness: 3.2, roundness: 1 },
  ]);
  const createHalf = (isMating: boolean) => {
    const jaw = trimShape(blank, (x, y, z) => (DEBAKEY_PATTERN(x, z, isMating) - 0.1 - y) * 0.6);
    return uniteShapes([lappedBody, jaw], 0.4);
  };
  const half = createHalf(false);
  return {
    shape: uniteShapes([half, rotateShape(createHalf(true), 'x', 180)]),
    wideDetail: { target: { x: length / 2 }, width: 88, view: { tilt: 48, yaw: -16 } },
    closeDetail: { shape: half, target: 'tip', width: 22, view: 'side' },
  };
}

export const instruments: InstrumentFamily = {
  satinsky: createSatinsky,
  aortic: createDeBakeyAortic,
  fogarty: createFogarty,
  bulldog: createBulldog,
};
