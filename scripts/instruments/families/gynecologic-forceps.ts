import {
  bendShape,
  createBox,
  createPlate,
  createRibbon,
  createScrew,
  createTooth,
  createTube,
  hollowShape,
  mirrorShape,
  rotateShape,
  scaleShape,
  subtractShape,
  translateShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';

/** Fenestrated blade on edge, with the pelvic curve in z and the cephalic curve in y. */
function createSimpsonBlade(): Shape {
  const plate = createPlate({
    thickness: 3.4,
    edgeRadius: 1.5,
    cornerRadius: 200,
    outline: [
      { x: 66, y: -5, cornerRadius: 1 },
      { x: 110, y: -11 },
      { x: 175, y: -18 },
      { x: 232, y: -2 },
      { x: 246, y: 24 },
      { x: 222, y: 44 },
      { x: 170, y: 31 },
      { x: 110, y: 9 },
      { x: 66, y: 5, cornerRadius: 1 },
    ],
  });
  const fenestration = createPlate({
    thickness: 12,
    cornerRadius: 200,
    outline: [
      { x: 108, y: -1, cornerRadius: 2 },
      { x: 175, y: -8 },
      { x: 224, y: 5 },
      { x: 233, y: 22 },
      { x: 218, y: 33 },
      { x: 172, y: 21 },
    ],
  });
  return bendShape(
    rotateShape(subtractShape(plate, fenestration, 1.2), 'x', 90),
    { startX: 72, length: 18, degrees: 36, toward: 'y' },
    { startX: 91, length: 150, degrees: -76, toward: 'y' },
  );
}

/** Two crossing branches with large fenestrated blades and separated parallel shanks. */
function createSimpson(): InstrumentModel {
  const shankY = 12;
  const handle = createPlate({
    thickness: 16,
    edgeRadius: 5,
    cornerRadius: 20,
    outline: [
      { x: -12, y: -0.4, cornerRadius: 2 },
      { x: -130, y: -0.4, cornerRadius: 4 },
      { x: -130, y: -22 },
      { x: -114, y: -12 },
      { x: -102, y: -21 },
      { x: -90, y: -12 },
      { x: -78, y: -21 },
      { x: -66, y: -12 },
      { x: -54, y: -21 },
      { x: -40, y: -12 },
      { x: -31, y: -22 },
      { x: -32, y: -39 },
      { x: -19, y: -36 },
      { x: -19, y: -14 },
    ],
  });
  const createBranch = (side: number) => {
    const shank = createRibbon({
      widthAxis: 'z',
      path: [
        { x: -22, y: -7, width: 11, thickness: 9 },
        { x: -8, y: -6, z: side * 3, width: 8 },
        { x: 8, y: 6, z: side * 3, thickness: 8 },
        { x: 20, y: shankY, width: 9, thickness: 6 },
        { x: 45, y: shankY, width: 10 },
        { x: 72, y: shankY, thickness: 3.6 },
      ],
    });
    const lock = createBox({
      size: { x: 13, y: 15, z: 7 },
      center: { z: side * 4 },
      edgeRadius: 2,
    });
    const blade = translateShape(createSimpsonBlade(), { y: shankY });
    return uniteShapes([hollowShape(handle, 2), shank, lock, blade]);
  };
  const shape = uniteShapes([createBranch(1), mirrorShape(createBranch(-1), 'y')]);
  return {
    shape,
    view: { tilt: 34, yaw: 0 },
    wideDetail: { target: { x: 140, z: 12 }, width: 215, view: 'side', shape: createBranch(1) },
    closeDetail: { target: { x: 5 }, width: 140, view: 'overview' },
  };
}

/** Oblong cutting jaw along +x from the origin, with its cavity and tooth facing +y. */
function createBiopsyJaw(): Shape {
  const body = createBox({
    size: { x: 12, y: 3, z: 5 },
    center: { x: 5, y: -1.5 },
    edgeRadius: 1.1,
  });
  const cavity = createBox({ size: { x: 7, y: 8, z: 3.2 }, center: { x: 6.4 }, edgeRadius: 1.2 });
  const tooth = createTooth({
    base: { x: 10.2, y: -0.8 },
    apex: { x: 10.2, y: 1.5 },
    baseRadius: 0.8,
  });
  return uniteShapes([subtractShape(body, cavity), tooth], 0.2);
}

/** A long shaft with small oblong punch jaws and a pistol grip. */
function createTischler(): InstrumentModel {
  const jawX = 205;
  const createShaftBar = (y: number, startX: number) =>
    createRibbon({
      widthAxis: 'z',
      path: [
        { x: startX, y: y * 2.2, width: 6, thickness: 4.3 },
        { x: jawX + 1, y: y * 1.5, width: 4.6, thickness: 2.9 },
      ],
    });
  const fixedHandle = createRibbon({
    widthAxis: 'z',
    endRadius: 4,
    path: [
      { x: 14, y: -3, width: 6, thickness: 6 },
      { x: -6, y: -3, width: 7, thickness: 9 },
      { x: -14, y: -20, width: 10, thickness: 6 },
      { x: -34, y: -46, width: 13, thickness: 4.5 },
      { x: -42, y: -78 },
      { x: -40, y: -94, width: 11, thickness: 3.5 },
    ],
  });
  const movingHandle = createRibbon({
    widthAxis: 'z',
    endRadius: 4,
    path: [
      { x: 11, y: 2, width: 7, thickness: 7 },
      { x: 13, y: -12, thickness: 10 },
      { x: 12, y: -30, width: 10, thickness: 5 },
      { x: 21, y: -56, width: 13, thickness: 4.5 },
      { x: 19, y: -82 },
      { x: 25, y: -96, width: 11, thickness: 3.5 },
    ],
  });
  const thumbSpur = createTube({
    path: [
      { x: -8, y: -9, radius: 3.5 },
      { x: -20, y: -10, radius: 2.8 },
      { x: -29, y: -4, radius: 2 },
    ],
  });
  const spring = createRibbon({
    widthAxis: 'z',
    path: [
      { x: -39, y: -78, width: 6, thickness: 1 },
      { x: -24, y: -52 },
      { x: -4, y: -32 },
      { x: 8, y: -52 },
      { x: 18, y: -78 },
    ],
  });
  const upperJaw = rotateShape(
    mirrorShape(scaleShape(createBiopsyJaw(), { x: 0.92, y: 0.9, z: 0.8 }), 'y'),
    'z',
    38,
  );
  const jaws = translateShape(uniteShapes([createBiopsyJaw(), upperJaw]), { x: jawX });
  return {
    shape: uniteShapes([
      uniteShapes([createShaftBar(-1, 0), fixedHandle, thumbSpur], 1.5),
      createShaftBar(1, -4),
      movingHandle,
      spring,
      jaws,
      translateShape(createScrew({ radius: 3, height: 9 }), { x: 12.4, y: -7 }),
      translateShape(createScrew({ radius: 0.9, height: 5.4 }), { x: jawX - 1, y: 1.4 }),
    ]),
    wideDetail: { target: { x: jawX - 2, y: 2.5 }, width: 44, view: { tilt: -22, yaw: 0 } },
    closeDetail: { target: { x: jawX + 4, y: 2 }, width: 26, view: { tilt: -48, yaw: 32 } },
  };
}

export const instruments: InstrumentFamily = {
  simpson: createSimpson,
  tischler: createTischler,
};
