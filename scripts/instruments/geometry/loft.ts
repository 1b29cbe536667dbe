import { clamp, intersectSlabs, readTable } from './math';
import { computeBounds, createShape, type Shape } from './shape';

/** A cross-section at `x`, centered on `y`. */
export interface LoftStation {
  x: number;
  y?: number;
  /** Size along y. */
  width: number;
  /** Size along z. */
  thickness: number;
  /** 0 gives square edges and 1 fully round edges. */
  roundness?: number;
}

const SAMPLES_PER_MILLIMETER = 20;
const DEFAULT_ROUNDNESS = 0.7;

/** Monotone cubic interpolation, which cannot overshoot a width. */
function createInterpolator(xs: readonly number[], values: readonly number[]) {
  const secants = xs
    .slice(1)
    .map((x, index) => (values[index + 1]! - values[index]!) / (x - xs[index]!));
  const slopes = xs.map((_item, index) => {
    const before = secants[index - 1] ?? secants[index]!;
    const after = secants[index] ?? before;
    return before * after <= 0 ? 0 : (2 * before * after) / (before + after);
  });
  return (x: number): number => {
    let index = 0;
    while (index < xs.length - 2 && x > xs[index + 1]!) index++;
    const span = xs[index + 1]! - xs[index]!;
    const t = (x - xs[index]!) / span;
    const eased = t * t * (3 - 2 * t);
    const slopeTerm = t * (1 - t) * ((1 - t) * slopes[index]! - t * slopes[index + 1]!);
    return values[index]! * (1 - eased) + values[index + 1]! * eased + span * slopeTerm;
  };
}

/** Bar along x that passes through every station. `crown` is the convexity of its z faces. */
export function createLoft(stations: readonly LoftStation[], crown = 0.1): Shape {
  const xs = stations.map(({ x }) => x);
  if (xs.length < 2 || xs.some((x, index) => index > 0 && x <= xs[index - 1]!)) {
    throw new RangeError(`stations needs 2 or more ascending x values, got ${xs.join(', ')}`);
  }
  const startX = xs[0]!;
  const endX = xs[xs.length - 1]!;
  const segmentCount = Math.ceil((endX - startX) * SAMPLES_PER_MILLIMETER);
  const spacing = (endX - startX) / segmentCount;
  const tabulateStations = (getValue: (station: LoftStation) => number) => {
    const getInterpolatedValue = createInterpolator(xs, stations.map(getValue));
    return Float64Array.from({ length: segmentCount + 2 }, (_item, index) =>
      getInterpolatedValue(startX + index * spacing),
    );
  };
  const centers = tabulateStations(({ y = 0 }) => y);
  const halfWidths = tabulateStations(({ width }) => width / 2);
  const halfThicknesses = tabulateStations(({ thickness }) => thickness / 2);
  const roundnesses = tabulateStations(({ roundness = DEFAULT_ROUNDNESS }) => roundness);
  const cosines = centers.map((_item, index) => {
    const start = Math.min(index, segmentCount);
    return 1 / Math.hypot(1, (centers[start + 1]! - centers[start]!) / spacing);
  });
  const hullPoints = stations.flatMap(({ x, y = 0, width, thickness }) => [
    { x, y: y - width / 2, z: -thickness / 2 },
    { x, y: y + width / 2, z: thickness / 2 },
  ]);

  return createShape(computeBounds(hullPoints, 0.5), (x, y, z) => {
    const position = (clamp(x, startX, endX) - startX) / spacing;
    const index = Math.floor(position);
    const fraction = position - index;
    const halfWidth = readTable(halfWidths, index, fraction);
    const halfThickness = readTable(halfThicknesses, index, fraction);
    const offset =
      Math.abs(y - readTable(centers, index, fraction)) * readTable(cosines, index, fraction);
    const ratio = Math.min(offset / halfWidth, 1);
    return intersectSlabs(
      Math.max(startX - x, x - endX),
      offset - halfWidth,
      Math.abs(z) - halfThickness * (1 - crown * ratio * ratio),
      readTable(roundnesses, index, fraction) * Math.min(halfWidth, halfThickness),
    );
  });
}
