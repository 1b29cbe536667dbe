import {
  createEllipsoid,
  createLoft,
  createPlate,
  createRibbon,
  createMirroredPair,
  subtractShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
} from '../modeling';

/** Channeled shaft with a slotted, butterfly-shaped handle. */
function createGroovedDirector(): InstrumentModel {
  const wing = createPlate({
    thickness: 1.1,
    cornerRadius: 20,
    outline: [
      { x: 14, y: -1, cornerRadius: 0 },
      { x: 14, y: 0.9, cornerRadius: 0.5 },
      { x: 5, y: 0.9 },
      { x: -1, y: 3 },
      { x: 0, y: 11.5 },
      { x: 13, y: 13.5 },
      { x: 23, y: 7 },
      { x: 27, y: 2.2 },
      { x: 34, y: 1.8, cornerRadius: 0 },
      { x: 34, y: -1, cornerRadius: 0 },
    ],
  });
  const slotEnd = createEllipsoid({ size: { x: 4.6, y: 4, z: 12 }, center: { x: 13 } });
  const shaft = createRibbon({
    widthAxis: 'y',
    endRadius: 0.8,
    path: [
      { x: 30, width: 4, thickness: 1.1 },
      { x: 36, width: 4.2 },
      { x: 44, z: -0.6, width: 4.4, thickness: 0.8, camber: 1.9 },
      { x: 100, z: -0.6, width: 4 },
      { x: 145, z: -0.6, width: 3.4, thickness: 0.6, camber: 1.6 },
    ],
  });
  return {
    shape: uniteShapes([subtractShape(createMirroredPair(wing, 'y'), slotEnd), shaft], 0.3),
    wideDetail: { target: 'handle', width: 72, view: 'overview' },
    closeDetail: { target: 'tip', width: 14, view: { tilt: 62, yaw: -72 } },
  };
}

/** Thin rod with a blunt bulb at one end and an eye at the other. */
function createProbe(): InstrumentModel {
  const rod = createLoft(
    [
      { x: 0, width: 1.2, thickness: 0.9, roundness: 1 },
      { x: 1.2, width: 2.7, thickness: 1, roundness: 1 },
      { x: 6, width: 3.3, thickness: 1, roundness: 1 },
      { x: 18, width: 1.9, thickness: 1.9, roundness: 1 },
      { x: 115, width: 1.9, thickness: 1.9, roundness: 1 },
      { x: 142, width: 1.3, thickness: 1.3, roundness: 1 },
    ],
    0,
  );
  const eye = createRibbon({
    widthAxis: 'y',
    startRadius: 1,
    endRadius: 1,
    path: [{ x: 2, width: 1.4, thickness: 4 }, { x: 9.5 }],
  });
  const bulb = createEllipsoid({ size: { x: 5, y: 2.8, z: 2.8 }, center: { x: 142.5 } });
  return {
    shape: uniteShapes([subtractShape(rod, eye), bulb], 0.7),
    wideDetail: { target: 'handle', width: 30, view: 'top' },
    closeDetail: { target: 'tip', width: 20, view: 'top' },
  };
}

export const instruments: InstrumentFamily = {
  director: createGroovedDirector,
  probe: createProbe,
};
