import { clamp } from './math';
import type { Shape } from './shape';
import type { Vector } from './vector';

interface VolumeSample {
  /** Cubic millimeters. */
  volume: number;
  /** Centers of the cells that the surface crosses. */
  surfacePoints: Vector[];
}

/** A cell is subdivided when the surface is within this many cell sizes of its center. */
const SUBDIVISION_DISTANCE = 1.1;
/** Moves the grid off the axes so that cells do not align with flat faces. */
const GRID_OFFSET = 0.137;

/** Integrates `shape` on an octree whose smallest cells are `cellSize` millimeters wide. */
export function sampleVolume({ measureDistance, bounds }: Shape, cellSize: number): VolumeSample {
  const { min, max } = bounds;
  const surfacePoints: Vector[] = [];
  let volume = 0;

  const visitCell = (x: number, y: number, z: number, size: number): void => {
    const half = size / 2;
    if (x - half > max.x || y - half > max.y || z - half > max.z) return;
    const distance = measureDistance(x, y, z);
    if (size <= cellSize || Math.abs(distance) > size * SUBDIVISION_DISTANCE) {
      volume += size ** 3 * clamp(0.5 - distance / size, 0, 1);
      if (Math.abs(distance) < half) surfacePoints.push({ x, y, z });
      return;
    }
    for (let octant = 0; octant < 8; octant++) {
      visitCell(
        x + ((octant & 1) - 0.5) * half,
        y + (((octant >> 1) & 1) - 0.5) * half,
        z + ((octant >> 2) - 0.5) * half,
        half,
      );
    }
  };

  const extent = Math.max(max.x - min.x, max.y - min.y, max.z - min.z) + 2 * cellSize;
  const rootSize = cellSize * 2 ** Math.ceil(Math.log2(extent / cellSize));
  const offset = rootSize / 2 - cellSize - GRID_OFFSET;
  visitCell(min.x + offset, min.y + offset, min.z + offset, rootSize);
  return { volume, surfacePoints };
}
