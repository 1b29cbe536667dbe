import { subtractShape, uniteShapes } from '../geometry/booleans';
import { intersectSlabs } from '../geometry/math';
import { createBox, UNBOUNDED_SLAB } from '../geometry/primitives';
import { computeBounds, createShape, type Shape } from '../geometry/shape';
import { bendShape, rotateShape, type Bend } from '../geometry/transforms';
import type { DetailView, InstrumentModel } from '../model';

/** Two crossing members that pivot about the z axis. */
export interface Hinge {
  createOpenShape: (degrees: number) => Shape;
  /** The first member alone; the `side` view shows the face of its jaw. */
  half: Shape;
}

interface HingeOptions {
  /**
   * Builds one member in the closed position, with its jaw at y > 0 and its handle at y < 0.
   * The mating member is turned 180 degrees about x.
   */
  createHalf: (isMating: boolean) => Shape;
  bends?: readonly Bend[];
  /** Parts that do not pivot, such as the screw. */
  fixedParts?: readonly Shape[];
}

const SEAM_WIDTH = 0.14;
const SEAM_RADIUS = 16;

/** Joins two members and leaves a visible gap where they overlap around the pivot. */
function joinWithSeam(first: Shape, second: Shape): Shape {
  const { measureDistance, getMaterial, bounds } = uniteShapes([first, second]);
  return {
    measureDistance: (x, y, z) => {
      if (x * x + y * y > SEAM_RADIUS * SEAM_RADIUS) return measureDistance(x, y, z);
      const firstDistance = first.measureDistance(x, y, z);
      const secondDistance = Math.max(second.measureDistance(x, y, z), SEAM_WIDTH - firstDistance);
      return Math.min(firstDistance, secondDistance);
    },
    getMaterial,
    bounds,
  };
}

export function createHinge({ createHalf, bends = [], fixedParts = [] }: HingeOptions): Hinge {
  const half = bendShape(createHalf(false), ...bends);
  const matingHalf = bendShape(rotateShape(createHalf(true), 'x', 180), ...bends);
  const createOpenShape = (degrees: number) => {
    const members = joinWithSeam(
      rotateShape(half, 'z', degrees / 2),
      rotateShape(matingHalf, 'z', -degrees / 2),
    );
    return fixedParts.length > 0 ? uniteShapes([members, ...fixedParts]) : members;
  };
  return { createOpenShape, half };
}

/** Slotted screw along z through the origin; `height` is its full length. */
export function createScrew({ radius, height }: { radius: number; height: number }): Shape {
  const domeCurvature = 0.3 / (radius * radius);
  const bounds = computeBounds(
    [
      { x: 0, y: 0, z: -height / 2 },
      { x: 0, y: 0, z: height / 2 },
    ],
    radius,
  );
  const body = createShape(bounds, (x, y, z) => {
    const radial = Math.sqrt(x * x + y * y);
    const dome = Math.abs(z) - height / 2 + Math.min(radial, radius) ** 2 * domeCurvature;
    return intersectSlabs(radial - radius, dome, UNBOUNDED_SLAB, 0.3);
  });
  const slot = createBox({
    size: { x: 0.5, y: radius * 3, z: 1.6 },
    center: { z: height / 2 },
    edgeRadius: 0,
  });
  return subtractShape(body, rotateShape(slot, 'z', 37), 0.05);
}

export interface JawModelOptions {
  openingDegrees?: number;
  wideDetail?: Partial<DetailView>;
  closeDetail?: Partial<DetailView>;
}

const OVERVIEW_RING_SPREAD = 25;

/** The standard views of a clamp: the open instrument, one jaw face and both tips. */
export function createJawModel(hinge: Hinge, options: JawModelOptions = {}): InstrumentModel {
  const { min, max } = hinge.half.bounds;
  const getOpeningDegrees = (gap: number, arm: number) =>
    Math.min((gap / arm) * (180 / Math.PI), 14);
  const { openingDegrees = getOpeningDegrees(OVERVIEW_RING_SPREAD, -min.x) } = options;
  const { width: closeWidth = 22 } = options.closeDetail ?? {};
  return {
    shape: hinge.createOpenShape(openingDegrees),
    wideDetail: {
      shape: hinge.half,
      target: 'tip',
      width: 46,
      view: 'side',
      ...options.wideDetail,
    },
    closeDetail: {
      shape: hinge.createOpenShape(getOpeningDegrees(closeWidth * 0.35, max.x)),
      target: 'tip',
      width: closeWidth,
      view: 'tip',
      ...options.closeDetail,
    },
  };
}
