export type Axis = 'x' | 'y' | 'z';
export type Vector = Record<Axis, number>;
/** A position in millimeters; omitted coordinates are 0. */
export type Point = Partial<Vector>;

export const AXES: readonly Axis[] = ['x', 'y', 'z'];

export function toVector({ x = 0, y = 0, z = 0 }: Point): Vector {
  return { x, y, z };
}

/** Returns `origin + direction * factor`. */
export function addScaledVector(origin: Vector, direction: Vector, factor: number): Vector {
  return {
    x: origin.x + direction.x * factor,
    y: origin.y + direction.y * factor,
    z: origin.z + direction.z * factor,
  };
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return addScaledVector(a, b, -1);
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function measureLength(vector: Vector): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function normalizeVector(vector: Vector): Vector {
  const length = measureLength(vector) || 1;
  return { x: vector.x / length, y: vector.y / length, z: vector.z / length };
}
