import type { FoldSide, WrapMethod } from '@/content/trays';

/** Drawing coordinates: the origin is the tray's center, and y increases toward the viewer. */
export interface Point {
  x: number;
  y: number;
}
export type Polygon = Point[];

export interface Flap {
  body: Polygon;
  /** The tab or cuff that is turned back on `body`. */
  cuff: Polygon;
}

interface FoldedWrap {
  /** The silhouette before the last fold. */
  previousOutline: Polygon;
  outline: Polygon;
  /** From the bottom layer to the top one. */
  flaps: Flap[];
}

/** The points whose projection on the unit vector `normal` equals `distance`. */
interface Line {
  normal: Point;
  distance: number;
}

export const PACK_HALF_SIZE = { width: 23, height: 17 };
const DIAMOND_RADIUS = 58;
const SHEET_HALF_SIZE = { width: 56, height: 46 };

export const SIDE_NORMALS: Record<FoldSide, Point> = {
  near: { x: 0, y: 1 },
  far: { x: 0, y: -1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
};

const SHEETS: Record<WrapMethod, Polygon> = {
  envelope: [SIDE_NORMALS.far, SIDE_NORMALS.right, SIDE_NORMALS.near, SIDE_NORMALS.left].map(
    ({ x, y }) => ({ x: x * DIAMOND_RADIUS, y: y * DIAMOND_RADIUS }),
  ),
  square: [
    { x: -SHEET_HALF_SIZE.width, y: -SHEET_HALF_SIZE.height },
    { x: SHEET_HALF_SIZE.width, y: -SHEET_HALF_SIZE.height },
    { x: SHEET_HALF_SIZE.width, y: SHEET_HALF_SIZE.height },
    { x: -SHEET_HALF_SIZE.width, y: SHEET_HALF_SIZE.height },
  ],
};

const CUFF_DEPTHS: Record<WrapMethod, number> = { envelope: 11, square: 5 };

function getSignedDistance({ x, y }: Point, { normal, distance }: Line): number {
  return x * normal.x + y * normal.y - distance;
}

/** Sutherland-Hodgman clipping. `sign` 1 keeps the half-plane that `line.normal` points to. */
function clipPolygon(polygon: Polygon, line: Line, sign: 1 | -1): Polygon {
  return polygon.flatMap((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    const startDistance = sign * getSignedDistance(start, line);
    const endDistance = sign * getSignedDistance(end, line);
    const keptPoints = startDistance >= 0 ? [start] : [];
    if (startDistance * endDistance >= 0) return keptPoints;
    const fraction = startDistance / (startDistance - endDistance);
    const x = start.x + (end.x - start.x) * fraction;
    const y = start.y + (end.y - start.y) * fraction;
    return [...keptPoints, { x, y }];
  });
}

function reflectPolygon(polygon: Polygon, line: Line): Polygon {
  return polygon.map((point) => {
    const shift = 2 * getSignedDistance(point, line);
    return { x: point.x - shift * line.normal.x, y: point.y - shift * line.normal.y };
  });
}

/** The largest projection of `polygon` on the unit vector `normal`. */
export function getExtent(polygon: Polygon, normal: Point): number {
  return Math.max(...polygon.map((point) => getSignedDistance(point, { normal, distance: 0 })));
}

function applyFold({ outline, flaps }: FoldedWrap, side: FoldSide, cuffDepth: number): FoldedWrap {
  const normal = SIDE_NORMALS[side];
  const distance = normal.x === 0 ? PACK_HALF_SIZE.height : PACK_HALF_SIZE.width;
  const crease = { normal, distance };
  const flap = reflectPolygon(clipPolygon(outline, crease, 1), crease);
  const tipDistance = 2 * distance - getExtent(outline, normal);
  const cuffCrease = { normal, distance: tipDistance + cuffDepth };
  return {
    previousOutline: outline,
    outline: clipPolygon(outline, crease, -1),
    flaps: [
      ...flaps.map(({ body, cuff }) => ({
        body: clipPolygon(body, crease, -1),
        cuff: clipPolygon(cuff, crease, -1),
      })),
      {
        body: clipPolygon(flap, cuffCrease, 1),
        cuff: reflectPolygon(clipPolygon(flap, cuffCrease, -1), cuffCrease),
      },
    ],
  };
}

/** Folds a flat sheet over the tray from each of `sides` in turn. */
export function foldWrap(method: WrapMethod, sides: readonly FoldSide[]): FoldedWrap {
  const flatWrap: FoldedWrap = {
    previousOutline: SHEETS[method],
    outline: SHEETS[method],
    flaps: [],
  };
  return sides.reduce((wrap, side) => applyFold(wrap, side, CUFF_DEPTHS[method]), flatWrap);
}
