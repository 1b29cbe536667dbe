import { clampToPositive } from './math';
import { AXES, type Vector } from './vector';

export type Material = 'steel' | 'satin' | 'gold' | 'black';
export type Field<Value> = (x: number, y: number, z: number) => Value;

export interface Bounds {
  min: Vector;
  max: Vector;
}

/** A solid in millimeters: +x points to the working end, y is across and +z is up. */
export interface Shape {
  /** Signed distance, negative inside. It may underestimate but must not overestimate. */
  measureDistance: Field<number>;
  getMaterial: Field<Material>;
  bounds: Bounds;
}

/** Shared by all unpainted shapes, so that unions of them skip the nearest-part search. */
export const getDefaultMaterial = (): Material => 'steel';

export function createShape(bounds: Bounds, measureDistance: Field<number>): Shape {
  return { measureDistance, getMaterial: getDefaultMaterial, bounds };
}

export function computeBounds(points: readonly Vector[], margin = 0): Bounds {
  const min = { x: Infinity, y: Infinity, z: Infinity };
  const max = { x: -Infinity, y: -Infinity, z: -Infinity };
  for (const axis of AXES) {
    for (const point of points) {
      min[axis] = Math.min(min[axis], point[axis] - margin);
      max[axis] = Math.max(max[axis], point[axis] + margin);
    }
    if (!Number.isFinite(max[axis] - min[axis])) {
      throw new RangeError(`Bounds are not finite on axis ${axis}: ${min[axis]} to ${max[axis]}`);
    }
  }
  return { min, max };
}

export function listCorners({ min, max }: Bounds): Vector[] {
  return [min.x, max.x].flatMap((x) =>
    [min.y, max.y].flatMap((y) => [min.z, max.z].map((z) => ({ x, y, z }))),
  );
}

const PACKED_BOX_SIZE = 6;

/** Packs the center and half size of each box into a typed array for the distance functions. */
export function packBounds(boxes: readonly Bounds[]): Float64Array {
  return Float64Array.from(
    boxes.flatMap(({ min, max }) => [
      ...AXES.map((axis) => (max[axis] + min[axis]) / 2),
      ...AXES.map((axis) => (max[axis] - min[axis]) / 2),
    ]),
  );
}

/** Distance to box `index` of `packed`, or 0 inside it. */
export function measureBoundsDistance(
  packed: Float64Array,
  index: number,
  x: number,
  y: number,
  z: number,
): number {
  const offset = index * PACKED_BOX_SIZE;
  const dx = clampToPositive(Math.abs(x - packed[offset]!) - packed[offset + 3]!);
  const dy = clampToPositive(Math.abs(y - packed[offset + 1]!) - packed[offset + 4]!);
  const dz = clampToPositive(Math.abs(z - packed[offset + 2]!) - packed[offset + 5]!);
  return Math.sqrt(dx * dx + dy * dy + dz * dz);
}

/** Applies `material` to the whole shape, or only where `isPainted` returns true. */
export function paintShape(shape: Shape, material: Material, isPainted?: Field<boolean>): Shape {
  return {
    measureDistance: shape.measureDistance,
    getMaterial: (x, y, z) =>
      !isPainted || isPainted(x, y, z) ? material : shape.getMaterial(x, y, z),
    bounds: shape.bounds,
  };
}

/** Replaces the distance of `shape` with a custom one. The result must stay inside its bounds. */
export function modifyDistance(
  shape: Shape,
  modify: (distance: number, x: number, y: number, z: number) => number,
): Shape {
  const { measureDistance, getMaterial, bounds } = shape;
  return {
    measureDistance: (x, y, z) => modify(measureDistance(x, y, z), x, y, z),
    getMaterial,
    bounds,
  };
}
