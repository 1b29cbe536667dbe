import {
  computeBounds,
  createCustomJawClamp,
  createJawModel,
  createPlate,
  createRibbon,
  createShape,
  createTooth,
  createTransversePattern,
  getJawRoot,
  intersectSlabs,
  repeatShape,
  rotateShape,
  smoothMax,
  UNBOUNDED_SLAB,
  uniteShapes,
  type InstrumentFamily,
  type InstrumentModel,
  type Shape,
  type SurfacePattern,
} from '../modeling';

interface FrameOptions {
  tipX: number;
  length: number;
  /** Size along z. */
  width: number;
  rimWidth: number;
  thickness: number;
  pattern?: SurfacePattern;
}

/** Extrudes the rim of an outline in the xz plane from y = 0, with `pattern` on that face. */
function createFrame(
  options: FrameOptions,
  measureOutline: (x: number, z: number) => number,
): Shape {
  const { tipX, length, width, rimWidth, thickness, pattern } = options;
  const corners = [
    { x: tipX - length, y: 0, z: -width / 2 },
    { x: tipX, y: thickness, z: width / 2 },
  ];
  return createShape(computeBounds(corners, 1), (x, y, z) => {
    const rim = Math.abs(measureOutline(x, z) + rimWidth / 2) - rimWidth / 2;
    const slab = Math.abs(y - thickness / 2 + 0.3) - thickness / 2 - 0.3;
    const distance = intersectSlabs(rim, slab, UNBOUNDED_SLAB, rimWidth * 0.35);
    return smoothMax(distance, ((pattern?.(x, z, false) ?? 0) - y) * 0.7, 0.07);
  });
}

function createOvalFrame(options: FrameOptions): Shape {
  const radiusX = options.length / 2;
  const radiusZ = options.width / 2;
  return createFrame(options, (x, z) => {
    const u = (x - options.tipX + radiusX) / radiusX;
    const v = z / radiusZ;
    const ratio = Math.hypot(u, v);
    // First-order ellipse distance; the constant avoids a division by zero at the center.
    return ((ratio - 1) * (ratio + 1e-6)) / (Math.hypot(u / radiusX, v / radiusZ) + 1e-6);
  });
}

function createTriangularFrame(options: FrameOptions): Shape {
  const { tipX, length, width, rimWidth } = options;
  const prism = createPlate({
    thickness: 4 * width,
    outline: [
      { x: tipX - length, y: -rimWidth * 0.6, cornerRadius: 0.3 },
      { x: tipX, y: -width / 2 },
      { x: tipX, y: width / 2 },
      { x: tipX - length, y: rimWidth * 0.6, cornerRadius: 0.3 },
    ],
    cornerRadius: rimWidth * 0.7,
  });
  return createFrame(options, (x, z) => prism.measureDistance(x, z, 0));
}

/** The slender arm from the joint to a frame that starts at `end`. */
function createArm(end: { x: number; y: number }, gauge: number): Shape {
  return createRibbon({
    widthAxis: 'z',
    path: [
      getJawRoot(gauge),
      { x: 20, y: 2.1 * gauge, width: 3.5 * gauge, thickness: 2.7 * gauge },
      { x: (end.x + 20) / 2, y: end.y + 1.2, width: 3 * gauge, thickness: 2.4 * gauge },
      { ...end, width: 2.9 * gauge, thickness: 2 * gauge },
    ],
  });
}

/** Straight jaws that end in large, serrated oval rings. */
function createFoerster(): InstrumentModel {
  const jawLength = 92;
  const gauge = 1.2;
  const ring = { tipX: jawLength, length: 24, width: 14, rimWidth: 3.1, thickness: 2.5 };
  const frame = createOvalFrame({ ...ring, pattern: createTransversePattern({ pitch: 1.2 }) });
  const jaw = uniteShapes(
    [createArm({ x: jawLength - ring.length + 1.6, y: 1.4 }, gauge), frame],
    0.8,
  );
  const clamp = createCustomJawClamp({ length: 242, jawLength, gauge, createJaw: () => jaw });
  return createJawModel(clamp, { closeDetail: { width: 42 } });
}

/** No ratchet, and strongly curved jaws that end in narrow, serrated oval loops. */
function createRandall(): InstrumentModel {
  const jawLength = 104;
  const loop = { tipX: jawLength, length: 19, width: 7.6, rimWidth: 2, thickness: 2.4 };
  const frame = createOvalFrame({ ...loop, pattern: createTransversePattern({ pitch: 1 }) });
  const jaw = uniteShapes([createArm({ x: jawLength - loop.length + 1.2, y: 1.3 }, 1), frame], 0.7);
  const clamp = createCustomJawClamp({
    length: 242,
    jawLength,
    joint: 'screw',
    hasRatchet: false,
    bends: [{ startX: 32, length: 60, degrees: 62 }],
    createJaw: () => jaw,
  });
  const model = createJawModel(clamp, {
    wideDetail: { target: { x: 64, z: 21 }, width: 112 },
    closeDetail: { target: { x: 82, z: 33 }, width: 46, view: { tilt: 48, yaw: 30 } },
  });
  return { ...model, view: { tilt: 44, yaw: 0 } };
}

/** Small, flat triangular frames whose serrated faces meet. */
function createPennington(): InstrumentModel {
  const jawLength = 50;
  const triangle = { tipX: jawLength, length: 15, width: 13.5, rimWidth: 2.2, thickness: 2 };
  const pattern = createTransversePattern({ pitch: 0.85, depth: 0.35 });
  const frame = createTriangularFrame({ ...triangle, pattern });
  const jaw = uniteShapes(
    [createArm({ x: jawLength - triangle.length + 1.6, y: 1.1 }, 1), frame],
    0.6,
  );
  const clamp = createCustomJawClamp({ length: 152, jawLength, createJaw: () => jaw });
  return createJawModel(clamp, { wideDetail: { width: 46 }, closeDetail: { width: 36 } });
}

/** Wide triangular frames that touch only along a row of fine teeth on the end bar. */
function createDuval(): InstrumentModel {
  const jawLength = 78;
  const gauge = 1.1;
  const triangle = { tipX: jawLength, length: 28, width: 27, rimWidth: 2.3, thickness: 2 };
  const toothPitch = 1.5;
  const tooth = createTooth({
    base: { x: jawLength - 1.1, y: 0.6 },
    apex: { x: jawLength - 1.1, y: -1.3 },
    baseRadius: 0.85,
  });
  const teeth = repeatShape(tooth, { count: 15, step: { z: toothPitch }, isCentered: true });
  const frame = rotateShape(uniteShapes([createTriangularFrame(triangle), teeth]), 'z', -7, {
    x: jawLength,
  });
  const arm = createArm({ x: jawLength - triangle.length + 2, y: 4.2 }, gauge);
  const jaw = uniteShapes([arm, frame], 0.6);
  const clamp = createCustomJawClamp({ length: 203, jawLength, gauge, createJaw: () => jaw });
  return createJawModel(clamp, {
    wideDetail: { width: 70, view: { tilt: 88, yaw: 42 } },
    closeDetail: { shape: clamp.createOpenShape(8), width: 54 },
  });
}

export const instruments: InstrumentFamily = {
  foerster: createFoerster,
  randall: createRandall,
  penning: createPennington,
  duval: createDuval,
};
