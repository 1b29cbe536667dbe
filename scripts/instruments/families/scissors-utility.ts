import {
  createCylinder,
  createRibbon,
  createScissorsModel,
  evaluateTriangleWave,
  interpolateValue,
  subtractShape,
  trimShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';
import { createProfiledScissors, createRingHandle } from '../parts/profiled-scissors';

function cutNotch(
  member: Shape,
  { x, y, radius }: { x: number; y: number; radius: number },
): Shape {
  return subtractShape(
    member,
    createCylinder({ from: { x, y, z: -4 }, to: { x, y, z: 4 }, radius }),
    0.1,
  );
}

/** Angled blades; the longer, lower one ends in a flattened guard. */
function createLister(): InstrumentModel {
  const guard = createRibbon({
    widthAxis: 'z',
    roundness: 1,
    endRadius: 4,
    path: [
      { x: 42, y: 3.1, z: 0.8, width: 1.8, thickness: 1.6 },
      { x: 49, y: 2.9, z: 0.8, width: 5, thickness: 1.9 },
      { x: 55, y: 2.5, z: 0.8, width: 8.6 },
      { x: 61, y: 1.4, z: 0.8, width: 8, thickness: 1.5 },
    ],
  });
  const hinge = createProfiledScissors({
    jointWidth: 11,
    jointThickness: 2.5,
    handle: createRingHandle(-130, 4.6),
    sideAngleDegrees: 36,
    blade: [
      { x: 20, edgeY: -3.4, spineY: 5.2, thickness: 2.3 },
      { x: 41, edgeY: -1.4, spineY: 4.4, thickness: 1.8 },
      { x: 46, edgeY: -1, spineY: 2.8, thickness: 1.5 },
      { x: 48, edgeY: -0.8, spineY: 0.6, thickness: 1.1 },
    ],
    matingBlade: [
      { x: 20, edgeY: -3.4, spineY: 5, thickness: 2.3 },
      { x: 44, edgeY: -1.1, spineY: 3.9, thickness: 1.8 },
      { x: 53, edgeY: 0.8, spineY: 3.4, thickness: 1.6 },
    ],
    modifyBlade: (member, isMating) => (isMating ? uniteShapes([member, guard], 1.2) : member),
  });
  return createScissorsModel(hinge, {
    wideDetail: { width: 110, target: { x: 18, y: 16 } },
    closeDetail: {
      shape: hinge.createOpenShape(14),
      width: 44,
      view: { tilt: 56, yaw: -22 },
      target: { x: 42, y: 28 },
    },
  });
}

/** Stubby angled blades with a serrated edge and a wire notch near the joint. */
function createWireScissors(): InstrumentModel {
  const edge = { startX: 12, startY: -2.4, endX: 25, endY: -0.7 };
  const serration = { pitch: 1.1, depth: 0.55 };
  const serrateEdge = (member: Shape) =>
    trimShape(
      member,
      (x, y) => {
        const fraction = (x - edge.startX) / (edge.endX - edge.startX);
        const depth = serration.depth * evaluateTriangleWave(x / serration.pitch);
        const grooveY = interpolateValue(edge.startY, edge.endY, fraction) + depth;
        return Math.min((grooveY - y) * 0.6, x - edge.startX);
      },
      0.04,
    );
  const hinge = createProfiledScissors({
    jointWidth: 8.5,
    jointThickness: 2.3,
    handle: createRingHandle(-98, 3.8),
    sideAngleDegrees: 32,
    blade: [
      { x: edge.startX, edgeY: edge.startY, spineY: 4.2, thickness: 2.2 },
      { x: 21, edgeY: -1.2, spineY: 3, thickness: 1.8 },
      { x: edge.endX, edgeY: edge.endY, spineY: 1.3, thickness: 1.4 },
    ],
    modifyBlade: (member, isMating) =>
      cutNotch(isMating ? serrateEdge(member) : member, { x: 10, y: -2.3, radius: 1.1 }),
  });
  const shape = hinge.createOpenShape(42);
  return createScissorsModel(hinge, {
    wideDetail: { shape, width: 68, target: { x: 4, y: 8.5 } },
    closeDetail: { shape, width: 36, view: 'top', target: { x: 13, y: 9.5 } },
  });
}

/** One blade has a crescent notch behind its tip that hooks a suture. */
function createSpencer(): InstrumentModel {
  const hinge = createProfiledScissors({
    jointWidth: 6.2,
    jointThickness: 1.5,
    handle: createRingHandle(-85, 2.7),
    blade: [
      { x: 12, edgeY: -2, spineY: 2.8, thickness: 1.4 },
      { x: 27, edgeY: -0.9, spineY: 1.9, thickness: 1 },
      { x: 30, edgeY: -0.7, spineY: 0.9, thickness: 0.8 },
    ],
    matingBlade: [
      { x: 12, edgeY: -2, spineY: 2.9, thickness: 1.4 },
      { x: 25, edgeY: -1.1, spineY: 2.7, thickness: 1 },
      { x: 27.5, edgeY: -1.1, spineY: 2.2, thickness: 0.9 },
      { x: 29.2, edgeY: -1.1, spineY: 0.9, thickness: 0.8 },
      { x: 30, edgeY: -1.1, spineY: -0.6, thickness: 0.6 },
    ],
    modifyBlade: (member, isMating) =>
      isMating ? cutNotch(member, { x: 26.6, y: -1.5, radius: 2.6 }) : member,
  });
  return createScissorsModel(hinge, {
    wideDetail: { width: 44 },
    closeDetail: { shape: hinge.createOpenShape(14), width: 20, view: 'top' },
  });
}

export const instruments: InstrumentFamily = {
  lister: createLister,
  'wire-sc': createWireScissors,
  spencer: createSpencer,
};
