import { smoothMax, smoothMin } from './math';
import {
  computeBounds,
  measureBoundsDistance,
  modifyDistance,
  packBounds,
  getDefaultMaterial,
  type Field,
  type Material,
  type Shape,
} from './shape';

/** Beyond this distance in millimeters, a part is represented by its bounding box. */
const CULLING_DISTANCE = 2.5;
const DEFAULT_EDGE_BLEND = 0.15;

/** Joins `parts`; `blend` is the size of the fillet between them. */
export function uniteShapes(parts: readonly Shape[], blend = 0): Shape {
  const boxes = packBounds(parts.map(({ bounds }) => bounds));
  const fields = parts.map((part) => part.measureDistance);
  const measureDistance: Field<number> = (x, y, z) => {
    let nearest = Number.MAX_VALUE;
    for (let index = 0; index < fields.length; index++) {
      const boundsDistance = measureBoundsDistance(boxes, index, x, y, z);
      if (boundsDistance > CULLING_DISTANCE + blend) {
        if (boundsDistance < nearest) nearest = boundsDistance;
      } else if (boundsDistance === 0 || boundsDistance < nearest + blend) {
        nearest = smoothMin(nearest, fields[index]!(x, y, z), blend);
      }
    }
    return nearest;
  };
  const getMaterial: Field<Material> = (x, y, z) => {
    let nearestIndex = 0;
    let nearest = Infinity;
    for (let index = 0; index < fields.length; index++) {
      if (measureBoundsDistance(boxes, index, x, y, z) > blend + 0.5) continue;
      const distance = fields[index]!(x, y, z);
      if (distance < nearest) {
        nearest = distance;
        nearestIndex = index;
      }
    }
    return parts[nearestIndex]!.getMaterial(x, y, z);
  };
  const isPainted = parts.some((part) => part.getMaterial !== getDefaultMaterial);
  const corners = parts.flatMap(({ bounds }) => [bounds.min, bounds.max]);
  return {
    measureDistance,
    getMaterial: isPainted ? getMaterial : getDefaultMaterial,
    bounds: computeBounds(corners, blend / 4),
  };
}

/** Removes `cutter` from `shape`; `blend` rounds the cut edge. */
export function subtractShape(shape: Shape, cutter: Shape, blend = DEFAULT_EDGE_BLEND): Shape {
  const cutterBox = packBounds([cutter.bounds]);
  return modifyDistance(shape, (distance, x, y, z) => {
    const boundsDistance = measureBoundsDistance(cutterBox, 0, x, y, z);
    if (boundsDistance > 0 && boundsDistance > blend - distance) return distance;
    return smoothMax(distance, -cutter.measureDistance(x, y, z), blend);
  });
}

/** Keeps the part of `shape` where `measureCut` is negative: `(x, y, z) => z` keeps z < 0. */
export function trimShape(
  shape: Shape,
  measureCut: Field<number>,
  blend = DEFAULT_EDGE_BLEND,
): Shape {
  return modifyDistance(shape, (distance, x, y, z) =>
    smoothMax(distance, measureCut(x, y, z), blend),
  );
}

/** Removes the interior and leaves a wall of thickness `wall` inside the original surface. */
export function hollowShape(shape: Shape, wall: number): Shape {
  return modifyDistance(shape, (distance) => Math.abs(distance + wall / 2) - wall / 2);
}
