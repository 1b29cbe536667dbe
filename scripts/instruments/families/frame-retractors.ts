import {
  clamp,
  createBox,
  createCylinder,
  createRibbon,
  createTube,
  evaluateTriangleWave,
  createMirroredPair,
  rotateShape,
  subtractShape,
  translateShape,
  trimShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';
import { createWingNut } from '../parts/thumbscrew';

/** Arm from the bars at y = 0 to an open wire blade that curves toward +x. */
function createBalfourArm(): Shape {
  const blade = { nearY: -105, farY: -145, depth: 64 };
  const middleY = (blade.nearY + blade.farY) / 2;
  const arm = createTube({ radius: 3.4, path: [{ y: 14 }, { y: blade.farY }] });
  const createWire = (y: number) =>
    createTube({
      radius: 2.3,
      path: [
        { y },
        { x: -9, y, z: -14 },
        { x: -10, y, z: 20 - blade.depth },
        { x: 4, y, z: 4 - blade.depth },
        { x: 15, y: (y * 2 + middleY) / 3, z: -blade.depth },
        { x: 15, y: middleY, z: -blade.depth },
      ],
    });
  const block = createBox({ size: { x: 18, y: 34, z: 11 }, center: { y: 4 }, edgeRadius: 2.5 });
  return uniteShapes([arm, createWire(blade.nearY), createWire(blade.farY), block], 1);
}

function createBalfourCenterBlade(): Shape {
  const shank = createRibbon({
    widthAxis: 'x',
    startRadius: 7,
    path: [
      { y: 42, z: 7, width: 16, thickness: 3 },
      { y: -62, z: 7 },
    ],
  });
  const slot = createBox({
    size: { x: 5.5, y: 76, z: 12 },
    center: { y: -6, z: 7 },
    edgeRadius: 2.5,
  });
  const blade = createRibbon({
    widthAxis: 'x',
    startRadius: 22,
    endRadius: 22,
    path: [
      { y: -54, z: 7, width: 60, thickness: 2 },
      { y: -72, z: 7, width: 68 },
      { y: -88, z: -8, width: 72 },
      { y: -86, z: -38 },
      { y: -66, z: -50 },
    ],
  });
  const carriage = createBox({ size: { x: 26, y: 32, z: 11 }, center: { y: 4 }, edgeRadius: 2 });
  const nut = translateShape(createWingNut(), { y: 4, z: 8 });
  return uniteShapes([subtractShape(shank, slot), blade, carriage, nut]);
}

/** Two wire side blades and a solid center blade on a pair of bars. */
function createBalfour(): InstrumentModel {
  const armX = 92;
  const bars = [-4, 12].map((y) =>
    createTube({
      radius: 3.2,
      path: [
        { x: -armX, y },
        { x: 150, y },
      ],
    }),
  );
  const arms = createMirroredPair(translateShape(createBalfourArm(), { x: armX }), 'x');
  return {
    shape: uniteShapes([...bars, arms, createBalfourCenterBlade()]),
    view: { tilt: 64, yaw: 12 },
    wideDetail: { target: { y: -36, z: -14 }, width: 260, view: { tilt: 66, yaw: -48 } },
    closeDetail: { target: { x: armX, y: -122, z: -29 }, width: 140, view: { tilt: 70, yaw: -55 } },
  };
}

/** Arm from the rack at y = 0 to a fenestrated blade whose lip turns toward +x. */
function createFinochiettoArm(): Shape {
  const bladeY = -112;
  const arm = createRibbon({
    widthAxis: 'x',
    endRadius: 6,
    path: [
      { y: 0, width: 20, thickness: 9 },
      { y: -60, width: 15, thickness: 8 },
      { y: bladeY - 30, width: 13, thickness: 6 },
    ],
  });
  const blade = createRibbon({
    widthAxis: 'y',
    bendRadius: 11,
    endRadius: 9,
    path: [{ x: 0, width: 60, thickness: 2.8 }, { x: -15 }, { x: -15, z: -44 }, { x: 5, z: -48 }],
  });
  const opening = createBox({
    size: { x: 30, y: 38, z: 20 },
    center: { x: -15, z: -23 },
    edgeRadius: 6,
  });
  const block = createBox({ size: { x: 30, y: 28, z: 14 }, edgeRadius: 2.5 });
  return uniteShapes(
    [arm, translateShape(subtractShape(blade, opening, 0.8), { y: bladeY }), block],
    1,
  );
}

/** Two heavy blades spread by a hand crank along a toothed rack. */
function createFinochietto(): InstrumentModel {
  const armX = 58;
  const tooth = { pitch: 7, height: 4.5, rootY: 4.5 };
  const rack = trimShape(
    createBox({ size: { x: 230, y: 18, z: 7 }, center: { x: 50 }, edgeRadius: 1 }),
    (x, y) => {
      const profile = clamp(evaluateTriangleWave(x / tooth.pitch) * 2 - 0.5, 0, 1);
      return (y - tooth.rootY - tooth.height * profile) * 0.35;
    },
  );
  const crank = uniteShapes([
    createCylinder({ from: { z: -7 }, to: { z: 17 }, radius: 8, edgeRadius: 1.5 }),
    createRibbon({
      widthAxis: 'y',
      endRadius: 6,
      path: [
        { z: 14, width: 10, thickness: 5 },
        { x: 64, z: 14, width: 12 },
      ],
    }),
    createTube({
      path: [
        { x: 58, z: 15, radius: 3.5 },
        { x: 58, z: 33, radius: 7 },
      ],
    }),
  ]);
  const arms = createMirroredPair(translateShape(createFinochiettoArm(), { x: armX }), 'x');
  return {
    shape: uniteShapes([
      rack,
      arms,
      translateShape(rotateShape(crank, 'z', 8), { x: armX, y: 12 }),
    ]),
    view: { tilt: 66, yaw: 20 },
    wideDetail: { target: { x: 95, y: 12, z: 16 }, width: 170, view: { tilt: 32, yaw: 0 } },
    closeDetail: { target: { x: 50, y: -112, z: -22 }, width: 130, view: { tilt: 70, yaw: 52 } },
  };
}

export const instruments: InstrumentFamily = {
  balfour: createBalfour,
  finoch: createFinochietto,
};
