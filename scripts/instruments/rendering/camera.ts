import { toRadians } from '../geometry/math';
import { computeBounds, type Shape } from '../geometry/shape';
import { addScaledVector, getDotProduct, toVector, type Vector } from '../geometry/vector';
import { sampleVolume } from '../geometry/volume';
import { VIEW_PRESETS, type DetailView, type View } from '../model';

interface Basis {
  right: Vector;
  up: Vector;
  /** Points from the scene toward the viewer. */
  back: Vector;
}

export interface PixelSize {
  width: number;
  height: number;
}

/** An orthographic camera. */
export interface Camera extends Basis, PixelSize {
  target: Vector;
  pixelsPerMillimeter: number;
}

/** Pixels per millimeter for instruments up to 135, 195, 255, 320, 395, 480, 600 and 765 mm. */
const SCALE_CLASSES = [8.5, 5.9, 4.5, 3.6, 2.9, 2.4, 1.9, 1.5];
const OVERVIEW_MARGIN = { width: 48, height: 16 };
/** Candidate lengths of the end that a named target centers, relative to the panel's width. */
const TARGET_REGION_FRACTIONS = [0.86, 0.7, 0.55, 0.4, 0.3];
const TARGET_HEIGHT_FRACTION = 0.8;
const FRAMING_CELL_SIZE = 0.8;

function createBasis(view: View): Basis {
  const angles = typeof view === 'string' ? VIEW_PRESETS[view] : view;
  const tilt = toRadians(angles.tilt);
  const yaw = toRadians(angles.yaw);
  const applyYaw = (x: number, y: number, z: number) => ({
    x: x * Math.cos(yaw) + y * Math.sin(yaw),
    y: y * Math.cos(yaw) - x * Math.sin(yaw),
    z,
  });
  return {
    right: applyYaw(1, 0, 0),
    up: applyYaw(0, Math.cos(tilt), Math.sin(tilt)),
    back: applyYaw(0, -Math.sin(tilt), Math.cos(tilt)),
  };
}

function projectExtent(points: readonly Vector[], { right, up }: Basis) {
  const { min, max } = computeBounds(
    points.map((point) => ({ x: getDotProduct(point, right), y: getDotProduct(point, up), z: 0 })),
  );
  const center = addScaledVector(
    addScaledVector(toVector({}), right, (min.x + max.x) / 2),
    up,
    (min.y + max.y) / 2,
  );
  return { center, width: max.x - min.x, height: max.y - min.y };
}

/** Centers `surfacePoints` at the largest scale class that fits the panel. */
export function frameOverview(
  surfacePoints: readonly Vector[],
  view: View,
  panel: PixelSize,
): Camera {
  const basis = createBasis(view);
  const { center, width, height } = projectExtent(surfacePoints, basis);
  const pixelsPerMillimeter = SCALE_CLASSES.find(
    (scale) =>
      width * scale <= panel.width - OVERVIEW_MARGIN.width &&
      height * scale <= panel.height - OVERVIEW_MARGIN.height,
  );
  if (!pixelsPerMillimeter) {
    throw new RangeError(
      `No scale class fits a projection of ${width.toFixed(0)} by ${height.toFixed(0)} mm`,
    );
  }
  return {
    ...basis,
    width: panel.width,
    height: panel.height,
    target: center,
    pixelsPerMillimeter,
  };
}

function findTarget(
  shape: Shape,
  { target, width }: DetailView,
  basis: Basis,
  panel: PixelSize,
): Vector {
  if (typeof target !== 'string') return toVector(target);
  const { surfacePoints } = sampleVolume(shape, FRAMING_CELL_SIZE);
  const { min, max } = computeBounds(surfacePoints);
  const projectEnd = (length: number) =>
    projectExtent(
      surfacePoints.filter(({ x }) => (target === 'tip' ? max.x - x : x - min.x) < length),
      basis,
    );
  // A shaft that crosses the panel diagonally is centered on a shorter region to keep its end in view.
  const heightLimit = (width * TARGET_HEIGHT_FRACTION * panel.height) / panel.width;
  const extents = TARGET_REGION_FRACTIONS.map((fraction) => projectEnd(width * fraction));
  const isDiagonal = Math.abs(basis.up.x) > 0.1;
  const fitting = extents.find(({ height }) => !isDiagonal || height < heightLimit);
  return (fitting ?? extents[extents.length - 1]!).center;
}

export function frameDetail(shape: Shape, detail: DetailView, panel: PixelSize): Camera {
  const basis = createBasis(detail.view);
  const target = findTarget(shape, detail, basis, panel);
  const { width, height } = panel;
  return { ...basis, width, height, target, pixelsPerMillimeter: width / detail.width };
}

/** The same framing at `factor` times the resolution. */
export function scaleCamera(camera: Camera, factor: number): Camera {
  return {
    ...camera,
    width: Math.round(camera.width * factor),
    height: Math.round(camera.height * factor),
    pixelsPerMillimeter: camera.pixelsPerMillimeter * factor,
  };
}
