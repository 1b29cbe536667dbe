import { intersectSlabs, readTable } from './math';
import { createPath, createTable, createVectorTables } from './path';
import { UNBOUNDED_SLAB } from './primitives';
import { computeBounds, createShape, type Shape } from './shape';
import {
  addScaledVector,
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  toVector,
} from './vector';
import type { Axis, Point, Vector } from './vector';

export interface TubePoint extends Point {
  /** Inherited from the previous point when omitted. */
  radius?: number;
}

interface TubeOptions {
  path: readonly TubePoint[];
  /** Radius until the first point that has its own. */
  radius?: number;
  /** Joins straight runs with bends of this radius; without it the path is a B-spline. */
  bendRadius?: number;
  /** Wall thickness; makes the tube hollow with open ends. */
  wall?: number;
}

/** Round rod with spherical ends, or a hollow tube, along a 3D path. */
export function createTube({ path: points, radius, bendRadius, wall }: TubeOptions): Shape {
  let current = radius;
  const controlPoints = points.map((point) => {
    current = point.radius ?? current;
    if (current === undefined) throw new TypeError('createTube needs radius or path[0].radius');
    return { ...toVector(point), width: 2 * current, thickness: 2 * current, camber: 0 };
  });
  const { samples, length, project } = createPath(controlPoints, bendRadius);
  const radii = createTable(samples, ({ width }) => width / 2);

  return createShape(computeBounds(samples, Math.max(...radii)), (x, y, z) => {
    const { index, fraction, along, offsetX, offsetY, offsetZ } = project(x, y, z);
    const outerRadius = readTable(radii, index, fraction);
    const squared = offsetX * offsetX + offsetY * offsetY + offsetZ * offsetZ;
    if (wall === undefined) return Math.sqrt(squared) - outerRadius;
    const beyondEnd = Math.max(-along, along - length);
    const radial = Math.sqrt(Math.max(squared - Math.max(beyondEnd, 0) ** 2, 0));
    const wallDistance = Math.abs(radial - outerRadius + wall / 2) - wall / 2;
    return intersectSlabs(beyondEnd, wallDistance, UNBOUNDED_SLAB, wall * 0.35);
  });
}

/** Omitted `width`, `thickness` and `camber` are inherited from the previous point. */
export interface RibbonPoint extends Point {
  width?: number;
  thickness?: number;
  /** Height of the two edges above the centerline, along the normal; forms a trough. */
  camber?: number;
}

/** A query point in the coordinates of a ribbon. */
interface RibbonCoordinates {
  fromStart: number;
  fromEnd: number;
  /** Offset along the width. */
  across: number;
  /** Offset along the thickness. For a run along +x: +y if `widthAxis` is z, +z if it is y. */
  normal: number;
  halfWidth: number;
  halfThickness: number;
}

interface RibbonOptions {
  path: readonly RibbonPoint[];
  /** Direction of the width at the first point; it follows the path without twisting. */
  widthAxis: Axis;
  bendRadius?: number;
  /** 0 gives square edges and 1 fully round edges. */
  roundness?: number;
  /** Corner radii of the two ends, seen on the wide face; limited to half of the width. */
  startRadius?: number;
  endRadius?: number;
  /** Cuts teeth, grooves or windows in ribbon coordinates and returns the new distance. */
  modify?: (distance: number, coordinates: RibbonCoordinates) => number;
}

const WIDTH_DIRECTIONS: Record<Axis, Point> = { x: { x: 1 }, y: { y: -1 }, z: { z: 1 } };

function transportWidthDirection(tangents: readonly Vector[], widthAxis: Axis): Vector[] {
  let direction = toVector(WIDTH_DIRECTIONS[widthAxis]);
  if (Math.abs(getDotProduct(direction, tangents[0]!)) > 0.99) {
    throw new RangeError(`widthAxis "${widthAxis}" is parallel to the start of the path`);
  }
  return tangents.map((tangent) => {
    direction = normalizeVector(
      addScaledVector(direction, tangent, -getDotProduct(direction, tangent)),
    );
    return direction;
  });
}

function inheritSections(points: readonly RibbonPoint[]) {
  let section: RibbonPoint = {};
  return points.map((point) => {
    section = { ...section, ...point };
    const { width, thickness, camber = 0 } = section;
    if (width === undefined || thickness === undefined) {
      throw new TypeError('createRibbon needs path[0].width and path[0].thickness');
    }
    return { ...toVector(point), width, thickness, camber };
  });
}

/** Strip with a rounded rectangular section of varying size along a 3D path. */
export function createRibbon(options: RibbonOptions): Shape {
  const {
    widthAxis,
    bendRadius,
    roundness = 0.7,
    startRadius = 0,
    endRadius = 0,
    modify,
  } = options;
  const { samples, tangents, length, project } = createPath(
    inheritSections(options.path),
    bendRadius,
  );
  const widthDirections = transportWidthDirection(tangents, widthAxis);
  const normals = widthDirections.map((direction, index) =>
    getCrossProduct(direction, tangents[index]!),
  );
  const widthTables = createVectorTables(widthDirections);
  const normalTables = createVectorTables(normals);
  const halfWidths = createTable(samples, ({ width }) => width / 2);
  const halfThicknesses = createTable(samples, ({ thickness }) => thickness / 2);
  const cambers = createTable(samples, ({ camber }) => camber);
  const hullPoints = samples.flatMap((sample, index) =>
    [-0.5, 0.5].flatMap((side) => {
      const edge = addScaledVector(sample, widthDirections[index]!, side * sample.width);
      return [edge, addScaledVector(edge, normals[index]!, sample.camber)];
    }),
  );
  const local = { fromStart: 0, fromEnd: 0, across: 0, normal: 0, halfWidth: 0, halfThickness: 0 };

  return createShape(computeBounds(hullPoints, Math.max(...halfThicknesses)), (x, y, z) => {
    const { index, fraction, along, offsetX, offsetY, offsetZ } = project(x, y, z);
    const halfWidth = readTable(halfWidths, index, fraction);
    const halfThickness = readTable(halfThicknesses, index, fraction);
    const across =
      offsetX * readTable(widthTables.x, index, fraction) +
      offsetY * readTable(widthTables.y, index, fraction) +
      offsetZ * readTable(widthTables.z, index, fraction);
    let normal =
      offsetX * readTable(normalTables.x, index, fraction) +
      offsetY * readTable(normalTables.y, index, fraction) +
      offsetZ * readTable(normalTables.z, index, fraction);
    const camber = readTable(cambers, index, fraction);
    if (camber !== 0) {
      const ratio = Math.min(Math.abs(across) / halfWidth, 1);
      const slope = (2 * camber * ratio) / halfWidth;
      normal = (normal - camber * ratio * ratio) / Math.sqrt(1 + slope * slope);
    }
    const edgeRadius = roundness * Math.min(halfWidth, halfThickness);
    const endCornerRadius = along < length / 2 ? startRadius : endRadius;
    const cornerRadius = Math.max(Math.min(endCornerRadius, halfWidth), edgeRadius);
    const beyondEnd = Math.max(-along, along - length);
    const outline = intersectSlabs(
      beyondEnd,
      Math.abs(across) - halfWidth,
      UNBOUNDED_SLAB,
      cornerRadius,
    );
    const distance = intersectSlabs(
      outline,
      Math.abs(normal) - halfThickness,
      UNBOUNDED_SLAB,
      edgeRadius,
    );
    if (!modify) return distance;
    local.fromStart = along;
    local.fromEnd = length - along;
    local.across = across;
    local.normal = normal;
    local.halfWidth = halfWidth;
    local.halfThickness = halfThickness;
    return modify(distance, local);
  });
}
