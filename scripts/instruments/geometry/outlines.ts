import { sampleFillet } from './curves';
import { clamp, intersectSlabs } from './math';
import { UNBOUNDED_SLAB } from './primitives';
import { computeBounds, createShape, type Shape } from './shape';

interface OutlinePoint {
  x: number;
  y: number;
  /** Fillet at this vertex; it uses at most half of each edge, so a large value gives a curve. */
  cornerRadius?: number;
}

const FILLET_RADIANS_PER_SAMPLE = 0.12;

function createPolygon(outline: readonly OutlinePoint[], defaultCornerRadius: number) {
  const getVertex = (index: number) => {
    const { x, y } = outline[(index + outline.length) % outline.length]!;
    return { x, y, z: 0, width: 0, thickness: 0, camber: 0 };
  };
  const vertices = outline.flatMap(({ cornerRadius = defaultCornerRadius }, index) =>
    sampleFillet(
      [getVertex(index - 1), getVertex(index), getVertex(index + 1)],
      cornerRadius,
      FILLET_RADIANS_PER_SAMPLE,
    ),
  );
  const edges = vertices.map(({ x, y }, index) => {
    const end = vertices[(index + 1) % vertices.length]!;
    const spanX = end.x - x;
    const spanY = end.y - y;
    return {
      x,
      y,
      endY: end.y,
      spanX,
      spanY,
      inverseSquaredLength: 1 / (spanX ** 2 + spanY ** 2 || 1),
    };
  });
  const measureDistance = (x: number, y: number): number => {
    let nearest = Infinity;
    let isInside = false;
    for (let index = 0; index < edges.length; index++) {
      const edge = edges[index]!;
      const dx = x - edge.x;
      const dy = y - edge.y;
      const t = clamp((dx * edge.spanX + dy * edge.spanY) * edge.inverseSquaredLength, 0, 1);
      const squared = (dx - t * edge.spanX) ** 2 + (dy - t * edge.spanY) ** 2;
      if (squared < nearest) nearest = squared;
      const crossesRow = y >= edge.y !== y >= edge.endY;
      if (crossesRow && dx < (dy * edge.spanX) / edge.spanY) isInside = !isInside;
    }
    return isInside ? -Math.sqrt(nearest) : Math.sqrt(nearest);
  };
  return { vertices, measureDistance };
}

interface PlateOptions {
  /** Closed polygon in the xy plane. */
  outline: readonly OutlinePoint[];
  thickness: number;
  cornerRadius?: number;
  edgeRadius?: number;
}

/** Extrudes an outline along z, centered on z = 0. */
export function createPlate({
  outline,
  thickness,
  cornerRadius = 0,
  edgeRadius = 0.4,
}: PlateOptions): Shape {
  const { vertices, measureDistance } = createPolygon(outline, cornerRadius);
  const halfThickness = thickness / 2;
  const radius = Math.min(edgeRadius, halfThickness);
  const hullPoints = vertices.flatMap(({ x, y }) => [
    { x, y, z: -halfThickness },
    { x, y, z: halfThickness },
  ]);
  return createShape(computeBounds(hullPoints), (x, y, z) =>
    intersectSlabs(measureDistance(x, y), Math.abs(z) - halfThickness, UNBOUNDED_SLAB, radius),
  );
}

interface ProfilePoint {
  x: number;
  radius: number;
  cornerRadius?: number;
}

interface LatheOptions {
  profile: readonly ProfilePoint[];
  cornerRadius?: number;
}

/** Revolves a profile about the x axis; both ends are closed. */
export function createLathe({ profile, cornerRadius = 0.4 }: LatheOptions): Shape {
  const maxRadius = Math.max(...profile.map(({ radius }) => radius));
  const outline = [
    { x: profile[0]!.x, y: -maxRadius, cornerRadius: 0 },
    ...profile.map((point) => ({ ...point, y: point.radius })),
    { x: profile[profile.length - 1]!.x, y: -maxRadius, cornerRadius: 0 },
  ];
  const { measureDistance } = createPolygon(outline, cornerRadius);
  const hullPoints = profile.flatMap(({ x }) => [
    { x, y: -maxRadius, z: -maxRadius },
    { x, y: maxRadius, z: maxRadius },
  ]);
  return createShape(computeBounds(hullPoints), (x, y, z) =>
    measureDistance(x, Math.sqrt(y * y + z * z)),
  );
}
