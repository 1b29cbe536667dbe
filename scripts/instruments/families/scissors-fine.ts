import {
  createRibbon,
  createScissorsModel,
  createTransversePattern,
  engraveShape,
  createMirroredPair,
  rotateShape,
  uniteShapes,
  type Hinge,
  type InstrumentFamily,
  type InstrumentModel,
} from '../modeling';
import {
  createProfiledScissors,
  createRingHandle,
  type BladeSection,
} from '../parts/profiled-scissors';

function createSmallScissorsModel(blade: readonly BladeSection[]): InstrumentModel {
  const hinge = createProfiledScissors({
    jointWidth: 6.2,
    jointThickness: 1.5,
    handle: createRingHandle(-85, 2.7),
    blade,
  });
  return createScissorsModel(hinge, {
    wideDetail: { width: 44 },
    closeDetail: { width: 38, view: 'top' },
  });
}

/** Blades taper evenly to sharp points. */
function createIris(): InstrumentModel {
  return createSmallScissorsModel([
    { x: 10, edgeY: -2.1, spineY: 2.5, thickness: 1.35 },
    { x: 20, edgeY: -1.1, spineY: 1.45, thickness: 0.95 },
    { x: 30, edgeY: -0.1, spineY: 0.12, thickness: 0.25 },
  ]);
}

/** Broad blades narrow abruptly into slender, blunt tips. */
function createStevens(): InstrumentModel {
  return createSmallScissorsModel([
    { x: 7, edgeY: -2, spineY: 3.3, thickness: 1.5 },
    { x: 13, edgeY: -1.3, spineY: 3, thickness: 1.4 },
    { x: 18, edgeY: -0.85, spineY: 1.1, thickness: 0.95 },
    { x: 23, edgeY: -0.65, spineY: 0.7, thickness: 0.75 },
    { x: 30, edgeY: -0.55, spineY: 0.6, thickness: 0.6 },
  ]);
}

/** Short, pointed blades angled 45 degrees to the side on long shanks. */
function createPotts(): InstrumentModel {
  const hinge = createProfiledScissors({
    jointWidth: 5.8,
    jointThickness: 1.6,
    handle: createRingHandle(-170, 3),
    sideAngleDegrees: 45,
    blade: [
      { x: 9, edgeY: -1.8, spineY: 2.2, thickness: 1.35 },
      { x: 17, edgeY: -0.9, spineY: 1.3, thickness: 0.9 },
      { x: 24, edgeY: -0.1, spineY: 0.15, thickness: 0.3 },
    ],
  });
  return createScissorsModel(hinge, {
    wideDetail: { width: 64, target: { x: -2, y: 8 } },
    closeDetail: { width: 40, view: 'top', target: { x: 4, y: 7 } },
  });
}

function createWestcottHinge(): Hinge {
  return createProfiledScissors({
    jointWidth: 4.6,
    jointThickness: 1.2,
    handle: {
      stations: [
        { x: -64, y: -3, width: 0.8, thickness: 4.4 },
        { x: -57, y: -3.2, width: 4.6, thickness: 4.4, roundness: 0.5 },
        { x: -26, y: -3, width: 4.6, thickness: 4.4, roundness: 0.5 },
        { x: -17, y: -2, width: 2.8, thickness: 2.6 },
      ],
    },
    blade: [
      { x: 8, edgeY: -1.4, spineY: 1.9, thickness: 1.05 },
      { x: 15, edgeY: -0.7, spineY: 1.1, thickness: 0.75 },
      { x: 20, edgeY: -0.3, spineY: 0.4, thickness: 0.45 },
    ],
    bends: [{ startX: 5, length: 15, degrees: 22 }],
    modifyBlade: (member) =>
      engraveShape(member, {
        pattern: createTransversePattern({ pitch: 1.5, depth: 0.3 }),
        startX: -56,
        endX: -27,
      }),
  });
}

/** Ribbed handles end in leaf springs instead of finger rings. */
function createWestcott(): InstrumentModel {
  const openingDegrees = 15;
  const hinge = createWestcottHinge();
  // After the rotation by openingDegrees / 2, the two springs interlock at y = 0.
  const spring = createRibbon({
    widthAxis: 'z',
    path: [
      { x: -62, y: -3, width: 4.4, thickness: 0.8 },
      { x: -72, y: -3, thickness: 0.55 },
      { x: -84, y: 0.5, width: 4 },
      { x: -92, y: 8.5, width: 3.4 },
      { x: -95, y: 14.4, width: 3 },
    ],
  });
  return {
    shape: uniteShapes([
      hinge.createOpenShape(openingDegrees),
      createMirroredPair(rotateShape(spring, 'z', openingDegrees / 2), 'y'),
    ]),
    wideDetail: { target: 'tip', width: 44, view: 'top' },
    closeDetail: { target: 'handle', width: 52, view: 'oblique' },
  };
}

export const instruments: InstrumentFamily = {
  iris: createIris,
  stevens: createStevens,
  potts: createPotts,
  westcott: createWestcott,
};
