import {
  bendShape,
  createCylinder,
  createEllipsoid,
  createLathe,
  createLongitudinalPattern,
  createLoop,
  createPlate,
  createTransversePattern,
  createTube,
  engraveShape,
  hollowShape,
  modifyDistance,
  paintShape,
  repeatAroundAxis,
  rotateShape,
  subtractShape,
  translateShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';

function cutLumen(shape: Shape, radius: number): Shape {
  const { min, max } = shape.bounds;
  return subtractShape(
    shape,
    createCylinder({ from: { x: min.x - 1 }, to: { x: max.x + 1 }, radius }),
  );
}

/** Barbed tubing connector from x = 0 to 24. */
function createTubingConnector(): Shape {
  const barbs = [0, 6, 12].flatMap((x, index) => [
    { x, radius: 3 + index * 0.3 },
    { x: x + 5.4, radius: 4.1 + index * 0.3 },
  ]);
  return createLathe({ profile: [...barbs, { x: 18, radius: 3.6 }, { x: 24, radius: 3.6 }] });
}

/** Screw-on bulb from x = 0 with one end opening and four side openings. */
function createYankauerTip(): Shape {
  const bulb = hollowShape(
    createEllipsoid({ size: { x: 14, y: 11, z: 11 }, center: { x: 9 } }),
    0.8,
  );
  const collar = createCylinder({ from: { x: -1 }, to: { x: 4 }, radius: 3.9 });
  const sideOpening = createCylinder({ from: { x: 9.5, z: 2 }, to: { x: 13, z: 7 }, radius: 1.25 });
  return cutLumen(
    subtractShape(uniteShapes([bulb, collar], 0.5), repeatAroundAxis(sideOpening, 'x', 4)),
    1.8,
  );
}

/** Thick handle, curved tube and a bulbous tip. */
function createYankauer(): InstrumentModel {
  const tipX = 282;
  const handleRadius = 7.5;
  const handleBlank = createLathe({
    profile: [
      { x: 22, radius: 4 },
      { x: 30, radius: handleRadius, cornerRadius: 6 },
      { x: 98, radius: handleRadius, cornerRadius: 12 },
      { x: 114, radius: 3.4 },
    ],
  });
  const fluted = engraveShape(handleBlank, {
    pattern: createLongitudinalPattern({ pitch: (2 * Math.PI * handleRadius) / 10, depth: 0.6 }),
    startX: 35,
    endX: 93,
    across: 'around',
    radius: handleRadius,
  });
  const cavity = createCylinder({ from: { x: 32 }, to: { x: 97 }, radius: 6 });
  const handle = subtractShape(
    cutLumen(uniteShapes([createTubingConnector(), fluted]), 2.2),
    cavity,
  );
  const tube = createTube({ radius: 3.1, wall: 0.6, path: [{ x: 110 }, { x: tipX }] });
  return {
    shape: bendShape(
      uniteShapes([handle, tube, translateShape(createYankauerTip(), { x: tipX })]),
      { startX: 120, length: 18, degrees: 16, toward: 'y' },
      { startX: 195, length: 65, degrees: -54, toward: 'y' },
    ),
    wideDetail: { target: 'tip', width: 84, view: 'oblique' },
    closeDetail: { target: 'tip', width: 30, view: { tilt: 45, yaw: -10 } },
  };
}

const POOLE_HOLES = { startX: 112, endX: 226, pitch: 5, countAround: 8, radius: 0.95 };

function perforateSheath(sheath: Shape): Shape {
  const { startX, endX, pitch, countAround, radius } = POOLE_HOLES;
  const sectorAngle = (2 * Math.PI) / countAround;
  return modifyDistance(sheath, (distance, x, y, z) => {
    const angle = Math.atan2(y, z);
    const row = Math.round(angle / sectorAngle);
    const rowStartX = startX + (row % 2 === 0 ? 0 : pitch / 2);
    const holeX = rowStartX + Math.round((x - rowStartX) / pitch) * pitch;
    if (holeX < startX || holeX > endX) return distance;
    const lateral = Math.sin(angle - row * sectorAngle) * Math.hypot(y, z);
    return Math.max(distance, radius - Math.hypot(x - holeX, lateral));
  });
}

/** Straight outer sheath with many holes, screwed over an inner cannula. */
function createPoole(): InstrumentModel {
  const handle = createLathe({
    profile: [
      { x: 22, radius: 4 },
      { x: 27, radius: 5.8, cornerRadius: 3 },
      { x: 62, radius: 5.8, cornerRadius: 3 },
      { x: 67, radius: 4.2 },
      { x: 76, radius: 4.2 },
    ],
  });
  const cannula = uniteShapes([
    cutLumen(uniteShapes([createTubingConnector(), handle]), 2.2),
    createTube({ radius: 2.6, wall: 0.5, path: [{ x: 74 }, { x: 220 }] }),
  ]);
  const collar = engraveShape(createCylinder({ from: { x: 70 }, to: { x: 81 }, radius: 6 }), {
    pattern: createLongitudinalPattern({ pitch: (2 * Math.PI * 6) / 24, depth: 0.4 }),
    startX: 71,
    endX: 80,
    across: 'around',
    radius: 6,
  });
  const shell = hollowShape(createTube({ radius: 4.8, path: [{ x: 78 }, { x: 228 }] }), 0.5);
  const sheath = uniteShapes([cutLumen(collar, 4.2), perforateSheath(shell)]);
  const shadedCannula = paintShape(cannula, 'black', (x) => x > 82);
  return {
    shape: uniteShapes([shadedCannula, sheath]),
    wideDetail: { target: 'tip', width: 60, view: 'overview' },
    closeDetail: {
      shape: uniteShapes([
        translateShape(cannula, { x: 8, y: -9 }),
        translateShape(sheath, { y: 7 }),
      ]),
      target: 'tip',
      width: 56,
      view: 'tip',
    },
  };
}

/** Thin, angled tube with a relief hole in its thumb plate and a wire stylet. */
function createFrazier(): InstrumentModel {
  const reliefHole = { x: 52, radius: 1.3 };
  const body = createLathe({
    cornerRadius: 2,
    profile: [
      { x: 0, radius: 2.6, cornerRadius: 0.4 },
      { x: 8, radius: 4.8, cornerRadius: 6 },
      { x: 15, radius: 2.6 },
      { x: 21, radius: 3.4 },
      { x: 66, radius: 3.4 },
      { x: 74, radius: 1.7, cornerRadius: 0.3 },
    ],
  });
  const plate = createPlate({
    thickness: 1.6,
    cornerRadius: 7,
    outline: [
      { x: 36, y: -4.5 },
      { x: 63, y: -8.5 },
      { x: 63, y: 8.5 },
      { x: 36, y: 4.5 },
    ],
  });
  const ribbedPlate = engraveShape(plate, {
    pattern: createTransversePattern({ pitch: 1.6, depth: 0.25 }),
    startX: 38,
    endX: 48,
  });
  const handle = subtractShape(
    cutLumen(
      uniteShapes([body, paintShape(translateShape(ribbedPlate, { z: 3.4 }), 'satin')], 0.4),
      1.3,
    ),
    createCylinder({
      from: { x: reliefHole.x },
      to: { x: reliefHole.x, z: 6 },
      radius: reliefHole.radius,
    }),
    0.4,
  );
  const tube = createTube({
    radius: 1.6,
    wall: 0.35,
    bendRadius: 28,
    path: [{ x: 72 }, { x: 98 }, { x: 172, z: -43 }],
  });
  const stylet = uniteShapes([
    createTube({ radius: 0.45, path: [{ x: -7 }, { x: 30 }] }),
    createLoop({ length: 8, width: 8, wireWidth: 0.9, center: { x: -11 } }),
  ]);
  return {
    shape: rotateShape(uniteShapes([handle, tube, stylet]), 'y', -10),
    view: 'oblique',
    wideDetail: { target: { x: 50, z: 11 }, width: 60, view: 'overview' },
    closeDetail: { target: 'tip', width: 18, view: { tilt: 85, yaw: -40 } },
  };
}

export const instruments: InstrumentFamily = {
  yankauer: createYankauer,
  poole: createPoole,
  frazier: createFrazier,
};
