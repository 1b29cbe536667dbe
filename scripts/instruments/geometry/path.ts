import { mixPoints, sampleFillet, sampleSpline, type CurvePoint } from './curves';
import { clamp, readTable } from './math';
import {
  getDotProduct,
  measureLength,
  normalizeVector,
  subtractVectors,
  type Vector,
} from './vector';

const SAMPLE_SPACING = 0.15;
const FILLET_RADIANS_PER_SAMPLE = 0.015;
/** A chord of the coarse search ends where the tangent has turned by about 25 degrees. */
const CHORD_MIN_COSINE = 0.9;
const MAX_NEWTON_STEPS = 4;

/** The nearest point of a path, and the query point's offset from it. */
interface PathProjection {
  index: number;
  fraction: number;
  /** Arc length from the start; below 0 or above the path's length beyond its ends. */
  along: number;
  offsetX: number;
  offsetY: number;
  offsetZ: number;
}

interface Path {
  length: number;
  /** Equally spaced by arc length. */
  samples: CurvePoint[];
  tangents: Vector[];
  /** Returns an object that the next call overwrites. */
  project: (x: number, y: number, z: number) => PathProjection;
}

/** A B-spline, or straight runs joined by circular bends when `bendRadius` is given. */
export function createPath(points: readonly CurvePoint[], bendRadius?: number): Path {
  if (points.length < 2) throw new RangeError(`path needs 2 or more points, got ${points.length}`);
  const polyline = bendRadius ? filletPolyline(points, bendRadius) : sampleSpline(points);
  const { samples, length } = resampleByArcLength(polyline);
  const last = samples.length - 1;
  const tangents = samples.map((_item, index) =>
    normalizeVector(
      subtractVectors(samples[Math.min(index + 1, last)]!, samples[Math.max(index - 1, 0)]!),
    ),
  );
  return { length, samples, tangents, project: createProjector(samples, tangents, length) };
}

export function createTable<Row>(
  rows: readonly Row[],
  getValue: (row: Row) => number,
): Float64Array {
  return Float64Array.from(rows, getValue);
}

export function createVectorTables(vectors: readonly Vector[]) {
  return {
    x: createTable(vectors, ({ x }) => x),
    y: createTable(vectors, ({ y }) => y),
    z: createTable(vectors, ({ z }) => z),
  };
}

function filletPolyline(points: readonly CurvePoint[], radius: number): CurvePoint[] {
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next) return [point];
    return sampleFillet([previous, point, next], radius, FILLET_RADIANS_PER_SAMPLE);
  });
}

function resampleByArcLength(polyline: readonly CurvePoint[]) {
  let length = 0;
  const arcLengths = polyline.map((point, index) => {
    length += measureLength(subtractVectors(point, polyline[index - 1] ?? point));
    return length;
  });
  if (!(length > 0)) throw new RangeError(`path length must be positive, got ${length}`);
  const segmentCount = Math.ceil(length / SAMPLE_SPACING);
  let source = 0;
  const samples = Array.from({ length: segmentCount + 1 }, (_item, index) => {
    const arcLength = (length * index) / segmentCount;
    while (source < polyline.length - 2 && arcLengths[source + 1]! < arcLength) source++;
    const span = arcLengths[source + 1]! - arcLengths[source]! || 1;
    return mixPoints(
      polyline[source]!,
      polyline[source + 1]!,
      (arcLength - arcLengths[source]!) / span,
    );
  });
  return { samples, length };
}

function listChords(samples: readonly Vector[], tangents: readonly Vector[]) {
  const chords = [];
  let startIndex = 0;
  for (let index = 1; index < samples.length; index++) {
    const hasTurned = getDotProduct(tangents[startIndex]!, tangents[index]!) < CHORD_MIN_COSINE;
    // The sag term keeps the chord of a long straight run from cutting into the bend after it.
    const start = samples[startIndex]!;
    const span = subtractVectors(samples[index]!, start);
    const sag = (1 - getDotProduct(normalizeVector(span), tangents[index]!)) * measureLength(span);
    if (!hasTurned && sag < 0.25 && index < samples.length - 1) continue;
    chords.push({
      startX: start.x,
      startY: start.y,
      startZ: start.z,
      spanX: span.x,
      spanY: span.y,
      spanZ: span.z,
      inverseSquaredLength: 1 / getDotProduct(span, span),
      startIndex,
      count: index - startIndex,
    });
    startIndex = index;
  }
  return chords;
}

/** Finds the nearest chord, then refines the position on the curve with Newton's method. */
function createProjector(samples: Vector[], tangents: Vector[], length: number): Path['project'] {
  const last = samples.length - 1;
  const spacing = length / last;
  const chords = listChords(samples, tangents);
  const positions = createVectorTables(samples);
  const directions = createVectorTables(tangents);
  const result = { index: 0, fraction: 0, along: 0, offsetX: 0, offsetY: 0, offsetZ: 0 };

  return (x, y, z) => {
    let nearest = Infinity;
    let position = 0;
    for (let chordIndex = 0; chordIndex < chords.length; chordIndex++) {
      const chord = chords[chordIndex]!;
      const { spanX, spanY, spanZ } = chord;
      const dx = x - chord.startX;
      const dy = y - chord.startY;
      const dz = z - chord.startZ;
      const t = clamp((dx * spanX + dy * spanY + dz * spanZ) * chord.inverseSquaredLength, 0, 1);
      const squared = (dx - t * spanX) ** 2 + (dy - t * spanY) ** 2 + (dz - t * spanZ) ** 2;
      if (squared < nearest) {
        nearest = squared;
        position = chord.startIndex + t * chord.count;
      }
    }
    for (let step = 0; step < MAX_NEWTON_STEPS; step++) {
      const index = Math.min(Math.floor(position), last - 1);
      const fraction = position - index;
      const dx = x - readTable(positions.x, index, fraction);
      const dy = y - readTable(positions.y, index, fraction);
      const dz = z - readTable(positions.z, index, fraction);
      const tx = readTable(directions.x, index, fraction);
      const ty = readTable(directions.y, index, fraction);
      const tz = readTable(directions.z, index, fraction);
      const residual = dx * tx + dy * ty + dz * tz;
      result.index = index;
      result.fraction = fraction;
      result.along = position * spacing + residual;
      result.offsetX = dx;
      result.offsetY = dy;
      result.offsetZ = dz;
      if (Math.abs(residual) < 0.004) break;
      const curvatureTerm =
        dx * (directions.x[index + 1]! - directions.x[index]!) +
        dy * (directions.y[index + 1]! - directions.y[index]!) +
        dz * (directions.z[index + 1]! - directions.z[index]!);
      const next = clamp(
        position + residual / Math.max(spacing - curvatureTerm, spacing * 0.3),
        0,
        last,
      );
      if (next === position) break;
      position = next;
    }
    return result;
  };
}
