import {
  createBox,
  createCrossHatchPattern,
  createLathe,
  createLoft,
  createPlate,
  createTransversePattern,
  engraveShape,
  createMirroredPair,
  paintShape,
  repeatShape,
  subtractShape,
  translateShape,
  trimShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type LoftStation,
  type Shape,
} from '../modeling';

interface FitmentSize {
  length: number;
  width: number;
}

const SMALL_FITMENT: FitmentSize = { length: 19, width: 2.5 };
const LARGE_FITMENT: FitmentSize = { length: 27, width: 4.2 };
const GRIP_PATTERN = createTransversePattern({ pitch: 1.6, depth: 0.35 });

/** The bar from x = 0 that holds a blade; the blade's slot slides in its two side grooves. */
function createFitment({ length, width }: FitmentSize): Shape {
  const bar = createPlate({
    thickness: 2,
    edgeRadius: 0.45,
    outline: [
      { x: -2, y: -width / 2 },
      { x: length, y: -width / 2, cornerRadius: width / 2 },
      { x: length, y: width / 2, cornerRadius: width / 2 },
      { x: -2, y: width / 2 },
    ],
  });
  const groove = createBox({
    size: { x: length * 0.7, y: 1, z: 0.5 },
    center: { x: length * 0.68, y: width / 2 },
    edgeRadius: 0,
  });
  const heelRelief = createBox({
    size: { x: length * 0.24 + 2, y: width * 2, z: 2 },
    center: { x: length * 0.12 - 1, z: 1.15 },
    edgeRadius: 0.5,
  });
  return subtractShape(subtractShape(bar, createMirroredPair(groove, 'y'), 0.05), heelRelief);
}

/** Adds the fitment and the slanted step that seats the blade's heel to a body ending at x = 0. */
function createHandleModel(body: Shape, fitment: FitmentSize): InstrumentModel {
  const seatLength = fitment.width * 1.3;
  const stepped = trimShape(body, (x, y, z) =>
    Math.min(z - 0.15, (x + seatLength - y * 0.7) * 0.8),
  );
  return {
    shape: uniteShapes([stepped, createFitment(fitment)], 0.2),
    wideDetail: { target: 'tip', width: 64, view: 'overview' },
    closeDetail: { target: 'tip', width: 34, view: 'tip' },
  };
}

function createFlatBody(
  outline: readonly Omit<LoftStation, 'thickness'>[],
  thickness: number,
): Shape {
  return createLoft(
    outline.map((station) => ({ ...station, thickness, roundness: 0.55 })),
    0.14,
  );
}

/** Flat, graduated handle with the small fitment. */
function createHandle3(): InstrumentModel {
  const body = createFlatBody(
    [
      { x: -106, width: 3.5 },
      { x: -105, width: 6.4 },
      { x: -101, width: 9 },
      { x: -50, width: 10.6 },
      { x: -22, width: 10 },
      { x: -10, width: 6.4 },
      { x: 0, width: 5 },
    ],
    3.2,
  );
  const createGraduations = (spacing: number, markLength: number) =>
    repeatShape(
      createBox({
        size: { x: 0.35, y: markLength, z: 1.2 },
        center: { x: -98, y: 4.6 - markLength / 2, z: 1.7 },
        edgeRadius: 0,
      }),
      { count: 50 / spacing + 1, step: { x: spacing } },
    );
  const ruler = uniteShapes([
    createGraduations(10, 5),
    createGraduations(5, 3.5),
    createGraduations(1, 2),
  ]);
  const grooved = engraveShape(body, { pattern: GRIP_PATTERN, startX: -42, endX: -18 });
  return createHandleModel(subtractShape(grooved, ruler, 0.03), SMALL_FITMENT);
}

/** Broad, flat handle with the large fitment. */
function createHandle4(): InstrumentModel {
  const body = createFlatBody(
    [
      { x: -107, width: 4.5 },
      { x: -106, width: 8 },
      { x: -101, width: 11.5 },
      { x: -50, width: 13.4 },
      { x: -22, width: 13 },
      { x: -11, width: 9.6 },
      { x: 0, width: 8 },
    ],
    3.6,
  );
  return createHandleModel(
    engraveShape(body, { pattern: GRIP_PATTERN, startX: -44, endX: -18 }),
    LARGE_FITMENT,
  );
}

/** Long, pencil-thin handle with a flattened tail and the small fitment. */
function createHandle7(): InstrumentModel {
  const body = createLoft([
    { x: -143, width: 2.6, thickness: 1.2 },
    { x: -141.5, width: 5.4, thickness: 1.4 },
    { x: -135, width: 7, thickness: 1.7 },
    { x: -105, width: 5.4, thickness: 2.8 },
    { x: -75, width: 4.2, thickness: 4, roundness: 0.9 },
    { x: -45, width: 6, thickness: 5, roundness: 0.8 },
    { x: -22, width: 5.8, thickness: 4.8, roundness: 0.8 },
    { x: -8, width: 4.4, thickness: 3 },
    { x: 0, width: 4.4, thickness: 2.4, roundness: 0.5 },
  ]);
  return createHandleModel(
    engraveShape(body, { pattern: GRIP_PATTERN, startX: -46, endX: -20 }),
    SMALL_FITMENT,
  );
}

/** Round, knurled handle with a slotted collet for miniature blades. */
function createBeaver(): InstrumentModel {
  const radius = 3.2;
  const barrel = createLathe({
    profile: [
      { x: 0, radius, cornerRadius: 1.8 },
      { x: 84, radius },
      { x: 95, radius: 2.3 },
    ],
  });
  const knurled = engraveShape(barrel, {
    pattern: createCrossHatchPattern({ pitch: (2 * Math.PI * radius) / 14, depth: 0.3 }),
    startX: 8,
    endX: 82,
    across: 'around',
    radius,
  });
  const colletBlank = createLathe({
    profile: [
      { x: 0, radius: 1.6 },
      { x: 4, radius: 2.1 },
      { x: 6, radius: 1.8, cornerRadius: 0.6 },
    ],
  });
  const slot = createBox({ size: { x: 14, y: 0.65, z: 6 }, center: { x: 8 }, edgeRadius: 0 });
  const collet = translateShape(subtractShape(colletBlank, slot, 0.08), { x: 94 });
  return {
    shape: uniteShapes([knurled, paintShape(collet, 'satin')]),
    wideDetail: { target: 'tip', width: 44, view: 'top' },
    closeDetail: { target: 'tip', width: 20, view: 'tip' },
  };
}

export const instruments: InstrumentFamily = {
  handle3: createHandle3,
  handle4: createHandle4,
  handle7: createHandle7,
  beaver: createBeaver,
};
