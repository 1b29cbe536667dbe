import {
  createCustomJawClamp,
  createJawModel,
  createRibbon,
  evaluateTriangleWave,
  getJawRoot,
  smoothMax,
  type InstrumentFamily,
  type InstrumentModel,
} from '../modeling';

function createAllis(): InstrumentModel {
  const jawLength = 50;
  const toothPitch = 1.15;
  const toothHeight = 1.4;
  const createJaw = (isMating: boolean) =>
    createRibbon({
      widthAxis: 'z',
      path: [
        getJawRoot(),
        { x: 20, y: 2.2, width: 3.2, thickness: 2.3 },
        { x: jawLength - 22, y: 3.3, width: 2.7, thickness: 1.8 },
        { x: jawLength - 11, y: 4.2, width: 3.4, thickness: 1.5 },
        { x: jawLength - 4.5, y: 4.3, width: 5.2, thickness: 1.3 },
        { x: jawLength - 0.9, y: 3.5, width: 6, thickness: 1.2 },
        { x: jawLength - 0.5, y: 1.2, width: 6.1, thickness: 1 },
        { x: jawLength - 0.5, y: -0.6, thickness: 0.7 },
      ],
      modify: (distance, { fromEnd, across }) => {
        const notchDepth =
          toothHeight * evaluateTriangleWave(across / toothPitch + (isMating ? 0 : 0.5));
        return smoothMax(distance, (notchDepth - fromEnd) * 0.36, 0.04);
      },
    });
  const clamp = createCustomJawClamp({ length: 155, jawLength, createJaw });
  return createJawModel(clamp, {
    wideDetail: { width: 28, view: { tilt: 66, yaw: 24 } },
    closeDetail: { shape: clamp.open(6), width: 24 },
  });
}

function createBabcock(): InstrumentModel {
  const jawLength = 54;
  const fenestration = { rimWidth: 1.35, nearEnd: 2, farEnd: 18.5 };
  const groove = { pitch: 0.55, depth: 0.28 };
  const jaw = createRibbon({
    widthAxis: 'z',
    path: [
      getJawRoot(),
      { x: 20, y: 2, width: 3.2, thickness: 2.4 },
      { x: jawLength - 26, y: 1.9, width: 2.7, thickness: 2 },
      { x: jawLength - 17, y: 1.4, width: 2.9, thickness: 1.7 },
      { x: jawLength - 13, y: 2, width: 4.2, thickness: 1.4 },
      { x: jawLength - 10.5, y: 5.6, width: 6.4, thickness: 1.2 },
      { x: jawLength - 5.5, y: 6.9, width: 8.4, thickness: 1.1 },
      { x: jawLength - 1.2, y: 5, width: 9.4 },
      { x: jawLength - 0.7, y: 1.8, width: 9.6, thickness: 1.5 },
      { x: jawLength - 0.9, y: 0, thickness: 2.1 },
    ],
    modify: (distance, { fromEnd, across, normal, halfWidth }) => {
      const lengthwise = Math.max(fenestration.nearEnd - fromEnd, fromEnd - fenestration.farEnd);
      const opening = smoothMax(
        Math.abs(across) - halfWidth + fenestration.rimWidth,
        lengthwise,
        1,
      );
      const grooves = (groove.depth * evaluateTriangleWave(normal / groove.pitch) - fromEnd) * 0.7;
      return smoothMax(smoothMax(distance, -opening, 0.45), grooves, 0.04);
    },
  });
  const clamp = createCustomJawClamp({ length: 160, jawLength, createJaw: () => jaw });
  return createJawModel(clamp, {
    wideDetail: { width: 34 },
    closeDetail: { shape: clamp.open(5), width: 36 },
  });
}

export const instruments: InstrumentFamily = {
  allis: createAllis,
  babcock: createBabcock,
};
