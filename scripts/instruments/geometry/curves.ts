import { interpolateValue } from './math';
import {
  getDotProduct,
  measureLength,
  normalizeVector,
  subtractVectors,
  type Vector,
} from './vector';

/** A position with the cross-section values that are interpolated along a curve. */
export interface CurvePoint extends Vector {
  width: number;
  thickness: number;
  camber: number;
}

const SAMPLES_PER_SPAN = 64;
const MIN_CORNER_ANGLE = 0.01;

function sumWeightedPoints(points: readonly CurvePoint[], weights: readonly number[]): CurvePoint {
  const sumField = (key: keyof CurvePoint) =>
    points.reduce((total, point, index) => total + point[key] * weights[index]!, 0);
  return {
    x: sumField('x'),
    y: sumField('y'),
    z: sumField('z'),
    width: sumField('width'),
    thickness: sumField('thickness'),
    camber: sumField('camber'),
  };
}

export function mixPoints(start: CurvePoint, end: CurvePoint, fraction: number): CurvePoint {
  return {
    x: interpolateValue(start.x, end.x, fraction),
    y: interpolateValue(start.y, end.y, fraction),
    z: interpolateValue(start.z, end.z, fraction),
    width: interpolateValue(start.width, end.width, fraction),
    thickness: interpolateValue(start.thickness, end.thickness, fraction),
    camber: interpolateValue(start.camber, end.camber, fraction),
  };
}

/** Samples a uniform cubic B-spline that passes through the first and last control point. */
export function sampleSpline(points: readonly CurvePoint[]): CurvePoint[] {
  const last = points.length - 1;
  const padded = [
    mixPoints(points[1]!, points[0]!, 2),
    ...points,
    mixPoints(points[last - 1]!, points[last]!, 2),
  ];
  return Array.from({ length: last * SAMPLES_PER_SPAN + 1 }, (_item, index) => {
    const span = Math.min(Math.floor(index / SAMPLES_PER_SPAN), last - 1);
    const t = index / SAMPLES_PER_SPAN - span;
    return sumWeightedPoints(padded.slice(span, span + 4), [
      (1 - t) ** 3 / 6,
      (3 * t ** 3 - 6 * t * t + 4) / 6,
      (-3 * t ** 3 + 3 * t * t + 3 * t + 1) / 6,
      t ** 3 / 6,
    ]);
  });
}

/** Samples the circular fillet at `corner`, reduced so that it uses at most half of each edge. */
export function sampleFillet(
  [previous, corner, next]: readonly [CurvePoint, CurvePoint, CurvePoint],
  radius: number,
  radiansPerSample: number,
): CurvePoint[] {
  const incoming = subtractVectors(corner, previous);
  const outgoing = subtractVectors(next, corner);
  const angle = Math.acos(
    Math.min(getDotProduct(normalizeVector(incoming), normalizeVector(outgoing)), 1),
  );
  const shortestEdge = Math.min(measureLength(incoming), measureLength(outgoing));
  const setback = Math.min(radius * Math.tan(angle / 2), shortestEdge * 0.499);
  if (!(setback > 0) || angle < MIN_CORNER_ANGLE) return [corner];

  const start = mixPoints(corner, previous, setback / measureLength(incoming));
  const end = mixPoints(corner, next, setback / measureLength(outgoing));
  const segmentCount = Math.ceil(angle / radiansPerSample);
  return Array.from({ length: segmentCount + 1 }, (_item, index) => {
    // A rational quadratic Bezier curve with this middle weight is a circular arc.
    const t = index / segmentCount;
    const weights = [(1 - t) ** 2, 2 * t * (1 - t) * Math.cos(angle / 2), t * t];
    const total = weights.reduce((sum, weight) => sum + weight);
    return sumWeightedPoints(
      [start, corner, end],
      weights.map((weight) => weight / total),
    );
  });
}
