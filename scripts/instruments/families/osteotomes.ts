import {
  bendShape,
  createCrossHatchPattern,
  createCylinder,
  createLathe,
  createLoft,
  createLongitudinalPattern,
  createRibbon,
  engraveShape,
  hollowShape,
  paintShape,
  rotateShape,
  smoothMax,
  trimShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';
import { cutHexagonalFlats } from '../parts/rod-handle';

const HIBBS = { length: 240, bladeStartX: 118, bladeWidth: 19, bladeThickness: 4.4 };

function createHibbsModel(blade: Shape): InstrumentModel {
  const bar = createLathe({
    profile: [
      { x: 6, radius: 5.5 },
      { x: 18, radius: 7.6, cornerRadius: 10 },
      { x: 108, radius: 7.6, cornerRadius: 10 },
      { x: 124, radius: 4.6 },
    ],
  });
  const strikingCap = createLathe({
    profile: [
      { x: 0, radius: 10.5, cornerRadius: 3 },
      { x: 6, radius: 10.5, cornerRadius: 1.5 },
      { x: 10, radius: 5 },
    ],
  });
  return {
    shape: uniteShapes([strikingCap, cutHexagonalFlats(bar, 13), blade], 1),
    wideDetail: { target: 'tip', width: 44, view: { tilt: 90, yaw: 0 } },
    closeDetail: { target: { x: HIBBS.length - 11 }, width: 48, view: { tilt: 62, yaw: -42 } },
  };
}

function createFlatBlade(): Shape {
  return createLoft(
    [
      { x: HIBBS.bladeStartX, width: 10, thickness: 10, roundness: 1 },
      { x: 145, width: 11.5, thickness: 7.5, roundness: 0.5 },
      { x: 200, width: 17.5, thickness: 5, roundness: 0.15 },
      { x: HIBBS.length, width: HIBBS.bladeWidth, thickness: HIBBS.bladeThickness, roundness: 0.1 },
    ],
    0,
  );
}

/** Both faces taper to a centered edge. */
function createOsteotome(): InstrumentModel {
  const slope = 0.11;
  return createHibbsModel(
    trimShape(
      createFlatBlade(),
      (x, _y, z) => Math.abs(z) - 0.06 - (HIBBS.length - x) * slope,
      0.05,
    ),
  );
}

/** One face stays flat and the other carries the whole bevel. */
function createChisel(): InstrumentModel {
  const slope = 0.42;
  const edgeZ = 0.12 - HIBBS.bladeThickness / 2;
  return createHibbsModel(
    trimShape(
      createFlatBlade(),
      (x, _y, z) => (z - edgeZ - (HIBBS.length - x) * slope) * 0.9,
      0.05,
    ),
  );
}

/** The blade is a trough with a U-shaped edge. */
function createGouge(): InstrumentModel {
  const slope = 0.3;
  const model = createHibbsModel(
    createRibbon({
      widthAxis: 'y',
      endRadius: 3,
      path: [
        { x: HIBBS.bladeStartX, width: 10, thickness: 10 },
        { x: 145, width: 11, thickness: 7 },
        { x: 170, z: -1.5, width: 15, thickness: 3.4, camber: 3.5 },
        { x: 205, z: -3, width: 18, thickness: 2.4, camber: 6.5 },
        { x: HIBBS.length, z: -3, width: HIBBS.bladeWidth, thickness: 2.2, camber: 7 },
      ],
      modify: (distance, { fromEnd, normal, halfThickness }) =>
        smoothMax(distance * 0.8, (halfThickness - 0.15 - normal - fromEnd * slope) * 0.7, 0.05),
    }),
  );
  return {
    ...model,
    wideDetail: { target: 'tip', width: 64, view: { tilt: 36, yaw: -12 } },
    closeDetail: {
      shape: paintShape(model.shape, 'satin'),
      target: { x: HIBBS.length - 8 },
      width: 34,
      view: { tilt: 82, yaw: -83 },
    },
  };
}

/** A solid cylindrical head with two flat faces crosses the handle. */
function createMallet(): InstrumentModel {
  const head = { x: 185, radius: 15, halfLength: 32 };
  const handle = createLathe({
    cornerRadius: 60,
    profile: [
      { x: 0, radius: 10, cornerRadius: 6 },
      { x: 30, radius: 11.5 },
      { x: 85, radius: 9 },
      { x: 104, radius: 9.5, cornerRadius: 3 },
      { x: 112, radius: 5, cornerRadius: 1 },
    ],
  });
  const grip = engraveShape(handle, {
    pattern: createLongitudinalPattern({ pitch: 4, depth: 0.6 }),
    startX: 14,
    endX: 92,
    across: 'around',
  });
  return {
    shape: uniteShapes(
      [
        hollowShape(grip, 2),
        createCylinder({ from: { x: 110 }, to: { x: head.x }, radius: 5 }),
        createCylinder({
          from: { x: head.x, y: -head.halfLength },
          to: { x: head.x, y: head.halfLength },
          radius: head.radius,
          edgeRadius: 2.5,
        }),
      ],
      1,
    ),
    wideDetail: { target: { x: head.x - 25 }, width: 150, view: { tilt: 64, yaw: 18 } },
    closeDetail: { target: { x: head.x - 6 }, width: 105, view: 'end' },
  };
}

/** Both tapered blades are covered with file teeth. */
function createRasp(): InstrumentModel {
  const halfLength = 135;
  const teeth = {
    pattern: createCrossHatchPattern({ pitch: 2.6, depth: 0.75 }),
    startX: 66,
    endX: halfLength - 1,
  };
  const half = engraveShape(
    createLoft(
      [
        { x: -4, width: 13, thickness: 7 },
        { x: 30, width: 12, thickness: 7 },
        { x: 52, width: 7.5, thickness: 6, roundness: 1 },
        { x: 76, width: 15, thickness: 6.5 },
        { x: 108, width: 12, thickness: 5.5 },
        { x: halfLength, width: 4.5, thickness: 3.2, roundness: 1 },
      ],
      0.35,
    ),
    teeth,
  );
  const curvedHalf = bendShape(half, { startX: 80, length: 55, degrees: 32 });
  const oppositeHalf = rotateShape(
    bendShape(half, { startX: 80, length: 55, degrees: 12 }),
    'y',
    180,
  );
  return {
    shape: uniteShapes([curvedHalf, oppositeHalf]),
    wideDetail: { target: 'tip', width: 84, view: 'oblique' },
    closeDetail: { target: 'handle', width: 36, view: 'top' },
  };
}

export const instruments: InstrumentFamily = {
  osteotom: createOsteotome,
  chisel: createChisel,
  gouge: createGouge,
  mallet: createMallet,
  rasp: createRasp,
};
