export function clamp(value: number, lower: number, upper: number): number {
  return value < lower ? lower : value > upper ? upper : value;
}

/** `Math.max(value, 0)` without its branches for NaN and negative zero, which are slow. */
export function clampToPositive(value: number): number {
  return (value + Math.abs(value)) * 0.5;
}

export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function smoothStep(lower: number, upper: number, value: number): number {
  const t = clamp((value - lower) / (upper - lower), 0, 1);
  return t * t * (3 - 2 * t);
}

/** Minimum whose crease is replaced by a fillet of size `blend`. */
export function smoothMin(a: number, b: number, blend: number): number {
  const overlap = blend - Math.abs(a - b);
  const minimum = a < b ? a : b;
  return overlap > 0 ? minimum - (overlap * overlap) / (4 * blend) : minimum;
}

export function smoothMax(a: number, b: number, blend: number): number {
  return -smoothMin(-a, -b, blend);
}

/** Period 1: returns 1 at integer `phase` and 0 halfway between. */
export function evaluateTriangleWave(phase: number): number {
  return Math.abs(phase - Math.floor(phase) - 0.5) * 2;
}

/** Distance to the intersection of three orthogonal slabs, given the signed distance to each. */
export function intersectSlabs(a: number, b: number, c: number, edgeRadius: number): number {
  const u = clampToPositive(a + edgeRadius);
  const v = clampToPositive(b + edgeRadius);
  const w = clampToPositive(c + edgeRadius);
  const squared = u * u + v * v + w * w;
  return squared > 0 ? Math.sqrt(squared) - edgeRadius : Math.max(a, b, c);
}

/** Linear interpolation in a lookup table; `table[index + 1]` must exist. */
export function readTable(table: Float64Array, index: number, fraction: number): number {
  const start = table[index]!;
  return start + (table[index + 1]! - start) * fraction;
}
