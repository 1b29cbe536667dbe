import {
  bendShape,
  createBox,
  createCustomJawClamp,
  createCylinder,
  createLathe,
  createLongitudinalPattern,
  createPlate,
  createRibbon,
  createSphere,
  createTransversePattern,
  createTube,
  engraveShape,
  evaluateTriangleWave,
  getJawRoot,
  mirrorShape,
  createMirroredPair,
  rotateShape,
  smoothMax,
  translateShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';
import { createHollowHandle } from '../parts/rod-handle';

function createThreadedRod({
  startX,
  endX,
  radius,
}: {
  startX: number;
  endX: number;
  radius: number;
}): Shape {
  const rod = createCylinder({ from: { x: startX }, to: { x: endX }, radius });
  return engraveShape(rod, {
    pattern: createTransversePattern({ pitch: radius * 0.55, depth: radius * 0.2 }),
    startX,
    endX,
  });
}

/** One heavy, sharp hook curves back toward the handle. */
function createBoneHook(): InstrumentModel {
  const hookStartX = 190;
  const hookRadius = 12;
  const arcLength = Math.PI * hookRadius * (170 / 180);
  const rod = createTube({
    path: [
      { x: 98, radius: 3.8 },
      { x: hookStartX, radius: 2.8 },
      { x: hookStartX + arcLength * 0.8, radius: 2.2 },
      { x: hookStartX + arcLength + 6, radius: 0.2 },
    ],
  });
  const hook = bendShape(rod, { startX: hookStartX, length: arcLength, degrees: 170, toward: 'y' });
  return {
    shape: uniteShapes([createHollowHandle({ length: 100, radius: 11 }), hook], 0.8),
    wideDetail: { target: 'tip', width: 80, view: 'top' },
    closeDetail: { target: 'tip', width: 52, view: 'tip' },
  };
}

/** A screw drives a two-pronged jaw along the shaft toward a single fixed prong. */
function createLowman(): InstrumentModel {
  const slideX = 128;
  const fixedX = 160;
  const prongOffset = 7;
  const prong = createRibbon({
    widthAxis: 'z',
    endRadius: 2,
    path: [
      { x: 0, y: 0, width: 7, thickness: 7 },
      { x: 14, y: 3, width: 6.5, thickness: 6.5 },
      { x: 22, y: 18, width: 6, thickness: 6 },
      { x: 16, y: 33, thickness: 4.6 },
      { x: 5, y: 38, width: 5, thickness: 2.4 },
    ],
    modify: (distance, { fromStart, normal, halfThickness }) =>
      fromStart < 12
        ? distance
        : smoothMax(
            distance,
            (normal - halfThickness + 0.9 * evaluateTriangleWave(fromStart / 2.4)) * 0.7,
            0.1,
          ),
  });
  const slidingProngs = createMirroredPair(
    translateShape(mirrorShape(prong, 'x'), { x: slideX + 10, z: prongOffset }),
    'z',
  );
  const slide = createBox({
    size: { x: 24, y: 12, z: 2 * prongOffset + 5 },
    center: { x: slideX },
    edgeRadius: 2.5,
  });
  const shaft = createBox({
    size: { x: 94, y: 7, z: 7 },
    center: { x: fixedX - 43, y: 0.2 },
    edgeRadius: 2.4,
  });
  const sleeve = createCylinder({
    from: { x: 62 },
    to: { x: slideX - 8 },
    radius: 6,
    edgeRadius: 1,
  });
  const nut = createLathe({
    profile: [
      { x: 36, radius: 6.5 },
      { x: 54, radius: 6.5 },
      { x: 55, radius: 8.5 },
      { x: 61.5, radius: 8.5 },
    ],
  });
  const wing = createPlate({
    thickness: 4,
    edgeRadius: 1.6,
    cornerRadius: 7,
    outline: [
      { x: 39, y: 4 },
      { x: 28, y: 25 },
      { x: 44, y: 29 },
      { x: 54, y: 4 },
    ],
  });
  const screw = createThreadedRod({ startX: 0, endX: 40, radius: 3.8 });
  return {
    shape: uniteShapes(
      [
        screw,
        nut,
        createMirroredPair(wing, 'y'),
        sleeve,
        shaft,
        slide,
        slidingProngs,
        translateShape(prong, { x: fixedX }),
      ],
      0.5,
    ),
    wideDetail: { target: { x: 142, y: 16 }, width: 125, view: { tilt: 42, yaw: -14 } },
    closeDetail: { target: { x: 36 }, width: 96, view: 'overview' },
  };
}

/** Widely bowed jaws meet at two points; a nut on a threaded bar locks the shanks. */
function createReductionForceps(): InstrumentModel {
  const jawLength = 58;
  const gauge = 1.4;
  const jaw = createRibbon({
    widthAxis: 'z',
    roundness: 0.9,
    path: [
      getJawRoot(gauge),
      { x: 18, y: 4, width: 5, thickness: 4.4 },
      { x: 28, y: 14, width: 4.4, thickness: 4 },
      { x: 44, y: 17, width: 3.8, thickness: 3.5 },
      { x: jawLength - 2, y: 10, width: 2.6, thickness: 2.6 },
      { x: jawLength, y: 0, width: 0.4, thickness: 0.4 },
    ],
  });
  const clamp = createCustomJawClamp({
    length: 180,
    jawLength,
    gauge,
    hasRatchet: false,
    createJaw: () => jaw,
  });
  const nut = engraveShape(createCylinder({ from: { x: 12 }, to: { x: 18 }, radius: 6 }), {
    pattern: createLongitudinalPattern({ pitch: 1.6, depth: 0.5 }),
    startX: 12,
    endX: 18,
    across: 'around',
  });
  const lock = uniteShapes([
    createThreadedRod({ startX: -10, endX: 34, radius: 1.8 }),
    nut,
    createSphere({ radius: 3.2, center: { x: -9 } }),
  ]);
  const lockX = -74;
  return {
    shape: uniteShapes([
      clamp.createOpenShape(6),
      translateShape(rotateShape(lock, 'z', 90), { x: lockX }),
    ]),
    wideDetail: { target: 'tip', width: 105, view: 'overview' },
    closeDetail: { target: { x: lockX, y: 11 }, width: 80, view: 'overview' },
  };
}

export const instruments: InstrumentFamily = {
  bonehook: createBoneHook,
  lowman: createLowman,
  reduct: createReductionForceps,
};
