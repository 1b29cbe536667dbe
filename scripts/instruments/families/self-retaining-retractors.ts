import {
  createRetractorFrame,
  createTube,
  repeat,
  translate,
  unite,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
} from '../modeling';

function createWeitlanerRake(prongCount: number): Shape {
  const center = { x: 78.6, y: 15.3 };
  const prongSpacing = 5.6;
  const prong = createTube({
    path: [
      { radius: 1.1 },
      { y: -0.8, z: -4, radius: 1.05 },
      { y: -1.5, z: -10, radius: 0.95 },
      { y: -0.3, z: -15, radius: 0.85 },
      { y: 3, z: -16.6, radius: 0.7 },
      { y: 5.4, z: -15.6, radius: 0.5 },
    ],
  });
  const halfLength = ((prongCount - 1) * prongSpacing) / 2;
  const bar = createTube({ radius: 1.45, path: [{ x: -10 }, { x: halfLength }] });
  const prongs = repeat(prong, { count: prongCount, step: { x: prongSpacing }, isCentered: true });
  return translate(unite([bar, prongs], 0.4), center);
}

function createWeitlaner(): InstrumentModel {
  const shape = createRetractorFrame({
    armPath: [
      { x: 8, y: 5, thickness: 4.8 },
      { x: 17, y: 14.5, width: 4, thickness: 4.2 },
      { x: 30, y: 15.5, width: 3.6, thickness: 3.7 },
      { x: 48, y: 14, width: 3.2, thickness: 3.2 },
      { x: 62, y: 15.2, width: 3, thickness: 3 },
      { x: 72, y: 15.3, width: 2.7, thickness: 2.7 },
    ],
    createWorkingEnd: (isMating) => createWeitlanerRake(isMating ? 4 : 3),
  });
  return {
    shape,
    view: { tilt: 30, yaw: 0 },
    wideDetail: { target: { x: 76, z: -7 }, width: 80, view: { tilt: 68, yaw: -50 } },
    closeDetail: { target: { x: -22, y: -14 }, width: 72, view: 'top' },
  };
}

export const instruments: InstrumentFamily = {
  weitlan: createWeitlaner,
};
