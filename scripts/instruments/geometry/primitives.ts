import { hollowShape, trimShape } from './booleans';
import { clamp, intersectSlabs } from './math';
import { computeBounds, createShape, type Field, type Shape } from './shape';
import { translateShape } from './transforms';
import {
  addScaledVector,
  measureLength,
  normalizeVector,
  subtractVectors,
  toVector,
} from './vector';
import type { Point, Vector } from './vector';

/** Signed distance to a slab without limits, for the unused argument of `intersectSlabs`. */
export const UNBOUNDED_SLAB = -1e6;

function createCenteredShape(
  halfSize: Vector,
  center: Point | undefined,
  field: Field<number>,
): Shape {
  const shape = createShape(
    computeBounds([halfSize, addScaledVector(halfSize, halfSize, -2)]),
    field,
  );
  return center ? translateShape(shape, center) : shape;
}

interface BoxOptions {
  size: Vector;
  center?: Point;
  edgeRadius?: number;
}

export function createBox({ size, center, edgeRadius = 0.3 }: BoxOptions): Shape {
  const half = { x: size.x / 2, y: size.y / 2, z: size.z / 2 };
  const radius = Math.min(edgeRadius, half.x, half.y, half.z);
  return createCenteredShape(half, center, (x, y, z) =>
    intersectSlabs(Math.abs(x) - half.x, Math.abs(y) - half.y, Math.abs(z) - half.z, radius),
  );
}

export function createSphere({ radius, center }: { radius: number; center?: Point }): Shape {
  return createCenteredShape(
    { x: radius, y: radius, z: radius },
    center,
    (x, y, z) => Math.sqrt(x * x + y * y + z * z) - radius,
  );
}

/** First-order distance to an ellipsoid, from coordinates that are divided by its radii. */
function measureEllipsoid(u: number, v: number, w: number, radii: Vector): number {
  const level = Math.sqrt(u * u + v * v + w * w);
  if (level < 1e-6) return -Math.min(radii.x, radii.y, radii.z);
  const gradient = Math.sqrt((u / radii.x) ** 2 + (v / radii.y) ** 2 + (w / radii.z) ** 2);
  return (level * (level - 1)) / gradient;
}

export function createEllipsoid({ size, center }: { size: Vector; center?: Point }): Shape {
  const radii = { x: size.x / 2, y: size.y / 2, z: size.z / 2 };
  return createCenteredShape(radii, center, (x, y, z) =>
    measureEllipsoid(x / radii.x, y / radii.y, z / radii.z, radii),
  );
}

interface CupOptions {
  length: number;
  width: number;
  depth: number;
  wall: number;
  /** Center of the rim. */
  center?: Point;
}

/** Half of an ellipsoidal shell, open toward +z. */
export function createCup({ length, width, depth, wall, center = {} }: CupOptions): Shape {
  const shell = hollowShape(createEllipsoid({ size: { x: length, y: width, z: 2 * depth } }), wall);
  return translateShape(
    trimShape(shell, (_x, _y, z) => z, wall / 3),
    center,
  );
}

interface LoopOptions {
  /** Size of the wire's centerline along x. */
  length: number;
  /** Size of the wire's centerline along y. */
  width: number;
  wireWidth: number;
  /** Size of the wire along z; equal to `wireWidth` by default. */
  thickness?: number;
  roundness?: number;
  center?: Point;
}

/** Elliptical loop in the xy plane; a torus when `length` equals `width`. */
export function createLoop(options: LoopOptions): Shape {
  const { length, width, wireWidth, thickness = wireWidth, roundness = 1, center } = options;
  const radii = { x: length / 2, y: width / 2, z: length };
  const edgeRadius = (roundness * Math.min(wireWidth, thickness)) / 2;
  const halfSize = { x: radii.x + wireWidth / 2, y: radii.y + wireWidth / 2, z: thickness / 2 };
  return createCenteredShape(halfSize, center, (x, y, z) => {
    const radial = Math.abs(measureEllipsoid(x / radii.x, y / radii.y, 0, radii)) - wireWidth / 2;
    return intersectSlabs(radial, Math.abs(z) - thickness / 2, UNBOUNDED_SLAB, edgeRadius);
  });
}

interface CylinderOptions {
  from: Point;
  to: Point;
  radius: number;
  edgeRadius?: number;
}

export function createCylinder({ from, to, radius, edgeRadius = 0.2 }: CylinderOptions): Shape {
  return createAxialShape(from, to, radius, (along, radial, length) =>
    intersectSlabs(Math.max(-along, along - length), radial - radius, UNBOUNDED_SLAB, edgeRadius),
  );
}

interface ToothOptions {
  base: Point;
  apex: Point;
  baseRadius: number;
  apexRadius?: number;
}

/** Cone with spherical ends. */
export function createTooth({ base, apex, baseRadius, apexRadius = 0.1 }: ToothOptions): Shape {
  return createAxialShape(base, apex, Math.max(baseRadius, apexRadius), (along, radial, length) => {
    const nearest = clamp(along, 0, length);
    const radius = baseRadius + ((apexRadius - baseRadius) * nearest) / length;
    return (Math.sqrt(radial * radial + (along - nearest) ** 2) - radius) * 0.9;
  });
}

function createAxialShape(
  from: Point,
  to: Point,
  radius: number,
  measureProfile: (along: number, radial: number, length: number) => number,
): Shape {
  const start = toVector(from);
  const axis = subtractVectors(toVector(to), start);
  const length = measureLength(axis);
  const direction = normalizeVector(axis);
  return createShape(computeBounds([start, toVector(to)], radius), (x, y, z) => {
    const dx = x - start.x;
    const dy = y - start.y;
    const dz = z - start.z;
    const along = dx * direction.x + dy * direction.y + dz * direction.z;
    const radial = Math.sqrt(Math.max(dx * dx + dy * dy + dz * dz - along * along, 0));
    return measureProfile(along, radial, length);
  });
}
