import {
  createCrossHatchPattern,
  createCylinder,
  createEllipsoid,
  createLathe,
  createLongitudinalPattern,
  createRibbon,
  createTube,
  engraveShape,
  hollowShape,
  paintShape,
  rotateShape,
  subtractShape,
  translateShape,
  trimShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';

/** Gas valve along x, centered on its plug, with the Luer fitting toward -x. */
function createStopcock(): Shape {
  const body = createLathe({
    profile: [
      { x: -15, radius: 3.9 },
      { x: -13.5, radius: 3.9 },
      { x: -13.5, radius: 3 },
      { x: 10, radius: 3 },
    ],
  });
  const bore = createCylinder({ from: { x: -17 }, to: { x: -7 }, radius: 2 });
  const plug = createCylinder({ from: { z: -6 }, to: { z: 8 }, radius: 4.2, edgeRadius: 1 });
  const lever = createRibbon({
    widthAxis: 'x',
    endRadius: 3,
    path: [
      { y: -3, z: 8.6, width: 4, thickness: 2.4 },
      { y: 17, z: 8.6, width: 6 },
    ],
  });
  return uniteShapes([subtractShape(body, bore), plug, lever], 0.5);
}

/** A blunt, spring-loaded stylet with a side hole projects past the needle's bevel. */
function createVeress(): InstrumentModel {
  const hubEndX = 44;
  const tipX = hubEndX + 120;
  const hub = createLathe({
    profile: [
      { x: 9, radius: 4 },
      { x: 13, radius: 4 },
      { x: 13, radius: 5.4 },
      { x: 36, radius: 5.4 },
      { x: hubEndX, radius: 1.8 },
    ],
  });
  const grip = engraveShape(hub, {
    pattern: createCrossHatchPattern({ pitch: 1.7, depth: 0.3 }),
    startX: 16,
    endX: 33,
    across: 'around',
  });
  const needle = trimShape(
    createTube({ radius: 1.1, wall: 0.25, path: [{ x: hubEndX - 2 }, { x: tipX - 3 }] }),
    (x, y) => (y + 1.1 - (tipX - 3 - x) * 0.4) * 0.9,
    0.03,
  );
  const stylet = subtractShape(
    createTube({ radius: 0.76, path: [{ x: hubEndX }, { x: tipX - 0.76 }] }),
    createEllipsoid({ size: { x: 1.8, y: 0.8, z: 1.8 }, center: { x: tipX - 2.4, z: 0.6 } }),
    0.05,
  );
  return {
    shape: uniteShapes([createStopcock(), grip, needle, paintShape(stylet, 'satin')]),
    wideDetail: { target: 'tip', width: 18, view: 'top' },
    closeDetail: { target: 'handle', width: 66, view: 'overview' },
  };
}

/** A pyramidal obturator projects from a wide cannula with a valve housing. */
function createTrocar(): InstrumentModel {
  const cannulaEndX = 155;
  const tipX = 175;
  const cap = createLathe({
    profile: [
      { x: 0, radius: 15, cornerRadius: 8 },
      { x: 12, radius: 15, cornerRadius: 2 },
      { x: 14, radius: 6 },
    ],
  });
  const seal = createCylinder({ from: { x: 15 }, to: { x: 22 }, radius: 10, edgeRadius: 2 });
  const housing = createLathe({
    cornerRadius: 1,
    profile: [
      { x: 22, radius: 14 },
      { x: 30, radius: 14 },
      { x: 30, radius: 12.5 },
      { x: 50, radius: 12.5 },
      { x: 58, radius: 6 },
    ],
  });
  const grip = engraveShape(housing, {
    pattern: createLongitudinalPattern({ pitch: 2, depth: 0.5 }),
    startX: 23,
    endX: 29,
    across: 'around',
  });
  const cannula = trimShape(
    createTube({ radius: 6, wall: 0.7, path: [{ x: 54 }, { x: cannulaEndX + 4 }] }),
    (x, y) => (x - cannulaEndX + y * 0.5) * 0.85,
  );
  const gasHole = createCylinder({
    from: { x: cannulaEndX - 9 },
    to: { x: cannulaEndX - 9, z: 8 },
    radius: 1.4,
  });
  const obturator = trimShape(
    createCylinder({ from: { x: 10 }, to: { x: tipX }, radius: 5 }),
    (x, y, z) => (Math.max(-z, Math.abs(y) * 0.866 + z / 2) - (tipX - x) * 0.32) * 0.95,
    0.05,
  );
  const stopcock = translateShape(rotateShape(createStopcock(), 'z', -90), { x: 41, y: 21 });
  return {
    shape: uniteShapes([
      hollowShape(cap, 1.5),
      paintShape(seal, 'black'),
      hollowShape(grip, 2),
      subtractShape(cannula, gasHole),
      obturator,
      stopcock,
    ]),
    wideDetail: { target: 'tip', width: 52, view: 'top' },
    closeDetail: { target: { x: 34, y: 10 }, width: 86, view: 'overview' },
  };
}

export const instruments: InstrumentFamily = { veress: createVeress, trocar: createTrocar };
