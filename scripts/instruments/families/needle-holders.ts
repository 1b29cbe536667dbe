import {
  createBox,
  createCrossHatchPattern,
  createJawModel,
  createPlate,
  createSerratedClamp,
  subtractShape,
  translateShape,
  trimShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';

const JAW_DETAILS = { wideDetail: { width: 30 }, closeDetail: { width: 22 } };

/** Short, broad, cross-hatched jaws with a central groove. */
function createMayoHegar(): InstrumentModel {
  const crossHatch = createCrossHatchPattern();
  const groove = { start: 1.5, end: 14, halfWidth: 0.65, depth: 0.9 };
  const clamp = createSerratedClamp({
    length: 180,
    jawLength: 28,
    gauge: 1.3,
    tipWidth: 3.4,
    pattern: (along, across, isMating) => {
      const beyondEnd = Math.max(groove.start - along, along - groove.end, 0);
      const ratio = Math.hypot(beyondEnd, across) / groove.halfWidth;
      return Math.max(crossHatch(along, across, isMating), groove.depth * (1.3 - ratio * ratio));
    },
  });
  return createJawModel(clamp, JAW_DETAILS);
}

/** Replaces the jaw between `startX` and `endX` by a beveled blade that shears on z = 0. */
function addScissorBlade(member: Shape, startX: number, endX: number): Shape {
  const bladeThickness = 2.2;
  const edgeY = -1.3;
  const clearance = createBox({
    size: { x: endX - startX, y: 14, z: 6 },
    center: { x: (startX + endX) / 2, z: -3 },
    edgeRadius: 0.3,
  });
  const plate = createPlate({
    thickness: bladeThickness,
    edgeRadius: 0.2,
    cornerRadius: 0.4,
    outline: [
      { x: startX - 3, y: edgeY - 1.2 },
      { x: endX - 0.6, y: edgeY },
      { x: endX - 0.6, y: 2.4 },
      { x: startX - 3, y: 3 },
    ],
  });
  const blade = trimShape(
    translateShape(plate, { z: bladeThickness / 2 }),
    (x, y, z) => (z - (y - edgeY + (endX - x) * 0.07) * 0.8) * 0.75,
  );
  return uniteShapes([subtractShape(member, clearance), blade], 0.1);
}

/** Scissor blades lie between the screw joint and the gripping tips. */
function createOlsenHegar(): InstrumentModel {
  const jawLength = 34;
  const clamp = createSerratedClamp({
    length: 168,
    jawLength,
    gauge: 1.25,
    joint: 'screw',
    hasGoldRings: true,
    pattern: createCrossHatchPattern(),
    patternFraction: 0.48,
    jawStations: [
      { x: 12, y: 1, width: 7.2, thickness: 5.2, roundness: 0.5 },
      { x: 23, y: 0.7, width: 6, thickness: 4.4, roundness: 0.7 },
      { x: jawLength, y: 0.2, width: 3, thickness: 2.6, roundness: 1 },
    ],
    modifyJaw: (member) => addScissorBlade(member, 7, 22),
  });
  return createJawModel(clamp, {
    wideDetail: { shape: clamp.createOpenShape(22), target: { x: 15 }, width: 46, view: 'top' },
    closeDetail: { shape: clamp.createOpenShape(22), width: 32 },
  });
}

/** Small, with smooth jaw faces. */
function createWebster(): InstrumentModel {
  const clamp = createSerratedClamp({
    length: 125,
    jawLength: 24,
    tipWidth: 2,
    pattern: () => 0.1,
  });
  return createJawModel(clamp, JAW_DETAILS);
}

/** The jaws step down to narrow, parallel-sided tips. */
function createRyder(): InstrumentModel {
  const jawLength = 27;
  const clamp = createSerratedClamp({
    length: 180,
    jawLength,
    gauge: 1.15,
    hasGoldRings: true,
    pattern: createCrossHatchPattern({ pitch: 0.65 }),
    patternFraction: 0.66,
    jawStations: [
      { x: 12, y: 0.7, width: 6.4, thickness: 4.9, roundness: 0.6 },
      { x: 14, y: 0.6, width: 6, thickness: 4.4, roundness: 0.6 },
      { x: 17, y: 0.5, width: 5.2, thickness: 1.9, roundness: 0.6 },
      { x: jawLength, y: 0.2, width: 3, thickness: 1.7, roundness: 0.8 },
    ],
  });
  return createJawModel(clamp, JAW_DETAILS);
}

/** Heavy, cross-hatched jaws that are curved. */
function createHeaneyNeedleHolder(): InstrumentModel {
  const clamp = createSerratedClamp({
    length: 210,
    jawLength: 30,
    gauge: 1.4,
    tipWidth: 3.4,
    hasGoldRings: true,
    pattern: createCrossHatchPattern(),
    bends: [{ startX: 12, length: 16, degrees: 42 }],
  });
  return createJawModel(clamp, JAW_DETAILS);
}

export const instruments: InstrumentFamily = {
  mayoheg: createMayoHegar,
  olsenheg: createOlsenHegar,
  webster: createWebster,
  ryder: createRyder,
  'heaney-n': createHeaneyNeedleHolder,
};
