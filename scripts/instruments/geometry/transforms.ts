import { uniteShapes } from './booleans';
import { interpolateValue, toRadians } from './math';
import {
  computeBounds,
  getDefaultMaterial,
  listCorners,
  type Bounds,
  type Field,
  type Shape,
} from './shape';
import {
  addScaledVector,
  getDotProduct,
  toVector,
  type Axis,
  type Point,
  type Vector,
} from './vector';

type FieldWarp = <Value>(field: Field<Value>) => Field<Value>;

function warpShape(shape: Shape, bounds: Bounds, warp: FieldWarp): Shape {
  return {
    measureDistance: warp(shape.measureDistance),
    getMaterial:
      shape.getMaterial === getDefaultMaterial ? getDefaultMaterial : warp(shape.getMaterial),
    bounds,
  };
}

/** Maps the x, y and z axes of `shape` to the orthonormal vectors `u`, `v` and `w`. */
function changeBasis(shape: Shape, u: Vector, v: Vector, w: Vector): Shape {
  const corners = listCorners(shape.bounds).map((corner) => ({
    x: getDotProduct(corner, { x: u.x, y: v.x, z: w.x }),
    y: getDotProduct(corner, { x: u.y, y: v.y, z: w.y }),
    z: getDotProduct(corner, { x: u.z, y: v.z, z: w.z }),
  }));
  const matrix = Float64Array.from([u, v, w].flatMap(({ x, y, z }) => [x, y, z]));
  return warpShape(
    shape,
    computeBounds(corners),
    (field) => (x, y, z) =>
      field(
        matrix[0]! * x + matrix[1]! * y + matrix[2]! * z,
        matrix[3]! * x + matrix[4]! * y + matrix[5]! * z,
        matrix[6]! * x + matrix[7]! * y + matrix[8]! * z,
      ),
  );
}

export function translateShape(shape: Shape, offset: Point): Shape {
  const { x: dx, y: dy, z: dz } = toVector(offset);
  const corners = listCorners(shape.bounds).map((corner) =>
    addScaledVector(corner, toVector(offset), 1),
  );
  return warpShape(
    shape,
    computeBounds(corners),
    (field) => (x, y, z) => field(x - dx, y - dy, z - dz),
  );
}

/** Right-handed rotation: about z turns +x to +y, about y turns +x to -z, about x turns +y to +z. */
export function rotateShape(shape: Shape, axis: Axis, degrees: number, pivot?: Point): Shape {
  if (pivot) {
    const centered = translateShape(shape, addScaledVector(toVector({}), toVector(pivot), -1));
    return translateShape(rotateShape(centered, axis, degrees), pivot);
  }
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  const bases: Record<Axis, [Point, Point, Point]> = {
    x: [{ x: 1 }, { y: cosine, z: sine }, { y: -sine, z: cosine }],
    y: [{ x: cosine, z: -sine }, { y: 1 }, { x: sine, z: cosine }],
    z: [{ x: cosine, y: sine }, { x: -sine, y: cosine }, { z: 1 }],
  };
  const [u, v, w] = bases[axis];
  return changeBasis(shape, toVector(u), toVector(v), toVector(w));
}

/** Negates the `axis` coordinate. */
export function mirrorShape(shape: Shape, axis: Axis): Shape {
  const getBasis = (other: Axis) => toVector({ [other]: other === axis ? -1 : 1 });
  return changeBasis(shape, getBasis('x'), getBasis('y'), getBasis('z'));
}

/** Returns `shape` together with its mirror image. */
export function createMirroredPair(shape: Shape, axis: Axis, blend = 0): Shape {
  return uniteShapes([shape, mirrorShape(shape, axis)], blend);
}

/** Scales about the origin, uniformly or per axis; omitted axes keep their size. */
export function scaleShape(shape: Shape, factor: number | Point): Shape {
  const factors = typeof factor === 'number' ? { x: factor, y: factor, z: factor } : factor;
  const { x: sx = 1, y: sy = 1, z: sz = 1 } = factors;
  const smallestFactor = Math.min(sx, sy, sz);
  const corners = listCorners(shape.bounds).map(({ x, y, z }) => ({
    x: x * sx,
    y: y * sy,
    z: z * sz,
  }));
  return {
    measureDistance: (x, y, z) => shape.measureDistance(x / sx, y / sy, z / sz) * smallestFactor,
    getMaterial: (x, y, z) => shape.getMaterial(x / sx, y / sy, z / sz),
    bounds: computeBounds(corners),
  };
}

interface RepeatOptions {
  count: number;
  step: Point;
  /** Centers the row on the original instead of starting it there. */
  isCentered?: boolean;
}

export function repeatShape(shape: Shape, { count, step, isCentered }: RepeatOptions): Shape {
  const firstIndex = isCentered ? (1 - count) / 2 : 0;
  return uniteShapes(
    Array.from({ length: count }, (_item, index) =>
      translateShape(shape, addScaledVector(toVector({}), toVector(step), firstIndex + index)),
    ),
  );
}

/** Returns `count` copies at equal angles around `axis`. */
export function repeatAroundAxis(shape: Shape, axis: Axis, count: number): Shape {
  return uniteShapes(
    Array.from({ length: count }, (_item, index) =>
      rotateShape(shape, axis, (360 * index) / count),
    ),
  );
}

export interface Bend {
  startX: number;
  /** Arc length; the shape continues straight after it. */
  length: number;
  /** Up to 180; a negative angle bends toward the negative side of the axis. */
  degrees: number;
  toward?: 'y' | 'z';
}

const BEND_BOUNDS_SAMPLE_COUNT = 200;

/** Bends a shape that lies along x. Each `startX` refers to the unbent shape. */
export function bendShape(shape: Shape, ...bends: readonly Bend[]): Shape {
  return bends
    .filter(({ degrees }) => degrees !== 0)
    .sort((a, b) => b.startX - a.startX)
    .reduce(applyBend, shape);
}

function applyBend(shape: Shape, { startX, length, degrees, toward = 'z' }: Bend): Shape {
  const sign = Math.sign(degrees);
  const totalAngle = toRadians(Math.abs(degrees));
  const radius = length / totalAngle;
  const endCosine = Math.cos(totalAngle);
  const endSine = Math.sin(totalAngle);
  const isTowardZ = toward === 'z';

  const bendPoint = (point: Vector): Vector => {
    if (point.x <= startX) return point;
    const angle = Math.min((point.x - startX) / radius, totalAngle);
    const tail = Math.max(point.x - startX - length, 0);
    const radial = radius - sign * point[toward];
    return {
      ...point,
      x: startX + radial * Math.sin(angle) + tail * endCosine,
      [toward]: sign * (radius - radial * Math.cos(angle) + tail * endSine),
    };
  };
  const { min, max } = shape.bounds;
  const hullPoints = Array.from({ length: BEND_BOUNDS_SAMPLE_COUNT + 1 }, (_item, index) => {
    const x = interpolateValue(min.x, max.x, index / BEND_BOUNDS_SAMPLE_COUNT);
    return [bendPoint({ ...min, x }), bendPoint({ ...max, x })];
  });

  return warpShape(shape, computeBounds(hullPoints.flat(), 0.5), (field) => (x, y, z) => {
    const along = x - startX;
    const inward = radius - sign * (isTowardZ ? z : y);
    if (along <= 0 && inward >= 0) return field(x, y, z);
    let angle = Math.atan2(along, inward);
    // Behind the center of the arc, the bisector separates the straight start from the tail.
    if (angle < totalAngle / 2 - Math.PI) angle += 2 * Math.PI;
    if (angle <= 0) return field(x, y, z);
    const isInArc = angle < totalAngle;
    const sourceX =
      startX + (isInArc ? angle * radius : length + along * endCosine - inward * endSine);
    const radial = isInArc
      ? Math.sqrt(along * along + inward * inward)
      : along * endSine + inward * endCosine;
    const offset = sign * (radius - radial);
    return isTowardZ ? field(sourceX, y, offset) : field(sourceX, offset, z);
  });
}
