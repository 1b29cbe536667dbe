import {
  bendShape,
  clamp,
  createEllipsoid,
  createLathe,
  createLoft,
  createRibbon,
  createTransversePattern,
  createTube,
  engraveShape,
  evaluateTriangleWave,
  hollowShape,
  createMirroredPair,
  modifyDistance,
  paintShape,
  rotateShape,
  uniteShapes,
  type Bend,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';

/** An open teardrop loop on a long malleable shaft. */
function createSimsCurette(): InstrumentModel {
  const body = createLoft([
    { x: 0, width: 10, thickness: 8, roundness: 0.9 },
    { x: 14, width: 15, thickness: 11, roundness: 0.7 },
    { x: 70, width: 13, thickness: 10, roundness: 0.7 },
    { x: 92, width: 10, thickness: 8, roundness: 0.8 },
    { x: 106, width: 5.5, thickness: 5.5, roundness: 1 },
  ]);
  const pattern = createTransversePattern({ pitch: 4, depth: 0.5 });
  const handle = engraveShape(hollowShape(body, 1.4), {
    pattern,
    startX: 62,
    endX: 90,
    across: 'y',
  });
  const shaft = createTube({
    path: [
      { x: 102, radius: 2.6 },
      { x: 256, radius: 1.7 },
    ],
  });
  const loopSide = createRibbon({
    widthAxis: 'z',
    path: [
      { x: 253, y: 0.6, width: 3, thickness: 1.6 },
      { x: 261, y: 1.6, thickness: 1.2 },
      { x: 273, y: 6, width: 3.2, thickness: 0.9 },
      { x: 281, y: 4.4 },
      { x: 281, y: -0.3 },
    ],
  });
  const tip = uniteShapes([shaft, createMirroredPair(loopSide, 'y')], 0.3);
  return {
    shape: uniteShapes([handle, bendShape(tip, { startX: 220, length: 50, degrees: 20 })]),
    view: { tilt: 36, yaw: 0 },
    wideDetail: { target: 'tip', width: 60, view: 'overview' },
    closeDetail: { target: 'tip', width: 36, view: 'tip' },
  };
}

/** A graduated rod with a curved, bulb-tipped end. */
function createSimsSound(): InstrumentModel {
  const tipX = 331;
  const graduation = { pitch: 10, startX: 125, halfWidth: 0.45, depth: 0.25 };
  const measureMarkDistance = (x: number) =>
    x < graduation.startX || x > tipX - 8
      ? graduation.pitch
      : ((1 - evaluateTriangleWave((tipX - x) / graduation.pitch)) * graduation.pitch) / 2;
  const rod = createTube({
    path: [
      { x: 76, radius: 2.4 },
      { x: tipX - 2, radius: 1.4 },
    ],
  });
  const grooved = modifyDistance(
    rod,
    (distance, x) =>
      distance + clamp((graduation.halfWidth - measureMarkDistance(x)) * 0.6, 0, graduation.depth),
  );
  const graduated = paintShape(
    grooved,
    'black',
    (x) => measureMarkDistance(x) < graduation.halfWidth,
  );
  const bulb = createEllipsoid({ size: { x: 6.5, y: 4.2, z: 4.2 }, center: { x: tipX - 2 } });
  const handle = createLoft([
    { x: 0, width: 9, thickness: 3, roundness: 1 },
    { x: 10, width: 15, thickness: 3.6, roundness: 0.9 },
    { x: 45, width: 13, thickness: 4, roundness: 0.9 },
    { x: 82, width: 5, thickness: 4.8, roundness: 1 },
  ]);
  const tipBend: Bend = { startX: 262, length: 55, degrees: 26, toward: 'y' };
  return {
    shape: bendShape(uniteShapes([handle, graduated, bulb], 0.4), tipBend),
    wideDetail: { target: 'tip', width: 105, view: 'top' },
    closeDetail: { target: 'tip', width: 30, view: 'top' },
  };
}

/** Joins two ends that were built along +x into one S-shaped instrument. */
function joinDilatorEnds(first: Shape, second: Shape, endBend: Bend): Shape {
  return uniteShapes([
    bendShape(first, endBend),
    rotateShape(bendShape(second, endBend), 'z', 180),
  ]);
}

/** A smooth S-curved rod of constant diameter with short, blunt ends. */
function createHegar(): InstrumentModel {
  const createEnd = (radius: number) =>
    createLathe({
      profile: [
        { x: -1, radius: 4.75, cornerRadius: 0 },
        { x: 3, radius: 4.75 },
        { x: 6, radius },
        { x: 92, radius, cornerRadius: 30 },
        { x: 101, radius: radius * 0.7, cornerRadius: radius * 0.75 },
      ],
    });
  const endBend: Bend = { startX: 25, length: 72, degrees: 20, toward: 'y' };
  return {
    shape: joinDilatorEnds(createEnd(5), createEnd(4.5), endBend),
    wideDetail: { target: 'tip', width: 105, view: 'top' },
    closeDetail: { target: 'handle', width: 44, view: 'top' },
  };
}

/** Long tapered ends, each with a raised collar that limits the depth of insertion. */
function createHank(): InstrumentModel {
  const collarX = 70;
  const createEnd = (radius: number) =>
    createLathe({
      profile: [
        { x: -1, radius: 3.8, cornerRadius: 0 },
        { x: 26, radius: 3.8 },
        { x: 34, radius: 2.8 },
        { x: collarX - 5, radius: 2.8, cornerRadius: 3 },
        { x: collarX - 1.2, radius: radius + 2.4, cornerRadius: 1 },
        { x: collarX + 1.2, radius: radius + 2.4, cornerRadius: 1 },
        { x: collarX + 2, radius },
        { x: 100, radius, cornerRadius: 100 },
        { x: 136, radius: radius * 0.55, cornerRadius: radius * 0.55 },
      ],
    });
  const endBend: Bend = { startX: 84, length: 45, degrees: 20, toward: 'y' };
  return {
    shape: joinDilatorEnds(createEnd(3.3), createEnd(3), endBend),
    wideDetail: { target: 'tip', width: 105, view: 'top' },
    closeDetail: { target: { x: collarX }, width: 44, view: 'top' },
  };
}

export const instruments: InstrumentFamily = {
  'sims-cur': createSimsCurette,
  'sims-snd': createSimsSound,
  hegar: createHegar,
  hank: createHank,
};
