import { listCorners, measureBoundsDistance, packBounds, type Shape } from '../geometry/shape';
import { getDotProduct, subtractVectors } from '../geometry/vector';
import type { Camera } from './camera';
import { createShader } from './shading';

export const MISS = Infinity;

const MAX_STEP_COUNT = 250;
const MAX_STEP_LENGTH = 8;
/** Below 1, because serrated and tapered shapes slightly overestimate their distance. */
const STEP_FACTOR = 0.8;
const HIT_TOLERANCE_PIXELS = 0.1;
const ROOT_TILE_SIZE = 32;
const LEAF_TILE_SIZE = 2;
/** Radius of a tile's bounding ray relative to the tile size: half a diagonal plus a margin. */
const TILE_RADIUS_FACTOR = 1;

/** Sphere tracer. Positions are in pixels, and depths in millimeters behind the camera target. */
export function createTracer(shape: Shape, camera: Camera) {
  const { measureDistance, bounds } = shape;
  const { right, up, back, target, width, height } = camera;
  const pixelSize = 1 / camera.pixelsPerMillimeter;
  const cornerDepths = listCorners(bounds).map((corner) =>
    getDotProduct(subtractVectors(target, corner), back),
  );
  const nearDepth = Math.min(...cornerDepths) - 1;
  const farDepth = Math.max(...cornerDepths) + 1;
  const box = packBounds([bounds]);
  const shadePoint = createShader(shape, camera);
  const origin = { x: 0, y: 0, z: 0 };

  const moveOrigin = (column: number, row: number): void => {
    const u = (column - width / 2) * pixelSize;
    const v = (height / 2 - row) * pixelSize;
    origin.x = target.x + right.x * u + up.x * v;
    origin.y = target.y + right.y * u + up.y * v;
    origin.z = target.z + right.z * u + up.z * v;
  };

  /** Returns the first depth at which the surface is within `radius` of the ray. */
  const marchRay = (column: number, row: number, startDepth: number, radius: number): number => {
    moveOrigin(column, row);
    let depth = startDepth;
    let previousDepth = startDepth;
    let previousDistance = 0;
    for (let step = 0; step < MAX_STEP_COUNT; step++) {
      const x = origin.x - back.x * depth;
      const y = origin.y - back.y * depth;
      const z = origin.z - back.z * depth;
      const boundsDistance = measureBoundsDistance(box, 0, x, y, z);
      const isOutsideBounds = boundsDistance > radius + 1;
      const distance = isOutsideBounds ? boundsDistance : measureDistance(x, y, z);
      if (distance < 0 && step > 0) {
        return (
          previousDepth +
          ((depth - previousDepth) * previousDistance) / (previousDistance - distance)
        );
      }
      if (distance < radius) return depth;
      previousDepth = depth;
      previousDistance = distance;
      depth += isOutsideBounds
        ? distance - radius
        : Math.min(
            Math.max((distance - radius) * STEP_FACTOR, radius * 0.4, pixelSize * 0.1),
            MAX_STEP_LENGTH,
          );
      if (depth > farDepth) return MISS;
    }
    return depth;
  };

  /** Per pixel, a depth in front of the surface, or MISS where a whole tile is empty. */
  const computeStartDepths = (): Float32Array => {
    const startDepths = new Float32Array(width * height).fill(MISS);
    const visitTile = (left: number, top: number, size: number, startDepth: number): void => {
      if (left >= width || top >= height) return;
      const half = size / 2;
      const depth = marchRay(
        left + half,
        top + half,
        startDepth,
        size * pixelSize * TILE_RADIUS_FACTOR,
      );
      if (depth === MISS) return;
      if (size > LEAF_TILE_SIZE) {
        for (let quadrant = 0; quadrant < 4; quadrant++) {
          visitTile(left + (quadrant & 1) * half, top + (quadrant >> 1) * half, half, depth);
        }
        return;
      }
      for (let row = top; row < Math.min(top + size, height); row++) {
        startDepths.fill(depth, row * width + left, row * width + Math.min(left + size, width));
      }
    };
    for (let top = 0; top < height; top += ROOT_TILE_SIZE) {
      for (let left = 0; left < width; left += ROOT_TILE_SIZE) {
        visitTile(left, top, ROOT_TILE_SIZE, nearDepth);
      }
    }
    return startDepths;
  };

  return {
    computeStartDepths,
    traceDepth: (column: number, row: number, startDepth: number): number =>
      marchRay(column, row, startDepth, pixelSize * HIT_TOLERANCE_PIXELS),
    shadeHit: (column: number, row: number, depth: number): number => {
      moveOrigin(column, row);
      return shadePoint(
        origin.x - back.x * depth,
        origin.y - back.y * depth,
        origin.z - back.z * depth,
        column,
        row,
      );
    },
  };
}
