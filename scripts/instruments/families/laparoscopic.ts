import {
  createBox,
  createCylinder,
  createHinge,
  createLathe,
  createLoft,
  createPlate,
  createRibbon,
  createTransversePattern,
  createTube,
  engraveShape,
  hollowShape,
  createMirroredPair,
  paintShape,
  subtractShape,
  translateShape,
  trimShape,
  uniteShapes,
  type Bend,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';
import {
  createInsulatedShaft,
  createPistolHandle,
  POLYMER_EQUIVALENT_WALL,
  SHAFT,
} from '../parts/laparoscopic-handle';

const CLEVIS_LENGTH = 10;
const JAW_DETAIL_WIDTH = 50;

/** Mounts two jaws that pivot about the origin on the common shaft and handle. */
function createJawedModel(
  createJaw: (isMating: boolean) => Shape,
  bends: readonly Bend[] = [],
): InstrumentModel {
  const clevis = subtractShape(
    createLathe({
      profile: [
        { x: -CLEVIS_LENGTH - 1, radius: 2.35 },
        { x: 2, radius: 2.35, cornerRadius: 1.4 },
      ],
    }),
    createBox({ size: { x: 14, y: 8, z: 2.3 }, edgeRadius: 0.1 }),
  );
  const pin = createCylinder({
    from: { z: -2.45 },
    to: { z: 2.45 },
    radius: 0.7,
    edgeRadius: 0.15,
  });
  const link = createTube({
    radius: 0.9,
    bendRadius: 0.8,
    path: [{ x: 0 }, { x: -3.6, y: 2 }, { x: -7.5 }],
  });
  const shaft = translateShape(
    uniteShapes([
      createInsulatedShaft(),
      translateShape(createPistolHandle(), { x: -SHAFT.length }),
    ]),
    { x: -CLEVIS_LENGTH },
  );
  const hinge = createHinge({
    createHalf: createJaw,
    bends,
    fixedParts: [clevis, pin, createMirroredPair(link, 'y'), shaft],
  });
  return {
    shape: hinge.createOpenShape(36),
    wideDetail: { target: 'tip', width: JAW_DETAIL_WIDTH, view: { tilt: 38, yaw: -8 } },
    closeDetail: {
      shape: hinge.createOpenShape(14),
      target: 'tip',
      width: hinge.half.bounds.max.x * 1.4,
      view: { tilt: 80, yaw: 0 },
    },
  };
}

function cutSerrations(jaw: Shape, isMating: boolean): Shape {
  const serrations = createTransversePattern({ pitch: 1.05, depth: 0.45 });
  return trimShape(jaw, (x, y, z) => ((x > 4 ? serrations(x, z, isMating) : 0) - y) * 0.7, 0.04);
}

/** Curved, serrated jaws taper to a fine tip. */
function createMaryland(): InstrumentModel {
  const jaw = createLoft([
    { x: -1, y: 0.8, width: 2.4, thickness: 2.2 },
    { x: 4, y: 0.9, width: 2.8, thickness: 4 },
    { x: 12, y: 0.6, width: 2.2, thickness: 2.8 },
    { x: 21, y: 0.4, width: 1.4, thickness: 1.2 },
  ]);
  return createJawedModel(
    (isMating) => cutSerrations(jaw, isMating),
    [{ startX: 6, length: 15, degrees: 42 }],
  );
}

/** Two thin, smooth blades shear past each other. */
function createLaparoscopicScissors(): InstrumentModel {
  const bladeThickness = 1;
  const blank = createPlate({
    thickness: bladeThickness,
    edgeRadius: 0.15,
    outline: [
      { x: -2, y: -1.2 },
      { x: 19, y: -0.7, cornerRadius: 0.5 },
      { x: 19, y: 0.9, cornerRadius: 1.2 },
      { x: 10, y: 3, cornerRadius: 30 },
      { x: -2, y: 1.8 },
    ],
  });
  const blade = trimShape(
    translateShape(blank, { z: bladeThickness / 2 }),
    (_x, y, z) => (z - (y + 1.1) * 0.6) * 0.85,
    0.04,
  );
  return createJawedModel(() => blade, [{ startX: 6, length: 13, degrees: 20 }]);
}

/** Long, blunt, straight jaws each have a slot. */
function createBowelGrasper(): InstrumentModel {
  const jawLength = 28;
  const blank = createRibbon({
    widthAxis: 'z',
    endRadius: 2.5,
    path: [
      { x: -1, y: 0.8, width: 2.2, thickness: 2.4 },
      { x: 4, y: 0.9, width: 4.8 },
      { x: 10, y: 0.7, width: 5, thickness: 1.9 },
      { x: jawLength, y: 0.6, thickness: 1.6 },
    ],
  });
  const fenestration = createBox({
    size: { x: 18, y: 10, z: 2.3 },
    center: { x: jawLength - 10.6 },
    edgeRadius: 1.1,
  });
  const model = createJawedModel((isMating) =>
    cutSerrations(subtractShape(blank, fenestration), isMating),
  );
  return { ...model, wideDetail: { ...model.wideDetail, view: { tilt: 52, yaw: -8 } } };
}

/** A bare L-shaped electrode ends the insulated shaft; the handle is straight. */
function createHookElectrode(): InstrumentModel {
  const handleEndX = -SHAFT.length - 80;
  const handle = createLathe({
    cornerRadius: 4,
    profile: [
      { x: handleEndX, radius: 6.5 },
      { x: -SHAFT.length - 14, radius: 7.5 },
      { x: 2 - SHAFT.length, radius: 3 },
    ],
  });
  const grip = engraveShape(handle, {
    pattern: createTransversePattern({ pitch: 5, depth: 0.8 }),
    startX: handleEndX + 30,
    endX: -SHAFT.length - 18,
  });
  const cauteryPost = createCylinder({
    from: { x: handleEndX - 16 },
    to: { x: handleEndX + 1 },
    radius: 2,
  });
  const insulator = createLathe({
    profile: [
      { x: -1, radius: 2.1 },
      { x: 3, radius: 2 },
      { x: 7, radius: 1.1 },
    ],
  });
  const hook = createTube({
    radius: 0.6,
    bendRadius: 1,
    path: [{ x: 5 }, { x: 9 }, { x: 13, y: -1.8 }, { x: 18, y: -1.8 }, { x: 18, y: 3.2 }],
  });
  return {
    shape: uniteShapes([
      createInsulatedShaft(),
      paintShape(uniteShapes([hollowShape(grip, POLYMER_EQUIVALENT_WALL), insulator]), 'black'),
      cauteryPost,
      hook,
    ]),
    wideDetail: { target: 'tip', width: JAW_DETAIL_WIDTH, view: 'top' },
    closeDetail: { target: 'handle', width: 110, view: 'overview' },
  };
}

export const instruments: InstrumentFamily = {
  maryland: createMaryland,
  'lap-sc': createLaparoscopicScissors,
  'lap-gr': createBowelGrasper,
  'l-hook': createHookElectrode,
};
