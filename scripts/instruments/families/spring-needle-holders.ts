import {
  createCrossHatchPattern,
  createHinge,
  createJawModel,
  createLoft,
  createRibbon,
  createScrew,
  createTransversePattern,
  evaluateTriangleWave,
  trimShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
  type SurfacePattern,
} from '../modeling';

/** Cuts the jaw face on y = 0 from `startX` to the tip. */
function cutJawFace(member: Shape, startX: number, pattern: SurfacePattern): Shape {
  return trimShape(member, (x, y, z) => Math.min((pattern(x, z, false) - y) * 0.7, x - startX));
}

/** Flat spring handles with a catch between them, and very fine jaws. */
function createCastroviejo(): InstrumentModel {
  const openingDegrees = 4;
  const grip = { start: 22, end: 62, pattern: createTransversePattern({ pitch: 1.6, depth: 0.3 }) };
  const head = createLoft([
    { x: -16, y: -2, width: 2, thickness: 3.4 },
    { x: -7, y: -1.1, width: 2.6, thickness: 3.1, roundness: 0.5 },
    { x: 0, y: 0, width: 4.2, thickness: 2.9, roundness: 0.4 },
    { x: 5, y: 0.4, width: 3, thickness: 2.3 },
    { x: 14, y: 0.1, width: 1.2, thickness: 0.9, roundness: 1 },
  ]);
  const lappedHead = trimShape(head, (x, _y, z) => Math.min(-z, 4.4 - Math.abs(x)));
  const jaw = cutJawFace(lappedHead, 4, createCrossHatchPattern({ pitch: 0.5, depth: 0.1 }));
  const handle = createRibbon({
    widthAxis: 'z',
    path: [
      { x: -13, y: -1.7, width: 3.2, thickness: 2 },
      { x: -24, y: -2.8, width: 4.2 },
      { x: -34, y: -3.6, width: 7.4 },
      { x: -60, y: -4.8, width: 7.6 },
      { x: -78, y: -5.4, width: 7, thickness: 1.8 },
      { x: -86, y: -5.6, width: 4.6, thickness: 0.8 },
      { x: -104, y: -5.4, width: 4.2, thickness: 0.6 },
      { x: -119, y: -1, width: 4 },
      { x: -127, y: 4.9, width: 3.4 },
    ],
    modify: (distance, { fromStart, across }) =>
      fromStart > grip.start && fromStart < grip.end
        ? (distance + grip.pattern(fromStart, across, false)) * 0.9
        : distance,
  });
  const catchSpring = createRibbon({
    widthAxis: 'z',
    path: [
      { x: -72, y: -4.4, width: 2.8, thickness: 0.7 },
      { x: -62, y: -3.4 },
      { x: -50, y: 0.8 },
      { x: -43, y: 2.4 },
    ],
  });
  const catchHook = createRibbon({
    widthAxis: 'z',
    bendRadius: 0.8,
    path: [
      { x: -42, y: -3.6, width: 2.6, thickness: 0.9 },
      { x: -42, y: 1.8 },
      { x: -44.5, y: 1.6 },
    ],
  });
  const hinge = createHinge({
    createHalf: (isMating) => uniteShapes([jaw, handle, isMating ? catchHook : catchSpring], 0.4),
    fixedParts: [createScrew({ radius: 1.3, height: 3.6 })],
  });
  const model = createJawModel(hinge, {
    openingDegrees,
    wideDetail: {
      shape: hinge.createOpenShape(openingDegrees),
      target: { x: -54 },
      width: 56,
      view: 'overview',
    },
    closeDetail: { shape: hinge.createOpenShape(9), width: 22 },
  });
  return { ...model, view: { tilt: 32, yaw: 0 } };
}

/** Bowed plier handles with leaf springs between them and a ratchet at their rear ends. */
function createMathieu(): InstrumentModel {
  const openingDegrees = 7;
  const tooth = { pitch: 2.2, height: 1.1, rowLength: 9 };
  const head = createLoft([
    { x: -20, y: -4.6, width: 3.8, thickness: 5.2 },
    { x: -11, y: -2.3, width: 5, thickness: 5.4, roundness: 0.5 },
    { x: -3, y: -0.3, width: 8.4, thickness: 5.6, roundness: 0.3 },
    { x: 4, y: 0.3, width: 8.4, thickness: 5.6, roundness: 0.3 },
    { x: 12, y: 0.7, width: 6.4, thickness: 4.8 },
    { x: 26, y: 0.2, width: 2.8, thickness: 2.6, roundness: 1 },
  ]);
  const jaw = cutJawFace(head, 9, createCrossHatchPattern());
  const tongue = trimShape(jaw, (x, y, z) =>
    Math.min(Math.abs(z) - 1.2, (10 - Math.abs(x + 0.9 * y)) * 0.74),
  );
  const handle = createRibbon({
    widthAxis: 'z',
    path: [
      { x: -16, y: -3.5, width: 5.2, thickness: 4 },
      { x: -34, y: -8.6, width: 5.6, thickness: 3.6 },
      { x: -64, y: -19, width: 7.6, thickness: 3.2 },
      { x: -102, y: -21, width: 7.6 },
      { x: -130, y: -14, width: 6, thickness: 3 },
      { x: -143, y: -8, width: 5 },
    ],
  });
  const createRatchetBar = (x: number) =>
    createRibbon({
      widthAxis: 'z',
      path: [
        { x, y: -9.8, width: 4.4, thickness: 2.8 },
        { x: x - 1, y: -1 },
        { x: x - 0.6, y: 8.6, thickness: 2.4 },
      ],
    });
  const createRatchet = (isMating: boolean) => {
    const faceX = -140.6;
    const side = isMating ? 1 : -1;
    return trimShape(createRatchetBar(faceX + side * 1.6 + 0.7), (x, y) => {
      const depth = tooth.height * evaluateTriangleWave(y / tooth.pitch);
      return Math.min((depth + 0.3 - side * (x - faceX)) * 0.65, y + tooth.rowLength - 8.6);
    });
  };
  const leafSpring = createRibbon({
    widthAxis: 'z',
    path: [
      { x: -122, y: -15, width: 4.4, thickness: 0.8 },
      { x: -106, y: -17.4 },
      { x: -84, y: -11 },
      { x: -66, y: 1.4 },
      { x: -54, y: 3, width: 3.6 },
    ],
  });
  const hinge = createHinge({
    createHalf: (isMating) =>
      uniteShapes([isMating ? tongue : jaw, handle, createRatchet(isMating), leafSpring], 0.5),
  });
  return createJawModel(hinge, {
    openingDegrees,
    wideDetail: {
      shape: hinge.createOpenShape(openingDegrees),
      target: { x: -112 },
      width: 88,
      view: { tilt: 50, yaw: 14 },
    },
  });
}

export const instruments: InstrumentFamily = {
  castro: createCastroviejo,
  mathieu: createMathieu,
};
