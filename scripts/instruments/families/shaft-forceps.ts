import {
  createCylinder,
  createEllipsoid,
  createFingerRing,
  createLoft,
  createPlate,
  createRibbon,
  createScrew,
  createTransversePattern,
  mirrorShape,
  createMirroredPair,
  rotateShape,
  subtractShape,
  translateShape,
  trimShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type RibbonPoint,
  type Shape,
} from '../modeling';
import { createCupJaw } from '../parts/cup-jaw';

interface ShaftOptions {
  length: number;
  /** Combined height of both bars at the handle and at the tip. */
  rootHeight: number;
  tipHeight: number;
  tipWidth: number;
}

/** The sliding bar at y > 0; its mirror image is the fixed bar. */
function createShaftBar({ length, rootHeight, tipHeight, tipWidth }: ShaftOptions): Shape {
  const seamWidth = 0.05;
  const createStation = (x: number, height: number, thickness: number) => ({
    x,
    y: height / 4 + seamWidth,
    width: height / 2,
    thickness,
    roundness: 0.45,
  });
  return createLoft([
    createStation(-14, rootHeight, rootHeight * 0.7),
    createStation(length * 0.1, rootHeight, rootHeight * 0.7),
    createStation(length * 0.7, tipHeight * 1.15, tipWidth * 1.1),
    createStation(length, tipHeight, tipWidth),
  ]);
}

/** A sliding bar punches against an angled footplate; the handle is a spring grip. */
function createKerrison(): InstrumentModel {
  const shaft = { length: 190, rootHeight: 11, tipHeight: 6, tipWidth: 4.4 };
  const biteLength = 11;
  const footplateSlope = 0.7;
  const bar = createShaftBar(shaft);
  const slideEndX = shaft.length - biteLength;
  const slide = subtractShape(
    trimShape(bar, (x, y) => (x - slideEndX - y * footplateSlope) * 0.8),
    createEllipsoid({ size: { x: 12, y: 2.3, z: 3.2 }, center: { x: slideEndX, y: 1.5 } }),
  );
  const footplate = createPlate({
    thickness: shaft.tipWidth,
    cornerRadius: 0.5,
    edgeRadius: 0.6,
    outline: [
      { x: shaft.length - 3, y: -2.95 },
      { x: shaft.length + 0.4, y: -2.95, cornerRadius: 2 },
      { x: shaft.length + 4, y: 3.5 },
      { x: shaft.length + 2.2, y: 3.5 },
      { x: shaft.length - 0.4, y: -0.1 },
      { x: shaft.length - 3, y: -0.1 },
    ],
  });
  const createGrip = (path: readonly RibbonPoint[]) =>
    createRibbon({ widthAxis: 'z', endRadius: 5, roundness: 0.8, path });
  const rearGrip = createGrip([
    { x: -4, y: -3, width: 8, thickness: 12 },
    { x: -20, y: -12, width: 9, thickness: 11 },
    { x: -28, y: -34, width: 12, thickness: 8 },
    { x: -50, y: -66, width: 13, thickness: 7 },
    { x: -54, y: -98, width: 10, thickness: 5 },
  ]);
  const thumbSpur = createGrip([
    { x: -14, y: -8, width: 8, thickness: 10 },
    { x: -32, y: -10, thickness: 6 },
    { x: -46, y: 3, thickness: 3.5 },
  ]);
  const lever = createGrip([
    { x: 4, y: -4, width: 6.5, thickness: 12 },
    { x: 8, y: -24, width: 9, thickness: 8 },
    { x: 20, y: -52, width: 12, thickness: 7 },
    { x: 18, y: -82, thickness: 6 },
    { x: 25, y: -98, width: 10, thickness: 4.5 },
  ]);
  const springApex = { x: -11, y: -42 };
  const springs = [
    { x: -51, y: -88 },
    { x: 17, y: -84 },
  ].map((anchor) =>
    createGrip([
      { ...anchor, width: 6, thickness: 1.2 },
      { x: (anchor.x + springApex.x) / 2, y: -74 },
      springApex,
    ]),
  );
  const pivot = { x: 3, y: -8 };
  const joint = translateShape(
    uniteShapes([
      createCylinder({ from: { z: -4.4 }, to: { z: 4.4 }, radius: 7.5, edgeRadius: 1 }),
      createScrew({ radius: 3.2, height: 11 }),
    ]),
    pivot,
  );
  return {
    shape: uniteShapes([
      slide,
      uniteShapes([mirrorShape(bar, 'y'), footplate]),
      uniteShapes([rearGrip, thumbSpur], 3),
      lever,
      ...springs,
      joint,
    ]),
    wideDetail: { target: 'tip', width: 42, view: 'top' },
    closeDetail: { target: 'tip', width: 28, view: { tilt: -38, yaw: 24 } },
  };
}

interface RingHandledOptions {
  shaft: ShaftOptions;
  /** Closes on y = 0 and starts at the origin. */
  jaw: Shape;
  frontRing: { x: number; y: number };
  rearRing: { x: number; y: number };
}

/** Ring handles angle away from a two-bar shaft, and only the upper jaw moves. */
function createRingHandledModel({
  shaft,
  jaw,
  frontRing,
  rearRing,
}: RingHandledOptions): InstrumentModel {
  const { length, rootHeight, tipHeight, tipWidth } = shaft;
  const jawOpeningDegrees = 36;
  const ringHalfLength = 13.2;
  const createHandle = (rootX: number, ring: { x: number; y: number }) => {
    const angle = Math.atan2(-ring.y, rootX - ring.x);
    const shankEnd = {
      x: ring.x + ringHalfLength * Math.cos(angle),
      y: ring.y + ringHalfLength * Math.sin(angle),
    };
    const shank = createRibbon({
      widthAxis: 'z',
      path: [
        { x: rootX, y: -rootHeight / 4, width: rootHeight * 0.65, thickness: rootHeight },
        { ...shankEnd, width: 3.2, thickness: 3.4 },
      ],
    });
    return uniteShapes([shank, createFingerRing(ring, (angle * 180) / Math.PI)], 1.5);
  };
  const jaws = uniteShapes([
    mirrorShape(jaw, 'y'),
    rotateShape(jaw, 'z', jawOpeningDegrees),
    createCylinder({
      from: { z: -tipWidth * 0.52 },
      to: { z: tipWidth * 0.52 },
      radius: tipHeight * 0.5,
      edgeRadius: 0.15,
    }),
    createCylinder({
      from: { z: -tipWidth * 0.6 },
      to: { z: tipWidth * 0.6 },
      radius: tipHeight * 0.16,
      edgeRadius: 0.1,
    }),
  ]);
  const screw = translateShape(
    createScrew({ radius: rootHeight * 0.3, height: rootHeight * 0.7 + 1.6 }),
    { x: -2, y: -rootHeight / 3 },
  );
  const jawLength = jaw.bounds.max.x;
  return {
    shape: uniteShapes([
      createMirroredPair(createShaftBar(shaft), 'y'),
      translateShape(jaws, { x: length }),
      createHandle(0, frontRing),
      createHandle(-11, rearRing),
      screw,
    ]),
    wideDetail: { target: 'tip', width: jawLength * 2.9, view: 'top' },
    closeDetail: { target: 'tip', width: jawLength * 1.7, view: { tilt: -40, yaw: -24 } },
  };
}

/** The jaws are two oval cups. */
function createPituitaryRongeur(): InstrumentModel {
  return createRingHandledModel({
    shaft: { length: 170, rootHeight: 8.5, tipHeight: 4.4, tipWidth: 3.8 },
    jaw: createCupJaw({
      length: 14,
      root: { height: 2.2, width: 3.8 },
      cup: { length: 10, width: 4, depth: 2.1 },
    }),
    frontRing: { x: -2, y: -70 },
    rearRing: { x: -42, y: -64 },
  });
}

/** The jaws are tiny, flat and serrated. */
function createAlligatorForceps(): InstrumentModel {
  const jawLength = 8;
  const blank = createLoft([
    { x: 0, y: 0.5, width: 1.2, thickness: 1.8 },
    { x: jawLength, y: 0.3, width: 0.8, thickness: 1.1 },
  ]);
  const serrations = createTransversePattern({ pitch: 0.6, depth: 0.3 });
  return createRingHandledModel({
    shaft: { length: 76, rootHeight: 5, tipHeight: 2.2, tipWidth: 1.8 },
    jaw: trimShape(blank, (x, y, z) => (serrations(x, z, false) - 0.1 - y) * 0.7, 0.03),
    frontRing: { x: -16, y: -52 },
    rearRing: { x: -47, y: -38 },
  });
}

export const instruments: InstrumentFamily = {
  kerrison: createKerrison,
  pituit: createPituitaryRongeur,
  alligat: createAlligatorForceps,
};
