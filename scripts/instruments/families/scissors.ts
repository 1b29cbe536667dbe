import {
  createScissors,
  createScissorsModel,
  type InstrumentFamily,
  type InstrumentModel,
} from '../modeling';
import { createProfiledScissors, createRingHandle } from '../parts/profiled-scissors';

/** Thick, blunt blades that take a third of the length. */
function createMayo(curveDegrees: number): InstrumentModel {
  return createScissorsModel(
    createScissors({
      length: 170,
      bladeLength: 60,
      bladeWidth: 10,
      bladeThickness: 2.7,
      tipWidth: 3,
      shankWidth: 4.6,
      bends: [{ startX: 12, length: 48, degrees: curveDegrees }],
    }),
  );
}

/** Short, thin blades on long shanks. */
function createMetzenbaum(): InstrumentModel {
  return createScissorsModel(
    createScissors({
      length: 180,
      bladeLength: 42,
      bladeWidth: 6,
      bladeThickness: 1.7,
      tipWidth: 2.3,
      shankWidth: 3,
      bends: [{ startX: 10, length: 32, degrees: 21 }],
    }),
  );
}

/** Heavy blades whose outer half curves almost to a right angle. */
function createJorgenson(): InstrumentModel {
  const hinge = createScissors({
    length: 236,
    bladeLength: 58,
    bladeWidth: 10,
    bladeThickness: 2.7,
    tipWidth: 3.6,
    shankWidth: 4.6,
    bends: [{ startX: 24, length: 28, degrees: 72 }],
  });
  return {
    ...createScissorsModel(hinge, {
      openingDegrees: 11,
      wideDetail: { view: { tilt: 50, yaw: 0 }, width: 92 },
    }),
    view: 'oblique',
  };
}

/** One pointed blade and one broad, round-ended blade. */
function createOperatingScissors(): InstrumentModel {
  const hinge = createProfiledScissors({
    jointWidth: 9,
    jointThickness: 2.2,
    handle: createRingHandle(-88, 3.8),
    blade: [
      { x: 20, edgeY: -2.9, spineY: 4, thickness: 2 },
      { x: 38, edgeY: -1.4, spineY: 2.2, thickness: 1.4 },
      { x: 52, edgeY: -0.2, spineY: 0.1, thickness: 0.4 },
    ],
    matingBlade: [
      { x: 20, edgeY: -2.9, spineY: 4.8, thickness: 2 },
      { x: 44, edgeY: -1, spineY: 4.8, thickness: 1.5 },
      { x: 49, edgeY: -0.6, spineY: 3.9, thickness: 1.3 },
      { x: 51.2, edgeY: -0.4, spineY: 2.4, thickness: 1.1 },
      { x: 52, edgeY: -0.2, spineY: 0.9, thickness: 0.9 },
    ],
  });
  return createScissorsModel(hinge);
}

export const instruments: InstrumentFamily = {
  'mayo-c': () => createMayo(21),
  'mayo-s': () => createMayo(0),
  metz: createMetzenbaum,
  jorgens: createJorgenson,
  'or-sc': createOperatingScissors,
};
