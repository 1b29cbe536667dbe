import {
  createPlate,
  createTube,
  hollowShape,
  createMirroredPair,
  paintShape,
  uniteShapes,
  type Shape,
  type TubePoint,
  type View,
} from '../modeling';

/** Shared overview pose: it shows both the profile and the face of a blade that points to -z. */
export const RETRACTOR_VIEW: View = { tilt: 56, yaw: 15 };
/** Looks at the face of the blade that bears on the tissue. */
export const BLADE_FACE_VIEW: View = { tilt: 68, yaw: 42 };

/** Hollow handle with finger recesses and a hooked end, from x = 0 to x = 122. */
export function createGripHandle(): Shape {
  const body = createPlate({
    thickness: 11,
    edgeRadius: 4.6,
    cornerRadius: 30,
    outline: [
      { x: 0, y: 10 },
      { x: 0, y: -12 },
      { x: 8, y: -25 },
      { x: 18, y: -21 },
      { x: 15, y: -9 },
      { x: 27, y: -5 },
      { x: 38, y: -15 },
      { x: 49, y: -6 },
      { x: 60, y: -15 },
      { x: 71, y: -5 },
      { x: 82, y: -14 },
      { x: 93, y: -4 },
      { x: 106, y: -11 },
      { x: 122, y: -5, cornerRadius: 3 },
      { x: 122, y: 5, cornerRadius: 3 },
      { x: 90, y: 10, cornerRadius: 200 },
      { x: 40, y: 14, cornerRadius: 200 },
    ],
  });
  return paintShape(hollowShape(body, 1.2), 'satin');
}

interface LoopHandleOptions {
  length: number;
  width: number;
  rodRadius: number;
}

/** Open teardrop handle that starts at x = 0 and closes on the shaft at x = `length`. */
export function createLoopHandle({ length, width, rodRadius }: LoopHandleOptions): Shape {
  const halfWidth = width / 2;
  const side = createTube({
    radius: rodRadius,
    path: [
      { x: rodRadius },
      { x: rodRadius, y: halfWidth * 0.55 },
      { x: halfWidth, y: halfWidth * 1.1 },
      { x: length * 0.5, y: halfWidth * 0.7 },
      { x: length * 0.8, y: rodRadius * 0.8 },
      { x: length },
    ],
  });
  return createMirroredPair(side, 'y');
}

interface RakeOptions {
  prongCount: number;
  spacing: number;
  /** Length of the fork from the shaft at x = 0 to the parallel part of the prongs. */
  forkLength: number;
  rootRadius: number;
  /** Continues one prong from the end of the fork, which is the origin of this path. */
  prongPath: readonly TubePoint[];
}

/** Prongs that branch from a shaft at the origin. */
export function createRake(options: RakeOptions): Shape {
  const { prongCount, spacing, forkLength, rootRadius, prongPath } = options;
  const prongs = Array.from({ length: prongCount }, (_item, index) => {
    const y = (index - (prongCount - 1) / 2) * spacing;
    return createTube({
      radius: rootRadius,
      path: [
        { x: 0 },
        { x: forkLength * 0.3, y: y * 0.15 },
        { x: forkLength * 0.55, y },
        { x: forkLength, y },
        ...prongPath.map((point) => ({ ...point, x: forkLength + (point.x ?? 0), y })),
      ],
    });
  });
  return uniteShapes(prongs, rootRadius * 0.5);
}
