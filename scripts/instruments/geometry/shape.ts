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

const getSteel = (): Material => 'steel';

export function createShape(bounds: Bounds, measureDistance: Field<number>): Shape {
  return { measureDistance, getMaterial: getSteel, bounds };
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

/** Distance to the box, or 0 inside it. */
export function measureBoundsDistance(bounds: Bounds, x: number, y: number, z: number): number {
  const { min, max } = bounds;
  const dx = Math.max(min.x - x, x - max.x, 0);
  const dy = Math.max(min.y - y, y - max.y, 0);
  const dz = Math.max(min.z - z, z - max.z, 0);
  return Math.sqrt(dx * dx + dy * dy + dz * dz);
}

/** Applies `material` to the whole shape, or only where `isPainted` returns true. */
export function paint(shape: Shape, material: Material, isPainted?: Field<boolean>): Shape {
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
