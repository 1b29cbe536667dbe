import {
  bendShape,
  createCylinder,
  createEllipsoid,
  createLoop,
  createPlate,
  createRibbon,
  createScrew,
  createShape,
  createTransversePattern,
  createTube,
  engraveShape,
  mirrorShape,
  createMirroredPair,
  paintShape,
  rotateShape,
  smoothMax,
  smoothStep,
  subtractShape,
  translateShape,
  trimShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';
import { createPlierHandle } from '../parts/plier-handle';
import { createHollowHandle } from '../parts/rod-handle';

interface FunnelOptions {
  length: number;
  mouthRadius: number;
  tipRadius: number;
  /** Length over which the mouth narrows into the slightly tapered tube. */
  flareLength: number;
  wall: number;
}

/** Open-ended shell of revolution about x, with its mouth at x = 0. */
function createFunnel({ length, mouthRadius, tipRadius, flareLength, wall }: FunnelOptions): Shape {
  const tubeSlope = 0.07;
  const flareHeight = mouthRadius - tipRadius - length * tubeSlope;
  const { bounds } = createCylinder({
    from: { x: 0 },
    to: { x: length },
    radius: mouthRadius + wall,
  });
  return createShape(bounds, (x, y, z) => {
    const flare = 1 - smoothStep(-flareLength * 0.2, flareLength, x);
    const radius = tipRadius + (length - x) * tubeSlope + flareHeight * flare;
    const wallDistance = Math.abs(Math.hypot(y, z) - radius) * 0.8 - wall / 2;
    return smoothMax(wallDistance, Math.max(-x, x - length), wall / 2);
  });
}

/** Spring handles spread the two halves of a short cone. */
function createVienna(): InstrumentModel {
  const bladeLength = 34;
  const cone = createFunnel({
    length: bladeLength,
    mouthRadius: 10.5,
    tipRadius: 4.4,
    flareLength: 20,
    wall: 0.8,
  });
  const halfCone = trimShape(
    cone,
    (x, y) => 0.6 + Math.max(x - bladeLength + 9, 0) ** 2 * 0.025 - y,
    0.4,
  );
  const blade = translateShape(rotateShape(halfCone, 'y', -62), { x: 32, y: 2.4, z: -3 });
  const arm = createRibbon({
    widthAxis: 'z',
    path: [
      { x: 0, y: 2.5, width: 6, thickness: 6 },
      { x: 11, y: 4, thickness: 4.6 },
      { x: 20, y: 8.5, width: 5.5, thickness: 3.4 },
      { x: 26, y: 10.6, width: 5, thickness: 2 },
      { x: 32, y: 11.8, width: 4.4, thickness: 1 },
    ],
  });
  const handle = mirrorShape(createPlierHandle({ length: 100, spread: 20, thickness: 6.5 }), 'y');
  const joint = createCylinder({ from: { z: -3.7 }, to: { z: 3.7 }, radius: 6.5, edgeRadius: 0.8 });
  return {
    shape: uniteShapes([
      createMirroredPair(uniteShapes([handle, arm, blade], 0.6), 'y'),
      joint,
      createScrew({ radius: 3, height: 9.6 }),
    ]),
    view: { tilt: 40, yaw: -12 },
    wideDetail: { target: { x: 30, z: 11 }, width: 112, view: { tilt: 62, yaw: -56 } },
    closeDetail: { target: { x: 34, z: 13 }, width: 68, view: { tilt: 58, yaw: -90 } },
  };
}

/** A one-piece funnel without a handle. */
function createEarSpeculum(): InstrumentModel {
  const length = 40;
  const funnel = createFunnel({
    length,
    mouthRadius: 14.8,
    tipRadius: 2.6,
    flareLength: 23,
    wall: 0.5,
  });
  const rim = rotateShape(createLoop({ length: 28, width: 28, wireWidth: 1.8 }), 'y', 90);
  return {
    shape: uniteShapes([funnel, translateShape(rim, { x: 1 })]),
    view: { tilt: 70, yaw: 22 },
    wideDetail: { target: { x: 12 }, width: 82, view: { tilt: 80, yaw: 66 } },
    closeDetail: { target: { x: 16 }, width: 58, view: { tilt: 72, yaw: -48 } },
  };
}

/** A curved open frame carries a blade across its far end. */
function createAdenoidCurette(): InstrumentModel {
  const frameStartX = 190;
  const frameEndX = 226;
  const createOutline = (inset: number, endX: number) => [
    { x: frameStartX + inset * 3, y: 0, cornerRadius: 1 },
    { x: frameStartX + 14 + inset, y: inset - 8.5, cornerRadius: 14 },
    { x: endX, y: inset - 9.5 },
    { x: endX, y: 9.5 - inset },
    { x: frameStartX + 14 + inset, y: 8.5 - inset, cornerRadius: 14 },
  ];
  const bladeEdgeX = frameEndX - 6;
  const frame = subtractShape(
    createPlate({
      outline: createOutline(0, frameEndX),
      thickness: 2.8,
      cornerRadius: 3,
      edgeRadius: 1,
    }),
    createPlate({ outline: createOutline(2, bladeEdgeX), thickness: 8, cornerRadius: 0.6 }),
    0.4,
  );
  const sharpenedFrame = trimShape(frame, (x, y, z) =>
    Math.min((z + 1.2 - (x - bladeEdgeX) * 0.5) * 0.85, 7.4 - Math.abs(y), x - bladeEdgeX + 1),
  );
  const shaft = createTube({
    path: [
      { x: 98, radius: 3.4 },
      { x: frameStartX + 3, radius: 2 },
    ],
  });
  const head = bendShape(
    uniteShapes([shaft, sharpenedFrame], 1),
    { startX: 168, length: 16, degrees: -16 },
    { startX: 196, length: 26, degrees: 80 },
  );
  return {
    shape: uniteShapes([createHollowHandle({ length: 100, radius: 10 }), head], 0.8),
    view: { tilt: 34, yaw: 0 },
    wideDetail: { target: 'tip', width: 74, view: { tilt: 44, yaw: 14 } },
    closeDetail: { target: { x: 210, z: -1 }, width: 50, view: { tilt: 46, yaw: 62 } },
  };
}

/** A broad, ridged, fenestrated blade turns away from a flat handle. */
function createWeder(): InstrumentModel {
  const bladeStartX = 150;
  const bladeEndX = 200;
  const blank = createPlate({
    thickness: 2.2,
    edgeRadius: 1,
    cornerRadius: 40,
    outline: [
      { x: 0, y: -9, cornerRadius: 8 },
      { x: 60, y: -10 },
      { x: 112, y: -5.5 },
      { x: bladeStartX, y: -5.5, cornerRadius: 6 },
      { x: bladeStartX + 4, y: -21 },
      { x: bladeEndX - 20, y: -17 },
      { x: bladeEndX, y: -7 },
      { x: bladeEndX, y: 7 },
      { x: bladeEndX - 20, y: 17 },
      { x: bladeStartX + 4, y: 21 },
      { x: bladeStartX, y: 5.5, cornerRadius: 6 },
      { x: 112, y: 5.5 },
      { x: 60, y: 10 },
      { x: 0, y: 9, cornerRadius: 8 },
    ],
  });
  const ridged = engraveShape(blank, {
    pattern: createTransversePattern({ pitch: 2.6, depth: 0.45 }),
    startX: bladeStartX + 6,
    endX: bladeEndX - 3,
  });
  const fenestrations = uniteShapes(
    [{ x: bladeStartX + 17, y: -8 }, { x: bladeStartX + 17, y: 8 }, { x: bladeStartX + 35 }].map(
      (center) => createEllipsoid({ size: { x: 14, y: 7, z: 14 }, center }),
    ),
  );
  const unbentShape = paintShape(subtractShape(ridged, fenestrations, 0.5), 'satin');
  return {
    shape: bendShape(unbentShape, { startX: 118, length: 26, degrees: 78 }),
    view: { tilt: 54, yaw: 24 },
    wideDetail: { shape: unbentShape, target: 'tip', width: 104, view: 'overview' },
    closeDetail: { target: { x: 138, z: 36 }, width: 125, view: { tilt: 76, yaw: 40 } },
  };
}

export const instruments: InstrumentFamily = {
  vienna: createVienna,
  earspec: createEarSpeculum,
  adenoid: createAdenoidCurette,
  weder: createWeder,
};
