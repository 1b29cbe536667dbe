import {
  bendShape,
  createCup,
  createLathe,
  createLoft,
  createRibbon,
  createTube,
  mirrorShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';
import { createKnurledHandle, cutHexagonalFlats } from '../parts/rod-handle';

/** Shows one end in each panel. `rearEnd` is modelled along +x and mirrored. */
function createDoubleEndedModel(handle: Shape, frontEnd: Shape, rearEnd: Shape): InstrumentModel {
  return {
    shape: uniteShapes([handle, frontEnd, mirrorShape(rearEnd, 'x')], 0.4),
    view: { tilt: 40, yaw: 0 },
    wideDetail: { target: 'tip', width: 46, view: { tilt: 44, yaw: 0 } },
    closeDetail: { target: 'handle', width: 32, view: { tilt: 44, yaw: 0 } },
  };
}

function createSpatula({
  startX,
  endX,
  width,
}: {
  startX: number;
  endX: number;
  width: number;
}): Shape {
  return createRibbon({
    widthAxis: 'y',
    roundness: 1,
    endRadius: width / 2,
    path: [
      { x: startX, width: 3.4, thickness: 3.4 },
      { x: endX - 32, width: 2.4, thickness: 2.4 },
      { x: endX - 20, width: 2.2, thickness: 1.8 },
      { x: endX - 12, width: width * 0.9, thickness: 1.1, camber: 0.1 },
      { x: endX - 5, width: width * 1.05, thickness: 0.8, camber: 0.25 },
      { x: endX, width, thickness: 0.5 },
    ],
  });
}

/** Both ends are narrow, gently curved spatulas. */
function createFreer(): InstrumentModel {
  const halfLength = 90;
  const blade = bendShape(createSpatula({ startX: 32, endX: halfLength, width: 4.8 }), {
    startX: halfLength - 20,
    length: 20,
    degrees: 22,
  });
  const handle = createKnurledHandle({ startX: -36, endX: 36, radius: 3.2, neckRadius: 1.7 });
  return createDoubleEndedModel(handle, blade, mirrorShape(blade, 'z'));
}

/** One end is a round cup and the other a broad, curved blade. */
function createPenfieldOne(): InstrumentModel {
  const halfLength = 92;
  const cupDiameter = 7;
  const cupEnd = uniteShapes(
    [
      createTube({
        path: [
          { x: 30, radius: 2 },
          { x: halfLength - cupDiameter - 0.5, radius: 1.1 },
        ],
      }),
      createCup({
        length: cupDiameter,
        width: cupDiameter,
        depth: 2.6,
        wall: 0.5,
        center: { x: halfLength - cupDiameter / 2, z: 1 },
      }),
    ],
    0.6,
  );
  const blade = createRibbon({
    widthAxis: 'y',
    roundness: 1,
    endRadius: 5,
    path: [
      { x: 30, width: 4, thickness: 4 },
      { x: 48, width: 4.4, thickness: 2.6 },
      { x: 66, z: -1, width: 8, thickness: 1.5 },
      { x: 82, width: 9.6, thickness: 1.1, camber: 0.4 },
      { x: halfLength, z: 6, width: 9, thickness: 0.7 },
    ],
  });
  return createDoubleEndedModel(
    createKnurledHandle({ startX: -34, endX: 34, radius: 3.2, neckRadius: 2 }),
    cupEnd,
    blade,
  );
}

function createSingleEndedModel(workingEnd: Shape): InstrumentModel {
  const handle = createLathe({
    profile: [
      { x: 0, radius: 3.6, cornerRadius: 2.5 },
      { x: 100, radius: 3.6, cornerRadius: 20 },
      { x: 116, radius: 1.7 },
    ],
  });
  return {
    shape: uniteShapes([cutHexagonalFlats(handle, 6.3), workingEnd], 0.4),
    wideDetail: { target: 'tip', width: 40, view: 'overview' },
    closeDetail: { target: 'tip', width: 24, view: 'tip' },
  };
}

/** A single narrow spatula ends a long, thin shaft. */
function createPenfieldFour(): InstrumentModel {
  const length = 215;
  return createSingleEndedModel(
    bendShape(createSpatula({ startX: 112, endX: length, width: 3.6 }), {
      startX: length - 16,
      length: 16,
      degrees: 16,
    }),
  );
}

/** The thin shaft ends in a short, blunt right angle. */
function createNerveHook(): InstrumentModel {
  const length = 220;
  const hookLength = 6;
  const wire = createTube({
    bendRadius: 1.4,
    path: [
      { x: 112, radius: 1.7 },
      { x: length - 12, radius: 0.75 },
      { x: length, radius: 0.6 },
      { x: length, y: hookLength },
    ],
  });
  return createSingleEndedModel(wire);
}

/** One end is a sharply angled flat blade and the other an angled blunt packer. */
function createWoodson(): InstrumentModel {
  const bendX = 80;
  const separator = createRibbon({
    widthAxis: 'y',
    roundness: 1,
    endRadius: 2,
    path: [
      { x: 30, width: 3.4, thickness: 3.4 },
      { x: bendX - 10, width: 2, thickness: 2 },
      { x: bendX, width: 2, thickness: 1.4 },
      { x: bendX + 6, width: 3.4, thickness: 0.8 },
      { x: bendX + 15, width: 3.4, thickness: 0.6 },
    ],
  });
  const packer = createTube({
    path: [
      { x: 30, radius: 1.7 },
      { x: bendX, radius: 0.8 },
      { x: bendX + 13, radius: 0.8 },
    ],
  });
  const tipBend = { startX: bendX, length: 4, degrees: 58 };
  const handle = createKnurledHandle({ startX: -34, endX: 34, radius: 3.2, neckRadius: 1.7 });
  const model = createDoubleEndedModel(
    handle,
    bendShape(separator, tipBend),
    bendShape(packer, { ...tipBend, degrees: -50 }),
  );
  return {
    ...model,
    view: 'oblique',
    wideDetail: { target: 'tip', width: 46, view: { tilt: 62, yaw: 24 } },
  };
}

/** One end curls into a pillar retractor and the other is a rounded dissector. */
function createHurd(): InstrumentModel {
  const halfLength = 112;
  const handle = createLoft(
    [
      { x: -44, width: 4.6, thickness: 3.4 },
      { x: -26, width: 10, thickness: 4 },
      { x: 26, width: 10, thickness: 4 },
      { x: 44, width: 4.6, thickness: 3.4 },
    ],
    0.3,
  );
  const neck = [
    { x: 42, width: 4.6, thickness: 3.4 },
    { x: 74, width: 4, thickness: 2.8 },
    { x: 90, width: 4.4, thickness: 2 },
  ];
  const retractor = createRibbon({
    widthAxis: 'y',
    endRadius: 4,
    path: [
      ...neck,
      { x: 101, width: 10, thickness: 1.3 },
      { x: halfLength - 2, width: 12, thickness: 1.1 },
      { x: halfLength + 1, z: 4 },
      { x: halfLength - 1, z: 8.5 },
      { x: halfLength - 5, z: 9.5 },
    ],
  });
  const dissector = createRibbon({
    widthAxis: 'y',
    endRadius: 5,
    path: [
      ...neck,
      { x: 101, width: 9, thickness: 1.3, camber: 0.6 },
      { x: halfLength, z: 3, width: 9.5, thickness: 0.6 },
    ],
  });
  const model = createDoubleEndedModel(handle, retractor, dissector);
  return { ...model, wideDetail: { target: 'tip', width: 52, view: { tilt: 62, yaw: 16 } } };
}

export const instruments: InstrumentFamily = {
  freer: createFreer,
  penfld1: createPenfieldOne,
  penfld4: createPenfieldFour,
  woodson: createWoodson,
  nervehk: createNerveHook,
  hurd: createHurd,
};
