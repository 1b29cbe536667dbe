import {
  bendShape,
  createCylinder,
  createPlate,
  createRibbon,
  evaluateTriangleWave,
  smoothMax,
  subtractShape,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
} from '../modeling';
import { BLADE_FACE_VIEW, createGripHandle, RETRACTOR_VIEW } from '../parts/hand-retractor';

/** A deep right-angled blade with a toothed edge; the other end curls into a hook. */
function createHibbs(): InstrumentModel {
  const bladeX = 238;
  const depth = 72;
  const tooth = { pitch: 6.25, height: 4.5 };
  const shape = createRibbon({
    widthAxis: 'y',
    startRadius: 8,
    bendRadius: 11,
    path: [
      { x: 22, z: -24, width: 18, thickness: 2.2 },
      { x: 0, z: -24 },
      { x: 0 },
      { x: bladeX, width: 25 },
      { x: bladeX, z: 7 - depth },
      { x: bladeX - 9, z: -depth, thickness: 1.6 },
    ],
    modify: (distance, { fromEnd, across }) => {
      const notchDepth = tooth.height * evaluateTriangleWave(across / tooth.pitch);
      return smoothMax(distance, (notchDepth - fromEnd) * 0.5, 0.1);
    },
  });
  return {
    shape,
    view: RETRACTOR_VIEW,
    wideDetail: { target: { x: 212, z: -35 }, width: 215, view: BLADE_FACE_VIEW },
    closeDetail: { target: { x: 235, z: -62 }, width: 56, view: { tilt: 85, yaw: 62 } },
  };
}

/** A flat leaf-shaped blade that narrows to a curved point; the handle is perforated. */
function createHohmann(): InstrumentModel {
  const halfOutline = [
    { x: 0, y: 14, cornerRadius: 14 },
    { x: 80, y: 10, cornerRadius: 200 },
    { x: 140, y: 5, cornerRadius: 120 },
    { x: 185, y: 16, cornerRadius: 80 },
    { x: 222, y: 16, cornerRadius: 13 },
    { x: 226, y: 3.5, cornerRadius: 6 },
    { x: 250, y: 1.6, cornerRadius: 1.6 },
  ];
  const mirroredOutline = halfOutline.map((point) => ({ ...point, y: -point.y })).reverse();
  const plate = createPlate({
    thickness: 2.8,
    edgeRadius: 1.1,
    outline: [...halfOutline, ...mirroredOutline],
  });
  const holes = [
    { x: 16, radius: 7.5 },
    { x: 38, radius: 6.5 },
    { x: 58, radius: 5.5 },
  ].map(({ x, radius }) => createCylinder({ from: { x, z: -4 }, to: { x, z: 4 }, radius }));
  const shape = bendShape(
    subtractShape(plate, uniteShapes(holes), 0.8),
    { startX: 160, length: 60, degrees: -32 },
    { startX: 228, length: 22, degrees: 50 },
  );
  return {
    shape,
    view: { tilt: 42, yaw: 8 },
    wideDetail: { target: 'tip', width: 125, view: 'top' },
    closeDetail: { target: 'tip', width: 100, view: { tilt: 76, yaw: -8 } },
  };
}

/** A very wide arched blade that ends in a narrow, blunt, reverse-curved lip. */
function createBennett(): InstrumentModel {
  const halfOutline = [
    { x: 116, y: 5, cornerRadius: 1 },
    { x: 166, y: 6, cornerRadius: 22 },
    { x: 186, y: 32, cornerRadius: 30 },
    { x: 238, y: 32, cornerRadius: 22 },
    { x: 243, y: 10, cornerRadius: 8 },
    { x: 274, y: 9, cornerRadius: 9 },
  ];
  const mirroredOutline = halfOutline.map((point) => ({ ...point, y: -point.y })).reverse();
  const plate = createPlate({
    thickness: 3.2,
    edgeRadius: 1.4,
    outline: [...halfOutline, ...mirroredOutline],
  });
  const blade = bendShape(
    plate,
    { startX: 176, length: 60, degrees: -62 },
    { startX: 244, length: 28, degrees: 85 },
  );
  return {
    shape: uniteShapes([createGripHandle(), blade]),
    view: { tilt: 42, yaw: 4 },
    wideDetail: { target: { x: 205, z: -20 }, width: 180, view: { tilt: 22, yaw: -10 } },
    closeDetail: { target: { x: 208, z: -22 }, width: 125, view: { tilt: 70, yaw: 18 } },
  };
}

export const instruments: InstrumentFamily = {
  hibbs: createHibbs,
  hohmann: createHohmann,
  bennett: createBennett,
};
